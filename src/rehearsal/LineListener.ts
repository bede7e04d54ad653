import uniq from 'lodash/uniq';
import { tokenizeWords, type Word } from '../memory/words';
import type { Clock, Unsubscribe } from '../types/clock';
import type { MicrophoneError, RecognitionListener } from '../types/speech';
import {
  CueEngine,
  type CueLineOptions,
  type CueReason,
} from './cue/CueEngine';
import { RunOnDetector } from './RunOnDetector';

/** Past this, the microphone reopens between lines, so that transcripts stay short. */
const MAX_SKIPPED_WORD_COUNT = 200;
const MIN_HINT_LENGTH = 7;

/** Opens the microphone until the returned function is called. */
export type SpeechInput = (
  hints: readonly string[],
  listener: Omit<RecognitionListener, 'onLevelsOnly'>,
) => Unsubscribe;

interface ListenOptions extends Omit<CueLineOptions, 'onCue'> {
  /** With `isFollowedByOwnLine`: this line also ends when speech runs on into that one. */
  nextSpokenText?: string;
  onTranscript?(transcript: string): void;
  onCue(reason: CueReason, transcript: string): void;
  onError(error: MicrophoneError): void;
}

function listHints(words: readonly Word[]): string[] {
  return uniq(words.map(word => word.text)).filter(
    text => text.length >= MIN_HINT_LENGTH || text !== text.toLowerCase(),
  );
}

/** Connects the microphone to the cue engine, one line at a time. */
export class LineListener {
  private readonly engine: CueEngine;
  private options: ListenOptions | undefined;
  private runOnDetector: RunOnDetector | undefined;
  private closeInput: Unsubscribe | undefined;
  private cancelReplay: Unsubscribe | undefined;
  /** Everything heard since the microphone opened. */
  private transcript = '';
  /** How many words of the transcript belong to earlier lines. */
  private skippedWordCount = 0;

  constructor(
    private readonly clock: Clock,
    private readonly input: SpeechInput,
  ) {
    this.engine = new CueEngine(clock);
  }

  /** The microphone closes at the cue, unless `isFollowedByOwnLine` is set. */
  startLine(options: ListenOptions): void {
    const { text, nextSpokenText, language } = options;
    const isAfterCue = !this.options && this.closeInput !== undefined;
    this.options = options;
    this.runOnDetector = nextSpokenText
      ? new RunOnDetector(text, nextSpokenText, language)
      : undefined;
    this.engine.startLine({
      ...options,
      onCue: reason => this.endLine(options, reason),
    });
    if (isAfterCue && this.skippedWordCount <= MAX_SKIPPED_WORD_COUNT) {
      // Deferred, so that onCue never fires inside startLine.
      this.cancelReplay = this.clock.schedule(() => this.sendTranscript(), 0);
    } else {
      this.openMicrophone(options);
    }
  }

  stop(): void {
    this.options = undefined;
    this.engine.stopLine();
    this.closeMicrophone();
  }

  /** Closes the microphone and keeps the position in the line. */
  suspend(): void {
    this.engine.suspend();
    this.closeMicrophone();
  }

  /** `spokenText` is what the app said while suspended. */
  resume(spokenText?: string): void {
    if (this.options) {
      this.engine.resume(spokenText);
      this.openMicrophone(this.options);
    }
  }

  setHoldsForPauses(holdsForPauses: boolean): void {
    this.engine.setHoldsForPauses(holdsForPauses);
  }

  private openMicrophone({ text, language }: ListenOptions): void {
    this.closeMicrophone();
    this.closeInput = this.input(listHints(tokenizeWords(text, language)), {
      onTranscript: transcript => {
        this.transcript = transcript;
        this.sendTranscript();
      },
      onLevel: levelDb => this.engine.handleLevel(levelDb),
      onError: error => {
        this.suspend();
        this.options?.onError(error);
      },
    });
  }

  private closeMicrophone(): void {
    this.cancelReplay?.();
    this.closeInput?.();
    this.closeInput = undefined;
    this.transcript = '';
    this.skippedWordCount = 0;
  }

  private getLineTranscript({ language }: ListenOptions): string {
    if (this.skippedWordCount === 0) {
      return this.transcript;
    }
    const words = tokenizeWords(this.transcript, language);
    const firstWord = words[this.skippedWordCount];
    return firstWord ? this.transcript.slice(firstWord.start) : '';
  }

  private sendTranscript(): void {
    const { options, runOnDetector } = this;
    const transcript = options && this.getLineTranscript(options);
    if (!transcript) {
      return;
    }
    options.onTranscript?.(transcript);
    if (runOnDetector?.hasRunOn(tokenizeWords(transcript, options.language))) {
      this.endLine(options, 'alignment');
    } else {
      this.engine.handleTranscript(transcript);
    }
  }

  private endLine(options: ListenOptions, reason: CueReason): void {
    const transcript = this.getLineTranscript(options);
    this.options = undefined;
    this.engine.stopLine();
    if (options.isFollowedByOwnLine) {
      const words = tokenizeWords(transcript, options.language);
      this.skippedWordCount +=
        this.runOnDetector?.countLineWords(words) ?? words.length;
    } else {
      this.closeMicrophone();
    }
    options.onCue(reason, transcript);
  }
}
