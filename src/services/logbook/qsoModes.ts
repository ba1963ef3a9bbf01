import type { QsoRecord } from './Qso';

type QsoMode = Pick<QsoRecord, 'mode' | 'submode'>;

/** The modes that forms offer. */
export const COMMON_MODE_NAMES = 'SSB CW FT8 FT4 RTTY PSK31 PSK63 QPSK31 FM AM DSTAR SSTV'.split(
  ' ',
);

/** ADIF submodes that programs and operators also write in place of the mode. */
const SUBMODES_BY_MODE = {
  CHIP: 'CHIP64 CHIP128',
  CW: 'PCW',
  DIGITALVOICE: 'C4FM DMR DSTAR FREEDV M17',
  DOMINO: 'DOMINOF',
  HELL: 'FMHELL HELL80 HFSK PSKHELL',
  JT4: 'JT4A JT4B JT4C JT4D JT4E JT4F JT4G',
  JT65: 'JT65A JT65B JT65C',
  MFSK: 'FST4 FST4W FT4 JS8 MFSK8 MFSK16 Q65',
  PAC: 'PAC2 PAC3',
  PAX: 'PAX2',
  PSK: 'FSK31 PSK10 PSK31 PSK63 PSK63F PSK125 PSKAM10 PSKAM31 PSKAM50 PSKFEC31 QPSK31 QPSK63 QPSK125',
  RTTY: 'ASCI',
  SSB: 'LSB USB',
  THRB: 'THRBX',
  TOR: 'AMTORFEC GTOR',
};
const MODES_BY_SUBMODE = new Map(
  Object.entries(SUBMODES_BY_MODE).flatMap(([mode, submodes]) =>
    submodes.split(' ').map((submode) => [submode, mode]),
  ),
);

/** ADIF's names for modes of the radio and of the app's modems. */
const ADIF_NAMES = new Map([
  ['BPSK31', 'PSK31'],
  ['BPSK63', 'PSK63'],
  ['CW-R', 'CW'],
  ['DD', 'DSTAR'],
  ['DV', 'DSTAR'],
  ['PSK-R', 'PSK'],
  ['RTTY-R', 'RTTY'],
  ['S-AM(D)', 'AM'],
  ['S-AM(L)', 'AM'],
  ['S-AM(U)', 'AM'],
  ['WFM', 'FM'],
]);

const VOICE_MODES = ['SSB', 'AM', 'FM', 'DIGITALVOICE'];
const DECIBEL_REPORT_PATTERN = /^(FT\d|FST4|JS8|JT\d|MSK144|Q65)/;

/** Returns the ADIF mode and submode for any usual name of a mode. */
export function resolveMode(modeName: string): QsoMode {
  const upperCaseName = modeName.toUpperCase();
  const adifName = ADIF_NAMES.get(upperCaseName) ?? upperCaseName;
  const parentMode = MODES_BY_SUBMODE.get(adifName);
  return { mode: parentMode ?? adifName, submode: parentMode && adifName };
}

/** Returns the name that operators use: "FT4" rather than "MFSK", but "SSB" rather than "USB". */
export function getModeName({ mode, submode }: QsoMode): string {
  return mode === 'SSB' ? mode : (submode ?? mode);
}

export function getDefaultReport(modeName: string): string {
  if (DECIBEL_REPORT_PATTERN.test(modeName)) return '-10';
  return VOICE_MODES.includes(resolveMode(modeName).mode) ? '59' : '599';
}
