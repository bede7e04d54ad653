import {
  CachesDirectoryPath,
  mkdir,
  moveFile,
  read,
  stat,
  write,
} from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { randomUUID } from 'expo-crypto';
import sum from 'lodash/sum';
import {
  cleanFiles,
  compress,
  isValidFile,
  listFiles,
  merge,
  trim,
} from 'react-native-video-trim';
import { AUDIO_BITRATE } from '../../types/take';
import { eraseMp4Metadata } from '../tape/eraseMp4Metadata';
import { getTotalSeconds, throwIfAborted } from '../tape/videoClips';
import type { RenderOptions, VideoClip } from '../tapeDevices';
import { deletePath, toFilePath, toFileUri } from './filePaths';

export const RENDER_DIRECTORY = `${CachesDirectoryPath}/renders`;
const PROGRESS_INTERVAL_MS = 400;

async function getSizeBytes(uri: string): Promise<number> {
  return (await stat(toFilePath(uri))).size;
}

async function estimateClipBytes(clip: VideoClip): Promise<number> {
  const { duration } = await isValidFile(clip.uri);
  const fraction = (clip.endMs - clip.startMs) / duration;
  return fraction * (await getSizeBytes(clip.uri));
}

async function measureUnfinishedBytes(): Promise<number> {
  const uris = (await listFiles()).filter(uri => uri.endsWith('.mp4'));
  return sum(await Promise.all(uris.map(getSizeBytes)));
}

/** FFmpeg copies the source's location, and the library has no option against it. */
async function eraseMetadata(uri: string): Promise<void> {
  const path = toFilePath(uri);
  await eraseMp4Metadata({
    sizeBytes: await getSizeBytes(uri),
    read: async (offset, length) =>
      fromBase64(await read(path, length, offset, 'base64')),
    write: (offset, bytes) => write(path, toBase64(bytes), offset, 'base64'),
  });
}

/** Trims, joins and compresses in FFmpeg passes. Calls must not overlap. */
export async function renderClips(
  clips: readonly VideoClip[],
  { maxVideoBitrate, signal, onProgress }: RenderOptions,
): Promise<string> {
  const trimmedBytes = sum(await Promise.all(clips.map(estimateClipBytes)));
  const maxBytes =
    ((maxVideoBitrate + AUDIO_BITRATE) * getTotalSeconds(clips)) / 8;
  const expectedBytes =
    (clips.length > 1 ? 2 : 1) * trimmedBytes +
    (trimmedBytes > maxBytes ? maxBytes : 0);
  const temporaryUris = new Set<string>();
  let finishedBytes = 0;

  const runPass = async (
    encode: () => Promise<{ outputPath: string }>,
  ): Promise<string> => {
    throwIfAborted(signal);
    const { outputPath } = await encode();
    // The library names its output by the second, so the next pass could overwrite it.
    const uri = toFileUri(`${RENDER_DIRECTORY}/${randomUUID()}.mp4`);
    await moveFile(toFilePath(outputPath), toFilePath(uri));
    temporaryUris.add(uri);
    finishedBytes += await getSizeBytes(uri);
    return uri;
  };

  // The library reports no progress, so it is measured from the growing output file.
  const progressTimer = setInterval(() => {
    measureUnfinishedBytes().then(
      bytes => onProgress(Math.min(1, (finishedBytes + bytes) / expectedBytes)),
      () => undefined,
    );
  }, PROGRESS_INTERVAL_MS);

  try {
    await mkdir(RENDER_DIRECTORY);
    let outputUri = '';
    // Even a whole clip is re-encoded: that applies its rotation, which Android's merge ignores.
    for (const { uri, startMs: startTime, endMs: endTime } of clips) {
      outputUri = await runPass(() =>
        trim(uri, { startTime, endTime, enablePreciseTrimming: true }),
      );
    }
    if (clips.length > 1) {
      outputUri = await runPass(() => merge([...temporaryUris]));
    }
    if ((await getSizeBytes(outputUri)) > maxBytes) {
      outputUri = await runPass(() =>
        compress(outputUri, { bitrate: maxVideoBitrate }),
      );
    }
    await eraseMetadata(outputUri);
    throwIfAborted(signal);
    temporaryUris.delete(outputUri);
    return outputUri;
  } finally {
    clearInterval(progressTimer);
    await cleanFiles();
    await Promise.all([...temporaryUris].map(toFilePath).map(deletePath));
  }
}
