import type { ReactElement, ReactNode } from 'react';
import type { PagedList } from '../../hooks/feed/usePagedQuery';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getUserMessage } from '../../types/errors';
import { Banner } from '../ui';
import { ServerLoadingView } from '../app/ServerLoadingView';

interface ListFooterProps {
  list: PagedList<unknown>;
  loadingLabel: string;
  /** Shown once the whole list has loaded. */
  children: ReactNode;
}

export function ListFooter({
  list,
  loadingLabel,
  children,
}: ListFooterProps): ReactElement | null {
  const isOnline = useIsOnline();
  if (list.error) {
    return (
      <Banner
        tone="danger"
        message={getUserMessage(list.error)}
        action={{ label: 'Try again', onPress: list.retry }}
      />
    );
  }
  if (list.hasMore) {
    return isOnline ? <ServerLoadingView label={loadingLabel} /> : null;
  }
  return <>{children}</>;
}
