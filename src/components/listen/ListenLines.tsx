import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Listening } from '../../hooks/listen/useListening';
import { formatCharacterNames } from '../../memory/lineText';
import type { Step } from '../../rehearsal/runningOrder';
import { usePalette } from '../../theme/appearance';
import { corner, space } from '../../theme/tokens';
import { CountdownBar } from '../practice/CountdownBar';
import { LineView } from '../script/LineView';
import { Touchable } from '../ui';

/** The share of the viewport above the current line, which shows the end of its cue. */
const CUE_HEIGHT_SHARE = 0.18;

/** The transcript. It follows playback, and a tap moves playback to that line. */
export function ListenLines({
  listening: { content, steps, stepIndex, segment, player },
}: {
  listening: Listening;
}): ReactElement {
  const palette = usePalette();
  const listRef = useRef<FlashListRef<Step>>(null);
  const [initialIndex] = useState(stepIndex);
  const [isLaidOut, setIsLaidOut] = useState(false);
  useEffect(() => {
    const list = listRef.current;
    if (list && isLaidOut) {
      void list.scrollToIndex({
        index: stepIndex,
        viewOffset: -CUE_HEIGHT_SHARE * list.getWindowSize().height,
        animated: true,
      });
    }
  }, [stepIndex, isLaidOut]);

  const renderStep = (step: Step, index: number): ReactElement => {
    const isCurrent = index === stepIndex;
    const borderColor = step.isMine ? palette.accent : palette.warning;
    return (
      <View>
        {step.leadInLines.map(line => (
          <LineView
            key={line.id}
            line={line}
            speakerName={formatCharacterNames(content, line.characterIds)}
          />
        ))}
        <Touchable
          testID={isCurrent ? 'current-line' : undefined}
          accessibilityHint="Moves playback to this line"
          onPress={() => player.seekTo(index)}
          style={[styles.line, isCurrent && { borderColor }]}
        >
          <LineView {...step} />
          {isCurrent && segment?.kind === 'gap' && (
            <View style={styles.countdown}>
              <CountdownBar durationMs={segment.durationMs} />
            </View>
          )}
        </Touchable>
      </View>
    );
  };

  return (
    <FlashList
      ref={listRef}
      data={steps}
      keyExtractor={({ line }) => line.id}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      onLoad={() => setIsLaidOut(true)}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => renderStep(item, index)}
    />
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
