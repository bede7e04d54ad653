import { AppError, ServerError, TransientError } from '../../types/errors';
import { signMediaUrlCallable } from '../../types/media';

/** 403 is included because a URL can expire in transit, and a retry signs a new one. */
const RETRYABLE_CLIENT_STATUSES = [403, 408, 429];

export function createMissingMediaError(key: string): AppError {
  return new AppError(
    'media-missing',
    `No file for key ${key}`,
    "This file isn't on this phone. Open it on the phone that made it.",
  );
}

/** Classifies a media host's failure status as transient or as a refusal. */
export function createHttpError(key: string, status: number): AppError {
  const message = `Media host returned status ${status} for key ${key}`;
  if (status === 404) {
    return createMissingMediaError(key);
  }
  if (status === 412) {
    return new AppError(
      'media-exists',
      message,
      signMediaUrlCallable.refusals['media-exists'],
    );
  }
  if (status === 500) {
    return new ServerError(message);
  }
  const isClientError = status >= 400 && status < 500;
  return isClientError && !RETRYABLE_CLIENT_STATUSES.includes(status)
    ? new AppError(
        'media-refused',
        message,
        "Cuelight couldn't transfer this file.",
      )
    : new TransientError(message);
}

export function createFileWriteError(key: string, cause: unknown): AppError {
  return cause instanceof AppError
    ? cause
    : new AppError(
        'storage-failed',
        `Writing key ${key} failed: ${String(cause)}`,
        "Couldn't save on this phone. Free up some space and try again.",
      );
}
