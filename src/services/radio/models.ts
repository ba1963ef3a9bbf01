import type { FrequencyRange } from '../common/numbers';
import type { RadioMode } from './radioModes';

export const MODEL_NAMES = ['IC-705', 'IC-7300', 'IC-7610', 'IC-9700', 'IC-R8600'] as const;
export type ModelName = (typeof MODEL_NAMES)[number];

export const MENU_SETTINGS = ['voiceInput', 'dataInput', 'timeoutTimer'] as const;
export type MenuSetting = (typeof MENU_SETTINGS)[number];

export interface Transmitter {
  /** In ascending order; the last entry at or below a frequency applies. */
  ratedPower: readonly { lowerHz: number; watts: number }[];
  /** Item numbers of command 1A 05. The same number is a different setting on another model. */
  menuItems: Record<MenuSetting, number>;
  /** The modulation input code that selects the audio sent by this app. */
  appInputCode: number;
}

export interface RadioModel {
  name: ModelName;
  /** The default address, which is also the identity that the radio reports. */
  civAddress: number;
  connection: 'network' | 'usb';
  coverage: readonly FrequencyRange[];
  modes: readonly RadioMode[];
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

const COMMON_MODES: RadioMode[] = ['LSB', 'USB', 'CW', 'CW-R', 'AM', 'FM', 'RTTY', 'RTTY-R'];
const HALF_SPANS_HZ = [2_500, 5_000, 10_000, 25_000, 50_000, 100_000, 250_000, 500_000];
const COMMON_SCOPE = { pointCount: 475, maxAmplitude: 160, halfSpansHz: HALF_SPANS_HZ };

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
    receiverCount: 1,
    hasSecondVfo: true,
    swapCommand: [0x07, 0xb0],
    equalizeCommand: [0x07, 0xa0],
    scope: COMMON_SCOPE,
    transmitter: {
      ratedPower: [{ lowerHz: 0, watts: 10 }],
      menuItems: { voiceInput: 118, dataInput: 119, timeoutTimer: 43 },
      appInputCode: 0x03,
    },
  },
  'IC-7300': {
    name: 'IC-7300',
    civAddress: 0x94,
    connection: 'usb',
    coverage: [{ lowerHz: 30_000, upperHz: 74_800_000 }],
    modes: COMMON_MODES,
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
      menuItems: { voiceInput: 66, dataInput: 67, timeoutTimer: 29 },
      appInputCode: 0x03,
    },
  },
  'IC-7610': {
    name: 'IC-7610',
    civAddress: 0x98,
    connection: 'network',
    coverage: [{ lowerHz: 30_000, upperHz: 60_000_000 }],
    modes: [...COMMON_MODES, 'PSK', 'PSK-R'],
    receiverCount: 2,
    hasSecondVfo: true,
    swapCommand: [0x07, 0xb0],
    equalizeCommand: [0x07, 0xb1],
    scope: { ...COMMON_SCOPE, pointCount: 689, maxAmplitude: 200 },
    transmitter: {
      ratedPower: [{ lowerHz: 0, watts: 100 }],
      menuItems: { voiceInput: 91, dataInput: 92, timeoutTimer: 31 },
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
      menuItems: { voiceInput: 115, dataInput: 116, timeoutTimer: 41 },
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
