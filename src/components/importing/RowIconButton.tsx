import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { IconButton } from '../ui';

/** A Row's trailing button. Its target overlaps the row's padding, which leaves the title more width. */
export function RowIconButton(
  props: ComponentProps<typeof IconButton>,
): ReactElement {
  return (
    <View style={styles.target}>
      <IconButton tone="quiet" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { marginHorizontal: -space.md },
});
