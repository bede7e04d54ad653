import { millisecondsInMinute } from 'date-fns/constants';
import { formatDuration, MEGABYTE } from '../../constants/format';
import type { RenderOptions, VideoClip } from '../../device/tapeDevices';
import { AppError } from '../../types/errors';
import { createMediaKey } from '../../types/media';
import {
  MAX_CLIP_MINUTES,
  MAX_PHOTO_SIZE,
  MAX_POST_MEGABYTES,
  type Post,
} from '../../types/post';
import type { Take } from '../../types/take';
import { getFileStore } from '../media/mediaStores';
import type { Session } from '../session/Session';
import { renderVideo } from '../tape/renderVideo';
import { getTrimmedDurationMs, resolveTakeClip } from '../tape/takes';
import { storePhoto } from './photos';
import { enqueuePost, POST_FORMATS } from './posts';

export type PostSource =
  { kind: 'photo'; uri: string } | ({ kind: 'clip' } & VideoClip);

interface PostDraft extends Pick<Post, 'caption' | 'visibility'> {
  source: PostSource;
  /** As the preview's player measured it. */
  clipAspectRatio: number;
}

type RenderControls = Omit<RenderOptions, 'maxVideoBitrate'>;

function assertClipDuration(durationMs: number): void {
  // Rounded as it is shown, so a clip labelled 3:00 is never refused.
  const seconds = Math.round(durationMs / 1000);
  if (1000 * seconds > MAX_CLIP_MINUTES * millisecondsInMinute) {
    throw new AppError(
      'clip-too-long',
      `durationMs ${durationMs} exceeds ${MAX_CLIP_MINUTES} minutes`,
      `That runs for ${formatDuration(seconds)}. Trim it to ${MAX_CLIP_MINUTES} minutes or less, then choose it again.`,
    );
  }
}

export async function loadTakeSource(
  session: Session,
  take: Take,
): Promise<PostSource> {
  assertClipDuration(getTrimmedDurationMs(take));
  return { kind: 'clip', ...(await resolveTakeClip(session, take)) };
}

/** Resolves to null if the user cancels. */
export async function pickGallerySource(
  { devices }: Pick<Session, 'devices'>,
  kind: Post['kind'],
): Promise<PostSource | null> {
  const [media] = await devices.mediaPicker.pickFromGallery({
    kind,
    maxCount: 1,
    maxPhotoSize: MAX_PHOTO_SIZE,
  });
  if (!media) {
    return null;
  }
  if (kind === 'photo') {
    return { kind, uri: media.uri };
  }
  const durationMs = await devices.videoEditor.findDurationMs(media.uri);
  if (durationMs === null) {
    throw new AppError(
      'clip-unreadable',
      `A file of mimeType ${media.mimeType} is not a playable video`,
      "Couldn't read that clip. Choose another one.",
    );
  }
  assertClipDuration(durationMs);
  return { kind, uri: media.uri, startMs: 0, endMs: durationMs };
}

async function storeClip(
  session: Session,
  key: string,
  clip: VideoClip,
  controls: RenderControls,
): Promise<void> {
  const fileStore = getFileStore(session);
  const file = await renderVideo(session, [clip], {
    ...controls,
    maxSizeBytes: MAX_POST_MEGABYTES * MEGABYTE,
  });
  await fileStore
    .copyIn(key, file.uri)
    .finally(() => fileStore.deleteFile(file.key));
}

/** Makes the post's own copy of the source, without location data, and queues the post. Resolves to its id, or to null if aborted. */
export async function createPost(
  session: Session,
  { source, clipAspectRatio, ...fields }: PostDraft,
  controls: RenderControls,
): Promise<string | null> {
  const { kind } = source;
  const id = session.devices.createId();
  const mediaKey = createMediaKey(
    session.userId,
    'posts',
    `${id}.${POST_FORMATS[kind].extension}`,
  );
  let aspectRatio = clipAspectRatio;
  if (source.kind === 'clip') {
    await storeClip(session, mediaKey, source, controls);
  } else {
    const photo = await storePhoto(
      session,
      mediaKey,
      source.uri,
      MAX_PHOTO_SIZE,
    );
    aspectRatio = photo.aspectRatio;
  }
  if (controls.signal.aborted) {
    await getFileStore(session).deleteFile(mediaKey);
    return null;
  }
  await enqueuePost(session, { ...fields, id, kind, mediaKey, aspectRatio });
  return id;
}
