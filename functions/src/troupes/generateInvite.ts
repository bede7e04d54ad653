import { millisecondsInDay } from 'date-fns/constants';
import { randomInt } from 'node:crypto';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_CODE_VALID_DAYS,
} from '../../../src/types/inviteCode';
import type { Troupe } from '../../../src/types/troupe';
import type { CoreContext } from '../shared/CoreContext';

export async function findTroupeIdByCode(
  { firestore }: CoreContext,
  code: string,
): Promise<string | undefined> {
  const { docs } = await firestore
    .collection('troupes')
    .where('inviteCode', '==', code)
    .limit(1)
    .get();
  return docs[0]?.id;
}

/** Returns a random code that no troupe has, with its expiry. */
export async function generateInvite(
  context: CoreContext,
): Promise<Pick<Troupe, 'inviteCode' | 'codeExpiresAt'>> {
  const inviteCode = Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
  if ((await findTroupeIdByCode(context, inviteCode)) !== undefined) {
    return generateInvite(context);
  }
  return {
    inviteCode,
    codeExpiresAt: context.now() + INVITE_CODE_VALID_DAYS * millisecondsInDay,
  };
}
