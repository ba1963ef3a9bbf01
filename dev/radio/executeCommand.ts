import { encodeBcd } from '../../src/services/civ/bcd';
import { FREQUENCY_CODEC } from '../../src/services/civ/codecs';
import { REPLY_OK, REPLY_REFUSED } from '../../src/services/civ/frames';
import { hasPrefix } from '../../src/services/common/bytes';
import { type CommandOutcome, parseHex } from './Registers';
import type { Rig } from './Rig';
import { TRANSMIT_COMMANDS } from './transmitCommands';
import { type CommandHandlers, VFO_COMMANDS } from './vfoCommands';

const NOISE_METER_LEVEL = 28;
const METER_LEVELS_PER_DB = 120 / 54;

/** Returns the S-meter's level, from 0 to 255. */
export function getSignalMeterLevel(signalLevelDb: number): number {
  return Math.min(255, Math.round(NOISE_METER_LEVEL + METER_LEVELS_PER_DB * signalLevelDb));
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
  '15 02': (rig) => encodeBcd(getSignalMeterLevel(rig.signalLevelDb), 2),
  '19 00': (rig) => [rig.model.civAddress],
  '27 15 00': accessScopeSpan,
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

/** Executes the body of a CI-V frame and returns the body of the reply. */
export function executeCommand(rig: Rig, body: Uint8Array): number[] {
  const handlers = rig.model.transmitter ? TRANSCEIVER_HANDLERS : RECEIVER_HANDLERS;
  const handler = handlers.find(({ prefix }) => hasPrefix(body, prefix));
  const outcome = handler
    ? handler.handle(rig, body.subarray(handler.prefix.length))
    : rig.registers.handleCommand(body);
  if (typeof outcome === 'boolean') return [outcome ? REPLY_OK : REPLY_REFUSED];
  return [...body, ...outcome];
}
