import sumBy from 'lodash/sumBy';
import type { Routine, RoutineCategory } from '../../types/training';
import { BODY_ROUTINES } from './body';
import { EMOTION_ROUTINES } from './emotion';
import { FOCUS_ROUTINES } from './focus';
import { VOICE_ROUTINES } from './voice';

interface CategoryContent {
  label: string;
  /** Shown before each routine starts. */
  caution: string;
  routines: readonly Routine[];
}

export const CATEGORIES: Record<RoutineCategory, CategoryContent> = {
  voice: {
    label: 'Voice',
    caution:
      'Keep it easy. Stop if your throat hurts or you feel dizzy, and rest a hoarse voice.',
    routines: VOICE_ROUTINES,
  },
  body: {
    label: 'Body',
    caution:
      'Clear some space, and sit for any step if you prefer. Skip anything that hurts.',
    routines: BODY_ROUTINES,
  },
  emotion: {
    label: 'Emotion',
    caution:
      'Work from imagination, not painful memories. You can stop at any time.',
    routines: EMOTION_ROUTINES,
  },
  focus: {
    label: 'Focus',
    caution: 'Choose a place where it is safe to give this all your attention.',
    routines: FOCUS_ROUTINES,
  },
};

export const ROUTINES = Object.values(CATEGORIES).flatMap(
  ({ routines }) => routines,
);

export function findRoutine(routineId: string): Routine | undefined {
  return ROUTINES.find(({ id }) => id === routineId);
}

export function getRoutineMinutes({ steps }: Routine): number {
  return Math.round(sumBy(steps, 'seconds') / 60);
}
