import { randomUUID } from 'node:crypto';
import { createSignMediaUrl } from '../../functions/src/media/signMediaUrl';
import { addTimestamp } from '../../functions/src/shared/documents';
import { RATE_LIMITS } from '../../functions/src/shared/rateLimit';
import {
  createAccount,
  createLivePost,
  createPostFields,
  openIsolatedProject,
} from '../support/feed';
import { invokeCallable } from '../support/server';
import { getRefusal } from '../support/troupeServer';

const project = openIsolatedProject(`demo-media-${randomUUID().slice(0, 8)}`);
const callable = createSignMediaUrl({
  firestore: project.firestore,
  now: () => 0,
  mediaHost: { signUrl: async () => 'url' },
});

function signUrl(method, path) {
  return invokeCallable(callable, 'ana', {
    method,
    key: `ana/${path}`,
    sizeBytes: 5,
  });
}

beforeAll(() =>
  Promise.all(
    Object.entries({
      'users/ana': createAccount('active'),
      'users/ana/rateLimits/uploadTake': {
        count: RATE_LIMITS.uploadTake.maxCount,
        windowEndsAt: 1,
      },
      'posts/uploading': {
        ...createPostFields('ana', 'uploading'),
        isUploaded: false,
      },
      'posts/live': createLivePost('ana', 'live'),
      'posts/reset': createLivePost('ana', 'reset', { isUploaded: false }),
      'profiles/ana': { avatarKey: 'ana/avatars/current.jpg' },
      'reports/first': { targetMediaKey: 'ana/avatars/reported.jpg' },
    }).map(([path, fields]) =>
      project.firestore.doc(path).set(addTimestamp(fields)),
    ),
  ),
);
afterAll(() => project.close());

test.each([
  ['posts/unsent.jpg', null],
  ['posts/uploading.jpg', null],
  ['posts/live.jpg', 'media-exists'],
  ['posts/reset.jpg', 'media-exists'],
  ['avatars/new.jpg', null],
  ['avatars/current.jpg', 'media-exists'],
  ['avatars/reported.jpg', 'media-exists'],
  ['takes/extra.mp4', 'rate-limited'],
])('the refusal of an upload to %s is %s', async (path, expected) => {
  expect(await getRefusal(signUrl('PUT', path))).toBe(expected);
});

test.each([
  ['GET', 'takes/one.mov', 300],
  ['GET', 'posts/clip.mp4', 300],
  ['GET', 'posts/live.jpg', 60],
  ['GET', 'recordings/play.one.m4a', 60],
  ['PUT', 'posts/clip.mp4', 60],
  ['DELETE', 'posts/clip.mp4', 60],
])('a %s URL for %s lasts %i s', async (method, path, expectedSeconds) => {
  expect((await signUrl(method, path)).expiresAt).toBe(1000 * expectedSeconds);
});
