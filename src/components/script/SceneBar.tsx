import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/appearance';
import { corner, space } from '../../theme/tokens';
import type { Scene } from '../../types/script';
import { AppText, IconButton, Touchable } from '../ui';

interface SceneBarProps {
  scenes: readonly Scene[];
  scene: Scene;
  onSelect(sceneId: string): void;
  onOpenPicker(): void;
}

export function SceneBar({
  scenes,
  scene,
  onSelect,
  onOpenPicker,
}: SceneBarProps): ReactElement {
  const palette = usePalette();
  const sceneIndex = scenes.indexOf(scene);
  const previousScene = scenes[sceneIndex - 1];
  const nextScene = scenes[sceneIndex + 1];
  return (
    <View style={[styles.bar, { backgroundColor: palette.card }]}>
      <Touchable
        aria-label={`Choose a scene, now ${scene.heading}`}
        onPress={onOpenPicker}
        style={styles.picker}
      >
        <AppText variant="captionBold" numberOfLines={2}>
          {scene.heading}
        </AppText>
        <View>
          <ChevronDown size={16} color={palette.quiet} />
        </View>
      </Touchable>
      {scenes.length > 1 && (
        <>
          <IconButton
            icon={ChevronLeft}
            label="Previous scene"
            isDisabled={!previousScene}
            onPress={() => previousScene && onSelect(previousScene.id)}
          />
          <IconButton
            icon={ChevronRight}
            label="Next scene"
            isDisabled={!nextScene}
            onPress={() => nextScene && onSelect(nextScene.id)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: space.lg,
    marginTop: space.sm,
    borderRadius: corner.md,
  },
  picker: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
  },
});
