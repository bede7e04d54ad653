import { useState, type ReactElement } from 'react';
import { useProfile } from '../../hooks/useAccount';
import { useEmail } from '../../hooks/useEmail';
import { useSession } from '../../hooks/useServices';
import { renameProfile } from '../../services/account/renameProfile';
import { displayNameSchema } from '../../types/account';
import { PersonAvatar } from '../people/PersonAvatar';
import { PromptSheet, Row } from '../ui';

export function IdentityRow(): ReactElement {
  const session = useSession();
  const displayName = useProfile(session.userId)?.displayName ?? '';
  const email = useEmail();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <Row
        leading={<PersonAvatar userId={session.userId} />}
        title={displayName || 'Your name'}
        subtitle={email ?? undefined}
        hasChevron
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && (
        <PromptSheet
          title="Change your name"
          label="Name"
          hint="Other actors see your name. They never see your email."
          initialValue={displayName}
          schema={displayNameSchema}
          inputProps={{ autoCapitalize: 'words', autoComplete: 'name' }}
          onSubmit={name => renameProfile(session, name)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
