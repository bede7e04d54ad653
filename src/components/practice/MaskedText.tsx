import {
  useCallback,
  useMemo,
  useState,
  type ComponentProps,
  type ReactElement,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { selectHiddenIndexes } from '../../memory/hiding';
import { tokenizeWords } from '../../memory/words';
import { splitIntoChunks, type TextChunk } from '../../rehearsal/textChunks';
import { useAppearance } from '../../theme/appearance';
import type { Hiding } from '../../types/hiding';
import { LazyWordFlow } from './LazyWordFlow';
import { WordChunk } from './WordChunk';

const SPACE_WIDTH = 6.5;
const RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\u0590-\u08ff]/u;

export interface MaskedTextProps {
  /** A line's stored text, or a part of it. */
  text: string;
  language: string;
  hiding?: Hiding;
  /** The words before this index are lit. */
  spokenWordCount?: number;
  /** The words before this index are shown even if `hiding` covers them. */
  promptedWordCount?: number;
  onPeek?(): void;
}

function describeChunks(
  chunks: readonly TextChunk[],
  isHidden: (chunk: TextChunk) => boolean,
): string {
  return chunks
    .flatMap(chunk => [
      chunk.prefix,
      isHidden(chunk) ? 'blank' : (chunk.word?.text ?? ''),
      chunk.suffix,
      chunk.hasSpaceAfter ? ' ' : '',
    ])
    .join('')
    .trim();
}

/** A line's words, lit as they are said and hidden as asked. Peeks last until its key changes. */
export function MaskedText({
  text,
  language,
  hiding,
  spokenWordCount = 0,
  promptedWordCount = 0,
  onPeek,
}: MaskedTextProps): ReactElement {
  const { scriptTextScale } = useAppearance();
  const { fontScale } = useWindowDimensions();
  const [peekedIndexes, setPeekedIndexes] = useState<readonly number[]>([]);
  const words = useMemo(() => tokenizeWords(text, language), [text, language]);
  const chunks = useMemo(() => splitIntoChunks(text, words), [text, words]);
  const { method, level } = hiding ?? { method: 'words', level: 0 };
  const hiddenIndexes = useMemo(
    () => selectHiddenIndexes(words, method === 'words' ? level : 100),
    [words, method, level],
  );
  const peekAtWord = useCallback(
    (wordIndex: number) => {
      setPeekedIndexes(indexes => [...indexes, wordIndex]);
      onPeek?.();
    },
    [onPeek],
  );

  const isHidden = ({ word, wordIndex }: TextChunk): boolean =>
    word !== undefined &&
    wordIndex >= Math.max(spokenWordCount, promptedWordCount) &&
    hiddenIndexes.has(wordIndex) &&
    !peekedIndexes.includes(wordIndex);
  const getTone = ({
    isDirection,
    wordIndex,
  }: TextChunk): ComponentProps<typeof WordChunk>['tone'] => {
    if (isDirection) {
      return 'quiet';
    }
    if (wordIndex < spokenWordCount) {
      return 'accent';
    }
    return wordIndex < promptedWordCount || peekedIndexes.includes(wordIndex)
      ? 'warning'
      : 'text';
  };
  const direction = RIGHT_TO_LEFT_PATTERN.test(text) ? 'rtl' : 'ltr';
  const hiddenMask = method === 'firstLetters' ? 'firstLetter' : 'gap';

  return (
    <View accessible role="group" aria-label={describeChunks(chunks, isHidden)}>
      <LazyWordFlow
        items={chunks}
        direction={direction}
        renderItem={(chunk, index) => (
          <WordChunk
            key={index}
            chunk={chunk}
            tone={getTone(chunk)}
            mask={isHidden(chunk) ? hiddenMask : 'none'}
            spaceWidth={SPACE_WIDTH * scriptTextScale * fontScale}
            onPeek={peekAtWord}
          />
        )}
      />
    </View>
  );
}
