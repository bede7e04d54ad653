import type { ActionId, Feature } from './types';

/** One action is taken from each stance towards the listener, so the three readings contrast. */
type ActionChoices = Record<
  'against' | 'towards' | 'away',
  readonly ActionId[]
>;

export const DEFAULT_ACTIONS: ActionChoices = {
  against: ['challenge', 'correct', 'provoke', 'warn'],
  towards: ['charm', 'recruit', 'confide', 'reassure'],
  away: ['test', 'distance', 'dismiss'],
};

export const ACTIONS_BY_FEATURE: Partial<Record<Feature, ActionChoices>> = {
  aside: {
    against: ['spurSelf'],
    towards: ['confide', 'recruit'],
    away: ['steadySelf'],
  },
  voiceOver: {
    against: ['warn', 'correct'],
    towards: ['confide', 'charm'],
    away: ['distance'],
  },
  soliloquy: {
    against: ['spurSelf'],
    towards: ['confide', 'recruit'],
    away: ['steadySelf'],
  },
  evasion: {
    against: ['warn', 'provoke'],
    towards: ['spare', 'tease'],
    away: ['deflect', 'stall'],
  },
  counterQuestion: {
    against: ['challenge', 'accuse'],
    towards: ['tease', 'drawOut'],
    away: ['deflect', 'stall'],
  },
  refusal: {
    against: ['defy', 'punish'],
    towards: ['implore', 'spare'],
    away: ['shutOut', 'dismiss'],
  },
  apology: {
    against: ['shame', 'correct'],
    towards: ['disarm', 'soothe'],
    away: ['humor', 'distance'],
  },
  plea: {
    against: ['press', 'shame'],
    towards: ['implore', 'coax'],
    away: ['test'],
  },
  shortAnswer: {
    against: ['defy', 'challenge'],
    towards: ['tease', 'reassure', 'confide'],
    away: ['deflect', 'shutOut'],
  },
  denial: {
    against: ['correct', 'defy'],
    towards: ['reassure', 'soothe'],
    away: ['shutOut', 'dismiss'],
  },
  questionSeries: {
    against: ['corner', 'accuse'],
    towards: ['implore', 'drawOut'],
    away: ['test', 'stall'],
  },
  command: {
    against: ['command', 'warn', 'press'],
    towards: ['coax', 'implore'],
    away: ['dismiss', 'test'],
  },
  longAnswer: {
    against: ['lecture', 'overwhelm'],
    towards: ['confide', 'recruit'],
    away: ['distract'],
  },
  shortAfterLong: {
    against: ['deflate'],
    towards: ['encourage'],
    away: ['humor', 'stall'],
  },
  thanks: {
    against: ['shame'],
    towards: ['cherish', 'charm'],
    away: ['dismiss', 'distance'],
  },
  assurance: {
    against: ['challenge', 'warn'],
    towards: ['reassure', 'implore'],
    away: ['humor', 'deflect'],
  },
  desire: {
    against: ['press', 'command'],
    towards: ['confide', 'coax'],
    away: ['test'],
  },
  question: {
    against: ['corner', 'challenge'],
    towards: ['drawOut', 'tease'],
    away: ['test', 'stall'],
  },
  objection: {
    against: ['correct', 'challenge'],
    towards: ['coax', 'recruit'],
    away: ['stall'],
  },
  agreement: {
    against: ['challenge', 'deflate'],
    towards: ['reassure', 'encourage'],
    away: ['humor'],
  },
  interruption: {
    against: ['silence'],
    towards: ['spare', 'soothe'],
    away: ['distract'],
  },
  longSpeech: {
    against: ['lecture', 'overwhelm'],
    towards: ['recruit', 'confide'],
    away: ['distract', 'test'],
  },
  harshWord: {
    against: ['punish', 'shame'],
    towards: ['recruit', 'tease'],
    away: ['dismiss'],
  },
  love: {
    against: ['challenge', 'provoke'],
    towards: ['cherish', 'confide'],
    away: ['test'],
  },
};
