import { z } from 'zod';
import { defineCallable } from './callable';

/** The collections whose rules deny a write while its author is past a rate limit. */
export const limitedCollectionSchema = z.enum(['posts', 'follows', 'blocks']);
export type LimitedCollection = z.infer<typeof limitedCollectionSchema>;

/** Rules give no reason for a denial, so this refuses with `rate-limited` while the limit applies. */
export const checkWriteLimitCallable = defineCallable({
  name: 'checkWriteLimit',
  request: z.object({ collection: limitedCollectionSchema }),
  response: z.object({}),
  refusals: {},
});
