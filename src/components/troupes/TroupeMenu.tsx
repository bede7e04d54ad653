import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTroupeMembers } from '../../hooks/troupes/useTroupeMembers';
import { useSession } from '../../hooks/useServices';
import { INVITE_CODE_VALID_DAYS } from '../../types/inviteCode';
import {
  disbandTroupeCallable,
  leaveTroupeCallable,
  regenerateInviteCodeCallable,
  renameTroupeCallable,
  troupeNameSchema,
  type Troupe,
} from '../../types/troupe';
import { ConfirmSheet, PromptSheet, Row, RowGroup, Sheet } from '../ui';

interface TroupeMenuProps {
  troupe: Troupe;
  /** Runs after leaving or disbanding. */
  onLeft(): void;
  onClose(): void;
}

export function TroupeMenu({
  troupe,
  onLeft,
  onClose,
}: TroupeMenuProps): ReactElement {
  const { userId, backend } = useSession();
  const [step, setStep] = useState<
    'menu' | 'rename' | 'regenerate' | 'leave' | 'disband'
  >('menu');
  const troupeId = troupe.id;
  const isOwner = troupe.ownerId === userId;
  const successor = useTroupeMembers(troupeId).find(
    member => member.userId !== userId,
  );
  const handoverNote =
    isOwner && successor ? `${successor.displayName} becomes the owner. ` : '';

  switch (step) {
    case 'rename':
      return (
        <PromptSheet
          title="Rename the troupe"
          label="Troupe name"
          initialValue={troupe.name}
          schema={troupeNameSchema}
          onSubmit={name =>
            backend.call(renameTroupeCallable, { troupeId, name })
          }
          onClose={onClose}
        />
      );
    case 'regenerate':
      return (
        <ConfirmSheet
          title="Get a new invite code?"
          message={`The old code, link and QR code stop working. The new one lasts ${INVITE_CODE_VALID_DAYS} days, and everyone who has joined stays.`}
          confirmLabel="Get a new code"
          isDestructive={false}
          onConfirm={() =>
            backend.call(regenerateInviteCodeCallable, { troupeId })
          }
          onClose={onClose}
        />
      );
    case 'leave':
      return (
        <ConfirmSheet
          title={`Leave ${troupe.name}?`}
          message={`${handoverNote}Scripts that you shared leave with you, and the others leave your Library. You keep your notes.`}
          confirmLabel="Leave"
          onConfirm={() =>
            backend.call(leaveTroupeCallable, { troupeId }).then(onLeft)
          }
          onClose={onClose}
        />
      );
    case 'disband':
      return (
        <ConfirmSheet
          title={`Disband ${troupe.name}?`}
          message="Each script goes back to the person who shared it, and all comments are deleted. This can't be undone."
          confirmLabel="Disband"
          onConfirm={() =>
            backend.call(disbandTroupeCallable, { troupeId }).then(onLeft)
          }
          onClose={onClose}
        />
      );
    case 'menu':
      return (
        <Sheet title={troupe.name} isPadded={false} onClose={onClose}>
          <RowGroup>
            {isOwner && (
              <Row
                icon={Pencil}
                title="Rename"
                onPress={() => setStep('rename')}
              />
            )}
            {isOwner && (
              <Row
                icon={RefreshCw}
                title="New invite code"
                onPress={() => setStep('regenerate')}
              />
            )}
            {successor && (
              <Row
                icon={LogOut}
                title="Leave the troupe"
                isDestructive
                onPress={() => setStep('leave')}
              />
            )}
            {isOwner && (
              <Row
                icon={Trash}
                title="Disband the troupe"
                isDestructive
                onPress={() => setStep('disband')}
              />
            )}
          </RowGroup>
        </Sheet>
      );
  }
}
