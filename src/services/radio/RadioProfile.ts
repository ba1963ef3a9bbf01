import { z } from 'zod';
import { MODEL_NAMES } from './models';

export const DEFAULT_CONTROL_PORT = 50_001;

/** The stored record. The password is in the secure store. */
export const radioProfileSchema = z.object({
  id: z.string(),
  name: z.string(),
  model: z.enum(MODEL_NAMES),
  connection: z.enum(['network', 'usb']),
  host: z.string().optional(),
  controlPort: z.int(),
  username: z.string().optional(),
  civAddress: z.int(),
  callsign: z.string(),
  locator: z.string(),
  lastConnectedAt: z.iso.datetime().optional(),
});

export type RadioProfile = z.infer<typeof radioProfileSchema>;
