import {
  parseMediaKey,
  signMediaUrlCallable,
  type MediaKind,
} from '../../../src/types/media';
import type { CoreContext } from '../shared/CoreContext';
import {
  createCallable,
  createRefusal,
  type Callable,
} from '../shared/createCallable';
import type { MediaContext, MediaGrant } from './MediaContext';
import { avatarsPolicy } from './policies/avatarsPolicy';
import type { MediaAccess, MediaPolicy } from './policies/MediaPolicy';
import { postsPolicy } from './policies/postsPolicy';
import { recordingsPolicy } from './policies/recordingsPolicy';
import { takesPolicy } from './policies/takesPolicy';

/** A kind without a policy never leaves the phone. */
const POLICIES: Record<MediaKind, MediaPolicy | null> = {
  takes: takesPolicy,
  recordings: recordingsPolicy,
  posts: postsPolicy,
  avatars: avatarsPolicy,
  synthetic: null,
  exports: null,
};

async function isAllowed(
  context: CoreContext,
  policy: MediaPolicy,
  method: MediaGrant['method'],
  access: MediaAccess,
): Promise<boolean> {
  if (access.userId !== access.ownerId) {
    return method === 'GET' && policy.canRead(context, access);
  }
  return method === 'PUT' && policy.canUpload
    ? policy.canUpload(context, access)
    : true;
}

export function createSignMediaUrl(
  context: CoreContext & MediaContext,
): Callable {
  const { mediaHost, now } = context;
  return createCallable(
    context,
    signMediaUrlCallable,
    async ({ ttlSeconds, ...request }, account) => {
      const { key, method } = request;
      if (!mediaHost) {
        throw createRefusal(
          signMediaUrlCallable,
          'media-unavailable',
          'mediaHost is null',
        );
      }
      const access = { ...parseMediaKey(key), key, userId: account.id };
      const policy = POLICIES[access.kind];
      if (!policy || !(await isAllowed(context, policy, method, access))) {
        throw createRefusal(
          signMediaUrlCallable,
          'media-forbidden',
          `the caller may not ${method} key ${key}`,
        );
      }
      if (request.method === 'PUT' && request.sizeBytes > policy.maxSizeBytes) {
        throw createRefusal(
          signMediaUrlCallable,
          'media-too-large',
          `sizeBytes ${request.sizeBytes} exceeds ${policy.maxSizeBytes}`,
        );
      }
      const expiresAt = now() + 1000 * ttlSeconds;
      return {
        url: await mediaHost.signUrl({ ...request, expiresAt }),
        expiresAt,
      };
    },
  );
}
