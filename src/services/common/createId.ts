import { v4 } from 'uuid';
import type { Random } from '../platform/system';

export function createId(random: Random): string {
  // Hermes has no global crypto, so uuid cannot obtain the bytes by itself.
  return v4({ random: random.getBytes(16) });
}
