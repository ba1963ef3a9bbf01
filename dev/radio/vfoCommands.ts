import { decodeBcd, encodeBcd } from '../../src/services/civ/bcd';
import { FREQUENCY_CODEC } from '../../src/services/civ/codecs';
import { containsFrequency } from '../../src/services/common/numbers';
import { getFilterWidthsHz, MODE_CODES } from '../../src/services/radio/radioModes';
import type { CommandOutcome } from './Registers';
import type { Rig, Vfo } from './Rig';

/** data is what follows the command; it is empty for a read. */
export type CommandHandlers = Record<string, (rig: Rig, data: Uint8Array) => CommandOutcome>;

const DATA_CAPABLE_MODES = ['LSB', 'USB', 'AM', 'FM'];

function accessFrequency(rig: Rig, vfo: Vfo, data: Uint8Array): CommandOutcome {
  if (data.length === 0) return FREQUENCY_CODEC.encode(vfo.frequencyHz);
  const frequencyHz = FREQUENCY_CODEC.decode(data) ?? 0;
  if (!rig.model.coverage.some((range) => containsFrequency(range, frequencyHz))) return false;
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

function accessSplit(rig: Rig, data: Uint8Array): CommandOutcome {
  if (data.length === 0) return [Number(rig.isSplit)];
  if (data[0] > 1 || !rig.model.transmitter) return false;
  rig.isSplit = data[0] === 1;
  return true;
}

function runVfoOperation(rig: Rig, [operation]: Uint8Array): boolean {
  if (!rig.model.hasSecondVfo) return false;
  const hasMainAndSub = rig.model.name === 'IC-7610';
  const selectionIndex = (hasMainAndSub ? [0xd0, 0xd1] : [0x00, 0x01]).indexOf(operation);
  if (selectionIndex >= 0) rig.selectedVfoIndex = selectionIndex;
  else if (operation === 0xb0) rig.vfos.reverse();
  else if (operation === (hasMainAndSub ? 0xb1 : 0xa0))
    Object.assign(rig.unselectedVfo, rig.selectedVfo);
  else return false;
  return true;
}

export const VFO_COMMANDS: CommandHandlers = {
  '03': (rig) => FREQUENCY_CODEC.encode(rig.selectedVfo.frequencyHz),
  '04': ({ selectedVfo: { mode } }) => [MODE_CODES[mode.name], mode.filterNumber],
  '05': (rig, data) => data.length > 0 && accessFrequency(rig, rig.selectedVfo, data),
  '06': (rig, data) => setMode(rig, rig.selectedVfo, [data[0], 0, data[1]]),
  '07': runVfoOperation,
  '0F': accessSplit,
  '1A 03': accessFilterWidth,
  '25 00': (rig, data) => accessFrequency(rig, rig.selectedVfo, data),
  '25 01': (rig, data) => rig.model.hasSecondVfo && accessFrequency(rig, rig.unselectedVfo, data),
  '26 00': (rig, data) => accessMode(rig, rig.selectedVfo, data),
  '26 01': (rig, data) => rig.model.hasSecondVfo && accessMode(rig, rig.unselectedVfo, data),
};
