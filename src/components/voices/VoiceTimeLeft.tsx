import type { ReactElement } from 'react';
import { formatDuration } from '../../constants/format';
import { usePlan } from '../../hooks/billing/usePlan';
import type { CastVoices } from '../../hooks/voices/useCastVoices';
import { AppText } from '../ui';

/** Renders nothing unless the scene uses the synthetic voice. */
export function VoiceTimeLeft({
  voices,
}: {
  voices: CastVoices;
}): ReactElement | null {
  const { remainingSeconds } = usePlan().voice;
  return voices.usesSyntheticVoice ? (
    <AppText
      variant="caption"
      tone={remainingSeconds > 0 ? 'quiet' : 'warning'}
    >
      Synthetic voice {formatDuration(remainingSeconds)} left
    </AppText>
  ) : null;
}
