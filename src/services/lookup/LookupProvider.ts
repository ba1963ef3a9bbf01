import { z } from 'zod';
import { CodedError } from '../common/CodedError';

export const stationDetailsSchema = z.object({
  name: z.string().optional(),
  grid: z.string().optional(),
  state: z.string().optional(),
  country: z.string().optional(),
  lat: z.number().optional(),
  lon: z.number().optional(),
});

export type StationDetails = z.infer<typeof stationDetailsSchema>;

/** "refused" concerns the account; "unavailable" is any other failure. */
export class LookupError extends CodedError<'refused' | 'unavailable'> {}

export interface LookupProvider {
  /** Resolves to undefined for an unknown call. Rejects with LookupError. */
  lookup(call: string): Promise<StationDetails | undefined>;
}
