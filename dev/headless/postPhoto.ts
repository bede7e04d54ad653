import { enqueuePost } from '../../src/services/feed/posts';
import { getFileStore } from '../../src/services/media/mediaStores';
import type { Session } from '../../src/services/session/Session';
import { createMediaKey } from '../../src/types/media';
import type { Post } from '../../src/types/post';
import { mediaModule } from '../../src/services/media/mediaModule';
import {
  openHeadlessSession,
  waitForEmptyOutbox,
  type HeadlessSession,
  type Login,
} from './headlessSession';
import { createMemoryMediaDevices } from './memoryMedia';

/** Signs up an account whose session can upload media. */
export function createPostingAccount(login: Login): Promise<HeadlessSession> {
  return openHeadlessSession(login, {
    isNewAccount: true,
    devices: createMemoryMediaDevices(),
    extraModules: [mediaModule],
  });
}

/** Posts `jpeg` unchanged, and resolves once it is uploaded. */
export async function postPhoto(
  session: Session,
  jpeg: Uint8Array,
  fields: Pick<Post, 'aspectRatio' | 'caption' | 'visibility'>,
): Promise<Pick<Post, 'id' | 'kind' | 'mediaKey'>> {
  const id = session.devices.createId();
  const mediaKey = createMediaKey(session.userId, 'posts', `${id}.jpg`);
  const post = { id, kind: 'photo' as const, mediaKey };
  await getFileStore(session).writeBytes(mediaKey, jpeg);
  await enqueuePost(session, { ...post, ...fields });
  await waitForEmptyOutbox(session);
  return post;
}
