import type { WritableParameterName } from '../radio/RadioParameters';
import { type ParameterName, type ParameterNameOf } from '../radio/RadioState';
import type { CatRadio } from './CatRadio';
import { RigctlError } from './RigctlError';
import { parseNumber, parseSwitch, type ReplyValue } from './rigctlProtocol';

/** What Hamlib calls a level (a number) or a function (a switch). */
export interface RigctlSetting {
  name: string;
  /** The position in Hamlib's 64-bit mask of levels or functions. */
  bitIndex: number;
  /** A model that lacks this parameter lacks the setting. */
  parameter?: ParameterName;
  read(radio: CatRadio): Promise<ReplyValue> | ReplyValue;
  write?(radio: CatRadio, valueText: string): Promise<void> | void;
}

function formatLevel(value: number): string {
  return value.toFixed(6);
}

function parsePercent(fractionText: string): number {
  return Math.round(100 * parseNumber(fractionText, 0, 1));
}

/** Hamlib's scale is 0 to 1. */
function definePercentLevel(
  name: string,
  bitIndex: number,
  parameter: ParameterNameOf<number>,
): RigctlSetting {
  return {
    ...defineMeter(name, bitIndex, parameter, 1 / 100),
    write: (radio, valueText) => radio.setParameter(parameter, parsePercent(valueText)),
  };
}

function defineIntegerLevel(
  name: string,
  bitIndex: number,
  parameter: ParameterNameOf<number>,
  range: [minimum: number, maximum: number],
): RigctlSetting {
  return {
    name,
    bitIndex,
    parameter,
    read: (radio) => radio.getParameter(parameter),
    write: (radio, valueText) =>
      radio.setParameter(parameter, Math.round(parseNumber(valueText, ...range))),
  };
}

function defineFunction(
  name: string,
  bitIndex: number,
  parameter: ParameterNameOf<boolean> & WritableParameterName,
): RigctlSetting {
  return {
    name,
    bitIndex,
    parameter,
    read: async (radio) => Number(await radio.getParameter(parameter)),
    write: (radio, valueText) => radio.setParameter(parameter, parseSwitch(valueText)),
  };
}

function defineMeter(
  name: string,
  bitIndex: number,
  parameter: ParameterNameOf<number>,
  scale: number,
): RigctlSetting {
  return {
    name,
    bitIndex,
    parameter,
    read: async (radio) => formatLevel(scale * (await radio.getParameter(parameter))),
  };
}

async function readOutputWatts(radio: CatRadio): Promise<string> {
  const outputPowerPercent = await radio.getParameter('outputPowerPercent');
  return formatLevel((radio.getRatedPowerWatts() * outputPowerPercent) / 100);
}

export const LEVELS: readonly RigctlSetting[] = [
  {
    // The radio's own AF gain does not change the audio that it streams.
    name: 'AF',
    bitIndex: 3,
    read: (radio) => formatLevel(radio.getVolumePercent() / 100),
    write: (radio, valueText) => radio.setVolumePercent(parsePercent(valueText)),
  },
  definePercentLevel('RF', 4, 'rfGainPercent'),
  definePercentLevel('SQL', 5, 'squelchPercent'),
  definePercentLevel('NR', 8, 'noiseReductionPercent'),
  defineIntegerLevel('CWPITCH', 11, 'cwPitchHz', [300, 900]),
  definePercentLevel('RFPOWER', 12, 'rfPowerPercent'),
  defineIntegerLevel('KEYSPD', 14, 'keySpeedWpm', [6, 48]),
  defineMeter('SWR', 28, 'swr', 1),
  defineMeter('ALC', 29, 'alcPercent', 1 / 100),
  {
    name: 'STRENGTH',
    bitIndex: 30,
    parameter: 'signalDb',
    read: async (radio) => Math.round(await radio.getParameter('signalDb')),
  },
  defineMeter('RFPOWER_METER', 32, 'outputPowerPercent', 1 / 100),
  {
    name: 'RFPOWER_METER_WATTS',
    bitIndex: 39,
    parameter: 'outputPowerPercent',
    read: readOutputWatts,
  },
];

export const FUNCTIONS: readonly RigctlSetting[] = [
  defineFunction('NB', 1, 'isNoiseBlankerOn'),
  defineFunction('COMP', 2, 'isCompressorOn'),
  defineFunction('TONE', 4, 'isToneOn'),
  defineFunction('TSQL', 5, 'isToneSquelchOn'),
  defineFunction('ANF', 8, 'isAutoNotchOn'),
  defineFunction('NR', 9, 'isNoiseReductionOn'),
  defineFunction('RIT', 24, 'isRitOn'),
  defineFunction('XIT', 31, 'isXitOn'),
];

export function getAvailableSettings(
  radio: CatRadio,
  settings: readonly RigctlSetting[],
  access: 'read' | 'write',
): RigctlSetting[] {
  return settings.filter(
    (setting) => setting[access] && (!setting.parameter || radio.hasParameter(setting.parameter)),
  );
}

export async function readSetting(
  radio: CatRadio,
  settings: readonly RigctlSetting[],
  name: string,
): Promise<ReplyValue> {
  if (name === '?') {
    return getAvailableSettings(radio, settings, 'read')
      .map((setting) => setting.name)
      .join(' ');
  }
  const setting = settings.find((candidate) => candidate.name === name);
  if (!setting) throw new RigctlError('invalidParameter', `There is no setting ${name}`);
  return setting.read(radio);
}

export function writeSetting(
  radio: CatRadio,
  settings: readonly RigctlSetting[],
  [name, valueText]: readonly string[],
): Promise<void> | void {
  const setting = settings.find((candidate) => candidate.name === name);
  if (!setting?.write)
    throw new RigctlError('invalidParameter', `There is no writable setting ${name}`);
  return setting.write(radio, valueText);
}
