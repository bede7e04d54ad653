import type { ReactElement } from 'react';
import type { Microphone } from '../../hooks/audio/useMicrophone';
import { useDevices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { AppText, Button, Sheet } from '../ui';

interface MicrophoneSheetProps {
  microphone: Microphone;
  /** The way to carry on without speech, as in "Tap to advance instead". */
  fallbackLabel: string;
  onFallback(): void;
  /** Set where levels alone are no use, so that declining leads to the fallback. */
  needsWords?: boolean;
}

/** Asks what `microphone.access.request` needs to know, and otherwise renders nothing. */
export function MicrophoneSheet({
  microphone: { status, access },
  fallbackLabel,
  onFallback,
  needsWords = false,
}: MicrophoneSheetProps): ReactElement | null {
  const { openSystemSettings } = useDevices();
  const { showError } = useToast();
  const closeSheet = (): void => access.cancelRequest();
  const chooseFallback = (): void => {
    closeSheet();
    onFallback();
  };
  const answerConsent = (isAllowed: boolean): void =>
    void access.answerConsent(isAllowed).catch(showError);

  if (status === 'needsConsent') {
    return (
      <Sheet
        title="Use online speech recognition?"
        onClose={closeSheet}
        footer={
          <>
            <Button label="Allow" onPress={() => answerConsent(true)} />
            <Button
              variant="secondary"
              label={needsWords ? fallbackLabel : 'Cue on silence instead'}
              onPress={needsWords ? chooseFallback : () => answerConsent(false)}
            />
          </>
        }
      >
        <AppText tone="quiet">
          This device can't recognize speech in this script's language by
          itself. To follow your words, it would send what you say to its speech
          service, usually Apple's or Google's. Cuelight keeps none of it.
        </AppText>
      </Sheet>
    );
  }
  if (status === 'denied') {
    return (
      <Sheet
        title="Cuelight can't hear you"
        onClose={closeSheet}
        footer={
          <>
            <Button label={fallbackLabel} onPress={chooseFallback} />
            <Button
              variant="secondary"
              label="Open Settings"
              onPress={() => {
                closeSheet();
                openSystemSettings().catch(showError);
              }}
            />
          </>
        }
      >
        <AppText tone="quiet">
          It needs a microphone to follow your lines. Allow the microphone in
          Settings, or carry on without it.
        </AppText>
      </Sheet>
    );
  }
  return null;
}
