import { getSoundDistance } from '../../memory/soundAlikes';
import { tokenizeWords, type Word } from '../../memory/words';

/** No more than this much of the app's speech can still be in the recognizer. */
const MAX_ECHO_WORD_COUNT = 8;
const MAX_ECHO_DISTANCE = 0.15;

/** Separates the tail of the app's own speech from the actor's first words. */
export class EchoFilter {
  private readonly tailWords: Word[];
  private cached = { key: '', count: 0 };

  /** `nextWords` are the words that the actor is expected to say. */
  constructor(
    spokenText: string,
    private readonly nextWords: readonly Word[],
    private readonly language: string,
  ) {
    this.tailWords = tokenizeWords(spokenText, language).slice(
      -MAX_ECHO_WORD_COUNT,
    );
  }

  /**
   * Counts the leading `heardWords` that are echo. An actor may repeat the
   * partner ("A handbag?"), so words that the line also starts with count only
   * when they came too early to be the actor's.
   */
  countEchoWords(heardWords: readonly Word[], isEarly: boolean): number {
    const words = heardWords.slice(0, MAX_ECHO_WORD_COUNT);
    const key = joinWords(words);
    if (key !== this.cached.key) {
      const count = this.matchTail(words, isEarly);
      const isRepeated = this.soundAlike(
        words.slice(0, count),
        this.nextWords.slice(0, count),
      );
      this.cached = { key, count: isRepeated && !isEarly ? 0 : count };
    }
    return this.cached.count;
  }

  private matchTail(words: readonly Word[], isEarly: boolean): number {
    const isPartialEcho =
      isEarly && joinWords(this.tailWords).includes(joinWords(words));
    if (isPartialEcho) {
      return words.length;
    }
    let count = Math.min(words.length, this.tailWords.length);
    while (
      count > 0 &&
      !this.soundAlike(words.slice(0, count), this.tailWords.slice(-count))
    ) {
      count--;
    }
    return count;
  }

  private soundAlike(
    heard: readonly Word[],
    expected: readonly Word[],
  ): boolean {
    return (
      getSoundDistance(expected, heard, this.language) <= MAX_ECHO_DISTANCE
    );
  }
}

function joinWords(words: readonly Word[]): string {
  return ` ${words.map(word => word.normalized).join(' ')} `;
}
