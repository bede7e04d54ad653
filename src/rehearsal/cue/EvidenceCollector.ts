import sumBy from 'lodash/sumBy';
import {
  assessCompletion,
  getMinDurationMs,
  type Completion,
} from './completion';
import type { CueEvidence } from './cueTiming';
import { EchoFilter } from './EchoFilter';
import { LineFollower } from './LineFollower';
import { findPromptRequest } from './promptRequest';
import type { ScriptedLine } from './ScriptedLine';
import { TranscriptBuffer } from './TranscriptBuffer';
import type { VoiceDetector } from './VoiceDetector';

/** The app's own voice can reach the levels, and the transcript, this long after it stops. */
const LEVEL_ECHO_MS = 300;
const TRANSCRIPT_ECHO_MS = 700;

/** Words that come later than this after the voice were too soft for the levels. */
const MAX_RECOGNIZER_DELAY_MS = 900;
/** While the latest reading is loud, the voice is assumed to last this much longer. */
const MAX_LEVEL_INTERVAL_MS = 400;

/** A gap between partial results that confirms a pause in the levels, or implies one. */
const CONFIRMED_PAUSE_MS = 250;
const IMPLIED_PAUSE_MS = 600;

/** Words can trail the levels, and so arrive after the next span has begun. */
const TRANSCRIPT_LAG_MS = 200;

/** Shorter sounds that yield no words are a click, a cough or a door. */
const MIN_SYLLABLE_MS = 150;
const MIN_PHRASE_MS = 300;
/** A recognizer that has worked in this run would not miss more than this, unless it failed. */
const MIN_UNRECOGNIZED_MS = 1500;

/** Combines the transcript and the levels of one line into evidence for the cue. */
export class EvidenceCollector {
  spokenWordCount = 0;
  private readonly transcript: TranscriptBuffer;
  private readonly follower: LineFollower;
  private readonly pauseIndexes = new Set<number>();
  private completion: Completion = 'unfinished';
  private promptRequestIndex?: number;
  private echoFilter?: EchoFilter;
  private listeningSinceMs = 0;
  private lastWordsMs = -Infinity;
  private didWordsComeEarly?: boolean;

  constructor(
    readonly line: ScriptedLine,
    private readonly detector: VoiceDetector,
  ) {
    this.transcript = new TranscriptBuffer(line.language);
    this.follower = new LineFollower(line);
  }

  get hasPromptRequest(): boolean {
    return this.promptRequestIndex !== undefined;
  }

  /** Keeps the position, and waits for new speech after the app has said `spokenText`. */
  restartListening(timeMs: number, spokenText?: string): void {
    const { words, language } = this.line;
    this.clearPromptRequest();
    this.transcript.restartText();
    this.echoFilter = spokenText
      ? new EchoFilter(spokenText, words.slice(this.spokenWordCount), language)
      : undefined;
    this.listeningSinceMs = timeMs;
    this.didWordsComeEarly = undefined;
  }

  /** Drops a final "Line" from the transcript, and waits for new speech. */
  clearPromptRequest(): void {
    this.transcript.startSegment(this.promptRequestIndex);
    this.updatePosition();
    this.detector.clearSpans();
    this.lastWordsMs = -Infinity;
  }

  addTranscript(text: string, timeMs: number): void {
    const previousWordCount = this.transcript.words.length;
    const hasChanged = this.transcript.updateText(text, words => {
      if (!this.echoFilter || words.length === 0) {
        return 0;
      }
      this.didWordsComeEarly ??= this.isTooEarlyForActor(timeMs);
      return this.echoFilter.countEchoWords(words, this.didWordsComeEarly);
    });
    if (!hasChanged) {
      return;
    }
    if (previousWordCount > 0 && this.hasPausedSinceLastWords(timeMs)) {
      this.pauseIndexes.add(previousWordCount);
    }
    this.detector.confirmSpeech(timeMs);
    const isOnScript = this.updatePosition();
    const isActor = isOnScript || !this.isTooEarlyForActor(timeMs);
    this.lastWordsMs =
      isActor && this.transcript.hasSegmentWords ? timeMs : -Infinity;
  }

