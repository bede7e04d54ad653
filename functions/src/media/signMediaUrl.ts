import {
  MEDIA_URL_TTL_SECONDS,
  parseMediaKey,
  signMediaUrlCallable,
  type MediaKeyParts,
  type MediaKind,
} from '../../../src/types/media';
import type { CoreContext } from '../shared/CoreContext';
import {
  createCallable,
  createRefusal,
  type Callable,
} from '../shared/createCallable';
import { enforceRateLimit } from '../shared/rateLimit';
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
  imports: null,
};

/** The host checks the expiry when a request starts, so a long transfer needs no more. */
const SINGLE_REQUEST_TTL_SECONDS = 60;

/** A video player keeps sending Range requests while it plays. */
function getMaxTtlSeconds(
  method: MediaGrant['method'],
  { kind, name }: MediaKeyParts,
): number {
  const isVideo =
    kind === 'takes' || (kind === 'posts' && name.endsWith('.mp4'));
  return method === 'GET' && isVideo
    ? MEDIA_URL_TTL_SECONDS
    : SINGLE_REQUEST_TTL_SECONDS;
}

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

async function enforceUploadLimits(
  context: CoreContext,
  policy: MediaPolicy,
  access: MediaAccess,
  sizeBytes: number,
): Promise<void> {
  if (sizeBytes > policy.maxSizeBytes) {
    throw createRefusal(
      signMediaUrlCallable,
      'media-too-large',
      `sizeBytes ${sizeBytes} exceeds ${policy.maxSizeBytes}`,
    );
  }
  if (await policy.isPublished?.(context, access)) {
    throw createRefusal(
      signMediaUrlCallable,
      'media-exists',
      `key ${access.key} is published`,
    );
  }
  await enforceRateLimit(context, access.userId, policy.uploadRateLimit);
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
      if (request.method === 'PUT') {
        await enforceUploadLimits(context, policy, access, request.sizeBytes);
      }
      const expiresAt =
        now() + 1000 * Math.min(ttlSeconds, getMaxTtlSeconds(method, access));
      return {
        url: await mediaHost.signUrl({ ...request, expiresAt }),
        expiresAt,
      };
    },
  );
}
