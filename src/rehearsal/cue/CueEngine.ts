import type { Clock, Unsubscribe } from '../../types/clock';
import { planCue, type CueReason } from './cueTiming';
import { EvidenceCollector } from './EvidenceCollector';
import { parseScriptedLine } from './ScriptedLine';
import { VoiceDetector } from './VoiceDetector';

export type { CueReason };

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
  /** Called once, after the line has been stopped. */
  onCue(reason: CueReason): void;
  /** The actor called "Line". */
  onPromptRequest?(): void;
}

interface ActiveLine {
  options: CueLineOptions;
  collector: EvidenceCollector;
  isSuspended: boolean;
}

/** "Line" must stay the last word for this long, or it was the start of another word. */
const PROMPT_SETTLE_MS = 400;

/**
 * Follows the actor through one line at a time, and decides when to cue. Use
 * one instance for a whole run, so that the noise floor carries over.
 */
export class CueEngine {
  private readonly detector = new VoiceDetector();
  private activeLine?: ActiveLine;
  private cancelTimer?: Unsubscribe;

  constructor(private readonly clock: Clock) {}

  startLine(options: CueLineOptions): void {
    const line = parseScriptedLine(options.text, options.language);
    const collector = new EvidenceCollector(line, this.detector);
    this.activeLine = { options, collector, isSuspended: false };
    this.resume(options.previousText);
  }

  stopLine(): void {
    this.activeLine = undefined;
    this.cancelTimer?.();
  }

  setHoldsForPauses(holdsForPauses: boolean): void {
    if (this.activeLine) {
      this.activeLine.options = { ...this.activeLine.options, holdsForPauses };
      this.scheduleDecision();
    }
  }

  /** Ignores all speech until `resume`, for a pause or a spoken prompt. */
  suspend(): void {
    if (this.activeLine) {
      this.activeLine.isSuspended = true;
      this.cancelTimer?.();
    }
  }

  /**
   * Continues from the same word, with a transcript that starts from empty.
   * `spokenText` is what the app has just said aloud.
   */
  resume(spokenText?: string): void {
    if (this.activeLine) {
      this.activeLine.isSuspended = false;
      this.activeLine.collector.restartListening(this.clock.now(), spokenText);
      this.scheduleDecision();
    }
  }

  /** `transcript` is everything that the recognizer has heard of this line. */
  handleTranscript(transcript: string): void {
    if (!this.activeLine || this.activeLine.isSuspended) {
      return;
    }
    const { collector, options } = this.activeLine;
    const previousWordCount = collector.spokenWordCount;
    collector.addTranscript(transcript, this.clock.now());
    if (collector.spokenWordCount !== previousWordCount) {
      options.onProgress?.(collector.spokenWordCount);
    }
    this.scheduleDecision();
  }

  /** Takes one microphone reading in dBFS. Readings between lines train the noise floor. */
  handleLevel(levelDb: number): void {
    this.detector.addLevel(levelDb, this.clock.now());
    this.scheduleDecision();
  }

  private scheduleDecision(): void {
    this.cancelTimer?.();
    if (!this.activeLine || this.activeLine.isSuspended) {
      return;
    }
    const { collector, options } = this.activeLine;
    const evidence = collector.getEvidence();
    if (!evidence) {
      return;
    }
    if (collector.hasPromptRequest) {
      this.runAt(evidence.lastWordsMs + PROMPT_SETTLE_MS, () => {
        collector.clearPromptRequest();
        options.onPromptRequest?.();
      });
      return;
    }
    const cue = planCue(evidence, {
      allowsOverlap:
        collector.line.isInterrupted || !!options.isFollowedByOwnLine,
      holdsForPauses: !!options.holdsForPauses,
    });
    if (cue) {
      this.runAt(cue.timeMs, () => {
        this.stopLine();
        options.onCue(cue.reason);
      });
    }
  }

  /** Runs a due `action` at once, since even a zero timeout waits for a frame on a phone. */
  private runAt(timeMs: number, action: () => void): void {
    const delayMs = timeMs - this.clock.now();
    if (delayMs > 0) {
      this.cancelTimer = this.clock.schedule(action, delayMs);
    } else {
      action();
    }
  }
}
