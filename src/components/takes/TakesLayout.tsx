import type { ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import type { ScriptTakes } from '../../hooks/tape/useScriptTakes';
import { space } from '../../theme/tokens';
import { TakeList } from './TakeList';

/** Under this height, a pinned player would leave too little room for the list. */
const MIN_PINNED_HEIGHT = 760;

interface TakesLayoutProps {
  scriptTakes: ScriptTakes;
  isLandscape: boolean;
  landscapeFooter: ReactElement | undefined;
  /** The selected take's review. */
  children: ReactElement;
}

/** The review beside the list in landscape, and above it in portrait. */
export function TakesLayout({
  scriptTakes,
  isLandscape,
  landscapeFooter,
  children,
}: TakesLayoutProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  if (isLandscape) {
    return (
      <View style={[styles.fill, styles.row]}>
        <ScrollView style={styles.fill} contentContainerStyle={styles.padded}>
          {children}
        </ScrollView>
        <View style={styles.fill}>
          <TakeList scriptTakes={scriptTakes} />
          <View style={[styles.padded, styles.footer]}>{landscapeFooter}</View>
        </View>
      </View>
    );
  }
  if (height < MIN_PINNED_HEIGHT * fontScale) {
    return <TakeList scriptTakes={scriptTakes} header={children} />;
  }
  return (
    <>
      <View style={styles.padded}>{children}</View>
      <TakeList scriptTakes={scriptTakes} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  padded: { paddingHorizontal: space.lg },
  footer: { paddingVertical: space.sm },
});
