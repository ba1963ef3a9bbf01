import { getVoiceSideband } from '../bandPlan/bands';
import { getDialFrequencies } from '../bandPlan/dialFrequencies';
import { type Region, REGIONS } from '../bandPlan/region';
import { findSegment, type SegmentType } from '../bandPlan/segments';
import type { RadioMode } from '../radio/radioModes';
import type { Spot, SpotReport } from './Spot';

export const MODE_GROUPS = ['CW', 'Phone', 'Digital'] as const;
export type ModeGroup = (typeof MODE_GROUPS)[number];

export const UNKNOWN_DATA_MODE = 'DATA';

export interface SpotTuning {
  frequencyHz: number;
  mode: RadioMode;
  isData: boolean;
}

const MODE_WORD_PATTERN =
  /\b(CW|SSB|USB|LSB|FM|RTTY|FT8|FT4|JS8|JT65|JT9|Q65|MSK144|SSTV|[BQ]?PSK(31|63|125)?)\b/i;
/** In lower case, or after "I", it is the English word. */
const AM_WORD_PATTERN = /^AM\b|[^I] AM$/;
const PHONE_MODES = ['SSB', 'USB', 'LSB', 'AM', 'FM'];
const NATIVE_MODES: readonly RadioMode[] = ['CW', 'RTTY', 'USB', 'LSB', 'AM', 'FM'];
const SEGMENT_MODES: Partial<Record<SegmentType, string>> = {
  CW: 'CW',
  BCN: 'CW',
  DIGI: UNKNOWN_DATA_MODE,
  FM: 'FM',
};
/** Below it, "fm" in a comment abbreviates "from". */
const MIN_FM_FREQUENCY_HZ = 29_000_000;
const DATA_PASSBAND_HZ = 3_000;
const DATA_AUDIO_OFFSET_HZ = 1_000;

/** The dial frequencies of all regions, because a spot can come from any of them. */
const DATA_CHANNELS = (['FT4', 'FT8', 'PSK31'] as const).flatMap((mode) => {
  const dialFrequencies = REGIONS.flatMap((region) => getDialFrequencies(mode, region));
  const uniqueDialsHz = new Set(dialFrequencies.map(({ frequencyHz }) => frequencyHz));
  return Array.from(uniqueDialsHz, (dialHz) => ({ mode, dialHz }));
});

function findDataChannels(signalHz: number): typeof DATA_CHANNELS {
  return DATA_CHANNELS.filter(
    ({ dialHz }) => signalHz >= dialHz && signalHz <= dialHz + DATA_PASSBAND_HZ,
  );
}

/** A cluster spot has no mode field: its comment, a customary frequency or the band plan decides. */
export function inferMode({ freqHz, comment = '' }: SpotReport, region: Region): string {
  const modeWord = MODE_WORD_PATTERN.exec(comment)?.[1].toUpperCase();
  if (modeWord && (modeWord !== 'FM' || freqHz >= MIN_FM_FREQUENCY_HZ)) return modeWord;
  if (AM_WORD_PATTERN.test(comment)) return 'AM';
  const [channel] = findDataChannels(freqHz);
  return channel?.mode ?? SEGMENT_MODES[findSegment(region, freqHz)?.type ?? 'ALL'] ?? 'SSB';
}

export function getModeGroup(mode: string): ModeGroup {
  if (mode === 'CW') return 'CW';
  return PHONE_MODES.includes(mode) ? 'Phone' : 'Digital';
}

function getDataDialHz({ freqHz, mode }: Spot): number {
  // The FT8 and FT4 channels overlap on 80 m.
  const channels = findDataChannels(freqHz);
  const channel = channels.find((candidate) => candidate.mode === mode) ?? channels[0];
  if (channel) return channel.dialHz;
  if (mode.includes('PSK')) return freqHz - DATA_AUDIO_OFFSET_HZ;
  // Away from the customary channels, a whole kilohertz is a dial frequency, as of a DXpedition.
  if (freqHz % 1_000 === 0) return freqHz;
  return Math.floor((freqHz - DATA_AUDIO_OFFSET_HZ) / 1_000) * 1_000;
}

/** Returns the radio settings that receive spot. */
export function getSpotTuning(spot: Spot): SpotTuning {
  const { freqHz, dialHz } = spot;
  const mode =
    spot.mode === 'SSB'
      ? getVoiceSideband(freqHz)
      : NATIVE_MODES.find((name) => name === spot.mode);
  return mode
    ? { frequencyHz: freqHz, mode, isData: false }
    : { frequencyHz: dialHz ?? getDataDialHz(spot), mode: 'USB', isData: true };
}
