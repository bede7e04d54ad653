import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import type { ImportTask } from '../ImportTask';
import { incrementCount } from '../statistics';
import type { Block } from './segmentBlocks';
import { isUpperCase, splitWords, startsInLowerCase } from './textPatterns';
import {
  DIRECTION_START_PATTERN,
  DIRECTION_WORDS,
  LOWER_CASE_WORDS,
  PERSONAL_WORDS_BY_LANGUAGE,
} from './vocabulary';

const MAX_TRAINING_BLOCK_COUNT = 3000;
const MAX_SCORED_LENGTH = 400;
const SMOOTHING = 0.4;
const BRACKETED_PATTERN = /[([]([^()[\]]*)[)\]]/;
const EXCLAMATION_PATTERN = /[!?¿¡！？]/;
const ASIDE_PATTERN = /\([^()]*\)|\[[^[\]]*\]|«[^«»]*»/g;

class WordCounts {
  readonly counts = new Map<string, number>();
  total = 1;

  addText(text: string): void {
    for (const word of splitWords(text.toLowerCase())) {
      incrementCount(this.counts, word);
      this.total++;
    }
  }
}

/** A naive Bayes model of directions and speech, trained on the document's own clear cases. */
export class DirectionModel {
  private readonly directions = new WordCounts();
  private readonly speeches = new WordCounts();
  /** The words of entrances and exits, which name the silent parts too. */
  private readonly entranceWords = new WordCounts();
  private readonly nameWords: ReadonlySet<string>;
  private readonly personalWords: ReadonlySet<string> | undefined;

  constructor(names: readonly string[], language: string) {
    this.personalWords = PERSONAL_WORDS_BY_LANGUAGE.get(language);
    this.nameWords = new Set(
      names
        .flatMap(name => splitWords(name.toLowerCase()))
        .filter(word => word.length > 1 && !LOWER_CASE_WORDS.has(word)),
    );
  }

  async train(blocks: readonly Block[], task: ImportTask): Promise<void> {
    await task.forEach(
      blocks.slice(0, MAX_TRAINING_BLOCK_COUNT),
      ({ text, firstLine }, index) => {
        const previousLine = blocks[index - 1]?.firstLine;
        const isSpeech =
          firstLine.label ?? previousLine?.label?.placement === 'own-line';
        if (!isSpeech && DIRECTION_START_PATTERN.test(text)) {
          this.entranceWords.addText(
            firstLine.text.slice(0, MAX_SCORED_LENGTH),
          );
        }
        text
          .slice(0, MAX_SCORED_LENGTH * 4)
          .split(BRACKETED_PATTERN)
          .forEach((part, partIndex) => {
            if (partIndex % 2 === 1 || (!isSpeech && previousLine?.heading)) {
              this.directions.addText(part);
            } else if (isSpeech) {
              this.speeches.addText(part);
            }
          });
      },
    );
  }

  /** Whether `text` exclaims, asks, or speaks in the first or second person. */
  isPersonal(text: string): boolean {
    const sample = text.slice(0, MAX_SCORED_LENGTH).toLowerCase();
    return (
      EXCLAMATION_PATTERN.test(sample) ||
      splitWords(sample).some(word => this.personalWords?.has(word))
    );
  }

  /** Returns the log odds that `text` is a direction rather than speech. */
  scoreText(text: string): number {
    const sample = text
      .slice(0, MAX_SCORED_LENGTH)
      .replace(ASIDE_PATTERN, '')
      .trim();
    const words = splitWords(sample);
    if (words.length === 0) {
      return -1;
    }
    const wordScore =
      sumBy(words, word => this.scoreWord(word)) / Math.sqrt(words.length);
    const isExclaimed = EXCLAMATION_PATTERN.test(sample);
    return clamp(
      wordScore +
        (DIRECTION_START_PATTERN.test(sample) && !isExclaimed ? 4 : 0) +
        this.scoreSubject(sample, words) -
        (isExclaimed ? 3 : 0),
      -7,
      7,
    );
  }

  /** Scores a `text` that starts like "Ana leaves", as opposed to "Ana, leave". */
  private scoreSubject(text: string, words: readonly string[]): number {
    const verbIndex = words.findIndex(
      word => !this.nameWords.has(word.toLowerCase()),
    );
    const hasSubject =
      verbIndex > 0 &&
      startsInLowerCase(words[verbIndex]!) &&
      text.startsWith(words.slice(0, verbIndex + 1).join(' '));
    if (!hasSubject) {
      const [subject = '', verb = ''] = words;
      const isSilentPart =
        subject.length > 3 &&
        this.entranceWords.counts.has(subject.toLowerCase());
      return isSilentPart && DIRECTION_WORDS.has(verb) ? 6 : 0;
    }
    return DIRECTION_WORDS.has(words[verbIndex]!) ? 4 : 2;
  }

  private scoreWord(word: string): number {
    const key = word.toLowerCase();
    if (this.personalWords?.has(key)) {
      return -4;
    }
    if (this.nameWords.has(key) && !startsInLowerCase(word)) {
      return isUpperCase(word) ? 3 : 1;
    }
    const expectedCount =
      ((this.speeches.counts.get(key) ?? 0) * this.directions.total) /
      Math.max(this.speeches.total, this.directions.total);
    const ratio =
      ((this.directions.counts.get(key) ?? 0) + SMOOTHING) /
      (expectedCount + SMOOTHING);
    return clamp(Math.log(ratio) + (DIRECTION_WORDS.has(key) ? 2 : 0), -3, 3);
  }
}
