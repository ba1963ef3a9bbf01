import { decodeBcd, encodeBcd } from '../../src/services/civ/bcd';
import { FREQUENCY_CODEC } from '../../src/services/civ/codecs';
import { containsFrequency } from '../../src/services/common/numbers';
import { getFilterWidthsHz, MODE_CODES } from '../../src/services/radio/radioModes';
import type { CommandOutcome } from './Registers';
import type { Rig, Vfo } from './Rig';

/** data is what follows the command; it is empty for a read. */
export type CommandHandlers = Record<string, (rig: Rig, data: Uint8Array) => CommandOutcome>;

const DATA_CAPABLE_MODES = ['LSB', 'USB', 'AM', 'FM'];
/** The sub-commands of command 07, by the kind of Sub receiver. */
const VFO_OPERATIONS = {
  none: [0x00, 0x01, 0xa0, 0xb0],
  vfoB: [0xb0, 0xb1, 0xc0, 0xc1, 0xc2, 0xd0, 0xd1, 0xd2],
  otherBand: [0x00, 0x01, 0xa0, 0xb0, 0xd0, 0xd1, 0xd2],
};

function accessFrequency(rig: Rig, vfo: Vfo, data: Uint8Array): CommandOutcome {
  if (data.length === 0) return FREQUENCY_CODEC.encode(vfo.frequencyHz);
  const frequencyHz = FREQUENCY_CODEC.decode(data) ?? 0;
  const range = rig.model.coverage.find((item) => containsFrequency(item, frequencyHz));
  if (!range) return false;
  const otherReceiverVfo = vfo === rig.subVfo ? rig.mainVfo : rig.subVfo;
  const isBandTaken =
    rig.specification.subReceiver === 'otherBand' &&
    containsFrequency(range, otherReceiverVfo.frequencyHz);
  if (isBandTaken) {
    if (rig.isDualWatch || rig.isSatelliteMode || vfo === rig.subVfo) return false;
    rig.subVfo.frequencyHz = vfo.frequencyHz;
  }
  vfo.frequencyHz = frequencyHz;
  return true;
}

function setMode(rig: Rig, vfo: Vfo, [code, dataCode = 0, filterNumber = 1]: number[]): boolean {
  const name = rig.model.modes.find((mode) => MODE_CODES[mode] === code);
  if (!name || filterNumber < 1 || filterNumber > 3) return false;
  if (dataCode !== 0 && !DATA_CAPABLE_MODES.includes(name)) return false;
  vfo.mode = { name, isData: dataCode !== 0, filterNumber };
  return true;
}

function accessMode(rig: Rig, vfo: Vfo, data: Uint8Array): CommandOutcome {
  if (data.length > 0) return setMode(rig, vfo, [...data]);
  return [MODE_CODES[vfo.mode.name], Number(vfo.mode.isData), vfo.mode.filterNumber];
}

function accessFilterWidth(rig: Rig, data: Uint8Array): CommandOutcome {
  const { mode } = rig.selectedVfo;
  const widthCount = getFilterWidthsHz(mode.name).length;
  if (data.length === 0) return widthCount > 0 && encodeBcd(rig.getWidthIndex(mode), 1);
  const widthIndex = decodeBcd(data) ?? Infinity;
  if (widthIndex >= widthCount) return false;
  rig.setWidthIndex(mode, widthIndex);
  return true;
}

function exchangeVfos(first: Vfo, second: Vfo): void {
  const firstCopy = { ...first };
  Object.assign(first, second);
  Object.assign(second, firstCopy);
}

function runVfoOperation(rig: Rig, [operation]: Uint8Array): CommandOutcome {
  if (!rig.model.hasSecondVfo) return false;
  if (!VFO_OPERATIONS[rig.specification.subReceiver ?? 'none'].includes(operation)) return false;
  switch (operation) {
    case 0xc2:
      return [Number(rig.isDualWatch)];
    case 0xd2:
      return [Number(rig.isSubSelected)];
    case 0x00:
    case 0x01:
      if (operation === 0x01 && rig.isSatelliteMode) return false;
      rig.selectedVfoIndex = operation;
      break;
    case 0xa0:
    case 0xb1:
      Object.assign(rig.unselectedVfo, rig.mainVfo);
      break;
    case 0xb0:
      exchangeVfos(rig.mainVfo, rig.specification.subReceiver ? rig.subVfo : rig.unselectedVfo);
      break;
    case 0xc0:
    case 0xc1:
      rig.isDualWatch = operation === 0xc1;
      break;
    case 0xd0:
    case 0xd1:
      rig.isSubSelected = operation === 0xd1;
  }
  return true;
}

function accessSubBand(rig: Rig, data: Uint8Array): CommandOutcome {
  if (rig.specification.subReceiver !== 'otherBand') return false;
  if (data.length === 0) return [Number(rig.isDualWatch)];
  rig.isDualWatch = data[0] === 1;
  return true;
}

/** Returns the handler of command 25 or 26, whose first data byte selects the VFO. */
function withSelector(access: typeof accessMode): CommandHandlers[string] {
  return (rig, data) => {
    const vfos = rig.model.hasSecondVfo ? [rig.mainVfo, rig.unselectedVfo] : [rig.mainVfo];
    const vfo: Vfo | undefined = vfos[data[0]];
    return vfo !== undefined && !rig.isSatelliteMode && access(rig, vfo, data.subarray(1));
  };
}

export const VFO_COMMANDS: CommandHandlers = {
  '03': (rig) => FREQUENCY_CODEC.encode(rig.selectedVfo.frequencyHz),
  '04': ({ selectedVfo: { mode } }) => [MODE_CODES[mode.name], mode.filterNumber],
  '05': (rig, data) => data.length > 0 && accessFrequency(rig, rig.selectedVfo, data),
  '06': (rig, data) => setMode(rig, rig.selectedVfo, [data[0], 0, data[1]]),
  '07': runVfoOperation,
  '16 59': accessSubBand,
  '1A 03': accessFilterWidth,
  '25': withSelector(accessFrequency),
  '26': withSelector(accessMode),
};
