import { z } from 'zod';
import { defineCallable } from './callable';
import { syncedRecordSchema } from './records';

export const MAX_DISPLAY_NAME_LENGTH = 60;

export const displayNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter your name.')
  .max(
    MAX_DISPLAY_NAME_LENGTH,
    `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`,
  );

export const emailSchema = z
  .string()
  .trim()
  .pipe(z.email('Enter an email address, like you@example.com.'));

export const currentPasswordSchema = z.string().min(1, 'Enter your password.');

export const newPasswordSchema = z
  .string()
  .min(8, 'Use at least 8 characters.');

/** `users/{uid}`: private, and written only by the server. */
export const accountSchema = syncedRecordSchema.extend({
  status: z.enum(['active', 'deleting']),
  plan: z.enum(['free', 'pro']),
  proRenewsAt: z.number().nullable(),
  firstScriptId: z.string().nullable(),
  createdAt: z.number(),
});
export type Account = z.infer<typeof accountSchema>;

/** `profiles/{uid}`: readable by signed-in users. */
export const profileSchema = syncedRecordSchema.extend({
  displayName: z.string(),
  searchName: z.string(),
  avatarKey: z.string().nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

/** Folds case and accents, so that a prefix query finds "Zoë" from "zoe". */
export function toSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase()
    .trim();
}

export const ensureAccountCallable = defineCallable({
  name: 'ensureAccount',
  request: z.object({ displayName: displayNameSchema }),
  response: z.object({}),
  refusals: {},
});
