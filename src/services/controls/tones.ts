import type { DtcsSetting, RadioState } from '../radio/RadioState';

export const TONE_MODES = ['off', 'tone', 'tsql', 'dtcs'] as const;
export type ToneMode = (typeof TONE_MODES)[number];

export interface ToneSetting {
  toneMode: ToneMode;
  /** Applies to "tone" and "tsql". */
  toneHz?: number;
  /** Applies to "dtcs". */
  dtcs?: DtcsSetting;
}

/** The switch of each tone mode. The radio keeps at most one of them on. */
export const TONE_SWITCHES = [
  { toneMode: 'tsql', name: 'isToneSquelchOn' },
  { toneMode: 'dtcs', name: 'isDtcsOn' },
  { toneMode: 'tone', name: 'isToneOn' },
] as const;

export const CTCSS_TONES_HZ = [
  67, 69.3, 71.9, 74.4, 77, 79.7, 82.5, 85.4, 88.5, 91.5, 94.8, 97.4, 100, 103.5, 107.2, 110.9,
  114.8, 118.8, 123, 127.3, 131.8, 136.5, 141.3, 146.2, 151.4, 156.7, 159.8, 162.2, 165.5, 167.9,
  171.3, 173.8, 177.3, 179.9, 183.5, 186.2, 189.9, 192.8, 196.6, 199.5, 203.5, 206.5, 210.7, 218.1,
  225.7, 229.1, 233.6, 241.8, 250.3, 254.1,
];

export const DTCS_CODES = [
  23, 25, 26, 31, 32, 36, 43, 47, 51, 53, 54, 65, 71, 72, 73, 74, 114, 115, 116, 122, 125, 131, 132,
  134, 143, 145, 152, 155, 156, 162, 165, 172, 174, 205, 212, 223, 225, 226, 243, 244, 245, 246,
  251, 252, 255, 261, 263, 265, 266, 271, 274, 306, 311, 315, 325, 331, 332, 343, 346, 351, 356,
  364, 365, 371, 411, 412, 413, 423, 431, 432, 445, 446, 452, 454, 455, 462, 464, 465, 466, 503,
  506, 516, 523, 526, 532, 546, 565, 606, 612, 624, 627, 631, 632, 654, 662, 664, 703, 712, 723,
  731, 732, 734, 743, 754,
];

export function formatDtcsCode(code: number): string {
  return String(code).padStart(3, '0');
}

/** Drops the values that the tone mode does not use. */
export function normalizeToneSetting({ toneMode, toneHz, dtcs }: ToneSetting): ToneSetting {
  if (toneMode === 'off') return { toneMode };
  return toneMode === 'dtcs' ? { toneMode, dtcs } : { toneMode, toneHz };
}

export function getToneSetting(state: RadioState): Required<ToneSetting> {
  const toneMode = TONE_SWITCHES.find(({ name }) => state[name])?.toneMode ?? 'off';
  const toneHz = toneMode === 'tsql' ? state.toneSquelchHz : state.toneHz;
  return { toneMode, toneHz, dtcs: state.dtcs };
}
