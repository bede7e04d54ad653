import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDisplayName } from '../../hooks/feed/usePeople';
import { space } from '../../theme/tokens';
import { AppText } from '../ui';
import { PersonAvatar } from './PersonAvatar';

interface ProfileHeaderProps {
  userId: string;
  /** Shown under the name. */
  children: ReactNode;
}

export function ProfileHeader({
  userId,
  children,
}: ProfileHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <PersonAvatar userId={userId} size={80} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3}>
          {useDisplayName(userId)}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  texts: { flex: 1, gap: 2 },
});
