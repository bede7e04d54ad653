import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Listening } from '../../hooks/listen/useListening';
import { formatCharacterNames } from '../../memory/lineText';
import { estimateDurationMs } from '../../rehearsal/lineDuration';
import type { Step } from '../../rehearsal/runningOrder';
import { usePalette } from '../../theme/appearance';
import { corner, space } from '../../theme/tokens';
import type { Line } from '../../types/script';
import { CountdownBar } from '../practice/CountdownBar';
import { CUE_HEIGHT_SHARE } from '../practice/FollowingScrollView';
import { LineView } from '../script/LineView';
import { Touchable } from '../ui';
import { TallRowScroller } from './TallRowScroller';

/** A lead-in line has its own row, so that a long one cannot push the speech out of view. */
interface TranscriptRow {
  line: Line;
  /** Undefined for a lead-in line. */
  step?: Step;
}

function listRows(steps: readonly Step[]): TranscriptRow[] {
  return steps.flatMap(step => [
    ...step.leadInLines.map(line => ({ line })),
    { line: step.line, step },
  ]);
}

/** The transcript. It follows playback, and a tap moves playback to that line. */
export function ListenLines({
  listening: { content, steps, stepIndex, segment, settings, player },
}: {
  listening: Listening;
}): ReactElement {
  const palette = usePalette();
  const listRef = useRef<FlashListRef<TranscriptRow>>(null);
  const rows = useMemo(() => listRows(steps), [steps]);
  const rowIndex = rows.findIndex(
    ({ line }) => line === steps[stepIndex]?.line,
  );
  const currentLine = rows[rowIndex]?.line;
  const [initialIndex] = useState(rowIndex);
  const [isLaidOut, setIsLaidOut] = useState(false);
  useEffect(() => {
    const list = listRef.current;
    if (list && isLaidOut && rowIndex >= 0) {
      void list.scrollToIndex({
        index: rowIndex,
        viewOffset: -CUE_HEIGHT_SHARE * list.getWindowSize().height,
        animated: true,
      });
    }
  }, [rowIndex, isLaidOut]);

  const renderRow = (
    { line, step }: TranscriptRow,
    index: number,
  ): ReactElement => {
    if (!step) {
      return (
        <LineView
          line={line}
          speakerName={formatCharacterNames(content, line.characterIds)}
        />
      );
    }
    const isCurrent = index === rowIndex;
    const borderColor = step.isMine ? palette.accent : palette.warning;
    return (
      <Touchable
        testID={isCurrent ? 'current-line' : undefined}
        accessibilityHint="Moves playback to this line"
        onPress={() => player.seekTo(steps.indexOf(step))}
        style={[styles.line, isCurrent && { borderColor }]}
      >
        <LineView {...step} />
        {isCurrent && segment?.kind === 'gap' && (
          <View style={styles.countdown}>
            <CountdownBar durationMs={segment.durationMs} />
          </View>
        )}
      </Touchable>
    );
  };

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={({ line }) => line.id}
        getItemType={({ step }) => (step ? 'speech' : 'leadIn')}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        onLoad={() => setIsLaidOut(true)}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => renderRow(item, index)}
      />
      {currentLine && segment && segment.kind !== 'pause' && (
        <TallRowScroller
          key={`${currentLine.id}/${segment.kind}`}
          listRef={listRef}
          rowIndex={rowIndex}

          durationMs={
            segment.kind === 'speech'
              ? estimateDurationMs(currentLine.text, content.script.language) /
                settings.rate
              : segment.durationMs
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg - 2, paddingVertical: space.sm },
  line: {
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: corner.md + 2,
  },
  countdown: { position: 'absolute', left: -4, right: -4, bottom: -4 },
});
