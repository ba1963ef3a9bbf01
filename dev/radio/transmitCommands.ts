import { decodeBcd, encodeBcd } from '../../src/services/civ/bcd';
import { FREQUENCY_CODEC } from '../../src/services/civ/codecs';
import type { CommandOutcome } from './Registers';
import type { Rig } from './Rig';
import type { CommandHandlers } from './vfoCommands';

const RANGE_SEPARATOR = 0x2d;

function readTransmitRange(rig: Rig, data: Uint8Array): CommandOutcome {
  const edgesKhz = rig.specification.transmitRangesKhz[(decodeBcd(data) ?? 0) - 1];
  if (!edgesKhz) return false;
  const [lower, upper] = edgesKhz.map((edgeKhz) =>
    FREQUENCY_CODEC.encode(Math.round(edgeKhz * 1000)),
  );
  return [...lower, RANGE_SEPARATOR, ...upper];
}

export const TRANSMIT_COMMANDS: CommandHandlers = {
  // The exponent puts half power at level 143 and full power at 213, as Icom calibrates it.
  '15 11': (rig) => encodeBcd(Math.round(213 * rig.outputPowerRatio ** 0.575), 2),
  '15 12': (rig) => encodeBcd(rig.isTransmitting ? rig.swrLevel : 0, 2),
  '15 13': (rig) => encodeBcd(Math.round(90 * rig.modulationPeak), 2),
  '17 FF': () => true,
  '1C 00': (rig, data) =>
    data.length === 0 ? [Number(rig.isTransmitting)] : rig.setPtt(data[0] === 1),
  '1E 00': (rig) => encodeBcd(rig.specification.transmitRangesKhz.length, 1),
  '1E 01': readTransmitRange,
};
