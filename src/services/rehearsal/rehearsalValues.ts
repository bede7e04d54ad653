import { z } from 'zod';
import {
  holdsSchema,
  lineTimingsSchema,
  rehearsePreferencesSchema,
  type Holds,
  type LineTimings,
} from '../../types/rehearsal';
import type { StoredValueDefinition } from '../storage/StoredValue';

export const rehearsePreferencesDefinition = {
  key: 'rehearsal/preferences',
  schema: rehearsePreferencesSchema,
};

export const onlineRecognitionConsentDefinition = {
  key: 'rehearsal/onlineRecognitionConsent',
  /** Null until the user has been asked. */
  schema: z.object({ isAllowed: z.boolean().nullable().default(null) }),
};

export function defineHolds(scriptId: string): StoredValueDefinition<Holds> {
  return { key: `rehearsal/holds/${scriptId}`, schema: holdsSchema };
}

export function defineLineTimings(
  scriptId: string,
): StoredValueDefinition<LineTimings> {
  return { key: `rehearsal/timings/${scriptId}`, schema: lineTimingsSchema };
}
