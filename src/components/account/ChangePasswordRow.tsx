import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { ConfirmSheet, Row } from '../ui';

export function ChangePasswordRow({ email }: { email: string }): ReactElement {
  const { auth } = useServices();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Row
        icon={KeyRound}
        title="Change password"
        hasChevron
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Change your password"
          message={`We'll send a link to ${email}. Once you choose a new password, sign in with it on each of your phones. Your work stays.`}
          confirmLabel="Send the link"
          isDestructive={false}
          onConfirm={async () => {
            await auth.sendPasswordReset(email);
            showToast('The link is on its way. Check your email.');
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
