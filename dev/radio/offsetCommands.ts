import { decodeBcd, encodeBcd } from '../../src/services/civ/bcd';
import type { CommandOutcome } from './Registers';
import type { Rig } from './Rig';
import type { CommandHandlers } from './vfoCommands';

const DUPLEX_SIGNS: Partial<Record<number, number>> = { 0x10: 0, 0x11: -1, 0x12: 1 };

/** Split and duplex exclude each other. */
function accessSplitOrDuplex(rig: Rig, data: Uint8Array): CommandOutcome {
  if (data.length === 0) {
    if (rig.duplexSign === 0) return [Number(rig.isSplit)];
    return [rig.duplexSign < 0 ? 0x11 : 0x12];
  }
  const [code] = data;
  if (!rig.model.transmitter || rig.isSatelliteMode) return false;
  if (code <= 1) {
    rig.isSplit = code === 1;
    if (rig.isSplit) rig.duplexSign = 0;
    return true;
  }
  const sign = DUPLEX_SIGNS[code];
  if (sign === undefined || !rig.specification.hasDuplex) return false;
  rig.duplexSign = sign;
  if (sign !== 0) rig.isSplit = false;
  return true;
}

function setDuplexOffset(rig: Rig, data: Uint8Array): boolean {
  const hectohertz = decodeBcd([...data].reverse());
  if (!rig.specification.hasDuplex || data.length !== 3 || hectohertz === undefined) return false;
  rig.duplexOffsetHz = 100 * hectohertz;
  return true;
}

function accessRitOffset(rig: Rig, data: Uint8Array): CommandOutcome {
  if (!rig.model.transmitter) return false;
  if (data.length === 0) {
    return [...encodeBcd(Math.abs(rig.ritOffsetHz), 2).reverse(), Number(rig.ritOffsetHz < 0)];
  }
  const magnitudeHz = decodeBcd([data[1], data[0]]);
  if (data.length !== 3 || magnitudeHz === undefined) return false;
  rig.ritOffsetHz = data[2] === 1 ? -magnitudeHz : magnitudeHz;
  return true;
}

/** The commands that move the transmit or receive frequency away from the dial. */
export const OFFSET_COMMANDS: CommandHandlers = {
  '0C': (rig) =>
    rig.specification.hasDuplex === true && encodeBcd(rig.duplexOffsetHz / 100, 3).reverse(),
  '0D': setDuplexOffset,
  '0F': accessSplitOrDuplex,
  '21 00': accessRitOffset,
};
