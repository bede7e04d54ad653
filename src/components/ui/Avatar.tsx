import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/appearance';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  imageUrl?: string | null;
  size?: number;
}

function getInitials(name: string): string {
  const words = (name.match(/[\p{L}\p{N}]+/gu) ?? []).map(word => [...word]);
  const letters =
    words.length > 1 ? words.map(word => word[0]) : (words[0] ?? []);
  return letters.slice(0, 2).join('').toUpperCase();
}

export function Avatar({
  name,
  imageUrl,
  size = 36,
}: AvatarProps): ReactElement {
  const palette = usePalette();
  const frame = { width: size, height: size, borderRadius: size / 4.5 };
  return (
    <View
      aria-hidden
      style={[styles.tile, frame, { backgroundColor: palette.accentTile }]}
    >
      {imageUrl ? (
        <Image source={{ uri: imageUrl }} style={frame} />
      ) : (
        <AppText
          variant={size > 56 ? 'title' : 'captionBold'}
          tone="accent"
          maxFontSizeMultiplier={1.2}
        >
          {getInitials(name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
