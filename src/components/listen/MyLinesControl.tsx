import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlan } from '../../hooks/billing/usePlan';
import type { Listening } from '../../hooks/listen/useListening';
import { space } from '../../theme/tokens';
import type { MyLinesMode } from '../../types/listen';
import { PaywallSheet } from '../billing/PaywallSheet';
import { AppText, Segments } from '../ui';

const MODE_OPTIONS: readonly { value: MyLinesMode; label: string }[] = [
  { value: 'gap', label: 'Silent gap' },
  { value: 'spoken', label: 'Spoken' },
  { value: 'repeat', label: 'Listen, then repeat' },
];

export function MyLinesControl({
  listening: { settings, canLeaveGaps, changeMode },
}: {
  listening: Listening;
}): ReactElement {
  const { isPro } = usePlan();
  const [isPaywallOpen, setIsPaywallOpen] = useState(false);
  return (
    <View style={styles.container}>
      <AppText variant="overline" tone="quiet">
        My lines
      </AppText>
      <Segments
        label="My lines"
        options={MODE_OPTIONS.filter(
          ({ value }) => canLeaveGaps || value !== 'gap',
        )}
        value={settings.myLinesMode}
        onChange={myLinesMode =>
          myLinesMode === 'repeat' && !isPro
            ? setIsPaywallOpen(true)
            : changeMode(myLinesMode)
        }
      />
      {isPaywallOpen && (
        <PaywallSheet
          reason="listen-repeat"
          onClose={() => {
            setIsPaywallOpen(false);
            if (isPro) {
              changeMode('repeat');
            }
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.xs },
});
