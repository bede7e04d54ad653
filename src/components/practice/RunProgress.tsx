import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CastVoices } from '../../hooks/voices/useCastVoices';
import type { Step } from '../../rehearsal/runningOrder';
import { usePalette } from '../../theme/appearance';
import { MIN_TOUCH_SIZE, space } from '../../theme/tokens';
import type { ScriptContent } from '../../types/script';
import { AppText, ProgressBar, Touchable } from '../ui';
import { VoiceTimeLeft } from '../voices/VoiceTimeLeft';

interface RunProgressProps {
  content: ScriptContent;
  steps: readonly Step[];
  stepIndex: number;
  voices: CastVoices;
  onChooseScene?(): void;
}

export function RunProgress({
  content,
  steps,
  stepIndex,
  voices,
  onChooseScene,
}: RunProgressProps): ReactElement {
  const palette = usePalette();
  const scene = content.scenes.find(
    ({ id }) => id === steps[stepIndex]?.line.sceneId,
  );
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
            Line {stepIndex + 1} of {steps.length}
          </AppText>
        </View>
      </View>
      <ProgressBar
        label="Progress through the run"
        fraction={stepIndex / steps.length}
      />
      <View style={styles.voiceTime}>
        <VoiceTimeLeft voices={voices} />
      </View>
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
  voiceTime: { alignItems: 'flex-end', paddingVertical: space.xs },
  picker: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
});
