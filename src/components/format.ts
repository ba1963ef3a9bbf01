import type { RadioModel } from '../services/radio/models';
import type { ModeSetting } from '../services/radio/radioModes';

// toLocaleString would build a native formatter on every call.
const INTEGER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

/** 14225000 becomes "14.225.000", as on the radio's display. */
export function formatFrequency(frequencyHz: number): string {
  const digits = String(Math.round(frequencyHz)).padStart(7, '0');
  return `${digits.slice(0, -6)}.${digits.slice(-6, -3)}.${digits.slice(-3)}`;
}

/** Formats a width, step or offset in the largest unit that fits: "500 Hz", "2.4 kHz". */
export function formatHertz(valueHz: number): string {
  if (Math.abs(valueHz) >= 1e6) return `${valueHz / 1e6} MHz`;
  return Math.abs(valueHz) >= 1e3 ? `${valueHz / 1e3} kHz` : `${valueHz} Hz`;
}

/** "20m" becomes "20 m". */
export function formatBandName(bandName: string): string {
  return bandName.replace(/[cm]?m$/, ' $&');
}

export function formatMode({ name, isData }: Pick<ModeSetting, 'name' | 'isData'>): string {
  return isData ? `${name}-D` : name;
}

/** signalDb is relative to S9. */
export function formatSignal(signalDb: number): string {
  const overS9Db = Math.round(signalDb / 10) * 10;
  return overS9Db > 0 ? `S9+${overS9Db}` : `S${Math.min(9, Math.round(9 + signalDb / 6))}`;
}

/** 168 becomes "2:48". */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Uses a true minus sign, and a plus sign above zero. */
export function formatSigned(value: number): string {
  if (value === 0) return '0';
  return value > 0 ? `+${value}` : `−${-value}`;
}

/** 12408 becomes "12,408". */
export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

/** Returns "1 QSO" or "12,408 QSOs". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function describeOutOfCoverage(model: RadioModel, frequencyHz: number): string {
  const toMegahertz = (valueHz: number): number => Math.round(valueHz / 1e4) / 100;
  const ranges = model.coverage.map(
    ({ lowerHz, upperHz }) => `${toMegahertz(lowerHz)}–${toMegahertz(upperHz)}`,
  );
  const rangeList = ranges.join(', ').replace(/, (?!.*,)/, ' and ');
  return `The ${model.name} can’t tune to ${frequencyHz / 1e6} MHz. It covers ${rangeList} MHz.`;
}
