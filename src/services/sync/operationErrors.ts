import {
  AppError,
  ServerError,
  TransientError,
  hasErrorCode,
} from '../../types/errors';

/** Thrown by a handler whose operation cannot be sent now, but must stay in effect on the phone. */
export class StallError extends AppError {
  constructor(message: string, userMessage: string) {
    super('stalled', message, userMessage);
  }
}

/** True for a retryable failure that is specific to one operation. */
export function isStall(error: unknown): error is AppError {
  return error instanceof StallError || error instanceof ServerError;
}

export function isRefusal(error: unknown): error is AppError {
  const isRetryable =
    error instanceof TransientError ||
    hasErrorCode(error, 'storage-failed') ||
    hasErrorCode(error, 'rate-limited') ||
    isStall(error);
  return error instanceof AppError && !isRetryable;
}
