import type { ModelName } from '../../src/services/radio/models';
import type { RegisterDefinition } from './Registers';

/** What the fake knows of a model. It repeats facts of the app's table, in order to check them. */
export interface RigSpecification {
  initialFrequenciesHz: [number, number];
  /** The commands of the menu items; absent on a receiver. */
  menu?: { voiceInput: string; dataInput: string; timeoutTimer: string; streamInputCode: number };
  /** Edges in kHz, of the European version. */
  transmitRangesKhz: number[][];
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
  streamInputCode: number,
): RigSpecification['menu'] {
  return {
    voiceInput: `1A 05 ${voice}`,
    dataInput: `1A 05 ${data}`,
    timeoutTimer: `1A 05 ${timer}`,
    streamInputCode,
  };
}

export const RIG_SPECIFICATIONS: Record<ModelName, RigSpecification> = {
  'IC-705': {
    initialFrequenciesHz: [14_225_000, 7_141_000],
    menu: createMenu('01 18', '01 19', '00 43', 3),
    transmitRangesKhz: [...HF_RANGES_KHZ, ...VHF_UHF_RANGES_KHZ],
  },
  'IC-7300': {
    initialFrequenciesHz: [14_225_000, 7_141_000],
    menu: createMenu('00 66', '00 67', '00 29', 3),
    transmitRangesKhz: [...HF_RANGES_KHZ, [70_000, 70_500]],
  },
  'IC-7610': {
    initialFrequenciesHz: [14_225_000, 7_141_000],
    menu: createMenu('00 91', '00 92', '00 31', 5),
    transmitRangesKhz: HF_RANGES_KHZ,
  },
  'IC-9700': {
    initialFrequenciesHz: [144_250_000, 144_300_000],
    menu: createMenu('01 15', '01 16', '00 41', 5),
    transmitRangesKhz: [...VHF_UHF_RANGES_KHZ, [1_240_000, 1_300_000]],
  },
  'IC-R8600': { initialFrequenciesHz: [14_225_000, 14_225_000], transmitRangesKhz: [] },
};

function defineLevel(command: string, initialValue: number): RegisterDefinition {
  return { command, initialValue, maximum: 255, byteCount: 2 };
}

function defineByte(command: string, maximum = 1, initialValue = 0): RegisterDefinition {
  return { command, initialValue, maximum, byteCount: 1 };
}

export const REGISTER = {
  squelch: '14 03',
  rfPower: '14 0A',
  keySpeed: '14 0C',
  agc: '16 12',
  satelliteMode: '16 5A',
  scopeOn: '27 10',
  scopeOutput: '27 11',
  scopeMode: '27 14 00',
};

export function getRegisterDefinitions(modelName: ModelName): RegisterDefinition[] {
  const { menu } = RIG_SPECIFICATIONS[modelName];
  const definitions = [
    defineLevel(REGISTER.squelch, 0),
    defineByte(REGISTER.agc, 3, 2),
    defineByte(REGISTER.scopeOn),
    defineByte(REGISTER.scopeOutput),
    defineByte(REGISTER.scopeMode, 3),
  ];
  if (modelName === 'IC-9700') definitions.push(defineByte(REGISTER.satelliteMode));
  if (!menu) return definitions;
  return [
    ...definitions,
    defineLevel(REGISTER.rfPower, 204),
    defineLevel(REGISTER.keySpeed, 85),
    defineByte(menu.voiceInput, 5),
    defineByte(menu.dataInput, 5, 1),
    defineByte(menu.timeoutTimer, 5),
  ];
}
