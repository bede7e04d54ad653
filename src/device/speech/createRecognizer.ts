import type { Clock, Unsubscribe } from '../../types/clock';
import type { RecognitionListener } from '../../types/speech';
import { watchInputLevel } from '../recording/watchInputLevel';
import type { MicrophoneMeter } from '../recordingDevices';
import type {
  AudioMode,
  RecognitionOptions,
  Recognizer,
} from '../speechDevices';

/** A session that ends sooner than this without a result counts as a failure. */
const MIN_SESSION_MS = 500;
const MAX_CONSECUTIVE_FAILURES = 3;
const RETRY_DELAY_MS = 100;

export type SessionEndReason = 'completed' | 'failed' | 'interrupted';

export interface SessionListener {
  /** The current segment. A final result closes it, and the next result opens another. */
  onResult(text: string, isFinal: boolean): void;
  onLevel(levelDb: number): void;
  onEnd(reason: SessionEndReason): void;
}

/** A platform's recognizer. It calls listeners asynchronously, and never after being stopped. */
export interface RecognitionBackend extends Omit<Recognizer, 'listen'> {
  startSession(
    options: RecognitionOptions,
    listener: SessionListener,
  ): Unsubscribe;
  startMetering(
    listener: Pick<RecognitionListener, 'onLevel' | 'onError'>,
  ): Unsubscribe;
}

export function createMetering(
  meter: MicrophoneMeter,
  audioMode: AudioMode,
): RecognitionBackend['startMetering'] {
  return listener =>
    watchInputLevel(meter, audioMode, {
      onLevel: ({ rmsDb }) => listener.onLevel(rmsDb),
      onError: () => listener.onError('unavailable'),
    });
}

/** Joins the sessions of a recognizer that stops by itself into one transcript. */
class ContinuousRecognition {
  private finalText = '';
  private transcript = '';
  private failureCount = 0;
  private stopInput: Unsubscribe | undefined;

  constructor(
    private readonly backend: RecognitionBackend,
    private readonly clock: Clock,
    private readonly options: RecognitionOptions,
    private readonly listener: RecognitionListener,
  ) {}

  startSession(): void {
    const startTime = this.clock.now();
    this.finalText = this.transcript;
    this.stopInput = this.backend.startSession(this.options, {
      onLevel: levelDb => this.listener.onLevel(levelDb),
      onResult: (text, isFinal) => this.handleResult(text, isFinal),
      onEnd: reason => this.handleEnd(reason, this.clock.now() - startTime),
    });
  }

  stop(): void {
    this.stopInput?.();
    this.stopInput = undefined;
  }

  private handleResult(text: string, isFinal: boolean): void {
    const previousTranscript = this.transcript;
    if (text.trim() !== '') {
      this.failureCount = 0;
      this.transcript = `${this.finalText} ${text.trim()}`.trim();
    }
    if (isFinal) {
      this.finalText = this.transcript;
    }
    if (this.transcript !== previousTranscript) {
      this.listener.onTranscript(this.transcript);
    }
  }

  private handleEnd(reason: SessionEndReason, durationMs: number): void {
    this.stop();
    if (reason === 'interrupted') {
      this.listener.onError('interrupted');
    } else if (reason === 'completed' && durationMs >= MIN_SESSION_MS) {
      this.startSession();
    } else if (++this.failureCount < MAX_CONSECUTIVE_FAILURES) {
      this.stopInput = this.clock.schedule(
        () => this.startSession(),
        RETRY_DELAY_MS,
      );
    } else {
      this.stopInput = this.backend.startMetering(this.listener);
      this.listener.onLevelsOnly();
    }
  }
}

export function createRecognizer(
  backend: RecognitionBackend,
  clock: Clock,
): Recognizer {
  return {
    findEngine: language => backend.findEngine(language),
    requestPermission: engine => backend.requestPermission(engine),
    listen(options, listener) {
      if (options.engine === 'levels') {
        return backend.startMetering(listener);
      }
      const recognition = new ContinuousRecognition(
        backend,
        clock,
        options,
        listener,
      );
      recognition.startSession();
      return () => recognition.stop();
    },
  };
}
