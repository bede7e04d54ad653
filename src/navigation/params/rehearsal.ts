import type { RehearseTarget } from '../../types/script';

export type RehearsalParams = {
  Rehearse: RehearseTarget;
};
