import type { ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import type { ScriptTakes } from '../../hooks/tape/useScriptTakes';
import { space } from '../../theme/tokens';
import type { Take } from '../../types/take';
import { TakeList } from './TakeList';
import { TakeReview } from './TakeReview';

/** Under this height, a pinned player would leave too little room for the list. */
const MIN_PINNED_HEIGHT = 760;

/** The player beside the list in landscape, and above it in portrait. */
export function TakesLayout({
  scriptTakes,
  take,
}: {
  scriptTakes: ScriptTakes;
  take: Take;
}): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const review = <TakeReview key={take.id} take={take} />;
  if (width > height) {
    return (
      <View style={[styles.fill, styles.row]}>
        <ScrollView style={styles.fill} contentContainerStyle={styles.side}>
          {review}
        </ScrollView>
        <View style={styles.fill}>
          <TakeList scriptTakes={scriptTakes} />
        </View>
      </View>
    );
  }
  if (height < MIN_PINNED_HEIGHT * fontScale) {
    return <TakeList scriptTakes={scriptTakes} header={review} />;
  }
  return (
    <>
      <View style={styles.pinned}>{review}</View>
      <TakeList scriptTakes={scriptTakes} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  side: { paddingLeft: space.lg },
  pinned: { paddingHorizontal: space.lg },
});
