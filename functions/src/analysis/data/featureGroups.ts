import type { Feature } from './types';

/**
 * In order of priority. The features of one group overlap, so only the first
 * that a line has is used.
 */
export const FEATURE_GROUPS: readonly (readonly Feature[])[] = [
  ['aside', 'voiceOver', 'soliloquy'],
  [
    'evasion',
    'counterQuestion',
    'refusal',
    'apology',
    'plea',
    'shortAnswer',
    'denial',
    'questionSeries',
    'command',
    'longAnswer',
    'shortAfterLong',
    'thanks',
    'assurance',
    'desire',
    'question',
    'objection',
    'agreement',
    'answer',
  ],
  ['interruption', 'sceneOpening', 'precedingAction'],
  ['unfinished', 'trailingOff', 'sceneEnding'],
  ['pause'],
  ['openingDirection'],
  ['innerDirection', 'closingDirection'],
  ['death', 'marriage', 'money', 'reputation'],
  ['repetition'],
  ['turn', 'longSpeech'],
  ['harshWord', 'love', 'feeling'],
  ['mirror', 'echo'],
  ['obligation'],
  ['secrecy'],
  ['exclamation'],
  ['hedge', 'absolute'],
  ['vocative'],
];
