import { z } from 'zod';
import { COMMON_REFUSALS } from '../../types/callable';
import { AppError, TransientError } from '../../types/errors';

const firebaseErrorSchema = z.object({
  code: z.string(),
  details: z.object({ refusal: z.string() }).optional().catch(undefined),
});

const PERMANENT_CODES = ['permission-denied', 'invalid-argument'];

/** Any error that is not an explicit refusal is transient, so queued work is retried. */
export function toAppError(
  error: unknown,
  refusals: Record<string, string> = {},
): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const { code = '', details } =
    firebaseErrorSchema.safeParse(error).data ?? {};
  const userMessages: Record<string, string> = {
    ...COMMON_REFUSALS,
    ...refusals,
  };
  if (details) {
    return new AppError(
      details.refusal,
      String(error),
      userMessages[details.refusal] ?? COMMON_REFUSALS['invalid-request'],
    );
  }
  return PERMANENT_CODES.includes(code)
    ? new AppError(
        code,
        String(error),
        "You don't have access to this any more.",
      )
    : new TransientError(String(error));
}
