import { format } from 'date-fns/format';
import compact from 'lodash/compact';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import {
  useTroupeMembers,
  type TroupeMember,
} from '../../hooks/troupes/useTroupeMembers';
import { useCollection } from '../../hooks/useCollection';
import { useSession } from '../../hooks/useServices';
import { defineMemberships } from '../../services/troupes/troupeCollections';
import { TROUPE_LIMITS, type Troupe } from '../../types/troupe';
import { PersonAvatar } from '../people/PersonAvatar';
import { IconButton, Row, RowGroup } from '../ui';
import { MemberMenu } from './MemberMenu';

interface MemberListProps {
  troupe: Troupe;
  onOpenProfile(userId: string): void;
}

export function MemberList({
  troupe,
  onOpenProfile,
}: MemberListProps): ReactElement {
  const { userId } = useSession();
  const members = useTroupeMembers(troupe.id);
  const memberships = useCollection(defineMemberships(troupe.id));
  const [menuMember, setMenuMember] = useState<TroupeMember | null>(null);

  const describeMember = (memberId: string): string => {
    const joinedAt = memberships.recordsById.get(memberId)?.joinedAt;
    return compact([
      memberId === troupe.ownerId && 'Owner',
      joinedAt !== undefined && `Joined ${format(joinedAt, 'd MMM yyyy')}`,
    ]).join(' · ');
  };

  return (
    <>
      <RowGroup
        title={`${members.length} of ${TROUPE_LIMITS.memberCount} in ${troupe.name}`}
        footnote="Tap someone to see their profile and follow them."
      >
        {members.map(member => (
          <Row
            key={member.userId}
            leading={<PersonAvatar userId={member.userId} />}
            title={
              member.userId === userId
                ? `${member.displayName} (you)`
                : member.displayName
            }
            subtitle={describeMember(member.userId)}
            onPress={() => onOpenProfile(member.userId)}
            trailing={
              troupe.ownerId === userId &&
              member.userId !== userId && (
                <IconButton
                  icon={Ellipsis}
                  label={`Options for ${member.displayName}`}
                  tone="quiet"
                  onPress={() => setMenuMember(member)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      {menuMember && (
        <MemberMenu
          troupeId={troupe.id}
          member={menuMember}
          onClose={() => setMenuMember(null)}
        />
      )}
    </>
  );
}
