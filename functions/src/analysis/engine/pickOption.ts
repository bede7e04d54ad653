import { createHash } from 'node:crypto';

/** Varies the choice from line to line, and repeats it for the same `seed`. */
export function pickOption<T>(
  options: readonly T[],
  seed: string,
): T | undefined {
  const hash = createHash('sha256').update(seed).digest().readUInt32BE();
  return options[hash % options.length];
}
