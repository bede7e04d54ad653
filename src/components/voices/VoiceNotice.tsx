import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { usePlan } from '../../hooks/billing/usePlan';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { CastVoices } from '../../hooks/voices/useCastVoices';
import { getUserMessage, hasErrorCode } from '../../types/errors';
import { PaywallSheet } from '../billing/PaywallSheet';
import { Banner } from '../ui';
import { getOfferLabel } from './voiceText';

interface VoiceNoticeProps {
  voices: CastVoices;
  /** Called before the paywall covers the screen, so that the caller can pause. */
  onOpenOffer?(): void;
}

function VoiceBanner({
  voices: { syntheticError },
  onOpenOffer,
}: Required<VoiceNoticeProps>): ReactElement | null {
  const plan = usePlan();
  if (!useIsOnline()) {
    return (
      <Banner
        icon={WifiOff}
        message="Offline. New cues use the neutral voice."
      />
    );
  }
  if (hasErrorCode(syntheticError, 'voice-time-used')) {
    return plan.voice.remainingSeconds > 0 ? null : (
      <Banner
        icon={Hourglass}
        message="Synthetic voice time is used up. The neutral voice carries on."
        action={{ label: getOfferLabel(plan), onPress: onOpenOffer }}
      />
    );
  }
  return syntheticError ? (
    <Banner
      message={`${getUserMessage(syntheticError)} The neutral voice is standing in.`}
    />
  ) : null;
}

/** Says why the neutral voice replaces the synthetic one: offline, out of time, or refused. */
export function VoiceNotice({
  voices,
  onOpenOffer,
}: VoiceNoticeProps): ReactElement {
  const [isOfferOpen, setIsOfferOpen] = useState(false);
  const openOffer = (): void => {
    onOpenOffer?.();
    setIsOfferOpen(true);
  };
  return (
    <>
      {voices.usesSyntheticVoice && (
        <VoiceBanner voices={voices} onOpenOffer={openOffer} />
      )}
      {isOfferOpen && (
        <PaywallSheet
          reason="voice-time"
          onClose={() => setIsOfferOpen(false)}
        />
      )}
    </>
  );
}
