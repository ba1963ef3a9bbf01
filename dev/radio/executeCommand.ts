import { encodeBcd } from '../../src/services/civ/bcd';
import { FREQUENCY_CODEC } from '../../src/services/civ/codecs';
import { REPLY_OK, REPLY_REFUSED } from '../../src/services/civ/frames';
import { hasPrefix } from '../../src/services/common/bytes';
import { OFFSET_COMMANDS } from './offsetCommands';
import { type CommandOutcome, parseHex } from './Registers';
import type { Rig } from './Rig';
import { REGISTER } from './rigSpecifications';
import { TRANSMIT_COMMANDS } from './transmitCommands';
import { type CommandHandlers, VFO_COMMANDS } from './vfoCommands';

const NOISE_METER_LEVEL = 28;
const METER_LEVELS_PER_DB = 120 / 54;
/** What command 29 covers besides the registers of a receiver. */
const PREFIXABLE_COMMANDS = ['12', '15 01', '15 02', '1A 03'].map(parseHex);

/** Returns the S-meter's level, from 0 to 255. */
function getSignalMeterLevel(signalLevelDb: number): number {
  return Math.min(255, Math.round(NOISE_METER_LEVEL + METER_LEVELS_PER_DB * signalLevelDb));
}

export function isSquelchOpen(rig: Rig, isSub: boolean): boolean {
  const threshold = (isSub ? rig.subRegisters : rig.registers).getValue(REGISTER.squelch);
  return getSignalMeterLevel(isSub ? rig.subSignalLevelDb : rig.signalLevelDb) >= threshold;
}

function accessAntenna(rig: Rig, data: Uint8Array): CommandOutcome {
  const { maxAntennaData } = rig.specification;
  if (!maxAntennaData) return false;
  if (data.length === 0) return rig.antennaData;
  if (data.length > maxAntennaData.length) return false;
  if (data.some((byte, index) => byte > maxAntennaData[index])) return false;
  rig.antennaData = rig.antennaData.map((byte, index) => data[index] ?? byte);
  return true;
}

/** Command 29 runs a receiver's command on Main or Sub, whichever is selected. */
function runOnReceiver(rig: Rig, data: Uint8Array): CommandOutcome {
  const body = data.subarray(1);
  const isCovered =
    rig.subRegisters.hasCommand(body) ||
    PREFIXABLE_COMMANDS.some((prefix) => hasPrefix(body, prefix));
  if (!rig.hasReceiverPrefix || !isCovered) return false;
  const { isSubSelected } = rig;
  rig.isSubSelected = data[0] === 1;
  const outcome = dispatchCommand(rig, body);
  rig.isSubSelected = isSubSelected;
  return outcome;
}

function accessScopeSpan(rig: Rig, data: Uint8Array): CommandOutcome {
  if (data.length === 0) return FREQUENCY_CODEC.encode(rig.scopeHalfSpanHz);
  const halfSpanHz = FREQUENCY_CODEC.decode(data) ?? 0;
  if (!rig.model.scope.halfSpansHz.includes(halfSpanHz)) return false;
  rig.scopeHalfSpanHz = halfSpanHz;
  return true;
}

const RECEIVE_COMMANDS: CommandHandlers = {
  ...VFO_COMMANDS,
  ...OFFSET_COMMANDS,
  '12': accessAntenna,
  '15 01': (rig) => [Number(isSquelchOpen(rig, rig.isSubSelected))],
  '15 02': (rig) =>
    encodeBcd(getSignalMeterLevel(rig.isSubSelected ? rig.subSignalLevelDb : rig.signalLevelDb), 2),
  '19 00': (rig) => [rig.model.civAddress],
  '27 15 00': accessScopeSpan,
  '29': runOnReceiver,
};

function parseHandlers(
  handlers: CommandHandlers,
): { prefix: number[]; handle: CommandHandlers[string] }[] {
  return Object.entries(handlers).map(([command, handle]) => ({
    prefix: parseHex(command),
    handle,
  }));
}

const RECEIVER_HANDLERS = parseHandlers(RECEIVE_COMMANDS);
const TRANSCEIVER_HANDLERS = parseHandlers({ ...RECEIVE_COMMANDS, ...TRANSMIT_COMMANDS });

function dispatchCommand(rig: Rig, body: Uint8Array): CommandOutcome {
  const handlers = rig.model.transmitter ? TRANSCEIVER_HANDLERS : RECEIVER_HANDLERS;
  const handler = handlers.find(({ prefix }) => hasPrefix(body, prefix));
  if (handler) return handler.handle(rig, body.subarray(handler.prefix.length));
  const isForSub = rig.isSubSelected && rig.subRegisters.hasCommand(body);
  return (isForSub ? rig.subRegisters : rig.registers).handleCommand(body);
}

/** Executes the body of a CI-V frame and returns the body of the reply. */
export function executeCommand(rig: Rig, body: Uint8Array): number[] {
  const outcome = dispatchCommand(rig, body);
  if (typeof outcome === 'boolean') return [outcome ? REPLY_OK : REPLY_REFUSED];
  return [...body, ...outcome];
}
