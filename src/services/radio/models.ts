import { type Calibration, containsFrequency, type FrequencyRange } from '../common/numbers';
import type { RadioMode } from './radioModes';

export const MODEL_NAMES = ['IC-705', 'IC-7300', 'IC-7610', 'IC-9700', 'IC-R8600'] as const;
export type ModelName = (typeof MODEL_NAMES)[number];

export const MENU_SETTINGS = ['voiceInput', 'dataInput', 'timeoutTimer', 'streamSquelch'] as const;
export type MenuSetting = (typeof MENU_SETTINGS)[number];

/**
 * What only some models have. A second receiver is either tuned by VFO B ("subOnVfoB"), or has a
 * frequency of its own, which cannot be in Main's band ("subOnOtherBand").
 */
export type Feature =
  'xit' | 'duplex' | 'dtcs' | 'tuner' | 'satellite' | 'subOnVfoB' | 'subOnOtherBand';

export interface Antenna {
  name: string;
  /** The data of command 12. */
  data: readonly number[];
}

export interface Transmitter {
  /** In ascending order; the last entry at or below a frequency applies. */
  ratedPower: readonly { lowerHz: number; watts: number }[];
  /** Item numbers of command 1A 05. The same number is a different setting on another model. */
  menuItems: Record<MenuSetting, number>;
  /** The modulation input code that selects the audio sent by this app. */
  appInputCode: number;
  /** From the level of the Vd meter to volts. */
  supplyCalibration: Calibration;
}

export interface RadioModel {
  name: ModelName;
  /** The default address, which is also the identity that the radio reports. */
  civAddress: number;
  connection: 'network' | 'usb';
  coverage: readonly FrequencyRange[];
  modes: readonly RadioMode[];
  features: readonly Feature[];
  /** The name of each setting, by its CI-V code. */
  preamps: readonly string[];
  attenuatorsDb: readonly number[];
  /** Empty when there is no choice. */
  antennas: readonly Antenna[];
  receiverCount: 1 | 2;
  /** Whether commands 25 and 26 address a second VFO. Otherwise the app keeps VFO B. */
  hasSecondVfo: boolean;
  /** When absent, the app gets the same result by writing frequencies and modes. */
  swapCommand?: readonly number[];
  equalizeCommand?: readonly number[];
  scope: { pointCount: number; maxAmplitude: number; halfSpansHz: readonly number[] };
  /** Absent for a receiver. */
  transmitter?: Transmitter;
}

export const COMMON_MODES: RadioMode[] = ['LSB', 'USB', 'CW', 'CW-R', 'AM', 'FM', 'RTTY', 'RTTY-R'];
const HALF_SPANS_HZ = [2_500, 5_000, 10_000, 25_000, 50_000, 100_000, 250_000, 500_000];
const COMMON_SCOPE = { pointCount: 475, maxAmplitude: 160, halfSpansHz: HALF_SPANS_HZ };
const TWO_STAGE_PREAMPS = ['Off', 'P.AMP 1', 'P.AMP 2'];
const COMMON_SUPPLY_CALIBRATION: Calibration = [
  [0, 0],
  [13, 10],
  [241, 16],
];

