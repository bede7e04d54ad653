import { splitLineText } from '../memory/lineText';
import type { Word } from '../memory/words';

/** A run of text that wraps as a unit: at most one word, with its punctuation. */
export interface TextChunk {
  prefix: string;
  word?: Word;
  /** The index of `word`; for a chunk without one, of the word that follows. */
  wordIndex: number;
  suffix: string;
  isDirection: boolean;
  hasSpaceAfter: boolean;
}

/** Splits a line's stored text for layout. `words` are its tokenized words. */
export function splitIntoChunks(
  text: string,
  words: readonly Word[],
): TextChunk[] {
  const chunks: TextChunk[] = [];
  let wordIndex = 0;
  for (const segment of splitLineText(text)) {
    const isDirection = segment.kind === 'direction';
    const segmentText = isDirection ? `(${segment.text})` : segment.text;
    for (const token of segmentText.match(/\S+/g) ?? []) {
      let chunk: TextChunk = {
        prefix: '',
        wordIndex,
        suffix: token,
        isDirection,
        hasSpaceAfter: true,
      };
      let word = isDirection ? undefined : words[wordIndex];
      while (word && chunk.suffix.includes(word.text)) {
        const offset = chunk.suffix.indexOf(word.text);
        const punctuation = chunk.suffix.slice(0, offset);
        if (chunk.word) {
          chunks.push({ ...chunk, suffix: punctuation, hasSpaceAfter: false });
        }
        chunk = {
          ...chunk,
          prefix: chunk.word ? '' : punctuation,
          word,
          wordIndex,
          suffix: chunk.suffix.slice(offset + word.text.length),
        };
        word = words[++wordIndex];
      }
      chunks.push(chunk);
    }
  }
  return chunks;
}
