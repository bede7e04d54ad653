import { z } from 'zod';
import { COMMON_REFUSALS } from '../../types/callable';
import { AppError, ServerError, TransientError } from '../../types/errors';

const firebaseErrorSchema = z.object({
  code: z.string(),
  details: z.object({ refusal: z.string() }).optional().catch(undefined),
});

const PERMANENT_CODES = ['permission-denied', 'invalid-argument'];

const SERVER_ERROR_CODES = [
  'failed-precondition',
  'internal',
  'out-of-range',
  'functions/invalid-argument',
  'functions/not-found',
  'functions/unknown',
];

function isServerError(code: string, message: string): boolean {
  // The SDK also gives this code to a network failure, and appends the HTTP status to the message.
  return code === 'functions/internal'
    ? message.endsWith('[500]')
    : SERVER_ERROR_CODES.includes(code);
}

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
  if (isServerError(code, String(error))) {
    return new ServerError(String(error));
  }
  return PERMANENT_CODES.includes(code)
    ? new AppError(
        code,
        String(error),
        "You don't have access to this any more.",
      )
    : new TransientError(String(error));
}
