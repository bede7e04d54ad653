import type { MediaContext } from '../../functions/src/media/MediaContext';
import { createLoopbackMediaHost } from '../media/createLoopbackMediaHost';
import { HOST, ports } from '../ports';

export function createMediaContext(): MediaContext {
  return {
    mediaHost: createLoopbackMediaHost(`http://${HOST}:${ports.mediaHost}`),
  };
}
