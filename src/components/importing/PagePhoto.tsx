import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { usePalette } from '../../theme/appearance';

interface PagePhotoProps {
  uri: string;
  pageNumber: number;
  /** Without it, the photo is a thumbnail as wide as its parent. */
  size?: { width: number; height: number };
}

export function PagePhoto({
  uri,
  pageNumber,
  size,
}: PagePhotoProps): ReactElement {
  const palette = usePalette();
  return (
    <Image
      accessible
      aria-label={`Page ${pageNumber}`}
      source={{ uri }}
      resizeMode="contain"
      // Android would otherwise decode at the view's size, which blurs when zoomed.
      resizeMethod={size ? 'none' : 'auto'}
      style={[size ?? styles.thumbnail, { backgroundColor: palette.field }]}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: '100%', aspectRatio: 3 / 4 },
});
