import type { ModelName } from '../../src/services/radio/models';

/** What the fake knows of a model. It repeats facts of the app's table, in order to check them. */
export interface RigSpecification {
  /** VFO A, VFO B, and a Sub receiver that is on another band. */
  initialFrequenciesHz: number[];
  /** The commands of the menu items; absent on a receiver. */
  menu?: {
    voiceInput: string;
    dataInput: string;
    timeoutTimer: string;
    streamSquelch: string;
    streamInputCode: number;
  };
  /** Edges in kHz, of the European version. */
  transmitRangesKhz: number[][];
  maxPreampCode: number;
  attenuatorsDb: number[];
  /** The maximum of each data byte of command 12. */
  maxAntennaData?: number[];
  subReceiver?: 'vfoB' | 'otherBand';
  hasXit?: boolean;
  hasDuplex?: boolean;
  hasDtcs?: boolean;
  hasTuner?: boolean;
}

const HF_RANGES_KHZ = [
  [1_810, 1_999.999],
  [3_500, 3_800],
  [5_255, 5_405],
  [7_000, 7_200],
  [10_100, 10_150],
  [14_000, 14_350],
  [18_068, 18_168],
  [21_000, 21_450],
  [24_890, 24_990],
  [28_000, 29_700],
  [50_000, 52_000],
];
const VHF_UHF_RANGES_KHZ = [
  [144_000, 146_000],
  [430_000, 440_000],
];

function createMenu(
  voice: string,
  data: string,
  timer: string,
  squelch: string,
  streamInputCode: number,
): RigSpecification['menu'] {
  return {
    voiceInput: `1A 05 ${voice}`,
    dataInput: `1A 05 ${data}`,
    timeoutTimer: `1A 05 ${timer}`,
    streamSquelch: `1A 05 ${squelch}`,
    streamInputCode,
  };
}

export const RIG_SPECIFICATIONS: Record<ModelName, RigSpecification> = {
  'IC-705': {
    initialFrequenciesHz: [14_225_000, 7_141_000],
    menu: createMenu('01 18', '01 19', '00 43', '01 15', 3),
    maxPreampCode: 2,
    attenuatorsDb: [0, 20],
    hasXit: true,
    hasDuplex: true,
    hasDtcs: true,
    hasTuner: true,
    transmitRangesKhz: [...HF_RANGES_KHZ, ...VHF_UHF_RANGES_KHZ],
  },
  'IC-7300': {
    initialFrequenciesHz: [14_225_000, 7_141_000],
    menu: createMenu('00 66', '00 67', '00 29', '00 61', 3),
    maxPreampCode: 2,
    attenuatorsDb: [0, 20],
    hasXit: true,
    hasTuner: true,
    transmitRangesKhz: [...HF_RANGES_KHZ, [70_000, 70_500]],
  },
  'IC-7610': {
    initialFrequenciesHz: [14_225_000, 7_141_000],
    menu: createMenu('00 91', '00 92', '00 31', '00 87', 5),
    maxPreampCode: 2,
    attenuatorsDb: Array.from({ length: 16 }, (_, index) => 3 * index),
    maxAntennaData: [1, 1],
    subReceiver: 'vfoB',
    hasXit: true,
    hasTuner: true,
    transmitRangesKhz: HF_RANGES_KHZ,
  },
  'IC-9700': {
    initialFrequenciesHz: [144_250_000, 144_300_000, 432_250_000],
    menu: createMenu('01 15', '01 16', '00 41', '01 11', 5),
    maxPreampCode: 3,
    attenuatorsDb: [0, 10],
    subReceiver: 'otherBand',
    hasDuplex: true,
    hasDtcs: true,
    transmitRangesKhz: [...VHF_UHF_RANGES_KHZ, [1_240_000, 1_300_000]],
  },
  'IC-R8600': {
    initialFrequenciesHz: [14_225_000, 14_225_000],
    maxPreampCode: 1,
    attenuatorsDb: [0, 10, 20, 30],
    maxAntennaData: [2],
    hasDtcs: true,
    transmitRangesKhz: [],
  },
};

export const REGISTER = {
  attenuator: '11',
  rfGain: '14 02',
  squelch: '14 03',
  noiseReductionLevel: '14 06',
  pbt1: '14 07',
  pbt2: '14 08',
  cwPitch: '14 09',
  rfPower: '14 0A',
  keySpeed: '14 0C',
  notchPosition: '14 0D',
  compressorLevel: '14 0E',
  noiseBlankerLevel: '14 12',
  preamp: '16 02',
  agc: '16 12',
  noiseBlanker: '16 22',
  noiseReduction: '16 40',
  autoNotch: '16 41',
  tone: '16 42',
  toneSquelch: '16 43',
  compressor: '16 44',
  breakIn: '16 47',
  manualNotch: '16 48',
  dtcs: '16 4B',
  satelliteMode: '16 5A',
  toneFrequency: '1B 00',
  toneSquelchFrequency: '1B 01',
  dtcsCode: '1B 02',
  rit: '21 01',
  xit: '21 02',
  scopeOn: '27 10',
  scopeOutput: '27 11',
  scopeReceiver: '27 12',
  scopeMode: '27 14 00',
  scopeSpeed: '27 1A 00',
};
