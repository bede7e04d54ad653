import type {
  RecognitionBackend,
  SessionEndReason,
  SessionListener,
} from '../../../src/device/speech/createRecognizer';
import type {
  RecognitionEngine,
  RecognitionOptions,
} from '../../../src/device/speechDevices';
import type { Unsubscribe } from '../../../src/types/clock';

const LEVEL_INTERVAL_MS = 50;
const SPEECH_LEVEL_DB = -20;
const NOISE_LEVEL_DB = -60;

type InputListener = Pick<SessionListener, 'onLevel'> &
  Partial<SessionListener>;

/** A recognizer that hears what a test tells it to. */
export class ScriptedRecognition implements RecognitionBackend {
  /** The `performance.now()` of the latest result. */
  lastResultTime = 0;
  private input: { listener: InputListener; words: string[] } | null = null;
  private levelDb = NOISE_LEVEL_DB;
  private levelCount = 0;

  constructor(
    private readonly engine: RecognitionEngine,
    public isPermissionGranted: boolean,
  ) {}

  get isOpen(): boolean {
    return this.input !== null;
  }

  /** True once the app has been sent enough levels to know the noise floor. */
  get isListening(): boolean {
    return this.isOpen && this.levelCount > 6;
  }

  async findEngine(): Promise<RecognitionEngine> {
    return this.engine;
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  startSession(_: RecognitionOptions, listener: SessionListener): Unsubscribe {
    return this.startMetering(listener);
  }

  startMetering(listener: InputListener): Unsubscribe {
    this.input = { listener, words: [] };
    this.levelCount = 0;
    const timer = setInterval(() => {
      this.levelCount++;
      listener.onLevel(this.levelDb);
    }, LEVEL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      if (this.input?.listener === listener) {
        this.input = null;
      }
    };
  }

  /** Sends one partial result a word, at speech level. Words are lost while nothing listens. */
  async sayText(text: string, wordDurationMs: number): Promise<void> {
    this.levelDb = SPEECH_LEVEL_DB;
    for (const word of text.split(/\s+/)) {
      this.input?.listener.onLevel(this.levelDb);
      await new Promise(resolve => setTimeout(resolve, wordDurationMs));
      this.sendResult(word);
    }
    this.levelDb = NOISE_LEVEL_DB;
    this.input?.listener.onLevel(this.levelDb);
  }

  /** Appends `text` to the session's transcript without a change of level. */
  sendResult(text: string): void {
    this.lastResultTime = performance.now();
    this.input?.words.push(text);
    this.input?.listener.onResult?.(this.input.words.join(' '), false);
  }

  endSession(reason: SessionEndReason): void {
    this.input?.listener.onEnd?.(reason);
  }
}
