import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { toDate, toDay } from '../../memory/calendarDays';
import { useDevices } from '../useServices';

/** The local calendar day, updated at midnight and on return to the foreground. */
export function useToday(): number {
  const { clock } = useDevices();
  const [today, setToday] = useState(() => toDay(clock.now()));
  useEffect(() => {
    const updateToday = (): void => setToday(toDay(clock.now()));
    const cancelTimer = clock.schedule(
      updateToday,
      toDate(today + 1).getTime() - clock.now() + 1000,
    );
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      cancelTimer();
      subscription.remove();
    };
  }, [clock, today]);
  return today;
}
