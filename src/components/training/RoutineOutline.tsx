import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../constants/format';
import { CATEGORIES } from '../../constants/routines';
import { space } from '../../theme/tokens';
import type { Routine } from '../../types/training';
import { AppText, Banner, RowGroup } from '../ui';

export function RoutineOutline({
  routine,
}: {
  routine: Routine;
}): ReactElement {
  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {routine.title}
        </AppText>
        <AppText tone="quiet">{routine.purpose}</AppText>
      </View>
      <Banner
        tone="accent"
        icon={ShieldCheck}
        message={CATEGORIES[routine.category].caution}
      />
      <RowGroup title="Steps">
        {routine.steps.map(({ text, seconds }) => (
          <View key={text} style={styles.step}>
            <AppText
              variant="captionBold"
              tone="accent"
              style={styles.duration}
            >
              {formatDuration(seconds)}
            </AppText>
            <AppText>{text}</AppText>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  step: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  duration: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
