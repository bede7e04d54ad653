import type { PracticeTarget } from '../../types/script';

export type ListenParams = {
  Listen: PracticeTarget;
};
