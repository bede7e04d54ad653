import type { ReactElement } from 'react';
import type { SelfTape } from '../../hooks/tape/useSelfTape';
import { MIN_READER_VOLUME } from '../../rehearsal/tape/soundCheck';
import { SliderField } from '../ui';

export function formatVolume(volume: number): string {
  return `${Math.round(100 * volume)}%`;
}

export function ReaderVolumeSlider({
  preferences: { value, update },
}: Pick<SelfTape, 'preferences'>): ReactElement {
  return (
    <SliderField
      label="Volume"
      value={value.readerVolume}
      valueText={formatVolume(value.readerVolume)}
      min={MIN_READER_VOLUME}
      max={1}
      step={0.05}
      onChange={readerVolume => update({ readerVolume })}
    />
  );
}
