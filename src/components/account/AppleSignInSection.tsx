import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { AppText, ErrorBanner } from '../ui';

export function AppleSignInSection(): ReactElement | null {
  const { auth, devices } = useServices();
  const { data: isAvailable } = useQuery({
    queryKey: ['appleSignInAvailability'],
    queryFn: () => devices.appleSignIn.isAvailable(),
    networkMode: 'always',
  });
  const signIn = useAction(() => auth.signInWithApple());
  if (!isAvailable) {
    return null;
  }
  return (
    <>
      <AppText variant="caption" tone="quiet" isCentered>
        or
      </AppText>
      <devices.AppleSignInButton onPress={() => signIn.run()} />
      <ErrorBanner message={signIn.errorMessage} />
    </>
  );
}
