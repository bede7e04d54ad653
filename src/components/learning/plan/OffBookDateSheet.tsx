import { lazy, Suspense, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../constants/format';
import { useToday } from '../../../hooks/learning/useToday';
import { useAction } from '../../../hooks/useAction';
import { useSession } from '../../../hooks/useServices';
import type { Part } from '../../../services/learning/part';
import { saveOffBookDay } from '../../../services/learning/saveProgress';
import {
  Button,
  Chip,
  ChipGroup,
  ErrorBanner,
  LoadingView,
  Sheet,
} from '../../ui';

const PRESET_WEEK_COUNTS = [1, 2, 3];

const DayCalendar = lazy(async () => ({
  default: (await import('./DayCalendar')).DayCalendar,
}));

export function OffBookDateSheet({
  part,
  onClose,
}: {
  part: Part;
  onClose(): void;
}): ReactElement {
  const session = useSession();
  const today = useToday();
  const { plan } = part.summary;
  const save = useAction(async (offBookDay: number | null) => {
    // Saving the same date again would restart the plan, and hide that it is behind.
    if (offBookDay !== plan?.offBookDay) {
      await saveOffBookDay(session, part, offBookDay);
    }
    onClose();
  });
  return (
    <Sheet
      title="When must you be off book?"
      isPadded={false}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner message={save.errorMessage} />
          {plan && (
            <Button
              variant="secondary"
              label="Work without a date"
              onPress={() => save.run(null)}
            />
          )}
        </>
      }
    >
      <ChipGroup isCentered>
        {PRESET_WEEK_COUNTS.map(weekCount => (
          <Chip
            key={weekCount}
            label={`In ${formatCount(weekCount, 'week')}`}
            onPress={() => save.run(today + 7 * weekCount)}
          />
        ))}
      </ChipGroup>
      <View style={styles.calendar}>
        <Suspense fallback={<LoadingView label="Opening the calendar" />}>
          <DayCalendar
            minDay={today}
            selectedDay={plan?.offBookDay}
            onSelect={save.run}
          />
        </Suspense>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Fits a month of six weeks, so that the arrows stay put from month to month.
  calendar: { minHeight: 336 },
});
