import { z } from 'zod';
import { MODEL_NAMES } from './models';

export const DEFAULT_CONTROL_PORT = 50_001;
export const DEFAULT_AUDIO_QUALITY = 'standard';

const audioQualitySchema = z.enum(['dataSaver', 'standard', 'wide']);
export type AudioQuality = z.infer<typeof audioQualitySchema>;

/** The stored record. The password is in the secure store. */
export const radioProfileSchema = z.object({
  id: z.string(),
  name: z.string(),
  model: z.enum(MODEL_NAMES),
  connection: z.enum(['network', 'usb']),
  host: z.string().optional(),
  controlPort: z.int(),
  /** Set when a router forwards other ports than those that the radio reports. */
  civPort: z.int().optional(),
  audioPort: z.int().optional(),
  audioQuality: audioQualitySchema.default(DEFAULT_AUDIO_QUALITY),
  username: z.string().optional(),
  civAddress: z.int(),
  callsign: z.string(),
  locator: z.string(),
  lastConnectedAt: z.iso.datetime().optional(),
});

export type RadioProfile = z.infer<typeof radioProfileSchema>;
