import dropRightWhile from 'lodash/dropRightWhile';
import dropWhile from 'lodash/dropWhile';
import { splitLineText } from '../../memory/lineText';
import { tokenizeWords } from '../../memory/words';
import { VoiceDetector } from '../cue/VoiceDetector';
import { estimateDurationMs } from '../lineDuration';

interface Span {
  startMs: number;
  endMs: number;
}

/** A microphone reports digital silence while it starts, which is not the room's level. */
const DIGITAL_SILENCE_DB = -95;

/** A sound this short and this far from the rest is a tap on the screen. */
const MAX_CLICK_MS = 70;
const MIN_CLICK_GAP_MS = 500;

/** Faster than anyone speaks, so a shorter sound is not the line. */
const MIN_WORD_MS = 50;
/** A quick reader takes this share of the estimated duration. */
const COMPLETE_SHARE = 0.6;

/** The silence that ends a line grows with the line, because long speeches have longer pauses. */
const MIN_SILENCE_MS = 1200;
const MAX_SILENCE_MS = 3200;
const SILENCE_SHARE = 0.1;

const NO_SPEECH_TIMEOUT_MS = 30000;
const MAX_DURATION_MS = 30 * 60 * 1000;

/** Keeps soft consonants, which are below the detector's threshold. */
const LEAD_PADDING_MS = 150;
const TAIL_PADDING_MS = 150;

function isClick(span: Span, neighbour: Span | undefined): boolean {
  const gapMs = neighbour
    ? Math.max(neighbour.startMs - span.endMs, span.startMs - neighbour.endMs)
    : 0;
  return span.endMs - span.startMs <= MAX_CLICK_MS && gapMs >= MIN_CLICK_GAP_MS;
}

/** Finds one line's speech in a recording's levels: whether it has ended, and where it lies. */
export class SpeechTracker {
  private readonly detector = new VoiceDetector();
  private readonly readings: { levelDb: number; timeMs: number }[] = [];
  private readonly expectedMs: number;
  private readonly minSpeechMs: number;
  private readonly hasInnerDirection: boolean;
  private timeMs = 0;

  constructor(text: string, language: string) {
    this.expectedMs = estimateDurationMs(text, language);
    this.minSpeechMs = Math.max(
      MAX_CLICK_MS,
      MIN_WORD_MS * tokenizeWords(text, language).length,
    );
    this.hasInnerDirection = splitLineText(text)
      .slice(1, -1)
      .some(({ kind }) => kind === 'direction');
  }

  /** The speech so far, as a share of the line's estimated duration, from 0 to 1. */
  get progress(): number {
    const speech = this.findSpeech();
    return speech
      ? Math.min(1, (speech.endMs - speech.startMs) / this.expectedMs)
      : 0;
  }

  /** The speech is long enough to be the whole line, and is not still going on. */
  get seemsComplete(): boolean {
    return this.progress >= COMPLETE_SHARE && !this.detector.isSpeaking;
  }

  get hasEnded(): boolean {
    const speech = this.findSpeech();
    return (
      speech !== null &&
      (this.timeMs - speech.endMs >= this.getEndingSilenceMs() ||
        this.timeMs >= MAX_DURATION_MS)
    );
  }

  get hasTimedOut(): boolean {
    const lastSoundMs = this.detector.spans.at(-1)?.endMs ?? 0;
    return this.timeMs - lastSoundMs >= NO_SPEECH_TIMEOUT_MS;
  }

  addLevel(levelDb: number, timeMs: number): void {
    this.timeMs = timeMs;
    if (this.readings.length > 0 || levelDb > DIGITAL_SILENCE_DB) {
      this.readings.push({ levelDb, timeMs });
      this.classifyLevel(levelDb, timeMs);
    }
  }

  /** Returns the part of the file to play, or null if the line was not spoken. Call it last. */
  findTrim(): { startMs: number; durationMs: number } | null {
    // The second pass knows the noise floor, so it also finds speech that began at once.
    const offsetMs = this.timeMs;
    this.detector.clearSpans();
    for (const { levelDb, timeMs } of this.readings) {
      this.classifyLevel(levelDb, offsetMs + timeMs);
    }
    const speech = this.findSpeech();
    if (!speech) {
      return null;
    }
    const startMs = Math.max(0, speech.startMs - offsetMs - LEAD_PADDING_MS);
    const endMs = Math.min(
      this.timeMs,
      speech.endMs - offsetMs + TAIL_PADDING_MS,
    );
    return {
      startMs: Math.round(startMs),
      durationMs: Math.round(endMs - startMs),
    };
  }

  private classifyLevel(levelDb: number, timeMs: number): void {
    this.detector.addLevel(levelDb, timeMs);
    // Without this, the detector takes a sustained even voice for noise.
    if (this.detector.isSpeaking) {
      this.detector.confirmSpeech(timeMs);
    }
  }

  private getEndingSilenceMs(): number {
    return this.progress < COMPLETE_SHARE || this.hasInnerDirection
      ? MAX_SILENCE_MS
      : Math.min(
          MAX_SILENCE_MS,
          MIN_SILENCE_MS + SILENCE_SHARE * this.expectedMs,
        );
  }

  private findSpeech(): Span | null {
    const spans = dropRightWhile(
      dropWhile(this.detector.spans, (span, index, all) =>
        isClick(span, all[index + 1]),
      ),
      (span, index, all) => isClick(span, all[index - 1]),
    );
    const soundMs = spans.reduce(
      (sum, span) => sum + span.endMs - span.startMs,
      0,
    );
    const [first, last] = [spans[0], spans.at(-1)];
    return first && last && soundMs >= this.minSpeechMs
      ? { startMs: first.startMs, endMs: last.endMs }
      : null;
  }
}
