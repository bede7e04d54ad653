import { endOfDay } from 'date-fns/endOfDay';
import { useMemo } from 'react';
import {
  defineRoutineLogs,
  getRoutineLogId,
  setRoutineDone,
} from '../../services/training/routineLogs';
import {
  countStreakDays,
  getDailyRoutine,
  getLocalDay,
} from '../../services/training/trainingDays';
import type { LocalDay, Routine, RoutineLog } from '../../types/training';
import { useCollection } from '../useCollection';
import { useCurrentTime } from '../useCurrentTime';
import { useSession } from '../useServices';
import { useToast } from '../useToast';

interface TrainingLog {
  isLoaded: boolean;
  today: LocalDay;
  logs: readonly RoutineLog[];
  isDoneToday(routine: Routine): boolean;
  setDoneToday(routine: Routine, isDone: boolean): void;
}

/** Follows midnight and a change of time zone. */
function useLocalDay(): LocalDay {
  const now = useCurrentTime(time => endOfDay(time).getTime() + 1);
  const { date, utcOffsetMinutes } = getLocalDay(now);
  return useMemo(() => ({ date, utcOffsetMinutes }), [date, utcOffsetMinutes]);
}

export function useTrainingLog(): TrainingLog {
  const session = useSession();
  const { showError } = useToast();
  const today = useLocalDay();
  const { isLoaded, records, recordsById } = useCollection(
    defineRoutineLogs(session.userId),
  );
  return {
    isLoaded,
    today,
    logs: records,
    isDoneToday: routine => recordsById.has(getRoutineLogId(routine, today)),
    setDoneToday: (routine, isDone) =>
      void setRoutineDone(session, routine, today, isDone).catch(showError),
  };
}

export function useStreakDayCount(): number {
  const { logs, today } = useTrainingLog();
  return useMemo(() => countStreakDays(logs, today), [logs, today]);
}

/** Today's voice routine, so that a warm-up also ticks it in Train. */
export function useWarmUpRoutine(): Routine {
  return getDailyRoutine('voice', useLocalDay());
}
