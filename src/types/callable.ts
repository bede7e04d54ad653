import type { z } from 'zod';

/** Refusals that any callable can return, with the text that users see. */
export const COMMON_REFUSALS = {
  'invalid-request': "Cuelight couldn't accept that. Check it and try again.",
  'account-inactive': 'This account is no longer active.',
  'rate-limited': 'Too many tries. Wait a few minutes, then try again.',
} as const;

export type CommonRefusal = keyof typeof COMMON_REFUSALS;

/** The contract of one Cloud Function, shared by the app and the server. */
export interface CallableDefinition<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
  Refusal extends string = string,
> {
  name: string;
  request: Request;
  response: Response;
  /** Maps each refusal code to the text that users see. */
  refusals: Record<Refusal, string>;
}

export function defineCallable<
  Request extends z.ZodType,
  Response extends z.ZodType,
  Refusal extends string = never,
>(
  definition: CallableDefinition<Request, Response, Refusal>,
): CallableDefinition<Request, Response, Refusal> {
  return definition;
}
