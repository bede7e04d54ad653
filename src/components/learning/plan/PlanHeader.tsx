import { format } from 'date-fns/format';
import upperFirst from 'lodash/upperFirst';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../constants/format';
import type { PlanOverview } from '../../../hooks/learning/useOffBookPlan';
import { toDate } from '../../../memory/calendarDays';
import type { PaceStatus } from '../../../memory/dailyWork';
import { createLinesScope } from '../../../services/learning/scopes';
import { space } from '../../../theme/tokens';
import type { OffBookPlan, Scope } from '../../../types/progress';
import {
  AppText,
  Card,
  CueLamp,
  GroupTitle,
  ProgressBar,
  Row,
  RowGroup,
} from '../../ui';
import {
  PLAN_STATUS_LABELS,
  describeDaysLeft,
  describeWork,
  isPlanLate,
} from '../describeWork';

const STATUS_ADVICE: Record<PaceStatus, string> = {
  noDate: 'Set a date, and your lines are spread over the days until then.',
  onTrack: 'Keep up each day’s lines to get there.',
  behind: 'Get more of each day’s lines fully hidden, or move the date.',
  overdue: 'Choose a new date to plan the rest.',
  offBook: 'The reviews will keep your lines fresh.',
};

interface PlanHeaderProps {
  overview: PlanOverview;
  plan: OffBookPlan | null;
  onChooseDate(): void;
  onLearn(scope: Scope): void;
}

export function PlanHeader({
  overview: { memorizedPercent, work, weakLineIds },
  plan,
  onChooseDate,
  onLearn,
}: PlanHeaderProps): ReactElement {
  const daysLeft = describeDaysLeft(work);
  return (
    <View style={styles.header}>
      <Card>
        <View style={styles.figures}>
          <AppText variant="display">
            {memorizedPercent}% <AppText tone="quiet">memorized</AppText>
          </AppText>
          {work.status !== 'noDate' && (
            <CueLamp
              state={isPlanLate(work.status) ? 'standby' : 'go'}
              label={PLAN_STATUS_LABELS[work.status]}
            />
          )}
        </View>
        <ProgressBar label="Memorized" fraction={memorizedPercent / 100} />
        <AppText variant="caption" tone="quiet">
          {daysLeft !== null && `${upperFirst(daysLeft)}. `}
          {STATUS_ADVICE[work.status]}
        </AppText>
      </Card>
      <RowGroup>
        <Row
          hasChevron
          icon={CalendarDays}
          title="Off-book date"
          subtitle={
            plan ? format(toDate(plan.offBookDay), 'EEEE d MMMM') : 'Not set'
          }
          onPress={onChooseDate}
        />
        <Row
          hasChevron
          icon={CalendarCheck}
          title="Today"
          subtitle={describeWork(work)}
          onPress={() => onLearn({ kind: 'today' })}
        />
        {weakLineIds.length > 0 && (
          <Row
            hasChevron
            icon={Target}
            title="Weak lines"
            subtitle={`${formatCount(weakLineIds.length, 'line')} to drill`}
            onPress={() => onLearn(createLinesScope(weakLineIds))}
          />
        )}
      </RowGroup>
      <GroupTitle>By scene</GroupTitle>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
