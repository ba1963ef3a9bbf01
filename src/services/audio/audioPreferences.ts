import { z } from 'zod';
import type { PreferenceStore, Storage } from '../storage/Storage';

export const MAX_MICROPHONE_GAIN_DB = 20;

const audioPreferencesSchema = z.object({
  volumePercent: z.number().min(0).max(100),
  isMuted: z.boolean(),
  microphoneGainDb: z.number().min(-MAX_MICROPHONE_GAIN_DB).max(MAX_MICROPHONE_GAIN_DB),
  /** "stereo" plays Main on the left and Sub on the right. */
  dualWatchOutput: z.enum(['mixed', 'stereo']),
  /** -100 is only Main, and 100 is only Sub. */
  balancePercent: z.number().min(-100).max(100),
});

export type AudioPreferences = z.infer<typeof audioPreferencesSchema>;

export function openAudioPreferences(storage: Storage): PreferenceStore<AudioPreferences> {
  return storage.openPreferences({
    key: 'audio',
    schema: audioPreferencesSchema,
    defaults: {
      volumePercent: 65,
      isMuted: false,
      microphoneGainDb: 0,
      dualWatchOutput: 'mixed',
      balancePercent: 0,
    },
  });
}
