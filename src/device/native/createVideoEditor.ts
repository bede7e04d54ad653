import { readFile } from '@dr.pogodin/react-native-fs';
import noop from 'lodash/noop';
import { cleanFiles, getFrameAt, isValidFile } from 'react-native-video-trim';
import { THUMBNAIL_HEIGHT } from '../tape/videoClips';
import type { VideoEditor } from '../tapeDevices';
import { deletePath, toFilePath } from './filePaths';
import { RENDER_DIRECTORY, renderClips } from './renderClips';

async function createThumbnail(uri: string, timeMs: number): Promise<string> {
  const { outputPath } = await getFrameAt(uri, {
    time: timeMs,
    maxHeight: THUMBNAIL_HEIGHT,
  });
  const path = toFilePath(outputPath);
  const base64 = await readFile(path, 'base64');
  await deletePath(path);
  return `data:image/jpeg;base64,${base64}`;
}

export function createVideoEditor(): VideoEditor {
  // Jobs run one at a time, because the library's output names can collide.
  let lastJob = Promise.resolve();
  const enqueueJob = <Result>(job: () => Promise<Result>): Promise<Result> => {
    const result = lastJob.then(job);
    lastJob = result.then(noop, noop);
    return result;
  };
  // Deletes the output of a render that a crash cut short.
  void enqueueJob(() => deletePath(RENDER_DIRECTORY).then(cleanFiles));

  return {
    async findDurationMs(uri) {
      const { fileType, duration } = await isValidFile(uri);
      return fileType === 'video' && duration > 0 ? duration : null;
    },
    createThumbnails: (uri, timesMs) =>
      Promise.all(
        timesMs.map(timeMs => enqueueJob(() => createThumbnail(uri, timeMs))),
      ),
    // The library cannot stop a pass. After an abort it runs to its end, and its output is deleted.
    render: (clips, options) =>
      new Promise((resolve, reject) => {
        options.signal.addEventListener('abort', () =>
          reject(new Error('signal was aborted')),
        );
        enqueueJob(() => renderClips(clips, options)).then(resolve, reject);
      }),
  };
}
