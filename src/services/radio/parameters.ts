import {
  BCD_BYTE_CODEC,
  type Codec,
  createLevelCodec,
  createRangeCodec,
  FREQUENCY_CODEC,
  PERCENT_CODEC,
  SWITCH_CODEC,
} from '../civ/codecs';
import { COMMAND } from '../civ/commands';
import type { Feature, RadioModel } from './models';
import * as codecs from './parameterCodecs';
import type { ParameterName, RadioState } from './RadioState';

export type ReceiverName = 'main' | 'sub';

/** The command alone reads the value; followed by encoded data, it writes the value. */
interface Parameter<TValue> {
  command: readonly number[];
  /** Set for the few parameters that are written with another command. */
  writeCommand?: readonly number[];
  codec: Codec<TValue>;
  /** Set when the bare command acts on whichever receiver is selected at the radio. */
  receiver?: ReceiverName;
}

/** A model's table omits the parameters that it lacks. */
export type ParameterTable = { [Name in ParameterName]?: Parameter<RadioState[Name]> };

function assignReceiver(receiver: ReceiverName, table: ParameterTable): ParameterTable {
  return Object.fromEntries(
    Object.entries(table).map(([name, parameter]) => [name, { ...parameter, receiver }]),
  );
}

const PBT_CODEC = createRangeCodec(-100, 100);
const SELECTED_FREQUENCY = { command: [0x03], writeCommand: [0x05], codec: FREQUENCY_CODEC };
const SELECTED_MODE = { command: [0x04], writeCommand: [0x06], codec: codecs.MODE_CODEC };
const SQUELCH = { command: [0x14, 0x03], codec: PERCENT_CODEC };

const COMMON_PARAMETERS: ParameterTable = {
  scopeHalfSpanHz: { command: [0x27, 0x15, 0x00], codec: FREQUENCY_CODEC },
  scopeSpeed: { command: [0x27, 0x1a, 0x00], codec: codecs.SCOPE_SPEED_CODEC },
  ...assignReceiver('main', {
    attenuatorDb: { command: [0x11], codec: BCD_BYTE_CODEC },
    rfGainPercent: { command: [0x14, 0x02], codec: PERCENT_CODEC },
    squelchPercent: SQUELCH,
    noiseReductionPercent: { command: [0x14, 0x06], codec: PERCENT_CODEC },
    pbt1Percent: { command: [0x14, 0x07], codec: PBT_CODEC },
    pbt2Percent: { command: [0x14, 0x08], codec: PBT_CODEC },
    notchPositionPercent: { command: [0x14, 0x0d], codec: PERCENT_CODEC },
    noiseBlankerPercent: { command: [0x14, 0x12], codec: PERCENT_CODEC },
    signalDb: { command: COMMAND.signalMeter, codec: codecs.SIGNAL_METER_CODEC },
    preampIndex: { command: [0x16, 0x02], codec: BCD_BYTE_CODEC },
    agcSpeed: { command: [0x16, 0x12], codec: codecs.AGC_CODEC },
    isNoiseBlankerOn: { command: [0x16, 0x22], codec: SWITCH_CODEC },
    isNoiseReductionOn: { command: [0x16, 0x40], codec: SWITCH_CODEC },
    isAutoNotchOn: { command: [0x16, 0x41], codec: SWITCH_CODEC },
    isToneSquelchOn: { command: [0x16, 0x43], codec: SWITCH_CODEC },
    isManualNotchOn: { command: [0x16, 0x48], codec: SWITCH_CODEC },
    filterWidthIndex: { command: [0x1a, 0x03], codec: BCD_BYTE_CODEC },
    toneSquelchHz: { command: [0x1b, 0x01], codec: codecs.TONE_CODEC },
  }),
  cwPitchHz: { command: [0x14, 0x09], codec: createRangeCodec(300, 900, 5) },
};

const ONE_VFO_PARAMETERS = assignReceiver('main', {
  frequencyHz: SELECTED_FREQUENCY,
  mode: SELECTED_MODE,
});

const TWO_VFO_PARAMETERS: ParameterTable = {
  frequencyHz: { command: [0x25, 0x00], codec: FREQUENCY_CODEC },
  mode: { command: [0x26, 0x00], codec: codecs.MODE_WITH_DATA_CODEC },
  frequencyBHz: { command: [0x25, 0x01], codec: FREQUENCY_CODEC },
  modeB: { command: [0x26, 0x01], codec: codecs.MODE_WITH_DATA_CODEC },
  isSplit: { command: [0x0f], codec: codecs.SPLIT_CODEC, receiver: 'main' },
};

