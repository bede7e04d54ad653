import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { GroupTitle } from './RowGroup';

/** A heading with padded controls. Rows pad themselves, so they follow as siblings. */
export function OptionSection({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      <GroupTitle>{title}</GroupTitle>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
