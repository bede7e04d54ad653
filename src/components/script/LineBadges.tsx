import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../theme/appearance';

export function LineBadges({ hasNote }: { hasNote: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <>
      {hasNote && (
        <View role="img" aria-label="Has a note">
          <StickyNote size={15} color={palette.accent} />
        </View>
      )}
    </>
  );
}
