import CircleCheck from 'lucide-react-native/icons/circle-check';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { formatCount } from '../../constants/format';
import type { CueRecording } from '../../hooks/recording/useCueRecorder';
import { useDevices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { RunResult } from '../../services/recording/CueRecorder';
import {
  needsRecording,
  type RecordingStatus,
} from '../../services/recording/recordingStatus';
import { AppText, Banner } from '../ui';

const IDLE_HINTS: Record<RecordingStatus, string> = {
  missing: 'Tap the mic once, then read line after line.',
  recorded: 'Play it back, or tap the mic for a retake.',
  outdated: 'Tap the mic to record the new words.',
  unavailable: 'Tap the mic to record it on this phone.',
};

interface RecorderNoticeProps {
  cueRecording: CueRecording;
  onDone(): void;
}

function describeFailure({ reason, savedCount }: RunResult): string | null {
  if (reason === 'interruption') {
    return 'Recording was interrupted. The lines you finished are saved.';
  }
  return reason === 'timeout' || (reason !== 'cancel' && savedCount === 0)
    ? "Cuelight didn't hear the line. Move closer to the phone and try again."
    : null;
}

/** How the last run ended, or else what to do now. */
export function RecorderNotice({
  cueRecording: { outcome, errorMessage, items, item, phase, selectLine },
  onDone,
}: RecorderNoticeProps): ReactElement {
  const { openSystemSettings } = useDevices();
  const { showError } = useToast();

  if (errorMessage !== null) {
    return <Banner tone="danger" message={errorMessage} />;
  }
  if (outcome === 'denied') {
    return (
      <Banner
        icon={MicOff}
        message="Cuelight needs the microphone to record your cues. Allow it in Settings."
        action={{
          label: 'Open Settings',
          onPress: () => void openSystemSettings().catch(showError),
        }}
      />
    );
  }
  const failure = outcome && describeFailure(outcome);
  if (failure) {
    return <Banner message={failure} />;
  }
  if (outcome?.reason === 'next') {
    const remainingCount = items.filter(needsRecording).length;
    return remainingCount === 0 ? (
      <Banner
        tone="accent"
        icon={CircleCheck}
        message="Every line is recorded."
        action={{ label: 'Done', onPress: onDone }}
      />
    ) : (
      <Banner
        tone="accent"
        message={`${formatCount(remainingCount, 'line')} still to record.`}
        action={{
          label: 'Show',
          onPress: () => selectLine(items.findIndex(needsRecording)),
        }}
      />
    );
  }
  return (
    <AppText variant="caption" tone="quiet" isCentered>
      {phase === 'idle'
        ? IDLE_HINTS[item.status]
        : 'Read the line. Pause, and it saves itself.'}
    </AppText>
  );
}
