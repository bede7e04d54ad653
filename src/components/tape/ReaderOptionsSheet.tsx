import type { ReactElement } from 'react';
import type { SelfTape } from '../../hooks/tape/useSelfTape';
import {
  OptionSection,
  Row,
  Segments,
  Sheet,
  SliderField,
  ToggleRow,
} from '../ui';
import { VoiceNotice } from '../voices/VoiceNotice';
import { OptionHint } from './OptionHint';
import { ReaderVolumeSlider } from './ReaderVolumeSlider';

const ADVANCE_MODES = [
  { value: 'speech', label: 'Speech' },
  { value: 'timed', label: 'Timing' },
  { value: 'pause', label: 'Pause' },
  { value: 'tap', label: 'Tap' },
] as const;

const ADVANCE_DESCRIPTIONS = {
  speech: 'The reader listens, and answers when you finish your line.',
  timed:
    'The reader waits as long as you took in your last rehearsal. For a line that you have not rehearsed, it estimates.',
  pause: 'The reader waits the same time for each of your lines.',
  tap: 'The reader waits until you tap anywhere on the screen.',
};

interface ReaderOptionsSheetProps {
  tape: SelfTape;
  onOpenVoices(): void;
  onClose(): void;
}

export function ReaderOptionsSheet({
  tape: { preferences, reader },
  onOpenVoices,
  onClose,
}: ReaderOptionsSheetProps): ReactElement {
  const { value, update } = preferences;
  return (
    <Sheet title="Reader" isPadded={false} onClose={onClose}>
      <ToggleRow
        title="Read the other parts"
        subtitle="Turn it off when a friend reads with you"
        value={value.hasReader}
        onChange={hasReader => update({ hasReader })}
      />
      {value.hasReader && (
        <>
          <Row title="Voices" hasChevron onPress={onOpenVoices} />
          <OptionSection title="Sound">
            <ReaderVolumeSlider preferences={preferences} />
            <VoiceNotice voices={reader.voices} />
          </OptionSection>
        </>
      )}
      <OptionSection title="Advance on">
        <Segments
          label="Advance on"
          options={ADVANCE_MODES.filter(
            mode => reader.canListen || mode.value !== 'speech',
          )}
          value={reader.advanceMode}
          onChange={advanceMode => update({ advanceMode })}
        />
        <OptionHint>
          {ADVANCE_DESCRIPTIONS[reader.advanceMode]}
          {!reader.canListen && " This phone can't listen while it films."}
        </OptionHint>
        {reader.advanceMode === 'pause' && (
          <SliderField
            label="Pause"
            value={value.pauseSeconds}
            valueText={`${value.pauseSeconds} s`}
            min={1}
            max={30}
            step={1}
            onChange={pauseSeconds => update({ pauseSeconds })}
          />
        )}
      </OptionSection>
    </Sheet>
  );
}
