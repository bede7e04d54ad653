/** `fraction` is at least 0 and less than 1. Undefined if `values` is empty. */
export function getPercentile(
  values: readonly number[],
  fraction: number,
): number | undefined {
  return [...values].sort((a, b) => a - b)[
    Math.floor(fraction * values.length)
  ];
}
