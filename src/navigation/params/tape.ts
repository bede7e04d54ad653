import type { TapeTarget } from '../../types/take';

export type TapeParams = {
  SelfTape: TapeTarget;
  Takes: { scriptId: string };
  Storage: undefined;
};
