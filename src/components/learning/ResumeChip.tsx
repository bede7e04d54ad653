import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import type { Learning } from '../../hooks/learning/useLearning';
import { isOwnLine } from '../../services/learning/part';
import { learnPositionSchema } from '../../types/progress';
import { Chip, ChipGroup } from '../ui';

/** Offers the stored position when Learn opened elsewhere, until the actor starts work here. */
export function ResumeChip({
  learning: { part, position, changeLines },
}: {
  learning: Learning;
}): ReactElement | null {
  const [openingPosition] = useState(position);
  const { summary, content, role } = part;
  const storedLine = content.linesById.get(summary.lastLineId ?? '');
  if (
    position !== openingPosition ||
    !isOwnLine(storedLine, role) ||
    storedLine.id === position.lastLineId
  ) {
    return null;
  }
  return (
    <ChipGroup>
      <Chip
        isAccented
        icon={Play}
        label={`Resume in ${summary.sceneHeading}`}
        onPress={() => changeLines(learnPositionSchema.parse(summary))}
      />
    </ChipGroup>
  );
}
