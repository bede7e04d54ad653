import { memo, type ComponentProps, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { getFirstLetter } from '../../memory/hiding';
import type { TextChunk } from '../../rehearsal/textChunks';
import { usePalette } from '../../theme/appearance';
import { fontFamily } from '../../theme/tokens';
import { AppText } from '../ui';

/** Extends a gap's 34-point row to a 44-point target. */
const GAP_HIT_SLOP = 5;

interface WordChunkProps {
  chunk: TextChunk;
  tone: ComponentProps<typeof AppText>['tone'];
  mask: 'none' | 'gap' | 'firstLetter';
  spaceWidth: number;
  onPeek(wordIndex: number): void;
}

/** A hidden word is still laid out, invisibly, so that revealing it moves nothing. */
function WordChunkView({
  chunk: { prefix, word, wordIndex, suffix, isDirection, hasSpaceAfter },
  tone,
  mask,
  spaceWidth,
  onPeek,
}: WordChunkProps): ReactElement {
  const palette = usePalette();
  const textProps = { variant: 'currentLine', tone } as const;
  return (
    <View style={[styles.chunk, hasSpaceAfter && { marginEnd: spaceWidth }]}>
      {prefix !== '' && <AppText {...textProps}>{prefix}</AppText>}
      {word && mask === 'none' && <AppText {...textProps}>{word.text}</AppText>}
      {word && mask !== 'none' && (
        <Pressable
          testID="hidden-word"
          tabIndex={-1}
          hitSlop={GAP_HIT_SLOP}
          onPress={() => onPeek(wordIndex)}
          style={styles.word}
        >
          <View style={[styles.gap, { backgroundColor: palette.hairline }]} />
          <AppText {...textProps} selectable={false} style={styles.invisible}>
            {word.text}
          </AppText>
          {mask === 'firstLetter' && (
            <AppText {...textProps} style={StyleSheet.absoluteFill}>
              {getFirstLetter(word)}
            </AppText>
          )}
        </Pressable>
      )}
      {suffix !== '' && (
        <AppText {...textProps} style={isDirection && styles.direction}>
          {suffix}
        </AppText>
      )}
    </View>
  );
}

export const WordChunk = memo(WordChunkView);

const styles = StyleSheet.create({
  chunk: { flexDirection: 'row', maxWidth: '100%' },
  word: { flexShrink: 1 },
  gap: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: 6,
  },
  invisible: { opacity: 0 },
  direction: { fontFamily: fontFamily.italic },
});
