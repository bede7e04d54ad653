import uniq from 'lodash/uniq';
import { tokenizeWords, type Word } from '../memory/words';
import type { Clock, Unsubscribe } from '../types/clock';
import type { MicrophoneError, RecognitionListener } from '../types/speech';
import {
  CueEngine,
  type CueLineOptions,
  type CueReason,
} from './cue/CueEngine';

/** Past this, the microphone reopens between lines, so that transcripts stay short. */
const MAX_SKIPPED_WORD_COUNT = 200;
const MIN_HINT_LENGTH = 7;

/** Opens the microphone until the returned function is called. */
export type SpeechInput = (
  hints: readonly string[],
  listener: Omit<RecognitionListener, 'onLevelsOnly'>,
) => Unsubscribe;

export interface ListenOptions extends Omit<CueLineOptions, 'onCue'> {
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
  private closeInput: Unsubscribe | undefined;
  private cancelReplay: Unsubscribe | undefined;
  /** Everything heard since the microphone opened. */
  private transcript = '';
  /** The transcript when the line's last word was heard; later words are the next line's. */
  private transcriptAtLineEnd: string | undefined;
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
    const words = tokenizeWords(options.text, options.language);
    this.options = options;
    this.skippedWordCount = tokenizeWords(
      this.transcriptAtLineEnd ?? this.transcript,
      options.language,
    ).length;
    this.transcriptAtLineEnd = undefined;
    this.engine.startLine({
      ...options,
      onProgress: spokenWordCount => {
        this.transcriptAtLineEnd =
          spokenWordCount < words.length
            ? undefined
            : (this.transcriptAtLineEnd ?? this.transcript);
        options.onProgress?.(spokenWordCount);
      },
      onCue: reason => {
        const transcript = this.getLineTranscript(options);
        this.options = undefined;
        if (!options.isFollowedByOwnLine) {
          this.closeMicrophone();
        }
        options.onCue(reason, transcript);
      },
    });
    if (this.closeInput && this.skippedWordCount <= MAX_SKIPPED_WORD_COUNT) {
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
    this.transcriptAtLineEnd = undefined;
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
    const transcript = this.options && this.getLineTranscript(this.options);
    if (transcript) {
      this.options?.onTranscript?.(transcript);
      this.engine.handleTranscript(transcript);
    }
  }
}
