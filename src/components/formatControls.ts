import { formatDtcsCode, type ToneSetting } from '../services/controls/tones';
import { formatHertz } from './format';

/** Formats an offset with its sign: "+120 Hz", "−600 kHz". */
export function formatShift(shiftHz: number): string {
  if (shiftHz === 0) return formatHertz(0);
  return `${shiftHz < 0 ? '−' : '+'}${formatHertz(Math.abs(shiftHz))}`;
}

/** Returns undefined when the tone is off. */
export function formatTone({ toneMode, toneHz, dtcs }: ToneSetting): string | undefined {
  if (toneMode === 'off') return undefined;
  if (toneMode === 'dtcs') return dtcs && `DTCS ${formatDtcsCode(dtcs.code)}`;
  return `${toneMode === 'tone' ? 'Tone' : 'TSQL'} ${toneHz?.toFixed(1)}`;
}

export function formatPercent(percent: number): string {
  return `${percent}%`;
}

export function formatVolts(volts: number): string {
  return volts > 0 ? `${volts.toFixed(1)} V` : '–';
}
