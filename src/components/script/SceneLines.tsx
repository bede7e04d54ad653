import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatCharacterNames, isSpokenBy } from '../../memory/lineText';
import { usePalette } from '../../theme/appearance';
import { corner, space } from '../../theme/tokens';
import type { Line } from '../../types/script';
import { Touchable } from '../ui';
import { LineView } from './LineView';
import type { OpenScript } from './ScriptGate';

interface SceneLinesProps extends OpenScript {
  lines: readonly Line[];
  /** The line to outline, and to scroll to on mount. */
  focusedLineId: string | undefined;
  renderBadges?(line: Line): ReactNode;
  /** Tells a screen reader's user what pressing a line does. */
  pressHint?: string;
  onPressLine(line: Line): void;
}

export function SceneLines({
  content,
  role,
  lines,
  focusedLineId,
  renderBadges,
  pressHint,
  onPressLine,
}: SceneLinesProps): ReactElement {
  const palette = usePalette();
  // Starting one line earlier keeps the focused line's cue in view.
  const [initialScrollIndex] = useState(
    () => lines.findIndex(({ id }) => id === focusedLineId) - 1,
  );
  return (
    <FlashList
      data={lines}
      keyExtractor={line => line.id}
      getItemType={line => line.kind}
      initialScrollIndex={
        initialScrollIndex > 0 ? initialScrollIndex : undefined
      }
      contentContainerStyle={styles.content}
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
