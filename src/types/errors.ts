/** A failure with a technical `message` and a `userMessage` fit for display. */
export class AppError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly userMessage: string,
  ) {
    super(message);
    this.name = 'AppError';
  }
}

/** A failure that the same request can recover from later. */
export class TransientError extends AppError {
  constructor(
    message: string,
    userMessage = "Can't reach Cuelight. Check your connection and try again.",
  ) {
    super('unavailable', message, userMessage);
  }
}

/** The server was reached and failed on this request, so other requests may succeed. */
export class ServerError extends TransientError {
  constructor(message: string) {
    super(message, 'Cuelight had a problem with this. Try again in a while.');
  }
}

export function getUserMessage(error: unknown): string {
  return error instanceof AppError
    ? error.userMessage
    : 'Something went wrong. Try again.';
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof AppError && error.code === code;
}
