import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScriptContent } from '../../hooks/scripts/useScriptContent';
import { usePalette } from '../../theme/appearance';
import { space } from '../../theme/tokens';
import type { Line } from '../../types/script';
import { SceneLines } from '../script/SceneLines';
import { ScenePickerSheet } from '../script/ScenePickerSheet';
import { AppText, IconButton, Touchable } from '../ui';
import { ServerLoadingView } from '../app/ServerLoadingView';

interface CallSceneProps {
  scriptId: string;
  lineId: string | null;
  scriptButton: ReactNode;
  onMove(lineId: string): void;
}

/** The scene of the shared current line, with the controls that move it. */
export function CallScene({
  scriptId,
  lineId,
  scriptButton,
  onMove,
}: CallSceneProps): ReactElement {
  const palette = usePalette();
  const script = useScriptContent(scriptId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (script.status !== 'ready') {
    return <ServerLoadingView label="Opening the script" />;
  }
  const { content, role } = script;
  const lineIndex = Math.max(
    0,
    content.lines.findIndex(({ id }) => id === lineId),
  );
  const line = content.lines[lineIndex];
  const scene = content.scenes.find(({ id }) => id === line?.sceneId);
  const heading = scene?.heading ?? 'No lines';
  const moveToLine = (target: Line | undefined): void =>
    target && onMove(target.id);
  return (
    <>
      <View style={[styles.bar, { borderColor: palette.hairline }]}>
        <Touchable
          aria-label={`${content.script.title}, ${heading}, change scene`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.scene}
        >
          <View style={styles.titles}>
            <AppText
              variant="micro"
              tone="quiet"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {content.script.title}
            </AppText>
            <AppText
              variant="label"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {heading}
            </AppText>
          </View>
          <View>
            <ChevronDown size={16} color={palette.quiet} />
          </View>
        </Touchable>
        {scriptButton}
        <IconButton
          icon={ArrowUp}
          label="Previous line"
          isDisabled={lineIndex === 0}
          onPress={() => moveToLine(content.lines[lineIndex - 1])}
        />
        <IconButton
          icon={ArrowDown}
          label="Next line"
          tone="accent"
          isDisabled={lineIndex >= content.lines.length - 1}
          onPress={() => moveToLine(content.lines[lineIndex + 1])}
        />
      </View>
      {line && (
        <SceneLines
          key={line.sceneId}
          content={content}
          role={role}
          lines={content.linesBySceneId.get(line.sceneId) ?? []}
          focusedLineId={line.id}
          followsFocus
          pressHint="Moves everyone to this line"
          renderBadges={({ id }) =>
            id === line.id && (
              <AppText
                variant="micro"
                tone="accent"
                maxFontSizeMultiplier={1.3}
              >
                Current line
              </AppText>
            )
          }
          onPressLine={moveToLine}
        />
      )}
      {isPickerOpen && (
        <ScenePickerSheet
          content={content}
          role={role}
          sceneId={scene?.id}
          title="Scene for everyone"
          onSelect={sceneId =>
            moveToLine(content.linesBySceneId.get(sceneId)?.[0])
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  scene: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  titles: { flexShrink: 1 },
});
