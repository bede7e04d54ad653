import { z } from 'zod';
import { hideMethodSchema } from './hiding';

export const rehearsePreferencesSchema = z.object({
  advanceMode: z.enum(['speech', 'tap', 'pause']).default('speech'),
  pauseSeconds: z.number().default(4),
  rate: z.number().default(1),
  pickupDelayMs: z.number().default(0),
  hidesLines: z.boolean().default(false),
  hideMethod: hideMethodSchema.default('words'),
  hideLevel: z.number().default(50),
});
export type RehearsePreferences = z.infer<typeof rehearsePreferencesSchema>;

/** Where the partner holds for the actor's pauses, in one script. */
export const holdsSchema = z.object({
  sceneIds: z.array(z.string()).default([]),
  lineIds: z.array(z.string()).default([]),
});
export type Holds = z.infer<typeof holdsSchema>;

/** Keyed by line id. `durationMs` runs from the end of the cue to the end of the line. */
export const lineTimingsSchema = z.record(
  z.string(),
  z.object({ durationMs: z.number(), textLength: z.number() }),
);
export type LineTimings = z.infer<typeof lineTimingsSchema>;
