import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { listDifferingPhrases } from '../../memory/phraseDiff';
import type { WordDiff } from '../../memory/scoring';
import { usePalette } from '../../theme/appearance';
import { AppText } from '../ui';
import { SpeechText } from './SpeechText';

interface WordDiffTextProps {
  text: string;
  /** The result of comparing another text against `text`. */
  diff: readonly WordDiff[];
}

/** Strikes out the words that only the other text has, and underlines those that it lacks. */
export function WordDiffText({ text, diff }: WordDiffTextProps): ReactElement {
  const palette = usePalette();
  const differences = listDifferingPhrases(diff);
  // A screen reader announces neither colour nor decoration.
  const descriptions = differences.map(({ start, end, actualText }) =>
    [
      text.slice(start, end) && `“${text.slice(start, end)}”`,
      actualText && `not “${actualText}”`,
    ]
      .filter(Boolean)
      .join(', '),
  );
  return (
    <AppText
      variant="dialogue"
      role="note"
      aria-label={
        differences.length > 0
          ? `${text} Differences: ${descriptions.join('; ')}`
          : text
      }
    >
      {differences.map(({ start, end, actualText }, index) => (
        <Fragment key={index}>
          <SpeechText
            text={text.slice(differences[index - 1]?.end ?? 0, start)}
          />
          {actualText !== undefined && (
            <>
              {start === end && /\S/.test(text.charAt(start - 1)) && ' '}
              <Text style={[styles.removed, { color: palette.danger }]}>
                {actualText}
              </Text>
              {/[\p{L}\p{N}]/u.test(text.charAt(start)) && ' '}
            </>
          )}
          <SpeechText
            text={text.slice(start, end)}
            tone="accent"
            style={styles.expected}
          />
        </Fragment>
      ))}
      <SpeechText text={text.slice(differences.at(-1)?.end ?? 0)} />
    </AppText>
  );
}

const styles = StyleSheet.create({
  removed: { textDecorationLine: 'line-through' },
  expected: { textDecorationLine: 'underline' },
});
