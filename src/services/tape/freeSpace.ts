import { formatFileSize, MEGABYTE } from '../../constants/format';
import { AppError } from '../../types/errors';
import { getFileStore } from '../media/mediaStores';
import type { Session } from '../session/Session';

/** Left for the system, and for saving records. */
const RESERVED_BYTES = 100 * MEGABYTE;

/** Resolves to the bytes that may be used. Rejects with `low-space` if under `requiredBytes`. */
export async function requireFreeSpace(
  session: Session,
  requiredBytes: number,
): Promise<number> {
  const usableBytes =
    (await getFileStore(session).getFreeBytes()) - RESERVED_BYTES;
  if (usableBytes < requiredBytes) {
    throw new AppError(
      'low-space',
      `usableBytes ${usableBytes} is under requiredBytes ${requiredBytes}`,
      `There isn't enough space on this phone. Free up about ${formatFileSize(requiredBytes - usableBytes)} first.`,
    );
  }
  return usableBytes;
}
