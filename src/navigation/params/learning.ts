import type { PracticeTarget } from '../../types/script';

export type LearningParams = {
  Learn: PracticeTarget;
  Test: PracticeTarget;
  OffBookPlan: { scriptId: string };
};
