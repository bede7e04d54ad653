import type { Completion } from './completion';

/** The last words matched; the speech aligned to the end; or the silence ran out. */
export type CueReason = 'ending' | 'alignment' | 'silence';

export interface CueEvidence {
  completion: Completion;
  /** When the actor's words last changed, or -Infinity. */
  lastWordsMs: number;
  /** When the actor's voice stopped, if the levels are following it. */
  voiceEndMs?: number;
  /** The script has a direction, such as [pause], after the last word said. */
  isAtDirection: boolean;
}

interface CuePreferences {
  /** The next line starts over the actor's voice: after a dash, or when it is theirs too. */
  allowsOverlap: boolean;
  holdsForPauses: boolean;
}

interface PlannedCue {
  timeMs: number;
  reason: CueReason;
}

interface EndingRule {
  reason: CueReason;
  /** The cue waits for this much quiet, and for the transcript to settle. */
  quietMs: number;
  settleMs: number;
  /** Without levels, an unchanged transcript is the only sign of quiet. */
  noLevelsMs: number;
  /** Sound that yields no words for this long is the room, not the actor. */
  noiseTimeoutMs: number;
}

const ENDING_RULES: Partial<Record<Completion, EndingRule>> = {
  matched: {
    reason: 'ending',
    quietMs: 0,
    settleMs: 0,
    noLevelsMs: 0,
    noiseTimeoutMs: 600,
  },
  similar: {
    reason: 'ending',
    quietMs: 0,
    settleMs: 0,
    noLevelsMs: 300,
    noiseTimeoutMs: 600,
  },
  aligned: {
    reason: 'alignment',
    quietMs: 200,
    settleMs: 150,
    noLevelsMs: 500,
    noiseTimeoutMs: 1000,
  },
  probable: {
    reason: 'alignment',
    quietMs: 500,
    settleMs: 200,
    noLevelsMs: 700,
    noiseTimeoutMs: 1500,
  },
};

const SILENCE_TIMEOUT_MS = 1500;
/** For a written pause, and for a held line that may be over. */
const LONG_SILENCE_TIMEOUT_MS = 4000;

/** Returns when to cue if nothing more is heard, or undefined to keep waiting. */
export function planCue(
  { completion, lastWordsMs, voiceEndMs, isAtDirection }: CueEvidence,
  { allowsOverlap, holdsForPauses }: CuePreferences,
): PlannedCue | undefined {
  const rule = ENDING_RULES[completion];
  if (rule) {
    const quietTimeMs = Math.max(
      (voiceEndMs ?? Infinity) + rule.quietMs,
      lastWordsMs + rule.settleMs,
    );
    const timeoutMs =
      voiceEndMs === undefined || allowsOverlap
        ? rule.noLevelsMs
        : rule.noiseTimeoutMs;
    return {
      timeMs: Math.min(quietTimeMs, lastWordsMs + timeoutMs),
      reason: rule.reason,
    };
  }
  if (holdsForPauses && completion === 'unfinished') {
    return undefined;
  }
  const timeoutMs =
    holdsForPauses || isAtDirection
      ? LONG_SILENCE_TIMEOUT_MS
      : SILENCE_TIMEOUT_MS;
  return { timeMs: (voiceEndMs ?? lastWordsMs) + timeoutMs, reason: 'silence' };
}
