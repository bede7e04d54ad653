import type { WordDiff } from './scoring';

type PhraseDiff = Omit<WordDiff, 'kind'>;

/** Merges each run of differing words, so that a paraphrase reads as two phrases instead of alternating words. */
export function listDifferingPhrases(diff: readonly WordDiff[]): PhraseDiff[] {
  const phrases: PhraseDiff[] = [];
  let phrase: PhraseDiff | null = null;
  for (const { kind, start, end, actualText } of diff) {
    if (kind === 'kept') {
      phrase = null;
    } else if (phrase) {
      phrase.end = end;
      phrase.actualText =
        [phrase.actualText, actualText].filter(Boolean).join(' ') || undefined;
    } else {
      phrase = { start, end, actualText };
      phrases.push(phrase);
    }
  }
  return phrases;
}
