/** Decimal, as phones and upload forms count. */
export const MEGABYTE = 1000 * 1000;
const GIGABYTE = 1000 * MEGABYTE;

/** Formats a size, as in "0.4 MB", "86 MB" or "1.2 GB". */
export function formatBytes(bytes: number): string {
  const [unitBytes, unit] =
    bytes >= GIGABYTE ? [GIGABYTE, 'GB'] : [MEGABYTE, 'MB'];
  const value = bytes / unitBytes;
  return `${value < 10 ? Math.ceil(10 * value) / 10 : Math.round(value)} ${unit}`;
}
