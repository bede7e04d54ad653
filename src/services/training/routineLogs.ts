import { z } from 'zod';
import {
  routineLogSchema,
  type LocalDay,
  type Routine,
  type RoutineLog,
} from '../../types/training';
import type { Session } from '../session/Session';
import {
  createPatch,
  createWriteOperation,
  type CollectionDefinition,
} from '../sync/operations';

export const trainingPreferences = {
  key: 'training',
  schema: z.object({ readsAloud: z.boolean().default(true) }),
};

export function defineRoutineLogs(
  userId: string,
): CollectionDefinition<RoutineLog> {
  return {
    key: 'routineLogs',
    query: { path: `users/${userId}/routineLogs` },
    schema: routineLogSchema,
  };
}

export function getRoutineLogId(routine: Routine, day: LocalDay): string {
  return `${day.date}_${routine.id}`;
}

export function setRoutineDone(
  { userId, outbox }: Session,
  routine: Routine,
  day: LocalDay,
  isDone: boolean,
): Promise<void> {
  return outbox.enqueue(
    createWriteOperation(`${isDone ? 'Tick' : 'Untick'} “${routine.title}”`, [
      createPatch(defineRoutineLogs(userId), getRoutineLogId(routine, day), {
        ...day,
        routineId: routine.id,
        isDeleted: !isDone,
      }),
    ]),
  );
}
