import { createContext, useContext, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** More words than a phone shows at once. */
const BATCH_SIZE = 150;

/** How much of its content the enclosing scroll view needs drawn, in points from the top. */
export const DrawDistanceContext = createContext(Infinity);

interface LazyWordFlowProps<Item> {
  items: readonly Item[];
  direction: 'ltr' | 'rtl';
  renderItem(item: Item, index: number): ReactElement;
}

/** Wraps `items` into rows. Those past the draw distance are replaced by their estimated height. */
export function LazyWordFlow<Item>({
  items,
  direction,
  renderItem,
}: LazyWordFlowProps<Item>): ReactElement {
  const drawDistance = useContext(DrawDistanceContext);
  const [measured, setMeasured] = useState({ itemCount: 0, height: 0 });
  const heightPerItem = measured.height / Math.max(1, measured.itemCount);
  const batchCount =
    heightPerItem > 0
      ? Math.ceil(drawDistance / heightPerItem / BATCH_SIZE)
      : 1;
  const itemCount = Math.min(
    items.length,
    Math.max(measured.itemCount, batchCount * BATCH_SIZE),
  );

  return (
    <View
      aria-hidden
      style={{ paddingBottom: (items.length - itemCount) * heightPerItem }}
    >
      <View
        onLayout={({ nativeEvent: { layout } }) => {
          if (items.length > BATCH_SIZE) {
            setMeasured({ itemCount, height: layout.height });
          }
        }}
        style={[styles.words, { direction }]}
      >
        {items.slice(0, itemCount).map(renderItem)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap' },
});
