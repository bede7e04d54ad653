import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../constants/format';
import type { LibraryEntry } from '../../hooks/library/useLibrary';
import { space } from '../../theme/tokens';
import { AppText, Touchable } from '../ui';

export function ScriptRow({
  entry: { script, role },
  onPress,
}: {
  entry: LibraryEntry;
  onPress(): void;
}): ReactElement {
  const details = role?.label
    ? `${role.label} · ${formatCount(role.lineCount, 'line')}`
    : 'Choose your role';
  return (
    <Touchable
      aria-label={`${script.title}, ${details}`}
      onPress={onPress}
      style={styles.row}
    >
      <AppText variant="label" numberOfLines={2}>
        {script.title}
      </AppText>
      <AppText variant="caption" tone="quiet" numberOfLines={2}>
        {details}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
