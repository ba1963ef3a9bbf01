import { z } from 'zod';
import type { PreferenceStore, Storage } from '../../storage/Storage';
import { MAX_SPEED_WPM, MIN_SPEED_WPM } from '../cw/morse';
import { DEFAULT_RTTY_FORMAT, RTTY_BAUD_RATES, RTTY_SHIFTS_HZ } from '../rtty/rttyFormat';

const textPreferencesSchema = z.object({
  speedWpm: z.int().min(MIN_SPEED_WPM).max(MAX_SPEED_WPM),
  hasSidetone: z.boolean(),
  /** Here isReversed refers to the air: mark is the lower radio frequency. */
  rttyFormat: z.object({
    baud: z.literal(RTTY_BAUD_RATES),
    shiftHz: z.literal(RTTY_SHIFTS_HZ),
    isReversed: z.boolean(),
  }),
  hasRttyAfc: z.boolean(),
  hasPskAfc: z.boolean(),
});

export type TextPreferences = z.infer<typeof textPreferencesSchema>;

export function openTextPreferences(storage: Storage): PreferenceStore<TextPreferences> {
  return storage.openPreferences({
    key: 'textModes',
    schema: textPreferencesSchema,
    defaults: {
      speedWpm: 20,
      hasSidetone: true,
      rttyFormat: DEFAULT_RTTY_FORMAT,
      hasRttyAfc: true,
      hasPskAfc: true,
    },
  });
}
