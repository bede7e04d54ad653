import truncate from 'lodash/truncate';
import { formatDuration } from '../../constants/format';
import type { RecordableLine } from '../../services/recording/recordingStatus';

const MAX_READER_LABEL_LENGTH = 14;

export function shortenReaderName(name: string): string {
  return truncate(name, {
    length: MAX_READER_LABEL_LENGTH,
    separator: ' ',
    omission: '…',
  });
}

export function describeStatus({ status, recording }: RecordableLine): string {
  if (!recording) {
    return 'Not recorded';
  }
  if (status === 'outdated') {
    return 'Line changed since recording';
  }
  if (status === 'unavailable') {
    return 'Recorded on another phone';
  }
  const reader =
    recording.readerName === null
      ? ''
      : ` by ${shortenReaderName(recording.readerName)}`;
  return `Recorded${reader} · ${formatDuration(Math.max(1, recording.durationMs / 1000))}`;
}

export function describeProgress(items: readonly RecordableLine[]): string {
  const recordedCount = items.filter(
    ({ status }) => status === 'recorded',
  ).length;
  const outdatedCount = items.filter(
    ({ status }) => status === 'outdated',
  ).length;
  return (
    `${recordedCount} of ${items.length} recorded` +
    (outdatedCount > 0 ? ` · ${outdatedCount} changed` : '')
  );
}
