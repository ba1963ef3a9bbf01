import { z } from 'zod';
import { isPort } from '../common/formFields';
import type { PreferenceStore, Storage } from '../storage/Storage';

/** Android lets no app listen on a lower port. */
const MIN_PORT = 1_024;

const approvalSchema = z.object({
  host: z.string(),
  /**
   * The phone's address at the approval, absent off Wi-Fi. It identifies the network, whose name
   * would need the location permission. On another network, host is someone else's computer.
   */
  localAddress: z.string().optional(),
});

const catPreferencesSchema = z.object({
  catEnabled: z.boolean(),
  catPort: z.int().min(MIN_PORT).max(65_535),
  approvals: z.array(approvalSchema),
});

export type CatApproval = z.infer<typeof approvalSchema>;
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
    defaults: { catEnabled: false, catPort: 4_532, approvals: [] },
  });
}
