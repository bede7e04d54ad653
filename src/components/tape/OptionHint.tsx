import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { AppText } from '../ui';

export function OptionHint({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <AppText variant="caption" tone="quiet" style={styles.hint}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: space.sm },
});
