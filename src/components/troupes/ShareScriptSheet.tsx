import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { formatCount } from '../../constants/format';
import { useMemberName } from '../../hooks/troupes/useTroupeMembers';
import { useTroupe, useTroupes } from '../../hooks/troupes/useTroupes';
import { useShareScript } from '../../hooks/troupes/useShareScript';
import { useSession } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { Script } from '../../types/script';
import type { Troupe } from '../../types/troupe';
import { AppText, ConfirmSheet, Row, RowGroup, Sheet } from '../ui';
import { CreateTroupeSheet } from './CreateTroupeSheet';

interface ShareScriptSheetProps {
  script: Script;
  onClose(): void;
}

type Step =
  { name: 'choose' | 'create' } | { name: 'confirm'; troupe: Troupe | null };

function MemberShareSheet({
  script,
  onClose,
}: ShareScriptSheetProps): ReactElement {
  const ownerName = useMemberName(script.ownerId);
  const troupe = useTroupe(script.troupeId);
  return (
    <Sheet
      title={`Shared with ${troupe?.name ?? 'your troupe'}`}
      onClose={onClose}
    >
      <AppText tone="quiet">
        {ownerName} imported this script and decides who it is shared with. Your
        notes and progress stay private.
      </AppText>
    </Sheet>
  );
}

function OwnerShareSheet({
  script,
  onClose,
}: ShareScriptSheetProps): ReactElement {
  const { troupes } = useTroupes();
  const currentTroupe = useTroupe(script.troupeId);
  const shareScript = useShareScript();
  const { showError } = useToast();
  const [step, setStep] = useState<Step>({ name: 'choose' });

  const chooseTroupe = (troupe: Troupe | null): void => {
    if ((troupe?.id ?? null) === script.troupeId) {
      onClose();
    } else if (script.troupeId === null) {
      onClose();
      shareScript(script, troupe).catch(showError);
    } else {
      setStep({ name: 'confirm', troupe });
    }
  };

  switch (step.name) {
    case 'create':
      return (
        <CreateTroupeSheet
          onCreated={troupe => shareScript(script, troupe)}
          onClose={onClose}
        />
      );
    case 'confirm':
      return (
        <ConfirmSheet
          title={`Stop sharing with ${currentTroupe?.name ?? 'the troupe'}?`}
          message={`“${script.title}” leaves their Libraries. They keep their own notes, and the comments come back if you share it with them again.`}
          confirmLabel={
            step.troupe ? `Move to ${step.troupe.name}` : 'Stop sharing'
          }
          onConfirm={() => shareScript(script, step.troupe)}
          onClose={onClose}
        />
      );
    case 'choose':
      return (
        <Sheet
          title="Who has this script?"
          isPadded={false}
          onClose={onClose}
          footer={
            <AppText variant="caption" tone="quiet">
              Everyone in the troupe can read it, edit it and comment. Notes and
              progress stay private.
            </AppText>
          }
        >
          <RowGroup>
            <Row
              icon={Lock}
              title="Only me"
              isSelected={script.troupeId === null}
              onPress={() => chooseTroupe(null)}
            />
            {troupes.map(troupe => (
              <Row
                key={troupe.id}
                icon={Users}
                title={troupe.name}
                subtitle={formatCount(troupe.memberIds.length, 'member')}
                isSelected={troupe.id === script.troupeId}
                onPress={() => chooseTroupe(troupe)}
              />
            ))}
            {script.troupeId === null && (
              <Row
                icon={Plus}
                title="A new troupe"
                hasChevron
                onPress={() => setStep({ name: 'create' })}
              />
            )}
          </RowGroup>
        </Sheet>
      );
  }
}

/** Shares, moves or unshares the user's own script, and says who shared any other. */
export function ShareScriptSheet(props: ShareScriptSheetProps): ReactElement {
  const { userId } = useSession();
  return props.script.ownerId === userId ? (
    <OwnerShareSheet {...props} />
  ) : (
    <MemberShareSheet {...props} />
  );
}
