import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import type { Rehearsal } from '../../hooks/rehearsal/useRehearsal';
import { useIsCompact } from '../../hooks/useIsCompact';
import { getHoldScope, setHoldScope } from '../../rehearsal/holds';
import type { Step } from '../../rehearsal/runningOrder';
import { Chip, ChipGroup } from '../ui';

export function RunChips({
  rehearsal: { run, holds, preferences },
  step: { line, isMine },
}: {
  rehearsal: Rehearsal;
  step: Step;
}): ReactElement {
  const holdScope = getHoldScope(holds.value, line);
  const toggledScope = holdScope === 'none' ? 'scene' : 'none';
  const isCompact = useIsCompact();
  const holdLabel =
    holdScope === 'line' ? 'Holding this line' : 'Hold for my pauses';
  return (
    <ChipGroup isCentered>
      <Chip
        label="Line, please"
        isDisabled={run.phase !== 'running' || !isMine}
        onPress={() => run.runner.speakPrompt()}
      />
      {preferences.value.advanceMode === 'speech' && (
        <Chip
          icon={Hand}
          label={isCompact ? 'Hold' : holdLabel}
          accessibilityLabel={holdLabel}
          isSelected={holdScope !== 'none'}
          onPress={() =>
            holds.update(setHoldScope(holds.value, line, toggledScope))
          }
        />
      )}
    </ChipGroup>
  );
}
