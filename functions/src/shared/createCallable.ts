import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
} from 'firebase-functions/v2/https';
import type { z } from 'zod';
import { accountSchema, type Account } from '../../../src/types/account';
import type {
  CallableDefinition,
  CommonRefusal,
} from '../../../src/types/callable';
import type { CoreContext } from './CoreContext';
import { createThrottle } from './createThrottle';
import { parseSnapshot } from './documents';

export type Callable = CallableFunction<unknown, Promise<unknown>>;

type RefusalOf<Definition extends CallableDefinition> =
  (keyof Definition['refusals'] & string) | CommonRefusal;

/** Builds the typed error that the app maps to the definition's user message. */
export function createRefusal<Definition extends CallableDefinition>(
  definition: Definition,
  refusal: RefusalOf<Definition>,
  detail: string,
): HttpsError {
  const code =
    refusal === 'invalid-request' ? 'invalid-argument' : 'failed-precondition';
  return new HttpsError(code, `${definition.name}: ${detail}`, { refusal });
}

/** For the few callables that must work without an active account document. */
export function createSignedInCallable<
  Request extends z.ZodType,
  Response extends z.ZodType,
>(
  definition: CallableDefinition<Request, Response>,
  handleRequest: (
    request: z.output<Request>,
    caller: { userId: string; authTimeMs: number },
  ) => Promise<z.input<Response>>,
  options: CallableOptions = {},
): Callable {
  const throttleUser = createThrottle(definition.name);
  return onCall<unknown, Promise<unknown>>(options, async ({ auth, data }) => {
    if (!auth) {
      throw new HttpsError(
        'unauthenticated',
        `${definition.name}: request.auth is missing`,
      );
    }
    throttleUser(auth.uid);
    const request = definition.request.safeParse(data);
    if (!request.success) {
      throw createRefusal(definition, 'invalid-request', request.error.message);
    }
    return handleRequest(request.data, {
      userId: auth.uid,
      authTimeMs: auth.token.auth_time * 1000,
    });
  });
}

/** A callable that validates its request and requires an active account. */
export function createCallable<
  Request extends z.ZodType,
  Response extends z.ZodType,
>(
  { firestore }: CoreContext,
  definition: CallableDefinition<Request, Response>,
  handleRequest: (
    request: z.output<Request>,
    account: Account,
  ) => Promise<z.input<Response>>,
  options?: CallableOptions,
): Callable {
  return createSignedInCallable(
    definition,
    async (request, { userId }) => {
      const account = parseSnapshot(
        await firestore.doc(`users/${userId}`).get(),
        accountSchema,
      );
      if (account?.status !== 'active') {
        throw createRefusal(
          definition,
          'account-inactive',
          `users/${userId} is not active`,
        );
      }
      return handleRequest(request, account);
    },
    options,
  );
}
