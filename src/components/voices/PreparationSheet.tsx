import { useState, type ReactElement } from 'react';
import { formatCount, formatDuration } from '../../constants/format';
import { usePlan } from '../../hooks/billing/usePlan';
import type { ScenePreparation } from '../../hooks/voices/useScenePreparation';
import { PaywallSheet } from '../billing/PaywallSheet';
import {
  AppText,
  Banner,
  Button,
  ErrorBanner,
  ProgressBar,
  Sheet,
} from '../ui';
import { getOfferLabel } from './voiceText';

/** Shows what a scene's synthetic cues cost, then their progress. Renders nothing until requested. */
export function PreparationSheet({
  preparation: { pending, confirm, skip, cancel },
}: {
  preparation: ScenePreparation;
}): ReactElement | null {
  const plan = usePlan();
  const [isOfferOpen, setIsOfferOpen] = useState(false);
  if (!pending) {
    return null;
  }
  if (isOfferOpen) {
    return (
      <PaywallSheet reason="voice-time" onClose={() => setIsOfferOpen(false)} />
    );
  }

  const { estimatedSeconds, generatedCount, errorMessage } = pending;
  const { remainingSeconds } = plan.voice;
  const lineCount = pending.missingSources.length;
  const offer = {
    label: getOfferLabel(plan),
    onPress: () => setIsOfferOpen(true),
  };
  if (generatedCount !== null) {
    return (
      <Sheet
        title="Prepare the voices"
        onClose={cancel}
        footer={<Button variant="secondary" label="Stop" onPress={cancel} />}
      >
        <AppText>
          Preparing line {generatedCount + 1} of {lineCount}
        </AppText>
        <ProgressBar
          label="Lines prepared"
          fraction={generatedCount / lineCount}
        />
        <AppText variant="caption" tone="quiet">
          You have {formatDuration(remainingSeconds)} left.
        </AppText>
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Prepare the voices"
      onClose={cancel}
      footer={
        <>
          {remainingSeconds > 0 ? (
            <Button
              label={errorMessage ? 'Try again' : 'Prepare and start'}
              onPress={confirm}
            />
          ) : (
            <Button {...offer} />
          )}
          <Button
            variant="secondary"
            label="Use the neutral voice"
            onPress={skip}
          />
        </>
      }
    >
      <AppText>
        {formatCount(lineCount, 'new line')} will use about{' '}
        {formatDuration(estimatedSeconds)} of synthetic voice. You have{' '}
        {formatDuration(remainingSeconds)} left.
      </AppText>
      <AppText variant="caption" tone="quiet">
        After that they play free, offline too.
      </AppText>
      <ErrorBanner message={errorMessage} />
      {remainingSeconds > 0 && remainingSeconds < estimatedSeconds && (
        <Banner
          message="That won't cover them all. The neutral voice will read the rest."
          action={offer}
        />
      )}
    </Sheet>
  );
}
