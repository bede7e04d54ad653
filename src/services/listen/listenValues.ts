import type { z } from 'zod';
import {
  listenBookmarkSchema,
  listenPreferencesSchema,
} from '../../types/listen';
import type { StoredValueDefinition } from '../storage/StoredValue';

export const listenPreferencesDefinition = {
  key: 'listen/preferences',
  schema: listenPreferencesSchema,
};

export function defineListenBookmark(
  scriptId: string,
): StoredValueDefinition<z.infer<typeof listenBookmarkSchema>> {
  return { key: `listen/bookmark/${scriptId}`, schema: listenBookmarkSchema };
}
