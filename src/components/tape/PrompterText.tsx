import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePrompterScroll } from '../../hooks/tape/usePrompterScroll';
import type { SelfTape } from '../../hooks/tape/useSelfTape';
import type { Step } from '../../rehearsal/runningOrder';
import { PrompterSpeech } from './PrompterSpeech';

/** Enough one-word speeches to fill the card. Later ones are mounted as the scene nears them. */
const LOOKAHEAD_STEP_COUNT = 8;
/** How far down the card the words being spoken are. */
const EYE_LINE_SHARE = 0.35;

interface MeasuredStepProps {
  step: Step;
  fontSize: number;
  onHeight(lineId: string, height: number): void;
}

const MeasuredStep = memo(
  ({ step, fontSize, onHeight }: MeasuredStepProps): ReactElement => (
    <View
      onLayout={({ nativeEvent }) =>
        onHeight(step.line.id, nativeEvent.layout.height)
      }
    >
      <PrompterSpeech
        speakerName={step.speakerName}
        text={step.line.text}
        isMine={step.isMine}
        fontSize={fontSize}
      />
    </View>
  ),
);

export function PrompterText({
  tape,
  height,
}: {
  tape: SelfTape;
  height: number;
}): ReactElement {
  const { steps, stepIndex } = tape.reader.run;
  const fontSize = tape.preferences.value.prompterFontSize;
  const { offset, reportHeight } = usePrompterScroll(tape);
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: Math.min(0, EYE_LINE_SHARE * height - offset.get()) },
    ],
  }));
  return (
    <Animated.View style={[styles.text, scrollStyle]}>
      {steps.length === 0 && (
        <PrompterSpeech
          speakerName="No lines"
          text="Nobody speaks in this scene."
          isMine={false}
          fontSize={fontSize}
        />
      )}
      {steps.slice(0, stepIndex + LOOKAHEAD_STEP_COUNT).map(step => (
        <MeasuredStep
          key={step.line.id}
          step={step}
          fontSize={fontSize}
          onHeight={reportHeight}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // backfaceVisibility gives the text its own layer in a browser, so a scroll repaints nothing.
  text: {
    position: 'absolute',
    left: 0,
    right: 0,
    backfaceVisibility: 'hidden',
  },
});
