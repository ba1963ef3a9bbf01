/** Looser than the rule for the operator's own call: logs hold calls like RAEM and listeners like F-12345. */
const LOGGED_CALL_PATTERN = /^(?=.*[A-Z])[A-Z0-9][A-Z0-9/-]{2,23}$/;

export function isLoggableCall(call: string): boolean {
  return LOGGED_CALL_PATTERN.test(call);
}

/** "jo62QM" becomes "JO62qm". */
export function normalizeLocator(locator: string): string {
  return locator.slice(0, 4).toUpperCase() + locator.slice(4).toLowerCase();
}

/** 14074000 becomes "14.074", and 7100000 becomes "7.100". */
export function formatMegahertz(frequencyHz: number): string {
  return (frequencyHz / 1e6).toFixed(6).replace(/0{1,3}$/, '');
}
