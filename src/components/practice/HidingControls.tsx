import type { ReactElement } from 'react';
import type { Hiding } from '../../types/hiding';
import { Segments, SliderField } from '../ui';

const HIDE_METHODS = [
  { value: 'words', label: 'Hide words' },
  { value: 'firstLetters', label: 'First letters' },
  { value: 'full', label: 'Full hide' },
] as const;

export function HideMethodSegments(props: {
  value: Hiding['method'];
  onChange(method: Hiding['method']): void;
}): ReactElement {
  return <Segments label="How to hide" options={HIDE_METHODS} {...props} />;
}

export function HideLevelSlider(props: {
  value: number;
  onChange(level: number): void;
  onCommit?(level: number): void;
}): ReactElement {
  return (
    <SliderField
      label="Hide"
      valueText={`${props.value}%`}
      min={0}
      max={100}
      step={5}
      {...props}
    />
  );
}
