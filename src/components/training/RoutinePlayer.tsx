import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRoutinePlayer } from '../../hooks/training/useRoutinePlayer';
import { space } from '../../theme/tokens';
import type { Routine } from '../../types/training';
import { AppText, Banner } from '../ui';
import { CountdownRing } from './CountdownRing';
import { RoutineOutline } from './RoutineOutline';
import { RoutinePanel } from './RoutinePanel';

interface RoutinePlayerProps {
  routine: Routine;
  /** Called after the last step, once the routine is ticked for the day. */
  onFinish(): void;
}

/** Fills a Screen that has `isScrollable={false}`, and brings its own control panel. */
export function RoutinePlayer({
  routine: initialRoutine,
  onFinish,
}: RoutinePlayerProps): ReactElement {
  const playback = useRoutinePlayer(initialRoutine, onFinish);
  const { routine, phase, stepIndex, remainingMs, completion } = playback;
  const step = routine.steps[stepIndex];
  return (
    <>
      {/* The key returns each step to the top. */}
      <ScrollView
        key={phase === 'ready' ? 'outline' : stepIndex}
        contentContainerStyle={styles.content}
      >
        {phase === 'ready' && <RoutineOutline routine={routine} />}
        {phase !== 'ready' && step && (
          <View style={styles.step}>
            <AppText variant="overline" tone="quiet" isCentered>
              {routine.title}
            </AppText>
            <CountdownRing
              remainingSeconds={Math.ceil(remainingMs / 1000)}
              totalSeconds={step.seconds}
            />
            <AppText aria-live="polite" variant="currentLine" isCentered>
              {step.text}
            </AppText>
          </View>
        )}
      </ScrollView>
      <View style={styles.footer}>
        {completion.error && (
          <Banner
            tone="danger"
            message="Couldn't save this routine as done."
            action={{ label: 'Try again', onPress: completion.run }}
          />
        )}
        <RoutinePanel playback={playback} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg, gap: space.md },
  step: { paddingTop: '8%', gap: space.xxl },
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
    gap: space.sm,
  },
});
