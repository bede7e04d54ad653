import { z } from 'zod';
import { defineCallable } from './callable';
import { inviteCodeSchema } from './inviteCode';
import { idSchema, syncedRecordSchema } from './records';

export const TROUPE_LIMITS = {
  nameLength: 60,
  memberCount: 20,
  scriptCount: 50,
} as const;

export const troupeNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name for the troupe.')
  .max(
    TROUPE_LIMITS.nameLength,
    `Use at most ${TROUPE_LIMITS.nameLength} characters.`,
  );

/** `troupes/{id}`: read by members, and written only by the server. */
export const troupeSchema = syncedRecordSchema.extend({
  name: z.string(),
  ownerId: z.string(),
  /** Every member, the owner included, in order of joining. */
  memberIds: z.array(z.string()),
  inviteCode: z.string(),
  codeExpiresAt: z.number(),
});
export type Troupe = z.infer<typeof troupeSchema>;

/** `troupes/{id}/memberships/{uid}`: read by members, and written only by the server. */
export const membershipSchema = syncedRecordSchema.extend({
  role: z.enum(['owner', 'member']),
  joinedAt: z.number(),
});
export type Membership = z.infer<typeof membershipSchema>;

/** `scripts/{id}/castings/{uid}`: the part of a member's private role that the troupe sees. */
export const castingSchema = syncedRecordSchema.extend({
  userId: z.string(),
  characterIds: z.array(z.string()),
});
export type Casting = z.infer<typeof castingSchema>;

const ownerRefusals = {
  'not-owner': "Only the troupe's owner can do that.",
};
const memberChangeRefusals = {
  ...ownerRefusals,
  'not-member': 'That person is no longer in the troupe.',
};
const troupeRequestSchema = z.object({ troupeId: idSchema });
const nameRequestSchema = troupeRequestSchema.extend({
  name: troupeNameSchema,
});
const memberRequestSchema = troupeRequestSchema.extend({ userId: idSchema });
const emptyResponseSchema = z.object({});

export const createTroupeCallable = defineCallable({
  name: 'createTroupe',
  request: nameRequestSchema,
  response: emptyResponseSchema,
  refusals: {},
});

export const joinTroupeCallable = defineCallable({
  name: 'joinTroupe',
  request: z.object({ code: inviteCodeSchema }),
  response: z.object({ troupeId: z.string() }),
  refusals: {
    'code-unknown':
      'No troupe has that code. Check it, or ask for the latest one.',
    'code-expired':
      "That code has expired. Ask the troupe's owner for a new one.",
    'troupe-full': `That troupe is full: it has ${TROUPE_LIMITS.memberCount} members already.`,
    'already-member': "You're already in that troupe.",
  },
});

export const renameTroupeCallable = defineCallable({
  name: 'renameTroupe',
  request: nameRequestSchema,
  response: emptyResponseSchema,
  refusals: ownerRefusals,
});

export const regenerateInviteCodeCallable = defineCallable({
  name: 'regenerateInviteCode',
  request: troupeRequestSchema,
  response: emptyResponseSchema,
  refusals: ownerRefusals,
});

export const removeMemberCallable = defineCallable({
  name: 'removeMember',
  request: memberRequestSchema,
  response: emptyResponseSchema,
  refusals: memberChangeRefusals,
});

export const transferTroupeCallable = defineCallable({
  name: 'transferTroupe',
  request: memberRequestSchema,
  response: emptyResponseSchema,
  refusals: memberChangeRefusals,
});

export const leaveTroupeCallable = defineCallable({
  name: 'leaveTroupe',
  request: troupeRequestSchema,
  response: emptyResponseSchema,
  refusals: {},
});

export const disbandTroupeCallable = defineCallable({
  name: 'disbandTroupe',
  request: troupeRequestSchema,
  response: emptyResponseSchema,
  refusals: ownerRefusals,
});

export const shareScriptCallable = defineCallable({
  name: 'shareScript',
  /** A `troupeId` of null stops sharing. */
  request: z.object({ scriptId: idSchema, troupeId: idSchema.nullable() }),
  response: emptyResponseSchema,
  refusals: {
    'not-owner': 'Only the person who imported a script can share it.',
    'not-member': "You're no longer in that troupe.",
    'too-many-scripts': `A troupe holds ${TROUPE_LIMITS.scriptCount} scripts. Stop sharing one first.`,
  },
});
