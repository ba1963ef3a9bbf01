import { decodeBcd } from '../../src/services/civ/bcd';
import { hasPrefix } from '../../src/services/common/bytes';

export function parseHex(text: string): number[] {
  return (text.match(/[0-9a-f]{2}/gi) ?? []).map((pair) => parseInt(pair, 16));
}

/** The data of the reply to a read, or whether a write was accepted. */
export type CommandOutcome = readonly number[] | boolean;

export interface RegisterDefinition {
  /** Hexadecimal bytes, as printed in Icom's guides. */
  command: string;
  /** The number that the BCD digits spell. */
  initialValue: number;
  byteCount: 1 | 2 | 3;
  isAllowed(value: number): boolean;
}

/** The settings of the fake radio that are one BCD number behind one command. */
export class Registers {
  private readonly registers: (RegisterDefinition & { prefix: number[]; value: number })[];

  constructor(definitions: readonly RegisterDefinition[]) {
    this.registers = definitions.map((definition) => ({
      ...definition,
      prefix: parseHex(definition.command),
      value: definition.initialValue,
    }));
  }

  getValue(command: string): number {
    return this.getRegister(command).value;
  }

  setValue(command: string, value: number): void {
    this.getRegister(command).value = value;
  }

  hasCommand(body: Uint8Array): boolean {
    return this.registers.some(({ prefix }) => hasPrefix(body, prefix));
  }

  /** Returns the bytes that follow body in the reply, or whether the write was accepted. */
  handleCommand(body: Uint8Array): CommandOutcome {
    const register = this.registers.find(({ prefix }) => hasPrefix(body, prefix));
    if (!register) return false;
    const data = body.subarray(register.prefix.length);
    if (data.length === 0)
      return parseHex(String(register.value).padStart(2 * register.byteCount, '0'));
    const value = decodeBcd(data);
    if (data.length !== register.byteCount || value === undefined || !register.isAllowed(value))
      return false;
    register.value = value;
    return true;
  }

  private getRegister(command: string): { value: number } {
    const register = this.registers.find((candidate) => candidate.command === command);
    if (!register) throw new RangeError(`The fake radio has no register for command ${command}`);
    return register;
  }
}
