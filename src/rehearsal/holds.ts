import without from 'lodash/without';
import type { Holds } from '../types/rehearsal';
import type { Line } from '../types/script';

type HoldScope = 'none' | 'line' | 'scene';

export function getHoldScope(holds: Holds, line: Line): HoldScope {
  if (holds.sceneIds.includes(line.sceneId)) {
    return 'scene';
  }
  return holds.lineIds.includes(line.id) ? 'line' : 'none';
}

export function setHoldScope(
  holds: Holds,
  line: Line,
  scope: HoldScope,
): Holds {
  const sceneIds = without(holds.sceneIds, line.sceneId);
  const lineIds = without(holds.lineIds, line.id);
  return {
    sceneIds: scope === 'scene' ? [...sceneIds, line.sceneId] : sceneIds,
    lineIds: scope === 'line' ? [...lineIds, line.id] : lineIds,
  };
}
