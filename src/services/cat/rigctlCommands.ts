import { MAX_RIT_OFFSET_HZ } from '../radio/RadioState';
import type { CatRadio } from './CatRadio';
import { dumpState } from './dumpState';
import { formatMode, getHamlibModes } from './hamlibModes';
import { RigctlError } from './RigctlError';
import { FUNCTIONS, LEVELS, readSetting, writeSetting } from './rigctlLevels';
import {
  type CommandSyntax,
  parseInteger,
  parseNumber,
  parseSwitch,
  parseVfo,
  type ReplyValue,
  type VfoName,
} from './rigctlProtocol';

/** 1 is PTT, 2 is PTT for the microphone and 3 is PTT for data. */
const MAX_PTT_VALUE = 3;

export interface RigctlCommand extends CommandSyntax {
  /** The connection ends after the reply. */
  shouldClose?: boolean;
  execute(
    radio: CatRadio,
    args: readonly string[],
    vfo: VfoName,
  ): Promise<ReplyValue[] | void> | ReplyValue[] | void;
}

/** A pair of commands, such as get_freq ("f") and set_freq ("F"). */
interface Property {
  name: string;
  /** That of the get command. The set command has it in upper case. */
  shortName: string;
  /** The set command takes one argument for each. */
  valueLabels: readonly string[];
  hasVfoValue?: boolean;
  read(radio: CatRadio, vfo: VfoName): Promise<ReplyValue[]>;
  write: RigctlCommand['execute'];
}

async function readMode(radio: CatRadio, vfo: VfoName): Promise<ReplyValue[]> {
  return [formatMode(await radio.getMode(vfo)), await radio.getPassbandHz(vfo)];
}

async function writeMode(
  radio: CatRadio,
  [modeText, passbandText]: readonly string[],
  vfo: VfoName,
): Promise<void> {
  const model = radio.getModel();
  const mode = getHamlibModes(model).find(({ wireNames }) => wireNames.includes(modeText));
  if (!mode) throw new RigctlError('invalidParameter', `The ${model.name} has no mode ${modeText}`);
  const passbandHz = parseInteger(passbandText, -1);
  await radio.setMode(vfo, { name: mode.name, isData: mode.isData ?? false });
  // A width overwrites the operator's filter preset, so "normal" (0) keeps it, as -1 does.
  if (passbandHz > 0 && (await radio.isSelected(vfo))) await radio.setPassband(passbandHz);
}

async function writeSplit(radio: CatRadio, [splitText, vfoText]: readonly string[]): Promise<void> {
  const isSplit = parseSwitch(splitText);
  if (isSplit && vfoText !== 'TX' && (await radio.isSelected(parseVfo(vfoText)))) {
    throw new RigctlError(
      'invalidParameter',
      `Split cannot transmit on the selected VFO ${vfoText}`,
    );
  }
  return radio.setSplit(isSplit);
}

function runVfoOperation(radio: CatRadio, [operation]: readonly string[]): Promise<void> {
  if (operation === 'CPY') return radio.equalizeVfos();
  if (operation === 'XCHG') return radio.swapVfos();
  throw new RigctlError('notAvailable', `There is no VFO operation ${operation}`);
}

/** The radio has one offset for RIT and XIT. */
const RIT_OFFSET: Pick<Property, 'read' | 'write'> = {
  read: async (radio) => [await radio.getParameter('ritOffsetHz')],
  write: (radio, [text]) =>
    radio.setParameter('ritOffsetHz', parseInteger(text, -MAX_RIT_OFFSET_HZ, MAX_RIT_OFFSET_HZ)),
};

