export type TrainingParams = {
  Train: undefined;
};