export const MODELS: Record<ModelName, RadioModel> = {
  'IC-705': {
    name: 'IC-705',
    civAddress: 0xa4,
    connection: 'network',
    coverage: [
      { lowerHz: 30_000, upperHz: 199_999_999 },
      { lowerHz: 400_000_000, upperHz: 470_000_000 },
    ],
    modes: [...COMMON_MODES, 'WFM', 'DV'],
    features: ['xit', 'duplex', 'dtcs', 'tuner'],
    preamps: TWO_STAGE_PREAMPS,
    attenuatorsDb: [0, 20],
    antennas: [],
    receiverCount: 1,
    hasSecondVfo: true,
    swapCommand: [0x07, 0xb0],
    equalizeCommand: [0x07, 0xa0],
    scope: COMMON_SCOPE,
    transmitter: {
      ratedPower: [{ lowerHz: 0, watts: 10 }],
      menuItems: { voiceInput: 118, dataInput: 119, timeoutTimer: 43, streamSquelch: 115 },
      supplyCalibration: [
        [0, 0],
        [75, 5],
        [241, 16],
      ],
      appInputCode: 0x03,
    },
  },
  'IC-7300': {
    name: 'IC-7300',
    civAddress: 0x94,
    connection: 'usb',
    coverage: [{ lowerHz: 30_000, upperHz: 74_800_000 }],
    modes: COMMON_MODES,
    features: ['xit', 'tuner'],
    preamps: TWO_STAGE_PREAMPS,
    attenuatorsDb: [0, 20],
    antennas: [],
    receiverCount: 1,
    hasSecondVfo: true,
    swapCommand: [0x07, 0xb0],
    equalizeCommand: [0x07, 0xa0],
    scope: COMMON_SCOPE,
    transmitter: {
      ratedPower: [
        { lowerHz: 0, watts: 100 },
        { lowerHz: 70_000_000, watts: 50 },
      ],
      menuItems: { voiceInput: 66, dataInput: 67, timeoutTimer: 29, streamSquelch: 61 },
      supplyCalibration: COMMON_SUPPLY_CALIBRATION,
      appInputCode: 0x03,
    },
  },
  'IC-7610': {
    name: 'IC-7610',
    civAddress: 0x98,
    connection: 'network',
    coverage: [{ lowerHz: 30_000, upperHz: 60_000_000 }],
    modes: [...COMMON_MODES, 'PSK', 'PSK-R'],
    features: ['xit', 'tuner', 'subOnVfoB'],
    preamps: TWO_STAGE_PREAMPS,
    attenuatorsDb: [0, 3, 6, 9, 12, 15, 18, 21, 24, 27, 30, 33, 36, 39, 42, 45],
    antennas: [
      { name: 'ANT 1', data: [0, 0] },
      { name: 'ANT 2', data: [1, 0] },
      { name: 'ANT 1/R', data: [0, 1] },
      { name: 'ANT 2/R', data: [1, 1] },
    ],
    receiverCount: 2,
    hasSecondVfo: true,
    swapCommand: [0x07, 0xb0],
    equalizeCommand: [0x07, 0xb1],
    scope: { ...COMMON_SCOPE, pointCount: 689, maxAmplitude: 200 },
    transmitter: {
      ratedPower: [{ lowerHz: 0, watts: 100 }],
      menuItems: { voiceInput: 91, dataInput: 92, timeoutTimer: 31, streamSquelch: 87 },
      supplyCalibration: [
        [0, 0],
        [151, 10],
        [211, 16],
      ],
      appInputCode: 0x05,
    },
  },
  'IC-9700': {
    name: 'IC-9700',
    civAddress: 0xa2,
    connection: 'network',
    coverage: [
      { lowerHz: 144_000_000, upperHz: 148_000_000 },
      { lowerHz: 430_000_000, upperHz: 450_000_000 },
      { lowerHz: 1_240_000_000, upperHz: 1_300_000_000 },
    ],
    modes: [...COMMON_MODES, 'DV', 'DD'],
    features: ['duplex', 'dtcs', 'satellite', 'subOnOtherBand'],
    preamps: ['Off', 'Internal', 'External', 'Both'],
    attenuatorsDb: [0, 10],
    antennas: [],
    receiverCount: 2,
    hasSecondVfo: true,
    equalizeCommand: [0x07, 0xa0],
    scope: COMMON_SCOPE,
    transmitter: {
      ratedPower: [
        { lowerHz: 0, watts: 100 },
        { lowerHz: 430_000_000, watts: 75 },
        { lowerHz: 1_240_000_000, watts: 10 },
      ],
      menuItems: { voiceInput: 115, dataInput: 116, timeoutTimer: 41, streamSquelch: 111 },
      supplyCalibration: COMMON_SUPPLY_CALIBRATION,
      appInputCode: 0x05,
    },
  },
  'IC-R8600': {
    name: 'IC-R8600',
    civAddress: 0x96,
    connection: 'network',
    coverage: [{ lowerHz: 10_000, upperHz: 3_000_000_000 }],
    modes: [
      ...COMMON_MODES,
      ...(['WFM', 'S-AM(D)', 'S-AM(L)', 'S-AM(U)'] as const),
      ...(['DV', 'P25', 'dPMR', 'NXDN-VN', 'NXDN-N', 'DCR'] as const),
    ],
    features: ['dtcs'],
    preamps: ['Off', 'On'],
    attenuatorsDb: [0, 10, 20, 30],
    antennas: [
      { name: 'ANT 1', data: [0] },
      { name: 'ANT 2', data: [1] },
      { name: 'ANT 3', data: [2] },
    ],
    receiverCount: 1,
    hasSecondVfo: false,
    scope: { ...COMMON_SCOPE, halfSpansHz: [...HALF_SPANS_HZ, 1_000_000, 2_500_000] },
  },
};

export function getRatedPowerWatts(model: RadioModel, frequencyHz: number): number {
  return (
    model.transmitter?.ratedPower.findLast(({ lowerHz }) => lowerHz <= frequencyHz)?.watts ?? 0
  );
}

export function findCoverageRange(
  model: RadioModel,
  frequencyHz: number,
): FrequencyRange | undefined {
  return model.coverage.find((range) => containsFrequency(range, frequencyHz));
}

export function isInCoverage(model: RadioModel, frequencyHz: number): boolean {
  return findCoverageRange(model, frequencyHz) !== undefined;
}
