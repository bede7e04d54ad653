import type { ReactElement } from 'react';
import type { SelfTape } from '../../hooks/tape/useSelfTape';
import { OptionSection, Row, Segments, Sheet, ToggleRow } from '../ui';

const FACINGS = [
  { value: 'front', label: 'Front' },
  { value: 'back', label: 'Back' },
] as const;

const QUALITIES = [
  { value: '1080p', label: '1080p' },
  { value: '720p', label: '720p' },
] as const;

const COUNTDOWNS = [3, 5, 10].map(value => ({ value, label: `${value} s` }));

interface CameraOptionsSheetProps extends Pick<SelfTape, 'preferences'> {
  onCheckSound(): void;
  onClose(): void;
}

export function CameraOptionsSheet({
  preferences: { value, update },
  onCheckSound,
  onClose,
}: CameraOptionsSheetProps): ReactElement {
  return (
    <Sheet title="Camera" isPadded={false} onClose={onClose}>
      <OptionSection title="Lens">
        <Segments
          label="Lens"
          options={FACINGS}
          value={value.facing}
          onChange={facing => update({ facing })}
        />
      </OptionSection>
      <OptionSection title="Quality">
        <Segments
          label="Quality"
          options={QUALITIES}
          value={value.quality}
          onChange={quality => update({ quality })}
        />
      </OptionSection>
      <OptionSection title="Countdown">
        <Segments
          label="Countdown"
          options={[{ value: 0, label: 'Off' }, ...COUNTDOWNS]}
          value={value.countdownSeconds}
          onChange={countdownSeconds => update({ countdownSeconds })}
        />
      </OptionSection>
      <ToggleRow
        title="Framing guide"
        subtitle="Head and shoulders, with your eyes on the line"
        value={value.hasFramingGuide}
        onChange={hasFramingGuide => update({ hasFramingGuide })}
      />
      <Row title="Check the sound again" hasChevron onPress={onCheckSound} />
    </Sheet>
  );
}
