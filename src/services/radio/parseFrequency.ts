/**
 * Parses a typed frequency in the unit of unitHz. A comma or a point is the decimal separator, and
 * the display's own form, 14.225.000, is accepted too. Returns undefined for anything else.
 */
export function parseFrequencyHz(text: string, unitHz = 1_000_000): number | undefined {
  const trimmedText = text.trim();
  if (/^\d+([.,]\d{3}){2}$/.test(trimmedText)) return Number(trimmedText.replace(/[.,]/g, ''));
  if (!/^(\d+[.,]?\d*|[.,]\d+)$/.test(trimmedText)) return undefined;
  return Math.round(Number(trimmedText.replace(',', '.')) * unitHz);
}
