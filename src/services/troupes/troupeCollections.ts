import {
  castingSchema,
  membershipSchema,
  troupeSchema,
  type Casting,
  type Membership,
  type Troupe,
} from '../../types/troupe';
import type { CollectionDefinition } from '../sync/operations';

export function defineTroupes(userId: string): CollectionDefinition<Troupe> {
  return {
    key: 'troupes',
    query: {
      path: 'troupes',
      filters: [['memberIds', 'array-contains', userId]],
    },
    schema: troupeSchema,
    mode: 'snapshot',
  };
}

export function defineMemberships(
  troupeId: string,
): CollectionDefinition<Membership> {
  return {
    key: `memberships/${troupeId}`,
    query: { path: `troupes/${troupeId}/memberships` },
    schema: membershipSchema,
    mode: 'snapshot',
  };
}

export function defineCastings(
  scriptId: string,
): CollectionDefinition<Casting> {
  const path = `scripts/${scriptId}/castings`;
  return { key: path, query: { path }, schema: castingSchema };
}
