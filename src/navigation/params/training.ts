export type TrainingParams = {
  Train: undefined;
  Routine: { routineId: string };
};
