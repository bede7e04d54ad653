import {
  CueEngine,
  type CueLineOptions,
} from '../../src/rehearsal/cue/CueEngine';
import { SimulatedClock } from './SimulatedClock';

export interface Take {
  line: string;
  voiced: [fromMs: number, toMs: number][];
  partials: [timeMs: number, transcript: string][];
}

interface ReplayOptions extends Pick<
  CueLineOptions,
  'language' | 'holdsForPauses'
> {
  /** Returns the microphone's reading at `timeMs`, or undefined for none. */
  readLevel?(timeMs: number): number | undefined;
}

const LEVEL_INTERVAL_MS = 50;
const VOICE_DB = -25;
const ROOM_DB = -60;
/** How long the replay continues after the take's last event. */
const CUE_TIMEOUT_MS = 10000;

export function isVoicedAt(take: Take, timeMs: number): boolean {
  return take.voiced.some(
    ([fromMs, toMs]) => fromMs <= timeMs && timeMs < toMs,
  );
}

/** Plays `take` to a new engine, event by event. Returns the time of the cue, or null. */
export function replayTake(
  take: Take,
  {
    readLevel = timeMs => (isVoicedAt(take, timeMs) ? VOICE_DB : ROOM_DB),
    ...lineOptions
  }: ReplayOptions,
): number | null {
  const clock = new SimulatedClock();
  const engine = new CueEngine(clock);
  let cueMs: number | null = null;
  engine.startLine({
    ...lineOptions,
    text: take.line,
    onCue() {
      cueMs = clock.now();
    },
  });
  for (const [timeMs, transcript] of take.partials) {
    clock.schedule(() => engine.handleTranscript(transcript), timeMs);
  }
  const lastEventMs = Math.max(
    take.voiced.at(-1)?.[1] ?? 0,
    take.partials.at(-1)?.[0] ?? 0,
  );
  while (cueMs === null && clock.now() < lastEventMs + CUE_TIMEOUT_MS) {
    const levelDb = readLevel(clock.now());
    if (levelDb !== undefined) {
      engine.handleLevel(levelDb);
    }
    clock.advanceBy(LEVEL_INTERVAL_MS);
  }
  return cueMs;
}
