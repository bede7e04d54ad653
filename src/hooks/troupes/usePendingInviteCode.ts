import { useStore } from 'zustand';
import { useCurrentTime } from '../useCurrentTime';
import { useDevices } from '../useServices';

/** Long enough to sign up or reset a password, and too short to reach the phone's next user. */
const PENDING_INVITE_TTL_MS = 15 * 60 * 1000;

/** The code of the invite link that opened the app, or null once it is handled or has expired. */
export function usePendingInviteCode(): string | null {
  const invite = useStore(useDevices().pendingInvite);
  const expiresAt = invite ? invite.receivedAt + PENDING_INVITE_TTL_MS : 0;
  const now = useCurrentTime(time => (time < expiresAt ? expiresAt : null));
  return invite && now < expiresAt ? invite.code : null;
}
