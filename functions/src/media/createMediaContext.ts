import type { MediaContext } from './MediaContext';

/** A deployment with media storage supplies its MediaHost here; see docs/media.md. */
export function createMediaContext(): MediaContext {
  return { mediaHost: null };
}
