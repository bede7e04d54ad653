import type { MediaContext } from '../../functions/src/media/MediaContext';

export function createMediaContext(): MediaContext {
  return {};
}
