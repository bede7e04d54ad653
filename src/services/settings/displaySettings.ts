import { z } from 'zod';
import type { StoredValueDefinition } from '../storage/StoredValue';

const displaySettingsSchema = z.object({
  theme: z.enum(['system', 'dark', 'light']).default('system'),
  scriptTextScale: z.number().default(1),
});
export type DisplaySettings = z.infer<typeof displaySettingsSchema>;

export const displaySettingsDefinition: StoredValueDefinition<DisplaySettings> =
  {
    key: 'displaySettings',
    schema: displaySettingsSchema,
  };
