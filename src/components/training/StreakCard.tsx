import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import sumBy from 'lodash/sumBy';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useStreakDayCount,
  useTrainingLog,
} from '../../hooks/training/useTrainingLog';
import { listWeekMinutes } from '../../services/training/trainingDays';
import { usePalette } from '../../theme/appearance';
import { space } from '../../theme/tokens';
import { BarChart } from '../charts/BarChart';
import { AppText, Card } from '../ui';

/** About one daily set, so that a single routine does not fill the chart. */
const MIN_CHART_MINUTES = 12;

function describeStreak(
  dayCount: number,
  hasTrainedToday: boolean,
  weekMinutes: number,
): string {
  if (hasTrainedToday) {
    return `${weekMinutes} min in the last 7 days`;
  }
  return dayCount > 0
    ? 'One routine today keeps it going'
    : 'One routine a day is enough';
}

export function StreakCard(): ReactElement {
  const palette = usePalette();
  const { logs, today } = useTrainingLog();
  const dayCount = useStreakDayCount();
  const week = listWeekMinutes(logs, today);
  const hasTrainedToday = logs.some(({ date }) => date === today.date);
  const spokenValues = week.map(
    ({ date, minutes }) => `${format(parseISO(date), 'EEEE')} ${minutes}`,
  );
  return (
    <Card>
      <View style={styles.heading}>
        <View>
          <Flame
            size={32}
            color={dayCount > 0 ? palette.accent : palette.quiet}
          />
        </View>
        <View style={styles.texts}>
          <AppText variant="title">
            {dayCount > 0 ? `${dayCount}-day streak` : 'Start a streak'}
          </AppText>
          <AppText variant="caption" tone="quiet">
            {describeStreak(dayCount, hasTrainedToday, sumBy(week, 'minutes'))}
          </AppText>
        </View>
      </View>
      <BarChart
        label={`Minutes trained: ${spokenValues.join(', ')}`}
        height={56}
        maxValue={Math.max(
          MIN_CHART_MINUTES,
          ...week.map(({ minutes }) => minutes),
        )}
        bars={week.map(({ date, minutes }) => ({
          value: minutes,
          label: format(parseISO(date), 'EEE'),
          isMuted: minutes === 0,
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
});
