import { findNearestDialFrequency, getDialFrequencies } from '../../bandPlan/dialFrequencies';
import type { Region } from '../../bandPlan/region';
import { containsFrequency, type FrequencyRange } from '../../common/numbers';
import type { RadioModel } from '../../radio/models';
import type { ModeSetting, RadioMode } from '../../radio/radioModes';
import type { RadioState } from '../../radio/RadioState';
import type { RttyFormat } from '../rtty/rttyFormat';
import type { ModeFamily } from './modem';

export const DATA_AUDIO_RANGE: FrequencyRange = { lowerHz: 300, upperHz: 2_700 };
/** With the radio's factory settings. */
const LOWER_SIDEBAND_MODES: readonly RadioMode[] = ['LSB', 'CW', 'RTTY', 'PSK-R'];
export const RTTY_MARK_PITCH_HZ = 2_125;
const PSK_PITCH_HZ = 1_500;
const DIAL_MODES = { cw: 'CW', rtty: 'RTTY', psk: 'PSK31' } as const;

interface ActivityQuery extends Pick<RadioState, 'frequencyHz' | 'mode'> {
  model: RadioModel;
  region: Region;
}

export function isLowerSideband({ name }: ModeSetting): boolean {
  return LOWER_SIDEBAND_MODES.includes(name);
}

/** Returns the audio frequency of a signal that is exactly on the dial frequency. */
function getDialPitchHz({ mode: { name }, cwPitchHz }: RadioState): number {
  if (name.startsWith('CW')) return cwPitchHz;
  if (name.startsWith('RTTY')) return RTTY_MARK_PITCH_HZ;
  return name.startsWith('PSK') ? PSK_PITCH_HZ : 0;
}

/** Returns the radio frequency of the signal that is heard at audioFrequencyHz. */
export function getSignalFrequencyHz(state: RadioState, audioFrequencyHz: number): number {
  const offsetHz = audioFrequencyHz - getDialPitchHz(state);
  const receiveHz = state.frequencyHz + (state.isRitOn ? state.ritOffsetHz : 0);
  return Math.round(receiveHz + (isLowerSideband(state.mode) ? -offsetHz : offsetHz));
}

/** Converts a format on the air to the format of the audio in mode. */
export function getAudioRttyFormat(format: RttyFormat, mode: ModeSetting): RttyFormat {
  return { ...format, isReversed: format.isReversed !== isLowerSideband(mode) };
}

export function getTransmitMode(state: RadioState): ModeSetting {
  if (state.isSatelliteMode) return state.modeSub;
  return state.isSplit ? state.modeB : state.mode;
}

/** RTTY and PSK need a data mode, which bypasses the speech compressor. */
export function canSendIn(family: ModeFamily, { name, isData }: ModeSetting): boolean {
  return family === 'cw' ? name.startsWith('CW') : isData && (name === 'USB' || name === 'LSB');
}

/**
 * Returns the centre of activity that is nearest to frequencyHz and within the coverage of model, or
 * undefined if the radio is already there in a suitable mode.
 */
export function findActivityFrequencyHz(
  family: ModeFamily,
  { model, region, frequencyHz, mode }: ActivityQuery,
): number | undefined {
  const candidates = getDialFrequencies(DIAL_MODES[family], region).filter((candidate) =>
    model.coverage.some((range) => containsFrequency(range, candidate.frequencyHz)),
  );
  const activityHz = findNearestDialFrequency(candidates, frequencyHz)?.frequencyHz;
  if (activityHz === undefined) return undefined;
  // For RTTY, activityHz is that of the signal, so the dial differs by the audio offset.
  const toleranceHz = family === 'rtty' ? DATA_AUDIO_RANGE.upperHz : 0;
  const isTuned = canSendIn(family, mode) && Math.abs(activityHz - frequencyHz) <= toleranceHz;
  return isTuned ? undefined : activityHz;
}
