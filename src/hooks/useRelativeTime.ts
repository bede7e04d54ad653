import { millisecondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useCurrentTime } from './useCurrentTime';

/** Describes a past epoch time, as in "5 minutes ago", and renders again each minute. */
export function useRelativeTime(time: number): string {
  const now = useCurrentTime(
    currentTime =>
      (Math.floor(currentTime / millisecondsInMinute) + 1) *
      millisecondsInMinute,
  );
  return now - time < millisecondsInMinute
    ? 'Just now'
    : formatDistanceStrict(time, now, { addSuffix: true });
}
