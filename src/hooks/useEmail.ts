import { useEffect, useState } from 'react';
import { useServices } from './useServices';

export function useEmail(): string | null {
  const { auth } = useServices();
  const [email, setEmail] = useState<string | null>(null);
  useEffect(
    () => auth.subscribe(identity => setEmail(identity?.email ?? null)),
    [auth],
  );
  return email;
}
