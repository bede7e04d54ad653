import { GrpcStatus, type WriteBatch } from 'firebase-admin/firestore';
import { z } from 'zod';

const writeConflictSchema = z.object({
  code: z.literal([
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.NOT_FOUND,
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.ABORTED,
  ]),
});

/** Resolves to false if a precondition failed because of a concurrent write. */
export async function tryCommit(batch: WriteBatch): Promise<boolean> {
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if (writeConflictSchema.safeParse(error).success) {
      return false;
    }
    throw error;
  }
}
