import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAdvice } from '../../hooks/analysis/useAdvice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePalette } from '../../theme/appearance';
import type { Attempt } from '../../types/attempt';
import { PaywallSheet } from '../billing/PaywallSheet';
import { Row, RowGroup } from '../ui';

interface AdviceSectionProps {
  scriptId: string;
  attempt: Attempt;
  onDrill(lineIds: string[]): void;
}

/** Renders nothing for a test that is unfinished or word perfect. */
export function AdviceSection({
  scriptId,
  attempt,
  onDrill,
}: AdviceSectionProps): ReactElement | null {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const advice = useAdvice(scriptId, attempt);
  const [isPaywallOpen, setIsPaywallOpen] = useState(false);
  if (advice.status === 'none') {
    return null;
  }
  return (
    <>
      <RowGroup title="Advice · Pro">
        {advice.status === 'ready' &&
          advice.items.map(({ kind, title, detail, lineIds }) => (
            <Row
              key={kind}
              icon={Lightbulb}
              title={title}
              subtitle={detail}
              hasChevron
              onPress={() => onDrill(lineIds)}
            />
          ))}
        {advice.status === 'locked' && (
          <Row
            icon={Lock}
            title="See why your lines slip"
            subtitle="Pro spots dropped endings, paraphrases and crossed cues, and gives you a drill for each."
            hasChevron
            onPress={() => setIsPaywallOpen(true)}
          />
        )}
        {advice.status === 'pending' && isOnline && (
          <Row
            leading={<ActivityIndicator aria-hidden color={palette.accent} />}
            title="Looking at where you slipped"
          />
        )}
        {advice.status === 'pending' && !isOnline && (
          <Row
            icon={WifiOff}
            title="Offline"
            subtitle="Your advice will be here once you're back online."
          />
        )}
        {advice.status === 'refused' && (
          <Row title="No advice for this test" subtitle={advice.message} />
        )}
      </RowGroup>
      {isPaywallOpen && (
        <PaywallSheet reason="advice" onClose={() => setIsPaywallOpen(false)} />
      )}
    </>
  );
}
