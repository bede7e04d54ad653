import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { toDate, toDay } from '../../../memory/calendarDays';
import { usePalette } from '../../../theme/appearance';
import { corner } from '../../../theme/tokens';
import { AppText, IconButton, Touchable } from '../../ui';

const MONDAY = 1;
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

function toDateString(day: number): string {
  return format(toDate(day), 'yyyy-MM-dd');
}

function MonthHeader({
  month,
  addMonth,
}: {
  month: { getTime(): number };
  addMonth(count: number): void;
}): ReactElement {
  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => addMonth(-1)}
        />
        <AppText variant="label" isCentered style={styles.fill}>
          {format(month.getTime(), 'MMMM yyyy')}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map(weekday => (
          <AppText
            key={weekday}
            variant="micro"
            tone="quiet"
            maxFontSizeMultiplier={1.4}
            isCentered
            style={styles.fill}
          >
            {weekday}
          </AppText>
        ))}
      </View>
    </>
  );
}

function DayCell({
  date,
  state,
  marking,
  onPress,
}: {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?(date?: DateData): void;
}): ReactElement {
  const palette = usePalette();
  const isSelected = marking?.selected ?? false;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={date && format(parseISO(date.dateString), 'EEEE d MMMM')}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        isSelected && { backgroundColor: palette.accentFill },
      ]}
    >
      <AppText
        tone={isSelected ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={1.4}
      >
        {date?.day}
      </AppText>
    </Touchable>
  );
}

interface DayCalendarProps {
  minDay: number;
  selectedDay: number | undefined;
  onSelect(day: number): void;
}

export function DayCalendar({
  minDay,
  selectedDay,
  onSelect,
}: DayCalendarProps): ReactElement {
  return (
    <Calendar
      hideExtraDays
      firstDay={MONDAY}
      theme={THEME}
      customHeader={MonthHeader}
      dayComponent={DayCell}
      minDate={toDateString(minDay)}
      initialDate={toDateString(Math.max(minDay, selectedDay ?? minDay))}
      markedDates={
        selectedDay === undefined
          ? {}
          : { [toDateString(selectedDay)]: { selected: true } }
      }
      onDayPress={({ dateString }) => onSelect(toDay(parseISO(dateString)))}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
});
