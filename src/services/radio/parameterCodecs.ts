import { decodeBcd, encodeBcd } from '../civ/bcd';
import { type Codec, createChoiceCodec, createLevelCodec, SWITCH_CODEC } from '../civ/codecs';
import { hasPrefix } from '../common/bytes';
import type { Antenna } from './models';
import { MODE_CODES, type ModeSetting, RADIO_MODES } from './radioModes';
import {
  type AgcSpeed,
  type BreakIn,
  DTCS_POLARITIES,
  type DtcsSetting,
  type Duplex,
  S0_SIGNAL_DB,
  type ScopeSpeed,
  type TunerState,
} from './RadioState';

const DTCS_POLARITY_CODES = { NN: 0x00, NR: 0x01, RN: 0x10, RR: 0x11 };
const DUPLEX_OFFSET_UNIT_HZ = 100;

function createModeSetting(
  code: number,
  dataCode: number,
  filterNumber: number,
): ModeSetting | undefined {
  const name = RADIO_MODES.find((mode) => MODE_CODES[mode] === code);
  const isValid = name !== undefined && filterNumber >= 1 && filterNumber <= 3;
  return isValid ? { name, isData: dataCode !== 0, filterNumber } : undefined;
}

export const MODE_CODEC: Codec<ModeSetting> = {
  encode: ({ name, filterNumber }) => [MODE_CODES[name], filterNumber],
  decode: (data) => createModeSetting(data[0], 0, data[1]),
};

export const MODE_WITH_DATA_CODEC: Codec<ModeSetting> = {
  encode: ({ name, isData, filterNumber }) => [MODE_CODES[name], Number(isData), filterNumber],
  decode: (data) => createModeSetting(data[0], data[1], data[2]),
};

/** One command reports either split or the duplex direction. */
export const SPLIT_CODEC: Codec<boolean> = { ...SWITCH_CODEC, decode: (data) => data[0] === 0x01 };

export const DUPLEX_CODEC = createChoiceCodec<Duplex>([
  ['simplex', 0x10],
  ['minus', 0x11],
  ['plus', 0x12],
  ['simplex', 0x00],
  ['simplex', 0x01],
  ['simplex', 0x13],
]);

export const DUPLEX_OFFSET_CODEC: Codec<number> = {
  encode: (offsetHz) => encodeBcd(Math.round(offsetHz / DUPLEX_OFFSET_UNIT_HZ), 3).reverse(),
  decode: (data) => {
    const unitCount = decodeBcd(Array.from(data).reverse());
    return unitCount === undefined ? undefined : unitCount * DUPLEX_OFFSET_UNIT_HZ;
  },
};

export const RIT_OFFSET_CODEC: Codec<number> = {
  encode: (offsetHz) => [...encodeBcd(Math.abs(offsetHz), 2).reverse(), Number(offsetHz < 0)],
  decode: (data) => {
    const magnitudeHz = data.length === 3 ? decodeBcd([data[1], data[0]]) : undefined;
    return magnitudeHz && data[2] === 0x01 ? -magnitudeHz : magnitudeHz;
  },
};

export const TONE_CODEC: Codec<number> = {
  encode: (toneHz) => encodeBcd(Math.round(toneHz * 10), 3),
  decode: (data) => {
    const decihertz = decodeBcd(data);
    return decihertz === undefined ? undefined : decihertz / 10;
  },
};

export const DTCS_CODEC: Codec<DtcsSetting> = {
  encode: ({ code, polarity }) => [DTCS_POLARITY_CODES[polarity], ...encodeBcd(code, 2)],
  decode: (data) => {
    const polarity = DTCS_POLARITIES.find((name) => DTCS_POLARITY_CODES[name] === data[0]);
    const code = decodeBcd(data.subarray(1));
    return polarity && code !== undefined ? { code, polarity } : undefined;
  },
};

/** The IC-7610 reads dual watch as a switch, but writes it with the sub-commands C0 and C1. */
export const DUAL_WATCH_CODEC: Codec<boolean> = {
  ...SWITCH_CODEC,
  encode: (isOn) => [isOn ? 0xc1 : 0xc0],
};

/** Whether Sub is selected. It is written with the sub-commands D0 and D1. */
export const SELECTION_CODEC: Codec<boolean> = {
  ...SWITCH_CODEC,
  encode: (isSub) => [isSub ? 0xd1 : 0xd0],
};

export function createAntennaCodec(antennas: readonly Antenna[]): Codec<number> {
  return {
    encode: (antennaIndex) => [...antennas[antennaIndex].data],
    decode: (data) => {
      const antennaIndex = antennas.findIndex((antenna) => hasPrefix(data, antenna.data));
      return antennaIndex < 0 ? undefined : antennaIndex;
    },
  };
}

const TUNER_STATES: readonly TunerState[] = ['off', 'on', 'tuning'];

/** Never encodes code 02, which keys the radio and so belongs to TransmitController. */
export const TUNER_CODEC: Codec<TunerState> = {
  encode: (state) => [Number(state !== 'off')],
  decode: (data) => TUNER_STATES[data[0]],
};

export const AGC_CODEC = createChoiceCodec<AgcSpeed>([
  ['fast', 0x01],
  ['mid', 0x02],
  ['slow', 0x03],
]);

export const SCOPE_SPEED_CODEC = createChoiceCodec<ScopeSpeed>([
  ['fast', 0x00],
  ['mid', 0x01],
  ['slow', 0x02],
]);

export const BREAK_IN_CODEC = createChoiceCodec<BreakIn>([
  ['off', 0x00],
  ['semi', 0x01],
  ['full', 0x02],
]);

export const SIGNAL_METER_CODEC = createLevelCodec([
  [0, S0_SIGNAL_DB],
  [120, 0],
  [241, 60],
]);

export const POWER_METER_CODEC = createLevelCodec([
  [0, 0],
  [143, 50],
  [213, 100],
]);

// Icom calibrates up to 3.0. The last point only keeps higher readings above that.
export const SWR_METER_CODEC = createLevelCodec([
  [0, 1],
  [48, 1.5],
  [80, 2],
  [120, 3],
  [255, 6],
]);

export const ALC_METER_CODEC = createLevelCodec([
  [0, 0],
  [120, 100],
]);
