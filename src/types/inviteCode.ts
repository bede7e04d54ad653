import { z } from 'zod';

/** Excludes the look-alike groups 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
export const INVITE_CODE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_CODE_VALID_DAYS = 7;

const INVITE_LINK_PREFIX = 'cuelight://join/';
const INVITE_LINK_PATTERN = new RegExp(`${INVITE_LINK_PREFIX}(\\w*)`, 'i');

export function createInviteLink(code: string): string {
  return INVITE_LINK_PREFIX + code;
}

/** Returns the unvalidated code of the first invite link in `text`. */
export function findLinkedCode(text: string): string | undefined {
  return INVITE_LINK_PATTERN.exec(text)?.[1];
}

export function formatInviteCode(code: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`.trim();
}

/** Accepts a code in any case or spacing, or any text that contains an invite link. */
export const inviteCodeSchema = z
  .string()
  .transform(text =>
    (findLinkedCode(text) ?? text)
      .normalize('NFKC')
      .replace(/[^\p{L}\p{N}]/gu, '')
      .toUpperCase(),
  )
  .pipe(
    z
      .string()
      .length(
        INVITE_CODE_LENGTH,
        `A code has ${INVITE_CODE_LENGTH} letters and numbers.`,
      )
      .superRefine((code, context) => {
        const invalidCharacter = [...code].find(
          character => !INVITE_CODE_ALPHABET.includes(character),
        );
        if (invalidCharacter !== undefined) {
          context.addIssue(
            `Codes never contain “${invalidCharacter}”. Check it again.`,
          );
        }
      }),
  );
