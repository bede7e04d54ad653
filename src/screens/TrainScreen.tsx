import { useState, type ReactElement } from 'react';
import { RoutineRow } from '../components/training/RoutineRow';
import { StreakCard } from '../components/training/StreakCard';
import {
  Button,
  GroupTitle,
  LoadingView,
  RowGroup,
  Screen,
  Segments,
} from '../components/ui';
import { CATEGORIES } from '../constants/routines';
import { useTrainingLog } from '../hooks/training/useTrainingLog';
import { getDailyRoutine } from '../services/training/trainingDays';
import {
  ROUTINE_CATEGORIES,
  type Routine,
  type RoutineCategory,
} from '../types/training';

const CATEGORY_OPTIONS = ROUTINE_CATEGORIES.map(value => ({
  value,
  label: CATEGORIES[value].label,
}));

interface TrainScreenProps {
  onBack(): void;
  onOpenRoutine(routineId: string): void;
}

export function TrainScreen({
  onBack,
  onOpenRoutine,
}: TrainScreenProps): ReactElement {
  const { isLoaded, today, isDoneToday, setDoneToday } = useTrainingLog();
  const [selectedCategory, setSelectedCategory] =
    useState<RoutineCategory>('voice');
  const dailySet = ROUTINE_CATEGORIES.map(category =>
    getDailyRoutine(category, today),
  );
  const nextRoutine = dailySet.find(routine => !isDoneToday(routine));

  const renderRoutine = (routine: Routine): ReactElement => (
    <RoutineRow
      key={routine.id}
      routine={routine}
      isDone={isDoneToday(routine)}
      onOpen={() => onOpenRoutine(routine.id)}
      onDoneChange={isDone => setDoneToday(routine, isDone)}
    />
  );

  if (!isLoaded) {
    return (
      <Screen title="Train" onBack={onBack}>
        <LoadingView label="Opening your training" />
      </Screen>
    );
  }
  return (
    <Screen
      title="Train"
      onBack={onBack}
      footer={
        nextRoutine && (
          <Button
            label={`Start “${nextRoutine.title}”`}
            onPress={() => onOpenRoutine(nextRoutine.id)}
          />
        )
      }
    >
      <StreakCard />
      <RowGroup
        title={`Today · ${dailySet.filter(isDoneToday).length} of ${dailySet.length} done`}
        footnote={
          nextRoutine
            ? undefined
            : 'That is the full set. A new one is here tomorrow.'
        }
      >
        {dailySet.map(renderRoutine)}
      </RowGroup>
      <GroupTitle>All routines</GroupTitle>
      <Segments
        label="Category"
        options={CATEGORY_OPTIONS}
        value={selectedCategory}
        onChange={setSelectedCategory}
      />
      <RowGroup>
        {CATEGORIES[selectedCategory].routines.map(renderRoutine)}
      </RowGroup>
    </Screen>
  );
}
