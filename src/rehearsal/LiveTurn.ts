import { getSpokenText } from '../memory/lineText';
import { tokenizeWords } from '../memory/words';
import type { Clock, Unsubscribe } from '../types/clock';
import type { MicrophoneError } from '../types/speech';
import { watchPlayback } from './createPlayback';
import type { CueReason } from './cue/CueEngine';
import { getHoldScope } from './holds';
import { estimateDurationMs, findRehearsedDurationMs } from './lineDuration';
import type { LineListener } from './LineListener';
import type { RunnerConfig, RunnerState } from './runnerTypes';
import type { Step } from './runningOrder';

const PROMPT_WORD_COUNT = 4;
/** Added to an estimate, for the breath before the line. */
const ESTIMATE_MARGIN_MS = 800;
/** The part of a silence cue's wait that is not the actor's timing. */
const SILENCE_WAIT_MS = 1200;
/** A line that ends sooner than this share of its estimate was skipped, not said. */
const MIN_DURATION_SHARE = 0.35;

type WordCounts = Pick<RunnerState, 'spokenWordCount' | 'promptedWordCount'>;

interface LiveTurnOptions {
  step: Step;
  previousText: string | undefined;
  /** The next line, if a person speaks it too. */
  nextSpokenText: string | undefined;
  clock: Clock;
  listener: LineListener;
  getConfig(): RunnerConfig;
  onProgress(counts: WordCounts): void;
  onPromptRequest(): void;
  /** `reason` is undefined when a timer ended the line. */
  onEnd(reason?: CueReason): void;
  onError(error: MicrophoneError): void;
}

/** One line spoken by a person: the actor, or a friend reading live. */
export class LiveTurn {
  private counts: WordCounts = { spokenWordCount: 0, promptedWordCount: 0 };
  private hasStartedListening = false;
  private cancelWait: Unsubscribe | undefined;
  /** Undefined once a pause or a prompt has distorted the line's timing. */
  private startTime: number | undefined;

  constructor(private readonly options: LiveTurnOptions) {
    this.startTime = options.clock.now();
  }

  /** `promptText` is what the app has just said. */
  run(promptText?: string): void {
    const { clock, listener, getConfig, onEnd } = this.options;
    const { advanceMode } = getConfig().settings;
    if (advanceMode === 'speech' && this.hasStartedListening) {
      listener.resume(promptText);
    } else if (advanceMode === 'speech') {
      this.startListening();
    } else if (advanceMode !== 'tap') {
      this.cancelWait = clock.schedule(() => onEnd(), this.getWaitMs());
    }
  }

  suspend(): void {
    this.stop();
    this.options.listener.suspend();
    this.startTime = undefined;
  }

  /** Leaves the microphone to the runner, which may keep it open for the next line. */
  stop(): void {
    this.cancelWait?.();
  }

  /** Speaks the next few words, and more of them each time it is called. */
  speakPrompt(): void {
    const { step, getConfig } = this.options;
    const { language, promptVoice, settings } = getConfig();
    const { spokenWordCount, promptedWordCount } = this.counts;
    const words = tokenizeWords(step.line.text, language);
    const knownWordCount = Math.max(spokenWordCount, promptedWordCount);
    const startIndex =
      knownWordCount < words.length
        ? knownWordCount
        : Math.max(0, words.length - PROMPT_WORD_COUNT);
    const endIndex = Math.min(words.length, startIndex + PROMPT_WORD_COUNT);
    const spokenText = getSpokenText(
      step.line.text.slice(words[startIndex]?.start, words[endIndex - 1]?.end),
    );

    this.suspend();
    const playback = promptVoice.play(
      { ...step, spokenText },
      { rate: 1, volume: settings.volume },
    );
    this.cancelWait = watchPlayback(playback, () => this.run(spokenText));
    this.updateCounts({ promptedWordCount: endIndex });
  }

  isHeld(): boolean {
    const { holds } = this.options.getConfig().settings;
    return getHoldScope(holds, this.options.step.line) !== 'none';
  }

  /** Reports how long the actor took, if the line was said straight through. */
  reportTiming(reason?: CueReason): void {
    const { step, clock, getConfig } = this.options;
    const { language, onLineTimed } = getConfig();
    if (!step.isMine || this.startTime === undefined) {
      return;
    }
    const waitMs = reason === 'silence' ? SILENCE_WAIT_MS : 0;
    const durationMs = clock.now() - this.startTime - waitMs;
    const estimateMs = estimateDurationMs(step.line.text, language);
    if (durationMs >= MIN_DURATION_SHARE * estimateMs) {
      onLineTimed?.(step, durationMs);
    }
  }

  private startListening(): void {
    const { options } = this;
    this.hasStartedListening = true;
    options.listener.startLine({
      text: options.step.isExcerpt
        ? options.step.spokenText
        : options.step.line.text,
      language: options.getConfig().language,
      holdsForPauses: this.isHeld(),
      previousText: options.previousText,
      isFollowedByOwnLine: options.nextSpokenText !== undefined,
      nextSpokenText: options.nextSpokenText,
      onProgress: spokenWordCount => this.updateCounts({ spokenWordCount }),
      onPromptRequest: options.onPromptRequest,
      onCue: options.onEnd,
      onError: options.onError,
    });
  }

  private getWaitMs(): number {
    const { line } = this.options.step;
    const { settings, language } = this.options.getConfig();
    return settings.advanceMode === 'pause'
      ? 1000 * settings.pauseSeconds
      : (findRehearsedDurationMs(settings.lineTimings, line) ??
          estimateDurationMs(line.text, language) + ESTIMATE_MARGIN_MS);
  }

  private updateCounts(counts: Partial<WordCounts>): void {
    this.counts = { ...this.counts, ...counts };
    this.options.onProgress(this.counts);
  }
}
