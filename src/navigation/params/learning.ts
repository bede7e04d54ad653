import type { LearnTarget } from '../../types/progress';

export type LearningParams = {
  Learn: LearnTarget;
  Test: LearnTarget;
  TestResult: { scriptId: string; attemptId: string };
  OffBookPlan: { scriptId: string };
};
