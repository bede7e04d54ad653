import type { PracticeTarget } from '../../types/script';

export type RehearsalParams = {
  Rehearse: PracticeTarget;
};
