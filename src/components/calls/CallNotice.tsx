import type { ReactElement } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { CallState } from '../../services/calls/callState';
import type { Tile } from '../../services/calls/listTiles';
import { Banner, OfflineBanner } from '../ui';

interface CallNoticeProps extends Pick<CallState, 'status'> {
  tiles: readonly Tile[];
}

/** Shows the most general connection problem, if there is one. */
export function CallNotice({
  status,
  tiles,
}: CallNoticeProps): ReactElement | null {
  if (!useIsOnline()) {
    return <OfflineBanner message="You'll rejoin when you're back online." />;
  }
  if (status === 'retrying') {
    return <Banner message="Can't reach the call. Trying again…" />;
  }
  const names = tiles
    .filter(tile => tile.status === 'retrying')
    .map(tile => tile.displayName);
  if (names.length === 0) {
    return null;
  }
  return (
    <Banner
      message={`Can't connect to ${names.length > 2 ? `${names.length} people` : names.join(' or ')}. Trying again… Another network may help.`}
    />
  );
}
