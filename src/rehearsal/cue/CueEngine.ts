import { getSpokenText } from '../../memory/lineText';
import { tokenizeWords, type Word } from '../../memory/words';
import type { Clock, Unsubscribe } from '../../types/clock';
import { LineFollower } from './LineFollower';
import { VoiceDetector } from './VoiceDetector';

export type CueReason = 'ending' | 'alignment' | 'silence';

export interface CueLineOptions {
  /** The line's stored text, with its [directions]. */
  text: string;
  language: string;
  holdsForPauses?: boolean;
  /** The line spoken just before, whose tail the microphone may still deliver. */
  previousText?: string;
  /** The actor also has the next line, and may run on into it without a pause. */
  isFollowedByOwnLine?: boolean;
  /** `spokenWordCount` counts the words of `tokenizeWords(text, language)`. */
  onProgress?(spokenWordCount: number): void;
  onCue(reason: CueReason): void;
  /** The actor called "Line". */
  onPromptRequest?(): void;
}

interface ActiveLine {
  options: CueLineOptions;
  words: Word[];
  follower: LineFollower;
  spokenWordCount: number;
  isEndingMatched: boolean;
  isSuspended: boolean;
  lastSpeechMs?: number;
}

/** Follows the actor through one line at a time, and decides when to cue. */
export class CueEngine {
  private readonly detector = new VoiceDetector();
  private line?: ActiveLine;
  private isVoiced = false;
  private cancelTimer?: Unsubscribe;

  constructor(private readonly clock: Clock) {}

  startLine(options: CueLineOptions): void {
    this.stopLine();
    const words = tokenizeWords(options.text, options.language);
    this.line = {
      options,
      words,
      follower: new LineFollower(words, options.language),
      spokenWordCount: 0,
      isEndingMatched: false,
      isSuspended: false,
    };
  }

  stopLine(): void {
    this.cancelTimer?.();
    this.line = undefined;
  }

  setHoldsForPauses(holdsForPauses: boolean): void {
    if (this.line) {
      this.line.options = { ...this.line.options, holdsForPauses };
      this.scheduleCue();
    }
  }

  suspend(): void {
    this.cancelTimer?.();
    if (this.line) {
      this.line.isSuspended = true;
      this.line.lastSpeechMs = undefined;
    }
  }

  resume(_spokenText = ''): void {
    if (this.line) {
      this.line.isSuspended = false;
    }
  }

  getPromptText(): string {
    if (!this.line) {
      return '';
    }
    const { words, spokenWordCount, options } = this.line;
    const next = words.slice(spokenWordCount, spokenWordCount + 4);
    return getSpokenText(options.text.slice(next[0]?.start, next.at(-1)?.end));
  }

  handleTranscript(transcript: string): void {
    const { line } = this;
    if (!line || line.isSuspended || transcript === '') {
      return;
    }
    const heard = tokenizeWords(transcript, line.options.language);
    Object.assign(line, line.follower.followWords(heard));
    line.lastSpeechMs = this.clock.now();
    line.options.onProgress?.(line.spokenWordCount);
    this.scheduleCue();
  }

  handleLevel(levelDb: number): void {
    this.isVoiced = this.detector.classifyLevel(levelDb, this.clock.now());
    if (this.line && !this.line.isSuspended && this.isVoiced) {
      this.line.lastSpeechMs = this.clock.now();
    }
    this.scheduleCue();
  }

  private scheduleCue(): void {
    this.cancelTimer?.();
    const { line } = this;
    if (line?.lastSpeechMs === undefined) {
      return;
    }
    const fireCue = (reason: CueReason) => {
      this.stopLine();
      line.options.onCue(reason);
    };
    const isAligned = line.spokenWordCount === line.words.length;
    if (line.isEndingMatched && !this.isVoiced) {
      fireCue('ending');
    } else if (isAligned || !line.options.holdsForPauses) {
      this.cancelTimer = this.clock.schedule(
        () => fireCue(isAligned ? 'alignment' : 'silence'),
        line.lastSpeechMs + (isAligned ? 300 : 1500) - this.clock.now(),
      );
    }
  }
}
