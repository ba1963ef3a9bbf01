import type { AudioPreferences } from './audioPreferences';

export interface StereoBlock {
  left: Float32Array;
  right: Float32Array;
}

/** Overwrites output with the receivers in channels, at the operator's volume. */
export function mixReceivers(
  channels: readonly Float32Array[],
  preferences: AudioPreferences,
  { left, right }: StereoBlock,
): void {
  // Muting plays silence, because iOS suspends a background app whose audio stops.
  const gain = preferences.isMuted ? 0 : (preferences.volumePercent / 100) ** 2;
  const [main] = channels;
  for (let index = 0; index < left.length; index++) left[index] = gain * main[index];
  right.set(left);
}
