import truncate from 'lodash/truncate';

const MAX_EXCERPT_LENGTH = 160;
const MAX_WHOLE_WORD_COUNT = 18;
const MAX_WORD_COUNT = 14;
const MIN_CLAUSE_WORD_COUNT = 4;
const TRUNCATED_WORD_COUNT = 10;
/** A truncated excerpt does not end on a word shorter than this, such as "the" or "de". */
const MIN_FINAL_WORD_LENGTH = 5;

const CLAUSE_BOUNDARY = /[,;:.!?…—–，、；。！？]|--/;
const ABBREVIATION_ENDING =
  /(?<![\p{L}'’])(?:Mrs?|Ms|Dr|St|Prof|Capt|Col|Rev|MM|Mme|Mlle|Hr|Fr|Sra?|[A-HJ-Z])\.\s*$/u;

const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });
const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

export function splitSentences(spokenText: string): string[] {
  const sentences: string[] = [];
  // The segmenter does not break at a dash that follows a sentence.
  const text = spokenText.replace(
    /(?<=[.!?])\s?(?:-{2,}|[—–])(?=\s?\p{L})/gu,
    ' ',
  );
  for (const { segment } of sentenceSegmenter.segment(text)) {
    const isContinuation = ABBREVIATION_ENDING.test(sentences.at(-1) ?? '');
    sentences.push(isContinuation ? sentences.pop() + segment : segment);
  }
  return sentences
    .map(sentence => sentence.trim())
    .filter(sentence => /[\p{L}\p{N}]/u.test(sentence));
}

interface WordGap {
  /** The offset of the next word. */
  offset: number;
  previousWord: string;
  isClauseBoundary: boolean;
}

/** Lists the offsets at which `text` can be cut. A hyphenated word stays whole. */
function listWordGaps(text: string): WordGap[] {
  const words = [...wordSegmenter.segment(text)].filter(
    ({ isWordLike }) => isWordLike,
  );
  return words.flatMap(({ segment, index }, wordIndex) => {
    const offset = words[wordIndex + 1]?.index;
    const gap = text.slice(index + segment.length, offset);
    if (offset === undefined || gap === '-') {
      return [];
    }
    return {
      offset,
      previousWord: segment,
      isClauseBoundary:
        CLAUSE_BOUNDARY.test(gap) && !ABBREVIATION_ENDING.test(segment + gap),
    };
  });
}

/** Removes inner quotation marks, and punctuation that would clash with the quoting sentence. */
function trimExcerpt(text: string): string {
  return truncate(text, { length: MAX_EXCERPT_LENGTH, omission: '…' })
    .replace(/«\s?|\s?»|["“”„_]/g, '')
    .replace(/\s?(?:\.\s?){2,}\./g, '…')
    .replace(/-{2,}/g, '—')
    .replace(/^[\s,;:.…—–-]+|[\s,;:.。，、]+$/g, '');
}

/** Returns `text`, or its first clauses if it is too long to quote. */
export function excerptStart(text: string): string {
  const gaps = listWordGaps(text);
  if (gaps.length < MAX_WHOLE_WORD_COUNT) {
    return trimExcerpt(text);
  }
  const candidates = gaps.slice(MIN_CLAUSE_WORD_COUNT - 1, MAX_WORD_COUNT - 1);
  const gap =
    candidates.findLast(({ isClauseBoundary }) => isClauseBoundary) ??
    candidates.findLast(
      ({ previousWord }) => previousWord.length >= MIN_FINAL_WORD_LENGTH,
    ) ??
    gaps[TRUNCATED_WORD_COUNT - 1];
  const excerpt = trimExcerpt(text.slice(0, gap?.offset));
  return `${excerpt.replace(/[\s…—–(‘¿¡-]+$/, '')}…`;
}

/** Returns `text`, or its last clauses if it is too long to quote. */
export function excerptEnd(text: string): string {
  const gaps = listWordGaps(text);
  if (gaps.length < MAX_WHOLE_WORD_COUNT) {
    return trimExcerpt(text);
  }
  const gap =
    gaps
      .slice(-MAX_WORD_COUNT, 1 - MIN_CLAUSE_WORD_COUNT)
      .find(({ isClauseBoundary }) => isClauseBoundary) ??
    gaps.at(-TRUNCATED_WORD_COUNT);
  return `…${trimExcerpt(text.slice(gap?.offset))}`;
}
