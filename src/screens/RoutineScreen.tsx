import type { ReactElement } from 'react';
import { RoutinePlayer } from '../components/training/RoutinePlayer';
import { Screen } from '../components/ui';
import { CATEGORIES, findRoutine } from '../constants/routines';
import { useToast } from '../hooks/useToast';

interface RoutineScreenProps {
  routineId: string;
  onBack(): void;
}

export function RoutineScreen({
  routineId,
  onBack,
}: RoutineScreenProps): ReactElement {
  const { showToast } = useToast();
  const routine = findRoutine(routineId);
  if (!routine) {
    throw new Error(`Unknown routineId ${routineId}`);
  }
  return (
    <Screen
      title={CATEGORIES[routine.category].label}
      isScrollable={false}
      onBack={onBack}
    >
      <RoutinePlayer
        routine={routine}
        onFinish={() => {
          showToast(`“${routine.title}” done`);
          onBack();
        }}
      />
    </Screen>
  );
}
