import { watchStore } from '../common/stores';
import type { CancelTimer } from '../platform/Clock';
import type { Platform } from '../platform/Platform';
import type { RadioParameters } from '../radio/RadioParameters';
import { getTransmitFrequencyHz } from '../radio/RadioState';
import type { TransmitController } from './TransmitController';

export const MAX_SAFE_SWR = 3;
/** The meter overshoots at the start of a transmission, so one high reading is not enough. */
const HIGH_SWR_DURATION_MS = 1_000;
const SWR_SAMPLE_INTERVAL_MS = 100;
/** The meter falls to 1 in each pause of SSB or CW, so the high time is summed over 4 seconds. */
const SWR_WINDOW_LENGTH = 40;

/** Stops the transmitter on every unsafe event that does not come from the link itself. */
export function watchTransmitSafety(
  { audioDevice, clock, lifecycle }: Pick<Platform, 'audioDevice' | 'clock' | 'lifecycle'>,
  parameters: RadioParameters,
  transmit: TransmitController,
): void {
  lifecycle.onChange((state) => {
    if (state === 'background') transmit.stop('background');
  });
  audioDevice.onInterruption(() => transmit.stop('audioInterrupted'));

  // A tuner cycle starts from a mismatch, and ends without a command from the app.
  const isSupervised = (): boolean => {
    const { phase, owner } = transmit.store.getState();
    return phase === 'transmitting' && owner !== 'tuner';
  };

  let cancelSwrSampling: CancelTimer | undefined;
  watchStore(transmit.store, isSupervised, (shouldSample) => {
    cancelSwrSampling?.();
    if (!shouldSample) return;
    let samples: number[] = [];
    cancelSwrSampling = clock.setInterval(() => {
      samples = [...samples, parameters.store.getState().swr].slice(-SWR_WINDOW_LENGTH);
      const highCount = samples.filter((swr) => swr > MAX_SAFE_SWR).length;
      if (highCount * SWR_SAMPLE_INTERVAL_MS > HIGH_SWR_DURATION_MS) transmit.stop('highSwr');
    }, SWR_SAMPLE_INTERVAL_MS);
  });

  watchStore(parameters.store, getTransmitFrequencyHz, (frequencyHz) => {
    const hasOwner = transmit.store.getState().owner !== undefined;
    if (hasOwner && !transmit.ranges.containsFrequency(frequencyHz)) transmit.stop('outOfRange');
  });

  watchStore(
    parameters.store,
    (state) => state.isTransmitting,
    (isTransmitting) => {
      if (!isTransmitting && isSupervised()) transmit.stop('radioStopped');
    },
  );
}
