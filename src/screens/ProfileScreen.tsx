import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { OtherProfile } from '../components/people/OtherProfile';
import {
  OwnProfile,
  type OwnProfileProps,
} from '../components/people/OwnProfile';
import { SafetyMenu } from '../components/safety/SafetyMenu';
import { IconButton, Screen } from '../components/ui';
import { useSession } from '../hooks/useServices';

interface ProfileScreenProps extends OwnProfileProps {
  userId: string;
  onBack(): void;
}

export function ProfileScreen({
  userId,
  onBack,
  onOpenConnections,
  onNewPost,
}: ProfileScreenProps): ReactElement {
  const isOwnProfile = useSession().userId === userId;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <Screen
      title={isOwnProfile ? 'Your profile' : 'Profile'}
      onBack={onBack}
      isScrollable={false}
      headerRight={
        isOwnProfile ? (
          <IconButton icon={Plus} label="New post" onPress={onNewPost} />
        ) : (
          <IconButton
            icon={EllipsisVertical}
            label="Profile options"
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
    >
      {isOwnProfile ? (
        <OwnProfile
          onOpenConnections={onOpenConnections}
          onNewPost={onNewPost}
        />
      ) : (
        <OtherProfile userId={userId} />
      )}
      {isMenuOpen && (
        <SafetyMenu
          target={{ kind: 'profile', profileId: userId }}
          authorId={userId}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
