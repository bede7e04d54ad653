import type { MediaContext } from './MediaContext';

export function createMediaContext(): MediaContext {
  return {};
}
