import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Mic from 'lucide-react-native/icons/mic';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUpNext } from '../../hooks/learning/useUpNext';
import { space } from '../../theme/tokens';
import type { LearnTarget } from '../../types/progress';
import { AppText, Button, Card, Chip, CueLamp } from '../ui';
import {
  PLAN_STATUS_LABELS,
  describeDaysLeft,
  describeWork,
  isPlanLate,
} from './describeWork';
import { FirstStepCard, type FirstStepActions } from './FirstStepCard';

export interface UpNextCardProps extends FirstStepActions {
  onLearn(target: LearnTarget): void;
  onOpenPlan(scriptId: string): void;
}

/** Today's work in Library. Renders nothing while there is no script. */
export function UpNextCard({
  onLearn,
  onOpenPlan,
  ...firstStepActions
}: UpNextCardProps): ReactElement | null {
  const upNext = useUpNext();
  if (!upNext) {
    return null;
  }
  const { script, role, progress } = upNext;
  if (!progress) {
    return <FirstStepCard script={script} role={role} {...firstStepActions} />;
  }
  const { summary, work } = progress;
  const scriptId = script.id;
  const hasWork = work.minutes > 0;
  const isDailyPass = summary.scope.kind === 'today';
  const canResume = summary.lastLineId !== null && (hasWork || !isDailyPass);
  const statusLabel = PLAN_STATUS_LABELS[work.status];
  return (
    <Card testID="up-next" style={styles.card}>
      <View style={styles.header}>
        <CueLamp
          state={isPlanLate(work.status) ? 'standby' : 'go'}
          label="Up next"
          variant="overline"
        />
        <Chip
          icon={CalendarDays}
          label={statusLabel}
          accessibilityLabel={`${statusLabel}, open the plan`}
          isAccented={work.status === 'onTrack' || work.status === 'offBook'}
          onPress={() => onOpenPlan(scriptId)}
        />
      </View>
      <AppText variant="title" numberOfLines={2}>
        {canResume ? `${script.title}, ${summary.sceneHeading}` : script.title}
      </AppText>
      <AppText variant="caption" tone="quiet">
        {[describeWork(work), describeDaysLeft(work)]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
      <View style={styles.actions}>
        {canResume && (
          <Button
            icon={Play}
            label="Resume"
            style={styles.action}
            onPress={() => onLearn({ scriptId })}
          />
        )}
        {hasWork && !(canResume && isDailyPass) && (
          <Button
            variant={canResume ? 'secondary' : 'primary'}
            label="Today’s lines"
            style={styles.action}
            onPress={() => onLearn({ scriptId, scope: { kind: 'today' } })}
          />
        )}
        {!canResume && !hasWork && (
          <Button
            variant="secondary"
            icon={Mic}
            label="Run a scene"
            style={styles.action}
            onPress={() => firstStepActions.onRehearse(scriptId)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    marginTop: space.sm,
  },
  action: { flexGrow: 1 },
});
