import type { FrequencyRange } from '../common/numbers';

/** Icom's name for each mode, and its CI-V code. */
export const MODE_CODES = {
  LSB: 0x00,
  USB: 0x01,
  AM: 0x02,
  CW: 0x03,
  RTTY: 0x04,
  FM: 0x05,
  WFM: 0x06,
  'CW-R': 0x07,
  'RTTY-R': 0x08,
  'S-AM(D)': 0x11,
  PSK: 0x12,
  'PSK-R': 0x13,
  'S-AM(L)': 0x14,
  'S-AM(U)': 0x15,
  P25: 0x16,
  DV: 0x17,
  dPMR: 0x18,
  'NXDN-VN': 0x19,
  'NXDN-N': 0x20,
  DCR: 0x21,
  DD: 0x22,
} as const;

export type RadioMode = keyof typeof MODE_CODES;
export const RADIO_MODES = Object.keys(MODE_CODES) as RadioMode[];

export interface ModeSetting {
  name: RadioMode;
  isData: boolean;
  /** 1 to 3. */
  filterNumber: number;
}

const VOICE_MODES: readonly RadioMode[] = ['LSB', 'USB', 'AM', 'FM', 'DV'];
const DATA_CAPABLE_MODES: readonly RadioMode[] = ['LSB', 'USB', 'AM', 'FM'];
const REPEATER_MODES: readonly RadioMode[] = ['FM', 'DV', 'DD'];
const FM_FILTER_WIDTHS_HZ = [15_000, 10_000, 7_000];
const WIDE_FM_WIDTH_HZ = 200_000;
/** An SSB filter is centred this far from the suppressed carrier. */
const SIDEBAND_CENTER_HZ = 1_500;

function createSteps(firstHz: number, stepHz: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => firstHz + index * stepHz);
}

const NARROW_WIDTHS_HZ = [...createSteps(50, 50, 10), ...createSteps(600, 100, 31)];
const RTTY_WIDTHS_HZ = NARROW_WIDTHS_HZ.slice(0, 32);
const AM_WIDTHS_HZ = createSteps(200, 200, 50);

const FILTER_WIDTHS_HZ: Partial<Record<RadioMode, readonly number[]>> = {
  LSB: NARROW_WIDTHS_HZ,
  USB: NARROW_WIDTHS_HZ,
  CW: NARROW_WIDTHS_HZ,
  'CW-R': NARROW_WIDTHS_HZ,
  PSK: NARROW_WIDTHS_HZ,
  'PSK-R': NARROW_WIDTHS_HZ,
  RTTY: RTTY_WIDTHS_HZ,
  'RTTY-R': RTTY_WIDTHS_HZ,
  AM: AM_WIDTHS_HZ,
  'S-AM(D)': AM_WIDTHS_HZ,
  'S-AM(L)': AM_WIDTHS_HZ,
  'S-AM(U)': AM_WIDTHS_HZ,
};

export function isVoiceMode(mode: RadioMode): boolean {
  return VOICE_MODES.includes(mode);
}

export function isDataCapableMode(mode: RadioMode): boolean {
  return DATA_CAPABLE_MODES.includes(mode);
}

export function isRepeaterMode(mode: RadioMode): boolean {
  return REPEATER_MODES.includes(mode);
}

/** Returns the share of the rated power that the power control reaches: a quarter in AM. */
export function getCarrierPowerRatio(mode: RadioMode): number {
  return mode === 'AM' ? 0.25 : 1;
}

/** Returns the selectable widths by CI-V width index; empty for a mode with fixed filters. */
export function getFilterWidthsHz(mode: RadioMode): readonly number[] {
  return FILTER_WIDTHS_HZ[mode] ?? [];
}

export function getFilterWidthHz(mode: ModeSetting, widthIndex: number): number {
  const widthsHz = getFilterWidthsHz(mode.name);
  if (widthsHz.length > 0) return widthsHz[Math.min(widthIndex, widthsHz.length - 1)];
  return mode.name === 'WFM' ? WIDE_FM_WIDTH_HZ : FM_FILTER_WIDTHS_HZ[mode.filterNumber - 1];
}

/** Returns the passband as offsets from the dial frequency. */
export function getPassband(mode: RadioMode, widthHz: number): FrequencyRange {
  const sidebandCenterHz = Math.max(SIDEBAND_CENTER_HZ, widthHz / 2);
  let centerHz = 0;
  if (mode === 'USB') centerHz = sidebandCenterHz;
  if (mode === 'LSB') centerHz = -sidebandCenterHz;
  return { lowerHz: centerHz - widthHz / 2, upperHz: centerHz + widthHz / 2 };
}
