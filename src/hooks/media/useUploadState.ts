import { useStore } from 'zustand';
import { isUploadOf } from '../../services/media/mediaQueue';
import { getTransfers } from '../../services/media/transfers';
import { useSession } from '../useServices';

export type UploadState =
  | { status: 'waiting' }
  | { status: 'uploading'; fraction: number }
  | { status: 'refused'; message: string };

/** Null when no upload of `key` is queued. */
export function useUploadState(key: string): UploadState | null {
  const session = useSession();
  const operation = useStore(session.outbox.operations, operations =>
    operations.find(candidate => isUploadOf(key, candidate)),
  );
  const fraction = useStore(
    getTransfers(session).uploadFractions,
    fractions => fractions[key],
  );
  if (!operation) {
    return null;
  }
  if (operation.refusal !== null) {
    return { status: 'refused', message: operation.refusal };
  }
  return fraction === undefined
    ? { status: 'waiting' }
    : { status: 'uploading', fraction };
}
