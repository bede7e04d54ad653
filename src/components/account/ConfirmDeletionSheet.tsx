import type { ReactElement } from 'react';
import { useServices, useSession } from '../../hooks/useServices';
import { currentPasswordSchema } from '../../types/account';
import { deleteAccountCallable } from '../../types/accountData';
import { AppText, ConfirmSheet, PromptSheet } from '../ui';

const TITLE = 'Delete your account?';
const MESSAGE = "Sign in once more to show it's you. This can't be undone.";
const CONFIRM_LABEL = 'Delete for good';

interface ConfirmDeletionSheetProps {
  keepsSharedScripts: boolean;
  onClose(): void;
}

export function ConfirmDeletionSheet({
  keepsSharedScripts,
  onClose,
}: ConfirmDeletionSheetProps): ReactElement {
  const { auth, accountEraser } = useServices();
  const session = useSession();
  const deleteAccount = async (): Promise<void> => {
    await session.backend.call(deleteAccountCallable, { keepsSharedScripts });
    await accountEraser.eraseAccount(session);
  };

  if (!auth.hasPassword()) {
    return (
      <ConfirmSheet
        title={TITLE}
        message={MESSAGE}
        confirmLabel={CONFIRM_LABEL}
        onConfirm={async () => {
          if (await auth.reauthenticateAndRevokeApple()) {
            await deleteAccount();
          }
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <PromptSheet
      title={TITLE}
      label="Password"
      inputProps={{
        secureTextEntry: true,
        autoComplete: 'current-password',
        autoCapitalize: 'none',
      }}
      schema={currentPasswordSchema}
      submitLabel={CONFIRM_LABEL}
      isDestructive
      onSubmit={password =>
        auth.reauthenticateWithPassword(password).then(deleteAccount)
      }
      onClose={onClose}
    >
      <AppText tone="quiet">{MESSAGE}</AppText>
    </PromptSheet>
  );
}
