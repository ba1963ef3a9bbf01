import { REPORT_CODES, RigctlError } from './RigctlError';

/** The names that Hamlib uses for a VFO. */
const VFO_NAMES = new Map<string, VfoName>([
  ['VFOA', 'VFOA'],
  ['Main', 'VFOA'],
  ['MainA', 'VFOA'],
  ['VFOB', 'VFOB'],
  ['Sub', 'VFOB'],
  ['MainB', 'VFOB'],
  ['currVFO', 'RX'],
  ['VFO', 'RX'],
  ['RX', 'RX'],
  ['TX', 'TX'],
]);

/** Each prefix asks for an extended response with this separator. */
const SEPARATORS: Partial<Record<string, string>> = { '+': '\n', ';': ';', '|': '|', ',': ',' };
const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d{1,2})?$/i;

export type VfoName = 'VFOA' | 'VFOB' | 'RX' | 'TX';
export type ReplyValue = string | number;

export interface CommandSyntax {
  longName: string;
  shortName?: string;
  /** Without the VFO, which may precede the arguments. */
  argumentCount?: number;
  /** The only argument is a VFO name, so no other VFO precedes it. */
  hasVfoValue?: boolean;
  /** The label of each value in an extended response. A command without values changes the radio. */
  valueLabels?: readonly string[];
  /** The exceptions to the rule that "RPRT 0" ends only extended and empty responses. */
  report?: 'always' | 'never';
}

export interface RigctlRequest<TCommand extends CommandSyntax = CommandSyntax> {
  /** Absent for an unknown command. */
  command?: TCommand;
  vfo: VfoName;
  args: string[];
  /** Set when the client asks for an extended response. */
  extended?: { header: string; separator: string };
}

/** Returns the requests on one line, which may hold several. An unknown command is the last. */
export function parseLine<TCommand extends CommandSyntax>(
  line: string,
  findCommand: (name: string) => TCommand | undefined,
): RigctlRequest<TCommand>[] {
  const tokens: string[] = line.match(/\S+/g) ?? [];
  const requests: RigctlRequest<TCommand>[] = [];
  for (let token = tokens.shift(); token && !token.startsWith('#'); token = tokens.shift()) {
    const separator = SEPARATORS[token[0]];
    const command = findCommand(token.slice(separator ? 1 : 0).replace(/^\\/, ''));
    if (!command) return [...requests, { vfo: 'RX', args: [] }];

    const { longName, argumentCount = 0, hasVfoValue } = command;
    const vfo = hasVfoValue ? undefined : VFO_NAMES.get(tokens[0]);
    const vfoTokens = tokens.splice(0, vfo ? 1 : 0);
    const args = tokens.splice(0, argumentCount);
    const extended = separator
      ? { header: [`${longName}:`, ...vfoTokens, ...args].join(' '), separator }
      : undefined;
    requests.push({ command, vfo: vfo ?? 'RX', args, extended });
  }
  return requests;
}

function joinFields({ extended }: RigctlRequest, fields: readonly ReplyValue[]): string {
  return `${extended ? [extended.header, ...fields].join(extended.separator) : fields.join('\n')}\n`;
}

export function formatReply(request: RigctlRequest, values: readonly ReplyValue[]): string {
  const { command, extended } = request;
  const fields = values.map((value, index) => {
    const label = extended && command?.valueLabels?.[index];
    return label ? `${label}: ${value}` : value;
  });
  if (command?.report === 'never') return `${fields.join('\n')}\n`;
  const hasReport = extended || values.length === 0 || command?.report === 'always';
  return joinFields(request, hasReport ? [...fields, 'RPRT 0'] : fields);
}

export function formatError(request: RigctlRequest, code: RigctlError['code']): string {
  return joinFields(request, [`RPRT ${REPORT_CODES[code]}`]);
}

export function parseVfo(text: string): VfoName {
  const vfo = VFO_NAMES.get(text);
  if (!vfo) throw new RigctlError('invalidParameter', `${text} is not a VFO name`);
  return vfo;
}

export function parseNumber(text: string, minimum = -Infinity, maximum = Infinity): number {
  // Hamlib prints numbers with the decimal separator of the client's locale.
  const decimalText = text.replace(',', '.');
  const value = DECIMAL_PATTERN.test(decimalText) ? Number(decimalText) : NaN;
  if (value >= minimum && value <= maximum) return value;
  throw new RigctlError(
    'invalidParameter',
    `${text} is not a number from ${minimum} to ${maximum}`,
  );
}

export function parseInteger(text: string, minimum?: number, maximum?: number): number {
  const value = parseNumber(text, minimum, maximum);
  if (Number.isInteger(value)) return value;
  throw new RigctlError('invalidParameter', `${text} is not an integer`);
}

export function parseSwitch(text: string): boolean {
  return parseInteger(text, 0, 1) === 1;
}
