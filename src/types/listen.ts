import { z } from 'zod';

/** `repeat` speaks the actor's line, then leaves its gap. */
const myLinesModeSchema = z.enum(['gap', 'spoken', 'repeat']);
export type MyLinesMode = z.infer<typeof myLinesModeSchema>;

export const listenPreferencesSchema = z.object({
  myLinesMode: myLinesModeSchema.default('gap'),
  rate: z.number().default(1),
  /** Multiplies the length of each gap. */
  gapScale: z.number().default(1),
});
export type ListenPreferences = z.infer<typeof listenPreferencesSchema>;

export interface ListenSettings extends ListenPreferences {
  isLooping: boolean;
}

const listenPositionSchema = z.object({
  selection: z.object({
    sceneId: z.string(),
    lastSceneId: z.string().optional(),
    firstLineId: z.string().optional(),
    lastLineId: z.string().optional(),
  }),
  lineId: z.string().optional(),
});
export type ListenPosition = z.infer<typeof listenPositionSchema>;

/** Where listening to one script stopped; null once it was heard to the end. */
export const listenBookmarkSchema = z.object({
  position: listenPositionSchema.nullable().default(null),
});
