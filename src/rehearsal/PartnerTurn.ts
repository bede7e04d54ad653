import type { Clock, Unsubscribe } from '../types/clock';
import { watchPlayback } from './createPlayback';
import type { RunnerConfig, RunnerError } from './runnerTypes';
import type { Step } from './runningOrder';

interface PartnerTurnOptions {
  step: Step;
  delayMs: number;
  clock: Clock;
  getConfig(): RunnerConfig;
  onEnd(): void;
  onError(error: RunnerError): void;
}

/** One line spoken by the app. */
export class PartnerTurn {
  private cancel: Unsubscribe | undefined;

  constructor(private readonly options: PartnerTurnOptions) {}

  run(): void {
    const { clock, delayMs } = this.options;
    if (delayMs > 0) {
      this.cancel = clock.schedule(() => this.playLine(), delayMs);
    } else {
      this.playLine();
    }
  }

  stop(): void {
    this.cancel?.();
  }

  private playLine(): void {
    const { step, getConfig, onEnd, onError } = this.options;
    const { voice, settings } = getConfig();
    const { rate, volume } = settings;
    this.cancel = watchPlayback(voice.play(step, { rate, volume }), result => {
      if (result === 'finished') {
        onEnd();
      } else {
        onError(result === 'failed' ? 'playbackFailed' : 'interrupted');
      }
    });
  }
}
