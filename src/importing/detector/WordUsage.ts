import type { ImportTask } from '../ImportTask';
import type { LayoutLine } from '../layout/layoutDocument';
import { incrementCount } from '../statistics';
import {
  splitWords,
  startsInLowerCase,
  startsWithBracket,
} from './textPatterns';
import {
  CAST_HEADING_PATTERN,
  DIRECTION_START_PATTERN,
  MINOR_ROLE_PATTERN,
} from './vocabulary';

const MAX_CAST_LINE_COUNT = 30;
const MAX_SAMPLE_LINE_COUNT = 8000;

/** Tells names from ordinary words by how one document uses them. */
export class WordUsage {
  private readonly lowerCaseCounts = new Map<string, number>();
  private readonly directionWords = new Set<string>();

  static async measure(
    lines: readonly LayoutLine[],
    task: ImportTask,
  ): Promise<WordUsage> {
    const usage = new WordUsage();
    let castEndIndex = 0;
    await task.forEach(
      lines.slice(0, MAX_SAMPLE_LINE_COUNT),
      ({ text, isItalic }, index) => {
        if (CAST_HEADING_PATTERN.test(text)) {
          castEndIndex = index + MAX_CAST_LINE_COUNT;
        }
        const canNameCharacters =
          (index < castEndIndex && text.length < 80) ||
          isItalic ||
          startsWithBracket(text) ||
          DIRECTION_START_PATTERN.test(text);
        for (const word of splitWords(text)) {
          if (canNameCharacters) {
            usage.directionWords.add(word.toLowerCase());
          } else if (startsInLowerCase(word)) {
            incrementCount(usage.lowerCaseCounts, word);
          }
        }
      },
    );
    return usage;
  }

  /** Whether `phrase` can be a character that speaks only once or twice. */
  isPlausibleName(phrase: string): boolean {
    if (MINOR_ROLE_PATTERN.test(phrase)) {
      return true;
    }
    const words = splitWords(phrase);
    const lastWord = words.at(-1) ?? '';
    const isListed = (word: string) =>
      word.length > 3 && this.directionWords.has(word.toLowerCase());
    const getLowerCaseCount = (word: string) =>
      this.lowerCaseCounts.get(word.toLowerCase()) ?? 0;
    if (
      words.some(word => startsInLowerCase(word) && word.length > 3) ||
      startsInLowerCase(lastWord)
    ) {
      return words.every(word => isListed(word) && getLowerCaseCount(word) < 5);
    }
    return (
      words.length > 1 ||
      getLowerCaseCount(lastWord) < (isListed(lastWord) ? 15 : 1)
    );
  }
}
