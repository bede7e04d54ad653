import {
  QueryClient,
  QueryClientProvider,
  onlineManager,
} from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ToastProvider } from '../../hooks/useToast';

/** Owns in-memory UI state. Each account gets its own, so none of it outlives a sign-out. */
export function StateScope({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: { retry: 1 } } }),
  );
  const isOnline = useIsOnline();
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <QueryClientProvider client={queryClient}>
      <ToastProvider>{children}</ToastProvider>
    </QueryClientProvider>
  );
}