const PROPERTIES: readonly Property[] = [
  {
    name: 'freq',
    shortName: 'f',
    valueLabels: ['Frequency'],
    read: async (radio, vfo) => [await radio.getFrequencyHz(vfo)],
    write: (radio, [text], vfo) => radio.setFrequency(vfo, parseNumber(text)),
  },
  {
    name: 'mode',
    shortName: 'm',
    valueLabels: ['Mode', 'Passband'],
    read: readMode,
    write: writeMode,
  },
  {
    name: 'vfo',
    shortName: 'v',
    valueLabels: ['VFO'],
    hasVfoValue: true,
    read: async (radio) => [await radio.resolveVfo('RX')],
    write: (radio, [text]) => radio.selectVfo(parseVfo(text)),
  },
  {
    name: 'ptt',
    shortName: 't',
    valueLabels: ['PTT'],
    read: async (radio) => [Number(await radio.getValue('isTransmitting'))],
    write: (radio, [text]) =>
      parseInteger(text, 0, MAX_PTT_VALUE) > 0
        ? radio.keyTransmitter()
        : radio.releaseTransmitter(),
  },
  {
    name: 'split_vfo',
    shortName: 's',
    valueLabels: ['Split', 'TX VFO'],
    read: async (radio) => [Number(await radio.getValue('isSplit')), await radio.resolveVfo('TX')],
    write: writeSplit,
  },
  // These two address the VFO that transmits in split, also before split is turned on.
  {
    name: 'split_freq',
    shortName: 'i',
    valueLabels: ['TX Frequency'],
    read: async (radio) => [await radio.getFrequencyHz(radio.unselectedVfo)],
    write: (radio, [text]) => radio.setFrequency(radio.unselectedVfo, parseNumber(text)),
  },
  {
    name: 'split_mode',
    shortName: 'x',
    valueLabels: ['TX Mode', 'TX Passband'],
    read: (radio) => readMode(radio, radio.unselectedVfo),
    write: (radio, args) => writeMode(radio, args, radio.unselectedVfo),
  },
  { name: 'rit', shortName: 'j', valueLabels: ['RIT'], ...RIT_OFFSET },
  { name: 'xit', shortName: 'z', valueLabels: ['XIT'], ...RIT_OFFSET },
];

function createAccessors({
  name,
  shortName,
  valueLabels,
  hasVfoValue,
  read,
  write,
}: Property): RigctlCommand[] {
  return [
    {
      longName: `get_${name}`,
      shortName,
      valueLabels,
      execute: (radio, _, vfo) => read(radio, vfo),
    },
    {
      longName: `set_${name}`,
      shortName: shortName.toUpperCase(),
      argumentCount: valueLabels.length,
      hasVfoValue,
      execute: write,
    },
  ];
}

const COMMANDS: readonly RigctlCommand[] = [
  ...PROPERTIES.flatMap(createAccessors),
  {
    longName: 'get_level',
    shortName: 'l',
    argumentCount: 1,
    valueLabels: [],
    execute: async (radio, [name]) => [await readSetting(radio, LEVELS, name)],
  },
  {
    longName: 'set_level',
    shortName: 'L',
    argumentCount: 2,
    execute: (radio, args) => writeSetting(radio, LEVELS, args),
  },
  {
    longName: 'get_func',
    shortName: 'u',
    argumentCount: 1,
    valueLabels: [],
    execute: async (radio, [name]) => [await readSetting(radio, FUNCTIONS, name)],
  },
  {
    longName: 'set_func',
    shortName: 'U',
    argumentCount: 2,
    execute: (radio, args) => writeSetting(radio, FUNCTIONS, args),
  },
  { longName: 'vfo_op', shortName: 'G', argumentCount: 1, execute: runVfoOperation },
  {
    longName: 'get_vfo_info',
    valueLabels: ['Freq', 'Mode', 'Width', 'Split', 'SatMode'],
    execute: async (radio, _, vfo) => [
      await radio.getFrequencyHz(vfo),
      ...(await readMode(radio, vfo)),
      Number(await radio.getValue('isSplit')),
      0,
    ],
  },
  {
    longName: 'chk_vfo',
    valueLabels: ['ChkVFO'],
    report: 'never',
    execute: (radio) => {
      radio.hasCheckedVfoMode = true;
      // Outside VFO mode, Hamlib would read VFO B as a plain "f" and get the frequency of A.
      return [1];
    },
  },
  { longName: 'dump_state', valueLabels: [], execute: dumpState },
  {
    longName: 'get_info',
    shortName: '_',
    valueLabels: ['Info'],
    execute: (radio) => [radio.getModel().name],
  },
  // After 0, Hamlib refuses every later command, even once the link is back.
  { longName: 'get_powerstat', valueLabels: ['Power Status'], execute: () => [1] },
  // Hamlib 4.6 and later wait 20 s for the report before each mode change.
  { longName: 'get_lock_mode', valueLabels: ['Locked'], report: 'always', execute: () => [0] },
  ...['q', 'Q'].map((shortName) => ({
    longName: 'quit',
    shortName,
    shouldClose: true,
    execute: () => [],
  })),
];

export function findCommand(name: string): RigctlCommand | undefined {
  return COMMANDS.find(({ longName, shortName }) => name === shortName || name === longName);
}
