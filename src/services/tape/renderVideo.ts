import type { StoredFile } from '../../device/mediaDevices';
import { getTotalSeconds } from '../../device/tape/videoClips';
import type { RenderOptions, VideoClip } from '../../device/tapeDevices';
import { AppError } from '../../types/errors';
import { createMediaKey } from '../../types/media';
import { AUDIO_BITRATE } from '../../types/take';
import { getFileStore, getStoredFile } from '../media/mediaStores';
import type { Session } from '../session/Session';

/** Below this, a face is too blurred to send. */
const MIN_VIDEO_BITRATE = 300000;
/** Leaves room for the container, and for an encoder that overshoots its bitrate. */
const SIZE_MARGIN = 0.9;
const MAX_ATTEMPT_COUNT = 3;

export interface RenderVideoOptions extends Omit<
  RenderOptions,
  'maxVideoBitrate'
> {
  maxSizeBytes?: number;
}

/**
 * Renders `clips` as one MP4 of at most `maxSizeBytes`, without location metadata.
 * The result has an `exports` key, which the caller deletes.
 */
export async function renderVideo(
  session: Session,
  clips: readonly VideoClip[],
  { maxSizeBytes = Infinity, ...options }: RenderVideoOptions,
): Promise<StoredFile> {
  const { userId, devices } = session;
  const key = createMediaKey(userId, 'exports', `${devices.createId()}.mp4`);
  let bitrate =
    (8 * SIZE_MARGIN * maxSizeBytes) / getTotalSeconds(clips) - AUDIO_BITRATE;

  for (
    let attempt = 0;
    attempt < MAX_ATTEMPT_COUNT && bitrate >= MIN_VIDEO_BITRATE;
    attempt++
  ) {
    const uri = await devices.videoEditor
      .render(clips, { ...options, maxVideoBitrate: Math.floor(bitrate) })
      .catch((error: unknown) => {
        throw new AppError(
          'render-failed',
          `Rendering key ${key} failed: ${String(error)}`,
          "Couldn't make the video. The original is safe. Keep Cuelight open, and try again.",
        );
      });
    await getFileStore(session).moveIn(key, uri);
    const file = await getStoredFile(session, key);
    if (file.sizeBytes <= maxSizeBytes) {
      return file;
    }
    await getFileStore(session).deleteFile(key);
    bitrate *= (SIZE_MARGIN * maxSizeBytes) / file.sizeBytes;
  }
  throw new AppError(
    'size-limit-too-low',
    `${getTotalSeconds(clips)} s of video does not fit in maxSizeBytes ${maxSizeBytes}`,
    'This video is too long to fit the size limit and still look good.',
  );
}