  /** Returns undefined until the actor has spoken. */
  getEvidence(): CueEvidence | undefined {
    const { words } = this.line;
    // A line of only directions has no speech to wait for.
    const lastWordsMs =
      words.length > 0 ? this.lastWordsMs : this.listeningSinceMs;
    const completion = words.length > 0 ? this.getCompletion() : 'uncertain';
    return (
      completion && {
        completion,
        lastWordsMs,
        voiceEndMs: this.getVoiceEndMs(),
        isAtDirection:
          words[this.spokenWordCount - 1]?.breakAfter === 'direction',
      }
    );
  }

  /** Adds what the levels show, of speech that the recognizer missed, to the transcript's result. */
  private getCompletion(): Completion | undefined {
    const wordlessMs = this.getVoicedMs(this.lastWordsMs);
    const remainingMs = getMinDurationMs(this.line, this.spokenWordCount);
    const mayHaveFinished =
      wordlessMs >= Math.max(MIN_SYLLABLE_MS, remainingMs);
    if (this.lastWordsMs > -Infinity) {
      return this.completion === 'unfinished' && mayHaveFinished
        ? 'uncertain'
        : this.completion;
    }
    const minSpeechMs = this.detector.hasConfirmedSpeech
      ? MIN_UNRECOGNIZED_MS
      : MIN_PHRASE_MS;
    return mayHaveFinished || wordlessMs >= minSpeechMs
      ? 'uncertain'
      : undefined;
  }

  /** Returns whether the last word is exactly the script's. */
  private updatePosition(): boolean {
    const { line, pauseIndexes } = this;
    const { words } = this.transcript;
    let position = this.follower.followWords(words, pauseIndexes);
    this.promptRequestIndex = findPromptRequest(
      line,
      words,
      pauseIndexes,
      position,
    );
    const lineWords = words.slice(0, this.promptRequestIndex);
    if (this.hasPromptRequest) {
      position = this.follower.followWords(lineWords, pauseIndexes);
    }
    this.completion = assessCompletion(line, lineWords, position);
    this.spokenWordCount = position.spokenWordCount;
    return position.lastWordCost === 0;
  }

  private isTooEarlyForActor(timeMs: number): boolean {
    return (
      this.echoFilter !== undefined &&
      timeMs - this.listeningSinceMs < TRANSCRIPT_ECHO_MS &&
      this.getVoicedMs(-Infinity) === 0
    );
  }

  private hasPausedSinceLastWords(timeMs: number): boolean {
    const gapMs = timeMs - this.lastWordsMs;
    const span = this.detector.spans.at(-1);
    return span
      ? gapMs >= CONFIRMED_PAUSE_MS &&
          span.startMs > this.lastWordsMs - TRANSCRIPT_LAG_MS
      : gapMs >= IMPLIED_PAUSE_MS;
  }

  /** Returns the duration of the actor's voice after `sinceMs`. */
  private getVoicedMs(sinceMs: number): number {
    const echoEndMs =
      this.listeningSinceMs + (this.echoFilter ? LEVEL_ECHO_MS : 0);
    return sumBy(this.detector.spans, ({ startMs, endMs }) =>
      Math.max(0, endMs - Math.max(startMs, sinceMs, echoEndMs)),
    );
  }

  private getVoiceEndMs(): number | undefined {
    const span = this.detector.spans.at(-1);
    if (!span || span.endMs < this.lastWordsMs - MAX_RECOGNIZER_DELAY_MS) {
      return undefined;
    }
    return span.endMs + (this.detector.isSpeaking ? MAX_LEVEL_INTERVAL_MS : 0);
  }
}
