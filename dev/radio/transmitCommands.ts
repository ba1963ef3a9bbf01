import { decodeBcd, encodeBcd } from '../../src/services/civ/bcd';
import { FREQUENCY_CODEC } from '../../src/services/civ/codecs';
import type { ModelName } from '../../src/services/radio/models';
import type { CommandOutcome } from './Registers';
import type { Rig } from './Rig';
import type { CommandHandlers } from './vfoCommands';

const RANGE_SEPARATOR = 0x2d;
const TUNER_STATES = ['off', 'on', 'tuning'] as const;
/** The Vd meter's level at 13.8 V. */
const SUPPLY_LEVELS: Partial<Record<ModelName, number>> = { 'IC-705': 208, 'IC-7610': 189 };
const DEFAULT_SUPPLY_LEVEL = 157;

function accessTuner(rig: Rig, data: Uint8Array): CommandOutcome {
  if (!rig.hasTuner) return false;
  if (data.length === 0) return [TUNER_STATES.indexOf(rig.tunerState)];
  return data[0] < TUNER_STATES.length && rig.setTunerState(TUNER_STATES[data[0]]);
}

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
  '15 15': (rig) => encodeBcd(SUPPLY_LEVELS[rig.model.name] ?? DEFAULT_SUPPLY_LEVEL, 2),
  '1C 00': (rig, data) =>
    data.length === 0 ? [Number(rig.isTransmitting)] : rig.setPtt(data[0] === 1),
  '1C 01': accessTuner,
  '1E 00': (rig) => encodeBcd(rig.specification.transmitRangesKhz.length, 1),
  '1E 01': readTransmitRange,
};
