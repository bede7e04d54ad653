import Crown from 'lucide-react-native/icons/crown';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import type { TroupeMember } from '../../hooks/troupes/useTroupeMembers';
import { useSession } from '../../hooks/useServices';
import {
  removeMemberCallable,
  transferTroupeCallable,
} from '../../types/troupe';
import { ConfirmSheet, Row, RowGroup, Sheet } from '../ui';

interface MemberMenuProps {
  troupeId: string;
  member: TroupeMember;
  onClose(): void;
}

/** The owner's actions on another member. */
export function MemberMenu({
  troupeId,
  member: { userId, displayName },
  onClose,
}: MemberMenuProps): ReactElement {
  const { backend } = useSession();
  const [step, setStep] = useState<'menu' | 'transfer' | 'remove'>('menu');
  switch (step) {
    case 'transfer':
      return (
        <ConfirmSheet
          title={`Hand the troupe to ${displayName}?`}
          message="You stay as a member. Only the owner can remove people, renew the code or disband the troupe."
          confirmLabel="Hand over"
          isDestructive={false}
          onConfirm={() =>
            backend.call(transferTroupeCallable, { troupeId, userId })
          }
          onClose={onClose}
        />
      );
    case 'remove':
      return (
        <ConfirmSheet
          title={`Remove ${displayName}?`}
          message="They lose the troupe's scripts at once, and any that they shared leave with them. The invite code changes, so they can't come back on the old one."
          confirmLabel="Remove"
          onConfirm={() =>
            backend.call(removeMemberCallable, { troupeId, userId })
          }
          onClose={onClose}
        />
      );
    case 'menu':
      return (
        <Sheet title={displayName} isPadded={false} onClose={onClose}>
          <RowGroup>
            <Row
              icon={Crown}
              title="Make owner"
              onPress={() => setStep('transfer')}
            />
            <Row
              icon={UserMinus}
              title="Remove from the troupe"
              isDestructive
              onPress={() => setStep('remove')}
            />
          </RowGroup>
        </Sheet>
      );
  }
}
