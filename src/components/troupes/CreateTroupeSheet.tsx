import { useState, type ReactElement } from 'react';
import { useSession } from '../../hooks/useServices';
import { createTroupe } from '../../services/troupes/troupes';
import {
  TROUPE_LIMITS,
  troupeNameSchema,
  type Troupe,
} from '../../types/troupe';
import { PromptSheet } from '../ui';

interface CreateTroupeSheetProps {
  onCreated(troupe: Pick<Troupe, 'id' | 'name'>): Promise<void> | void;
  onClose(): void;
}

export function CreateTroupeSheet({
  onCreated,
  onClose,
}: CreateTroupeSheetProps): ReactElement {
  const session = useSession();
  const [id] = useState(() => session.devices.createId());
  return (
    <PromptSheet
      title="New troupe"
      label="Troupe name"
      hint={`A troupe holds up to ${TROUPE_LIMITS.memberCount} people, and is free for all of them.`}
      schema={troupeNameSchema}
      submitLabel="Create"
      inputProps={{ autoCapitalize: 'words' }}
      onSubmit={async name => {
        await createTroupe(session, id, name);
        await onCreated({ id, name });
      }}
      onClose={onClose}
    />
  );
}
