import { z } from 'zod';
import { defineCallable } from './callable';
import { idSchema } from './records';

export const deleteAccountCallable = defineCallable({
  name: 'deleteAccount',
  request: z.object({ keepsSharedScripts: z.boolean() }),
  response: z.object({}),
  refusals: { 'sign-in-required': 'Sign in again, then delete your account.' },
});

export const checkAccountDeletionCallable = defineCallable({
  name: 'checkAccountDeletion',
  request: z.object({ userId: idSchema }),
  response: z.object({ isDeleted: z.boolean() }),
  refusals: {},
});

/** An export is fetched in parts, because one response holds at most 32 MB. */
const exportPartSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('account') }),
  z.object({ type: z.enum(['script', 'progress']), scriptId: idSchema }),
]);
export type ExportPart = z.infer<typeof exportPartSchema>;

const documentsByPathSchema = z.record(
  z.string(),
  z.record(z.string(), z.unknown()),
);
export type DocumentsByPath = z.infer<typeof documentsByPathSchema>;

export const exportAccountDataCallable = defineCallable({
  name: 'exportAccountData',
  request: exportPartSchema,
  /** `otherParts` is empty except in the response for the `account` part. */
  response: z.object({
    documents: documentsByPathSchema,
    otherParts: z.array(exportPartSchema),
  }),
  refusals: {
    'not-owner': 'You can export only the scripts that you imported.',
  },
});
