import { languageSchema } from '@rugiada/contract';
import { z } from 'zod';

import type { StorageService, StoredValue } from './storage.service';

export const LANGUAGE_PREFERENCES = ['system', ...languageSchema.options] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const preferencesSchema = z.object({
  language: z.enum(LANGUAGE_PREFERENCES),
  theme: z.enum(THEME_PREFERENCES),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export function createPreferencesStore(storage: StorageService): StoredValue<Preferences> {
  return storage.defineValue({
    key: 'preferences',
    schema: preferencesSchema,
    defaultValue: { language: 'system', theme: 'system' },
  });
}
