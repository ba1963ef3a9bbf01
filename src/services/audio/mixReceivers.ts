import { isSquelchInUse, type RadioState } from '../radio/RadioState';
import type { AudioPreferences } from './audioPreferences';

/** Keeps the sum of two receivers about as loud as one. */
const MIXED_GAIN = Math.SQRT1_2;

export interface StereoBlock {
  left: Float32Array;
  right: Float32Array;
}

/** Overwrites output with the receivers in channels, at the operator's volume and balance. */
export function mixReceivers(
  channels: readonly Float32Array[],
  preferences: AudioPreferences,
  { left, right }: StereoBlock,
  radio: RadioState,
): void {
  // Muting plays silence, because iOS suspends a background app whose audio stops.
  const isSilent = preferences.isMuted || (!radio.isSquelchOpen && isSquelchInUse(radio));
  const gain = isSilent ? 0 : (preferences.volumePercent / 100) ** 2;
  const [main, sub] = channels;
  const { length } = left;
  if (!radio.isDualWatch || !sub) {
    for (let index = 0; index < length; index++) left[index] = gain * main[index];
    right.set(left);
    return;
  }

  const mainGain = gain * Math.min(1, 1 - preferences.balancePercent / 100);
  const subGain = gain * Math.min(1, 1 + preferences.balancePercent / 100);
  if (preferences.dualWatchOutput === 'stereo') {
    for (let index = 0; index < length; index++) {
      left[index] = mainGain * main[index];
      right[index] = subGain * sub[index];
    }
    return;
  }
  for (let index = 0; index < length; index++) {
    left[index] = MIXED_GAIN * (mainGain * main[index] + subGain * sub[index]);
  }
  right.set(left);
}
