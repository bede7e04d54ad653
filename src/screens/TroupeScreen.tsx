import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Inbox from 'lucide-react-native/icons/inbox';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { StartCallRow } from '../components/calls/StartCallRow';
import { InviteCard } from '../components/troupes/InviteCard';
import {
  SharedScripts,
  type SharedScriptsCallbacks,
} from '../components/troupes/SharedScripts';
import { TroupeGate } from '../components/troupes/TroupeGate';
import { TroupeMenu } from '../components/troupes/TroupeMenu';
import {
  IconButton,
  OfflineBanner,
  Row,
  RowGroup,
  Screen,
} from '../components/ui';
import { formatCount } from '../constants/format';
import { useUnreadCommentCount } from '../hooks/troupes/useCommentThreads';
import { TROUPE_LIMITS } from '../types/troupe';

interface TroupeScreenProps extends SharedScriptsCallbacks {
  troupeId: string;
  onBack(): void;
  onOpenCall(troupeId: string): void;
  onOpenFeedback(): void;
  onOpenMembers(): void;
}

export function TroupeScreen({
  troupeId,
  onBack,
  onOpenCall,
  onOpenFeedback,
  onOpenMembers,
  ...scriptCallbacks
}: TroupeScreenProps): ReactElement {
  const unreadCount = useUnreadCommentCount(troupeId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <TroupeGate troupeId={troupeId} onBack={onBack}>
      {troupe => (
        <Screen
          title={troupe.name}
          onBack={onBack}
          headerRight={
            <IconButton
              icon={EllipsisVertical}
              label="Troupe options"
              onPress={() => setIsMenuOpen(true)}
            />
          }
        >
          <OfflineBanner message="Your edits and comments are sent when you're back online." />
          <InviteCard troupe={troupe} />
          <RowGroup>
            <StartCallRow troupeId={troupeId} onOpenCall={onOpenCall} />
            <Row
              icon={Inbox}
              title="Feedback"
              subtitle={
                unreadCount > 0
                  ? formatCount(unreadCount, 'new comment')
                  : 'No new comments'
              }
              hasChevron
              onPress={onOpenFeedback}
            />
          </RowGroup>
          <SharedScripts troupe={troupe} {...scriptCallbacks} />
          <RowGroup title="People">
            <Row
              icon={Users}
              title="Members"
              subtitle={`${troupe.memberIds.length} of ${TROUPE_LIMITS.memberCount}`}
              hasChevron
              onPress={onOpenMembers}
            />
          </RowGroup>
          {isMenuOpen && (
            <TroupeMenu
              troupe={troupe}
              onLeft={onBack}
              onClose={() => setIsMenuOpen(false)}
            />
          )}
        </Screen>
      )}
    </TroupeGate>
  );
}
