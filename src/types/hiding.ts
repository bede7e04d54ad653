import { z } from 'zod';

export const hideMethodSchema = z.enum(['words', 'firstLetters', 'full']);

export interface Hiding {
  method: z.infer<typeof hideMethodSchema>;
  /** The percentage of words that the `words` method hides. */
  level: number;
}
