import { z } from 'zod';
import type { FrequencyRange } from '../../common/numbers';
import type { PreferenceStore, Storage } from '../../storage/Storage';
import { PSK_MODES } from '../text/modem';

export const DIGITAL_MODES = ['FT8', 'FT4', ...PSK_MODES] as const;
export type DigitalMode = (typeof DIGITAL_MODES)[number];

/** Keeps the whole signal inside the radio's transmit filter. */
export const TX_OFFSET_RANGE: FrequencyRange = { lowerHz: 200, upperHz: 2_800 };
export const MIN_TX_LEVEL_PERCENT = 5;
export const ATTEMPT_LIMITS = [3, 5, 10] as const;

export const cqModifierField = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^([A-Z]{0,4}|\d{3})$/, 'Use up to 4 letters, like POTA, or 3 digits.');

const digitalPreferencesSchema = z.object({
  mode: z.enum(DIGITAL_MODES),
  txOffsetHz: z.int().min(TX_OFFSET_RANGE.lowerHz).max(TX_OFFSET_RANGE.upperHz),
  /** The peak of the transmit audio, relative to full scale. */
  txLevelPercent: z.number().min(MIN_TX_LEVEL_PERCENT).max(100),
  cqParity: z.enum(['even', 'odd']),
  cqModifier: cqModifierField,
  /** How often one message is sent without an answer. */
  maxAttemptCount: z.literal(ATTEMPT_LIMITS),
  autoLog: z.boolean(),
  /** Added to the phone's clock for the slot timing. */
  clockCorrectionMs: z.int(),
  decodeFilter: z.enum(['all', 'cq', 'new', 'own']),
});

export type DigitalPreferences = z.infer<typeof digitalPreferencesSchema>;

export function openDigitalPreferences(storage: Storage): PreferenceStore<DigitalPreferences> {
  return storage.openPreferences({
    key: 'digital',
    schema: digitalPreferencesSchema,
    defaults: {
      mode: 'FT8',
      txOffsetHz: 1_650,
      txLevelPercent: 50,
      cqParity: 'even',
      cqModifier: '',
      maxAttemptCount: 5,
      autoLog: true,
      clockCorrectionMs: 0,
      decodeFilter: 'all',
    },
  });
}
