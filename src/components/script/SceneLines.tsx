import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import { formatCharacterNames, isSpokenBy } from '../../memory/lineText';
import { usePalette } from '../../theme/appearance';
import { corner, space } from '../../theme/tokens';
import type { Line } from '../../types/script';
import { Touchable } from '../ui';
import { LineView } from './LineView';
import type { OpenScript } from './ScriptGate';

/** Keeps the end of the focused line's cue in view. */
const CUE_HEIGHT = 40;

interface SceneLinesProps extends OpenScript {
  lines: readonly Line[];
  /** The line to outline, and to scroll to on mount. */
  focusedLineId: string | undefined;
  /** Also scrolls whenever `focusedLineId` changes. */
  followsFocus?: boolean;
  renderBadges?(line: Line): ReactNode;
  /** Tells a screen reader's user what pressing a line does. */
  pressHint?: string;
  footer?: ReactElement;
  onPressLine(line: Line): void;
}

export function SceneLines({
  content,
  role,
  lines,
  focusedLineId,
  followsFocus,
  renderBadges,
  pressHint,
  footer,
  onPressLine,
}: SceneLinesProps): ReactElement {
  const palette = usePalette();
  const listRef = useRef<FlashListRef<Line>>(null);
  const focusedIndex = lines.findIndex(({ id }) => id === focusedLineId);
  // Starting one line earlier keeps the focused line's cue in view.
  const [initialScrollIndex] = useState(focusedIndex - 1);
  useEffect(() => {
    if (followsFocus && focusedIndex >= 0) {
      void listRef.current?.scrollToIndex({
        index: focusedIndex,
        viewOffset: -CUE_HEIGHT,
        animated: true,
      });
    }
  }, [followsFocus, focusedIndex]);
  return (
    <FlashList
      ref={listRef}
      data={lines}
      keyExtractor={line => line.id}
      getItemType={line => line.kind}
      initialScrollIndex={
        initialScrollIndex > 0 ? initialScrollIndex : undefined
      }
      contentContainerStyle={styles.content}
      ListFooterComponent={footer}
      renderItem={({ item: line }) => (
        <Touchable
          accessibilityHint={pressHint}
          onPress={() => onPressLine(line)}
          style={[
            styles.line,
            line.id === focusedLineId && { borderColor: palette.accent },
          ]}
        >
          <LineView
            line={line}
            speakerName={formatCharacterNames(content, line.characterIds)}
            isMine={isSpokenBy(line, role.characterIds)}
            badges={renderBadges?.(line)}
          />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg - 1, paddingVertical: space.sm },
  line: {
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: corner.md + 1,
  },
});
