import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import type { Listening } from '../../hooks/listen/useListening';
import type { ListenPosition } from '../../types/listen';
import { Chip, ChipGroup } from '../ui';

/** Before playback starts, offers a saved position that is in another scene. */
export function BookmarkChip({
  listening: { content, phase, steps, stepIndex, changePosition },
  position,
}: {
  listening: Listening;
  position: ListenPosition;
}): ReactElement | null {
  const line = content.linesById.get(position.lineId ?? '');
  const scene = content.scenes.find(({ id }) => id === line?.sceneId);
  if (
    phase !== 'ready' ||
    !scene ||
    scene.id === steps[stepIndex]?.line.sceneId
  ) {
    return null;
  }
  return (
    <ChipGroup isCentered>
      <Chip
        icon={Bookmark}
        label={`Resume ${scene.heading}`}
        isAccented
        onPress={() => changePosition(position)}
      />
    </ChipGroup>
  );
}
