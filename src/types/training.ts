import { z } from 'zod';
import { syncedRecordSchema } from './records';

export const ROUTINE_CATEGORIES = [
  'voice',
  'body',
  'emotion',
  'focus',
] as const;
export type RoutineCategory = (typeof ROUTINE_CATEGORIES)[number];

export interface RoutineStep {
  seconds: number;
  text: string;
}

export interface Routine {
  /** Stored in logs, so it is never renamed. */
  id: string;
  category: RoutineCategory;
  title: string;
  purpose: string;
  steps: readonly RoutineStep[];
}

/** A calendar day as the actor lived it. */
const localDaySchema = z.object({
  date: z.iso.date(),
  /** Minutes ahead of UTC, which reveals a crossing of the date line. */
  utcOffsetMinutes: z.number(),
});
export type LocalDay = z.infer<typeof localDaySchema>;

/** `users/{uid}/routineLogs/{date}_{routineId}`. */
export const routineLogSchema = syncedRecordSchema.extend({
  ...localDaySchema.shape,
  routineId: z.string(),
});
export type RoutineLog = z.infer<typeof routineLogSchema>;
