import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '../../theme/appearance';
import { AppText } from '../ui';

interface LineBadgesProps {
  isWeak: boolean;
  hasNote: boolean;
}

export function LineBadges({ isWeak, hasNote }: LineBadgesProps): ReactElement {
  const palette = usePalette();
  return (
    <>
      {isWeak && (
        <AppText variant="overline" tone="warning">
          Weak
        </AppText>
      )}
      {hasNote && (
        <View role="img" aria-label="Has a note">
          <StickyNote size={15} color={palette.accent} />
        </View>
      )}
    </>
  );
}
