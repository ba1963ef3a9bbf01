import { z } from 'zod';
import { isPort } from '../common/formFields';
import type { PreferenceStore, Storage } from '../storage/Storage';

/** Android lets no app listen on a lower port. */
const MIN_PORT = 1_024;

const catPreferencesSchema = z.object({
  catEnabled: z.boolean(),
  catPort: z.int().min(MIN_PORT).max(65_535),
  /** The addresses of the clients that the operator has approved. */
  approvedHosts: z.array(z.string()),
});

export type CatPreferences = z.infer<typeof catPreferencesSchema>;

export const catPortFormSchema = z.object({
  catPort: z
    .string()
    .trim()
    .refine((text) => isPort(text) && Number(text) >= MIN_PORT, 'Use 1024 to 65535.')
    .transform(Number),
});

export function openCatPreferences(storage: Storage): PreferenceStore<CatPreferences> {
  return storage.openPreferences({
    key: 'cat',
    schema: catPreferencesSchema,
    defaults: { catEnabled: false, catPort: 4_532, approvedHosts: [] },
  });
}
