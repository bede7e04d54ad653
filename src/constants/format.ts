/** Decimal, as phones and upload forms count. */
export const MEGABYTE = 1000 * 1000;
const GIGABYTE = 1000 * MEGABYTE;

/** Formats a count with its noun, as in "1 line" or "2,400 lines". */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

/** Formats a duration as m:ss. */
export function formatDuration(totalSeconds: number): string {
  const seconds = Math.max(0, Math.round(totalSeconds));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Formats a size, as in "0.4 MB", "86 MB" or "1.2 GB". */
export function formatFileSize(bytes: number): string {
  const [unitBytes, unit] =
    bytes >= GIGABYTE ? [GIGABYTE, 'GB'] : [MEGABYTE, 'MB'];
  const value = bytes / unitBytes;
  return `${value < 10 ? Math.ceil(10 * value) / 10 : Math.round(value)} ${unit}`;
}
