import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rehearsal } from '../../hooks/rehearsal/useRehearsal';
import type { Step } from '../../rehearsal/runningOrder';
import { usePalette } from '../../theme/appearance';
import { MIN_TOUCH_SIZE, space } from '../../theme/tokens';
import { AppText, ProgressBar, Touchable } from '../ui';

interface RunProgressProps {
  rehearsal: Rehearsal;
  step: Step;
  onChooseScene?(): void;
}

export function RunProgress({
  rehearsal: { content, run },
  step,
  onChooseScene,
}: RunProgressProps): ReactElement {
  const palette = usePalette();
  const scene = content.scenes.find(({ id }) => id === step.line.sceneId);
  const heading = (
    <AppText variant="caption" tone="quiet" numberOfLines={1}>
      {scene?.heading}
    </AppText>
  );
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {onChooseScene ? (
          <Touchable
            aria-label={`Change scene, now ${scene?.heading}`}
            onPress={onChooseScene}
            style={styles.picker}
          >
            {heading}
            <View>
              <ChevronDown size={14} color={palette.quiet} />
            </View>
          </Touchable>
        ) : (
          heading
        )}
        <View>
          <AppText variant="caption" tone="quiet">
            Line {run.stepIndex + 1} of {run.steps.length}
          </AppText>
        </View>
      </View>
      <ProgressBar
        label="Progress through the run"
        fraction={run.stepIndex / run.steps.length}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: space.lg },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
  },
  picker: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
});
