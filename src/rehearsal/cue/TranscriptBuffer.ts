import { tokenizeWords, type Word } from '../../memory/words';

/** A transcript that loses this many words, and half of them, has started again. */
const MIN_RESTART_WORD_LOSS = 4;

/** Returns how many of the first `words` are the app's own voice. */
type EchoCounter = (words: readonly Word[]) => number;

/** Keeps the actor's words of one line across the recognizer's revisions and restarts. */
export class TranscriptBuffer {
  private text = '';
  private textWords: Word[] = [];
  /** The actor's words from before the last restart or `startSegment`. */
  private committedWords: Word[] = [];
  private segmentWords: Word[] = [];
  /** The index in `textWords` at which the current segment starts. */
  private segmentIndex = 0;

  constructor(private readonly language: string) {}

  get words(): Word[] {
    return this.committedWords.concat(this.segmentWords);
  }

  get hasSegmentWords(): boolean {
    return this.segmentWords.length > 0;
  }

  /** Freezes the first `keptWordCount` words, and reads only what is transcribed from now on. */
  startSegment(keptWordCount = Infinity): void {
    this.committedWords = this.words.slice(0, keptWordCount);
    this.segmentWords = [];
    this.segmentIndex = this.textWords.length;
  }

  /** Keeps the words so far, and expects the transcript to start from empty. */
  restartText(): void {
    this.text = '';
    this.textWords = [];
    this.startSegment();
  }

  /** Takes the recognizer's whole transcript. Returns whether the actor's words changed. */
  updateText(text: string, countEchoWords: EchoCounter): boolean {
    const textWords = this.tokenizeChangedText(text);
    if (this.isRestart(textWords)) {
      this.restartText();
    }
    this.text = text;
    this.textWords = textWords;

    const previousWords = this.segmentWords;
    const words = textWords.slice(this.segmentIndex);
    this.segmentWords = words.slice(countEchoWords(words));
    return (
      this.segmentWords.length !== previousWords.length ||
      this.segmentWords.some(
        (word, index) => word.normalized !== previousWords[index]!.normalized,
      )
    );
  }

  private isRestart(textWords: readonly Word[]): boolean {
    const lostCount = this.textWords.length - textWords.length;
    return (
      textWords.length === 0 ||
      lostCount >= Math.max(MIN_RESTART_WORD_LOSS, textWords.length)
    );
  }

  /** Reuses the words before the first change, as most partial results only alter the end. */
  private tokenizeChangedText(text: string): Word[] {
    let keptCount = this.textWords.length;
    let offset = 0;
    for (let step = 1; keptCount > 0; step *= 2) {
      keptCount = Math.max(0, keptCount - step);
      offset = this.textWords[keptCount - 1]?.end ?? 0;
      if (text.startsWith(this.text.slice(0, offset + 1))) {
        break;
      }
    }
    const newWords = tokenizeWords(text.slice(offset), this.language).map(
      word => ({
        ...word,
        start: word.start + offset,
        end: word.end + offset,
      }),
    );
    return this.textWords.slice(0, keptCount).concat(newWords);
  }
}
