import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Mic from 'lucide-react-native/icons/mic';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findNextOwnScene } from '../../rehearsal/runningOrder';
import { listSceneLines } from '../../services/editing/lineChanges';
import { space } from '../../theme/tokens';
import type { Scene } from '../../types/script';
import { Button, Row, RowGroup, StatusView } from '../ui';
import type { OpenScript } from './ScriptGate';

interface SceneEndProps extends OpenScript {
  scene: Scene;
  onSelectScene(sceneId: string): void;
  onRehearse(): void;
  onAddFirstLine(): void;
}

/** The next actions under a scene's last line, or the empty state of a scene with no line. */
export function SceneEnd({
  content,
  role,
  scene,
  onSelectScene,
  onRehearse,
  onAddFirstLine,
}: SceneEndProps): ReactElement {
  const lines = listSceneLines(content, scene.id);
  if (lines.length === 0) {
    return (
      <StatusView
        icon={ListPlus}
        title="This scene is empty"
        message="Every line in it has been cut or moved."
      >
        <Button label="Add a line" onPress={onAddFirstLine} />
      </StatusView>
    );
  }

  const { scenes } = content;
  const [firstScene = scene] = scenes;
  const nextScene = scenes[scenes.indexOf(scene) + 1];
  const nextOwnScene = findNextOwnScene(content, role.characterIds, scene.id);
  return (
    <View style={styles.actions}>
      <RowGroup title={nextScene ? 'End of the scene' : 'End of the script'}>
        {lines.some(line => line.kind === 'dialogue') && (
          <Row icon={Mic} title="Rehearse this scene" onPress={onRehearse} />
        )}
        {nextScene && (
          <Row
            icon={ArrowRight}
            title="Read on"
            subtitle={nextScene.heading}
            onPress={() => onSelectScene(nextScene.id)}
          />
        )}
        {nextOwnScene && nextOwnScene !== nextScene && (
          <Row
            icon={SkipForward}
            title="Skip to my next scene"
            subtitle={nextOwnScene.heading}
            onPress={() => onSelectScene(nextOwnScene.id)}
          />
        )}
        {!nextScene && firstScene !== scene && (
          <Row
            icon={RotateCcw}
            title="From the top"
            subtitle={firstScene.heading}
            onPress={() => onSelectScene(firstScene.id)}
          />
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { paddingTop: space.lg, paddingBottom: space.sm },
});
