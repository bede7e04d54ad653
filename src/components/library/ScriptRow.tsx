import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../constants/format';
import type { LibraryEntry } from '../../hooks/library/useLibrary';
import { space } from '../../theme/tokens';
import { AppText, ProgressBar, Touchable } from '../ui';

interface ScriptRowProps {
  entry: LibraryEntry;
  takeCount: number;
  memorizedPercent: number;
  onPress(): void;
}

export function ScriptRow({
  entry: { script, role },
  takeCount,
  memorizedPercent,
  onPress,
}: ScriptRowProps): ReactElement {
  const roleSummary = role?.label
    ? `${role.label} · ${formatCount(role.lineCount, 'line')}`
    : 'Choose your role';
  const details =
    takeCount > 0
      ? `${roleSummary} · ${formatCount(takeCount, 'take')}`
      : roleSummary;
  return (
    <Touchable
      aria-label={`${script.title}, ${details}, ${memorizedPercent}% memorized`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.heading}>
        <AppText variant="label" numberOfLines={2} style={styles.title}>
          {script.title}
        </AppText>
        <AppText variant="captionBold">{memorizedPercent}%</AppText>
      </View>
      <AppText variant="caption" tone="quiet" numberOfLines={2}>
        {details}
      </AppText>
      <View aria-hidden style={styles.progress}>
        <ProgressBar label="Memorized" fraction={memorizedPercent / 100} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  title: { flex: 1 },
  progress: { paddingTop: space.sm },
});