const TRANSMITTER_PARAMETERS: ParameterTable = {
  rfPowerPercent: { command: [0x14, 0x0a], codec: PERCENT_CODEC },
  keySpeedWpm: { command: [0x14, 0x0c], codec: createRangeCodec(6, 48) },
  compressorLevel: { command: [0x14, 0x0e], codec: createRangeCodec(0, 10) },
  outputPowerPercent: { command: [0x15, 0x11], codec: codecs.POWER_METER_CODEC },
  swr: { command: [0x15, 0x12], codec: codecs.SWR_METER_CODEC },
  alcPercent: { command: [0x15, 0x13], codec: codecs.ALC_METER_CODEC },
  isCompressorOn: { command: [0x16, 0x44], codec: SWITCH_CODEC },
  breakIn: { command: [0x16, 0x47], codec: codecs.BREAK_IN_CODEC },
  isTransmitting: { command: COMMAND.ptt, codec: SWITCH_CODEC },
  ...assignReceiver('main', {
    isToneOn: { command: [0x16, 0x42], codec: SWITCH_CODEC },
    toneHz: { command: [0x1b, 0x00], codec: codecs.TONE_CODEC },
    ritOffsetHz: { command: [0x21, 0x00], codec: codecs.RIT_OFFSET_CODEC },
    isRitOn: { command: [0x21, 0x01], codec: SWITCH_CODEC },
  }),
};

const SUB_RECEIVER_PARAMETERS: ParameterTable = {
  isSubSelected: { command: [0x07, 0xd2], writeCommand: [0x07], codec: codecs.SELECTION_CODEC },
  subSquelchPercent: { ...SQUELCH, receiver: 'sub' },
};

const FEATURE_PARAMETERS: Record<Feature, ParameterTable> = {
  xit: { isXitOn: { command: [0x21, 0x02], codec: SWITCH_CODEC } },
  tuner: { tunerState: { command: [0x1c, 0x01], codec: codecs.TUNER_CODEC } },
  satellite: { isSatelliteMode: { command: [0x16, 0x5a], codec: SWITCH_CODEC } },
  duplex: assignReceiver('main', {
    duplex: { command: [0x0f], codec: codecs.DUPLEX_CODEC },
    duplexOffsetHz: { command: [0x0c], writeCommand: [0x0d], codec: codecs.DUPLEX_OFFSET_CODEC },
  }),
  dtcs: assignReceiver('main', {
    isDtcsOn: { command: [0x16, 0x4b], codec: SWITCH_CODEC },
    dtcs: { command: [0x1b, 0x02], codec: codecs.DTCS_CODEC },
  }),
  subOnVfoB: {
    ...SUB_RECEIVER_PARAMETERS,
    isDualWatch: { command: [0x07, 0xc2], writeCommand: [0x07], codec: codecs.DUAL_WATCH_CODEC },
  },
  subOnOtherBand: {
    ...SUB_RECEIVER_PARAMETERS,
    isDualWatch: { command: [0x16, 0x59], codec: SWITCH_CODEC },
    ...assignReceiver('sub', { frequencySubHz: SELECTED_FREQUENCY, modeSub: SELECTED_MODE }),
  },
};

export function createParameterTable(model: RadioModel, isSatelliteMode: boolean): ParameterTable {
  const { antennas, features, hasSecondVfo, transmitter } = model;
  // Satellite mode has no VFO B, and refuses commands 25 and 26.
  const table: ParameterTable = {
    ...COMMON_PARAMETERS,
    ...(hasSecondVfo && !isSatelliteMode ? TWO_VFO_PARAMETERS : ONE_VFO_PARAMETERS),
  };
  for (const feature of features) Object.assign(table, FEATURE_PARAMETERS[feature]);
  if (isSatelliteMode) delete table.duplex;
  if (antennas.length > 0) {
    const codec = codecs.createAntennaCodec(antennas);
    table.antennaIndex = { command: [0x12], codec, receiver: 'main' };
  }
  if (transmitter) {
    Object.assign(table, TRANSMITTER_PARAMETERS);
    const codec = createLevelCodec(transmitter.supplyCalibration);
    table.supplyVolts = { command: [0x15, 0x15], codec };
  } else {
    // A transceiver squelches its stream by a menu item. For a receiver, the app does it.
    table.isSquelchOpen = { command: [0x15, 0x01], codec: SWITCH_CODEC };
  }
  return table;
}
