import sumBy from 'lodash/sumBy';
import type { ShareResult, StoredFile } from '../../device/mediaDevices';
import { throwIfAborted } from '../../device/tape/videoClips';
import { getFileStore } from '../media/mediaStores';
import type { Session } from '../session/Session';
import {
  estimateExportBytes,
  toUniqueFileNames,
  type ExportFile,
} from './exportPlan';
import { requireFreeSpace } from './freeSpace';
import { renderVideo, type RenderVideoOptions } from './renderVideo';
import { resolveTakeClip } from './takes';

/** The rendered file, and either its parts or the share sheet's copy. */
const WORKING_COPY_COUNT = 2;

/** Renders `files` and passes them to the share sheet. `maxSizeBytes` applies to each file. */
export async function exportTakes(
  session: Session,
  files: readonly ExportFile[],
  options: RenderVideoOptions,
): Promise<ShareResult> {
  const totalBytes = sumBy(files, estimateExportBytes);
  await requireFreeSpace(session, WORKING_COPY_COUNT * totalBytes);
  const outputs: StoredFile[] = [];
  try {
    for (const [index, file] of files.entries()) {
      const finishedBytes = sumBy(files.slice(0, index), estimateExportBytes);
      const clips = await Promise.all(
        file.takes.map(take => resolveTakeClip(session, take)),
      );
      throwIfAborted(options.signal);
      const output = await renderVideo(session, clips, {
        ...options,
        onProgress: fraction =>
          options.onProgress(
            (finishedBytes + fraction * estimateExportBytes(file)) / totalBytes,
          ),
      });
      outputs.push(output);
    }
    throwIfAborted(options.signal);
    const names = toUniqueFileNames(files.map(({ name }) => name));
    return await session.devices.shareSheet.shareFiles(
      outputs.map(({ uri }, index) => ({
        uri,
        name: names[index] ?? '',
        mimeType: 'video/mp4',
      })),
    );
  } finally {
    await Promise.all(
      outputs.map(({ key }) => getFileStore(session).deleteFile(key)),
    );
  }
}
