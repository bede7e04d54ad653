import {
  FieldValue,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';
import { addTimestamp } from '../shared/documents';

/** Stands in for the user id in the edit history of other people's scripts. */
const DELETED_USER_ID = 'deleted';

/** A field that names a user outside their own `users/{uid}` tree. */
export interface UserReference {
  collection: string;
  /** True for a subcollection, which needs a collection-group index on `field`. */
  isGroup?: boolean;
  field: string;
  isArray?: boolean;
  /** True where the document is the user's own, and so belongs in their export. */
  isExported?: boolean;
  /** Returns the update that removes the id. Without it, deletion removes the document. */
  createUpdate?(userId: string): object;
}

function defineAnonymizedField(
  collection: string,
  field: string,
): UserReference {
  return {
    collection,
    field,
    isGroup: true,
    createUpdate: () => ({ [field]: DELETED_USER_ID }),
  };
}

/** In order of removal: comments go before blocks, whose removal would reveal them. */
export const USER_REFERENCES: readonly UserReference[] = [
  {
    collection: 'comments',
    isGroup: true,
    field: 'authorId',
    isExported: true,
  },
  { collection: 'posts', field: 'authorId', isExported: true },
  { collection: 'follows', field: 'followerId', isExported: true },
  { collection: 'follows', field: 'followeeId', isExported: true },
  { collection: 'blocks', field: 'blockerId', isExported: true },
  { collection: 'blocks', field: 'blockedId' },
  { collection: 'reports', field: 'reporterId', isExported: true },
  { collection: 'reports', field: 'authorId' },
  { collection: 'reports', field: 'profileId' },
  { collection: 'purchases', field: 'userId', isExported: true },
  { collection: 'timeline', isGroup: true, field: 'authorId' },
  { collection: 'hides', isGroup: true, field: 'profileId' },
  { collection: 'castings', isGroup: true, field: 'userId', isExported: true },
  {
    collection: 'recordings',
    isGroup: true,
    field: 'authorId',
    isExported: true,
  },
  {
    collection: 'recordingShares',
    isGroup: true,
    field: 'authorId',
    isExported: true,
  },
  {
    collection: 'comments',
    isGroup: true,
    field: 'audienceIds',
    isArray: true,
    createUpdate: userId => ({ audienceIds: FieldValue.arrayRemove(userId) }),
  },
  {
    collection: 'voices',
    isGroup: true,
    field: 'voiceMemberId',
    createUpdate: () =>
      addTimestamp({ voiceType: 'neutral', voiceMemberId: null }),
  },
  defineAnonymizedField('lines', 'textAuthorId'),
  defineAnonymizedField('lines', 'deletedBy'),
  defineAnonymizedField('revisions', 'authorId'),
  defineAnonymizedField('revisions', 'editorId'),
];

export function queryReferences(
  firestore: Firestore,
  { collection, isGroup, field, isArray }: UserReference,
  userId: string,
): Query {
  const source = isGroup
    ? firestore.collectionGroup(collection)
    : firestore.collection(collection);
  return source.where(field, isArray ? 'array-contains' : '==', userId);
}
