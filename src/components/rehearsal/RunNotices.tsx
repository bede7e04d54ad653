import Hand from 'lucide-react-native/icons/hand';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import type { Rehearsal } from '../../hooks/rehearsal/useRehearsal';
import { getHoldScope, setHoldScope } from '../../rehearsal/holds';
import type { RunnerError } from '../../rehearsal/runnerTypes';
import { Banner } from '../ui';

const ERROR_MESSAGES: Record<RunnerError, string> = {
  interrupted: 'Paused for a call or a change of audio. Resume when ready.',
  unavailable:
    'The microphone stopped. Close any other app that is using it and resume, or advance by tap in the options.',
  playbackFailed:
    "Couldn't play this line. Resume to try again, or check that a text-to-speech voice is installed.",
};

/** At most one banner: why the run stopped, or how to make it go better. */
export function RunNotices({
  rehearsal: { run, holds, preferences },
}: {
  rehearsal: Rehearsal;
}): ReactElement | null {
  const line = run.step?.line;
  if (run.error) {
    return <Banner message={ERROR_MESSAGES[run.error]} />;
  }
  if (run.phase === 'ready' && !run.steps.some(step => step.isMine)) {
    return (
      <Banner message="You have no lines here. Start to hear it read, or choose another scene." />
    );
  }
  if (!line || preferences.value.advanceMode !== 'speech') {
    return null;
  }
  if (run.isHoldSuggested && getHoldScope(holds.value, line) === 'none') {
    return (
      <Banner
        tone="accent"
        icon={Hand}
        message="Cut off? Your partner can wait until you finish this line."
        action={{
          label: 'Hold on this line',
          onPress: () => holds.update(setHoldScope(holds.value, line, 'line')),
        }}
      />
    );
  }
  return run.microphone.hasRecognitionFailed ? (
    <Banner
      icon={MicOff}
      message="Speech recognition isn't answering, so your cue comes when you go quiet. Pause and resume to try it again."
    />
  ) : null;
}
