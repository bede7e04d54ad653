import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { usePalette } from '../../theme/appearance';

interface PagePhotoProps {
  uri: string;
  pageNumber: number;
}

export function PagePhoto({ uri, pageNumber }: PagePhotoProps): ReactElement {
  const palette = usePalette();
  return (
    <Image
      accessible
      aria-label={`Page ${pageNumber}`}
      source={{ uri }}
      resizeMode="contain"
      style={[styles.photo, { backgroundColor: palette.field }]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 3 / 4 },
});
