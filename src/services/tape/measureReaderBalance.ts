import noop from 'lodash/noop';
import type { Devices } from '../../device/Devices';
import type { PartnerVoice } from '../../rehearsal/PartnerVoice';
import type { Step } from '../../rehearsal/runningOrder';
import {
  compareReaderLevel,
  type ReaderBalance,
} from '../../rehearsal/tape/soundCheck';
import { waitForDelay } from '../timing';

const TURN_DURATION_MS = 4000;

interface MeasureOptions {
  voice: PartnerVoice;
  cue: Step;
  volume: number;
  /** Ends the measurement early, with a result that the caller ignores. */
  signal: AbortSignal;
  onLevel(levelDb: number): void;
  onActorTurn(): void;
}

/** Plays the start of `cue`, then listens to the actor. Both go through one recorder, so their levels compare. */
export async function measureReaderBalance(
  { recorder, audioMode, clock }: Devices,
  { voice, cue, volume, signal, onLevel, onActorTurn }: MeasureOptions,
): Promise<ReaderBalance> {
  const levelsDb: number[] = [];
  const abortPromise = new Promise(resolve =>
    signal.addEventListener('abort', resolve),
  );
  const waitForTurnEnd = (): Promise<unknown> =>
    Promise.race([abortPromise, waitForDelay(clock, TURN_DURATION_MS)]);

  await audioMode.waitUntilApplied();
  const recording = await recorder.start({
    onLevel(levelDb) {
      levelsDb.push(levelDb);
      onLevel(levelDb);
    },
    onInterrupted: noop,
  });
  try {
    const playback = voice.play(cue, { rate: 1, volume });
    await Promise.race([playback.result, waitForTurnEnd()]);
    playback.stop();
    const readerLevelsDb = levelsDb.splice(0);
    if (!signal.aborted) {
      onActorTurn();
      await waitForTurnEnd();
    }
    return compareReaderLevel(readerLevelsDb, levelsDb, volume);
  } finally {
    await recording.cancel();
  }
}
