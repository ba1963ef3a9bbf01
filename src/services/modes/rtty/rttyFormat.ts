export interface RttyFormat {
  baud: number;
  shiftHz: number;
  /** Mark is the lower audio tone. */
  isReversed: boolean;
}

export const DEFAULT_RTTY_FORMAT: RttyFormat = { baud: 45.45, shiftHz: 170, isReversed: false };
export const RTTY_BAUD_RATES = [45.45, 50, 75, 100];
export const RTTY_SHIFTS_HZ = [85, 170, 200, 425, 450, 850];
export const DATA_BIT_COUNT = 5;

/** Returns the distance from the centre to the mark tone. The space tone is opposite. */
export function getMarkOffsetHz({ shiftHz, isReversed }: RttyFormat): number {
  return isReversed ? -shiftHz / 2 : shiftHz / 2;
}
