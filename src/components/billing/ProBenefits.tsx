import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/appearance';
import { space } from '../../theme/tokens';
import { AppText } from '../ui';
import { PRO_BENEFITS } from './paywallText';

export function ProBenefits(): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.list}>
      <AppText role="heading" variant="overline" tone="quiet">
        With Pro
      </AppText>
      {PRO_BENEFITS.map(benefit => (
        <View key={benefit} style={styles.benefit}>
          <View>
            <Check size={18} color={palette.accent} />
          </View>
          <AppText variant="caption">{benefit}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  benefit: { flexDirection: 'row', gap: space.sm },
});
