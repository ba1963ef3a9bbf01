/** Negated, because Hermes allocates a result for every match, which triples the cost of a test. */
const INVALID_CALL_PATTERN = /^(?!(?:\d[\d/-]*)?[A-Z][A-Z\d/-]*$)/;

/** Looser than the rule for the operator's own call: logs hold calls like RAEM and listeners like F-12345. */
export function isLoggableCall(call: string): boolean {
  return call.length >= 3 && call.length <= 24 && !INVALID_CALL_PATTERN.test(call);
}

/** "jo62QM" becomes "JO62qm". */
export function normalizeLocator(locator: string): string {
  if (locator.length <= 4) return locator.toUpperCase();
  return locator.slice(0, 4).toUpperCase() + locator.slice(4).toLowerCase();
}

/** 14074000 becomes "14.074", and 7100000 becomes "7.100". */
export function formatMegahertz(frequencyHz: number): string {
  return (frequencyHz / 1e6).toFixed(6).replace(/0{1,3}$/, '');
}
