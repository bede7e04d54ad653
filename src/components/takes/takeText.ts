import compact from 'lodash/compact';
import { formatDuration } from '../../constants/format';
import type { UploadState } from '../../hooks/media/useUploadState';
import { getTrimmedDurationMs } from '../../services/tape/takes';
import type { Take } from '../../types/take';

/** Formats a time as m:ss.t. */
export function formatTimecode(timeMs: number): string {
  const tenths = Math.round(timeMs / 100);
  return `${formatDuration(Math.floor(tenths / 10))}.${tenths % 10}`;
}

function describeUpload(upload: UploadState): string {
  switch (upload.status) {
    case 'waiting':
      return 'waiting to back up';
    case 'uploading':
      return `backing up ${Math.round(100 * upload.fraction)}%`;
    case 'refused':
      return 'only on this phone';
  }
}

export function describeTake(take: Take, upload?: UploadState | null): string {
  const durationMs = getTrimmedDurationMs(take);
  const details = compact([
    formatDuration(durationMs / 1000),
    durationMs < take.durationMs && 'trimmed',
    upload && describeUpload(upload),
  ]);
  return compact([details.join(' · '), take.note]).join('\n');
}

export function describeTakeWithScene(take: Take): string {
  return compact([take.sceneHeading, describeTake(take)]).join(' · ');
}
