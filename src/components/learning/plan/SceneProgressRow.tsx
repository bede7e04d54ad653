import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../constants/format';
import type { SceneProgress } from '../../../hooks/learning/useOffBookPlan';
import { space } from '../../../theme/tokens';
import { AppText, ProgressBar, Touchable } from '../../ui';

export function SceneProgressRow({
  progress: { scene, lineCount, weakCount, memorizedPercent },
  onPress,
}: {
  progress: SceneProgress;
  onPress(): void;
}): ReactElement {
  const details =
    formatCount(lineCount, 'line') +
    (weakCount > 0 ? ` · ${weakCount} weak` : '');
  return (
    <Touchable
      aria-label={`${scene.heading}, ${details}, ${memorizedPercent}% memorized`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.heading}>
        <AppText variant="label" numberOfLines={2} style={styles.title}>
          {scene.heading}
        </AppText>
        <AppText variant="captionBold">{memorizedPercent}%</AppText>
      </View>
      <AppText variant="caption" tone="quiet">
        {details}
      </AppText>
      <ProgressBar label="Memorized" fraction={memorizedPercent / 100} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.xs,
  },
  heading: { flexDirection: 'row', gap: space.md },
  title: { flex: 1 },
});
