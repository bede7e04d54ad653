import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/appearance';
import { corner, space } from '../../theme/tokens';
import type { ProductId } from '../../types/billing';
import { AppText, Touchable } from '../ui';
import type { Offer } from './offers';

interface OfferPickerProps {
  offers: readonly Offer[];
  selectedId: ProductId;
  onSelect(productId: ProductId): void;
}

export function OfferPicker({
  offers,
  selectedId,
  onSelect,
}: OfferPickerProps): ReactElement {
  const palette = usePalette();
  const selectedColors = {
    borderColor: palette.accent,
    backgroundColor: palette.accentSurface,
  };
  return (
    <View role="radiogroup" aria-label="What to buy" style={styles.grid}>
      {offers.map(({ productId, title, displayPrice, detail }) => (
        <Touchable
          key={productId}
          role="radio"
          aria-checked={productId === selectedId}
          aria-label={`${title}, ${displayPrice}, ${detail}`}
          onPress={() => onSelect(productId)}
          style={[
            styles.offer,
            { borderColor: palette.hairline },
            productId === selectedId && selectedColors,
          ]}
        >
          <AppText
            variant="captionBold"
            tone={productId === selectedId ? 'accent' : 'text'}
          >
            {title}
          </AppText>
          <AppText variant="title" maxFontSizeMultiplier={1.3}>
            {displayPrice}
          </AppText>
          <AppText variant="caption" tone="quiet">
            {detail}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  offer: {
    flexGrow: 1,
    flexBasis: '45%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1.5,
    borderRadius: corner.md,
  },
});
