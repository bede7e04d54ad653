import type { PracticeTarget } from '../../types/script';

export type TapeParams = {
  SelfTape: PracticeTarget;
  Takes: { scriptId: string };
};
