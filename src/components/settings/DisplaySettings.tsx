import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStoredValue } from '../../hooks/useLocalValue';
import { useServices } from '../../hooks/useServices';
import { LineView } from '../script/LineView';
import { Card, GroupTitle, Segments, SliderField } from '../ui';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
] as const;

const SAMPLE_LINE = {
  kind: 'dialogue',
  text: 'Speak the speech, I pray you, trippingly on the tongue.',
} as const;

export function DisplaySettings(): ReactElement {
  const { value, update } = useStoredValue(useServices().displaySettings);
  return (
    <>
      <View>
        <GroupTitle>Theme</GroupTitle>
        <Segments
          label="Theme"
          options={THEME_OPTIONS}
          value={value.theme}
          onChange={theme => update({ theme })}
        />
      </View>
      <View>
        <GroupTitle>Script text</GroupTitle>
        <Card>
          <SliderField
            label="Size"
            min={0.9}
            max={1.6}
            step={0.1}
            value={value.scriptTextScale}
            valueText={`${Math.round(value.scriptTextScale * 100)}%`}
            onChange={scriptTextScale => update({ scriptTextScale })}
          />
          <LineView isMine line={SAMPLE_LINE} speakerName="Hamlet" />
        </Card>
      </View>
    </>
  );
}
