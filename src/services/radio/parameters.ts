import {
  BCD_BYTE_CODEC,
  type Codec,
  createChoiceCodec,
  createLevelCodec,
  FREQUENCY_CODEC,
  PERCENT_CODEC,
  SWITCH_CODEC,
} from '../civ/codecs';
import { COMMAND } from '../civ/commands';
import type { RadioModel } from './models';
import { MODE_CODES, type ModeSetting, RADIO_MODES } from './radioModes';
import { type AgcSpeed, type ParameterName, type RadioState, S0_SIGNAL_DB } from './RadioState';

/** The command alone reads the value; followed by encoded data, it writes the value. */
interface Parameter<TValue> {
  command: readonly number[];
  /** Set for the few parameters that are written with another command. */
  writeCommand?: readonly number[];
  codec: Codec<TValue>;
}

/** A model's table omits the parameters that it lacks. */
export type ParameterTable = { [Name in ParameterName]?: Parameter<RadioState[Name]> };

function createModeSetting(
  code: number,
  dataCode: number,
  filterNumber: number,
): ModeSetting | undefined {
  const name = RADIO_MODES.find((mode) => MODE_CODES[mode] === code);
  const isValid = name !== undefined && filterNumber >= 1 && filterNumber <= 3;
  return isValid ? { name, isData: dataCode !== 0, filterNumber } : undefined;
}

const MODE_CODEC: Codec<ModeSetting> = {
  encode: ({ name, filterNumber }) => [MODE_CODES[name], filterNumber],
  decode: (data) => createModeSetting(data[0], 0, data[1]),
};

const MODE_WITH_DATA_CODEC: Codec<ModeSetting> = {
  encode: ({ name, isData, filterNumber }) => [MODE_CODES[name], Number(isData), filterNumber],
  decode: (data) => createModeSetting(data[0], data[1], data[2]),
};

/** The same command reports the duplex direction, with codes from 0x10. */
const SPLIT_CODEC: Codec<boolean> = { ...SWITCH_CODEC, decode: (data) => data[0] === 0x01 };

const AGC_CODEC = createChoiceCodec<AgcSpeed>([
  ['fast', 0x01],
  ['mid', 0x02],
  ['slow', 0x03],
]);

const SIGNAL_METER_CODEC = createLevelCodec([
  [0, S0_SIGNAL_DB],
  [120, 0],
  [241, 60],
]);

const POWER_METER_CODEC = createLevelCodec([
  [0, 0],
  [143, 50],
  [213, 100],
]);

// Icom calibrates up to 3.0. The last point only keeps higher readings above that.
const SWR_METER_CODEC = createLevelCodec([
  [0, 1],
  [48, 1.5],
  [80, 2],
  [120, 3],
  [255, 6],
]);

const ALC_METER_CODEC = createLevelCodec([
  [0, 0],
  [120, 100],
]);

const RECEIVER_PARAMETERS: ParameterTable = {
  filterWidthIndex: { command: [0x1a, 0x03], codec: BCD_BYTE_CODEC },
  agcSpeed: { command: [0x16, 0x12], codec: AGC_CODEC },
  squelchPercent: { command: [0x14, 0x03], codec: PERCENT_CODEC },
  scopeHalfSpanHz: { command: [0x27, 0x15, 0x00], codec: FREQUENCY_CODEC },
  signalDb: { command: [0x15, 0x02], codec: SIGNAL_METER_CODEC },
};

const ONE_VFO_PARAMETERS: ParameterTable = {
  frequencyHz: { command: [0x03], writeCommand: [0x05], codec: FREQUENCY_CODEC },
  mode: { command: [0x04], writeCommand: [0x06], codec: MODE_CODEC },
};

const TWO_VFO_PARAMETERS: ParameterTable = {
  frequencyHz: { command: [0x25, 0x00], codec: FREQUENCY_CODEC },
  mode: { command: [0x26, 0x00], codec: MODE_WITH_DATA_CODEC },
  frequencyBHz: { command: [0x25, 0x01], codec: FREQUENCY_CODEC },
  modeB: { command: [0x26, 0x01], codec: MODE_WITH_DATA_CODEC },
};

const TRANSMITTER_PARAMETERS: ParameterTable = {
  isSplit: { command: [0x0f], codec: SPLIT_CODEC },
  rfPowerPercent: { command: [0x14, 0x0a], codec: PERCENT_CODEC },
  isTransmitting: { command: COMMAND.ptt, codec: SWITCH_CODEC },
  outputPowerPercent: { command: [0x15, 0x11], codec: POWER_METER_CODEC },
  swr: { command: [0x15, 0x12], codec: SWR_METER_CODEC },
  alcPercent: { command: [0x15, 0x13], codec: ALC_METER_CODEC },
};

export function createParameterTable(model: RadioModel): ParameterTable {
  return {
    ...RECEIVER_PARAMETERS,
    ...(model.hasSecondVfo ? TWO_VFO_PARAMETERS : ONE_VFO_PARAMETERS),
    ...(model.transmitter && TRANSMITTER_PARAMETERS),
  };
}
