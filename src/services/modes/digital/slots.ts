import type { FtxMode } from '../ftx/ftxModes';

/** The two stations of a QSO take opposite slots. An even slot starts at each full minute. */
export type SlotParity = 'even' | 'odd';

export function getSlotIndex(mode: FtxMode, epochMs: number): number {
  return Math.floor(epochMs / mode.slotMs);
}

export function getSlotParity(slotIndex: number): SlotParity {
  return slotIndex % 2 === 0 ? 'even' : 'odd';
}

/** Returns the time from epochMs to the start of the next slot with parity. */
export function getDelayUntilSlotMs(mode: FtxMode, parity: SlotParity, epochMs: number): number {
  const slotIndex = getSlotIndex(mode, epochMs);
  return (slotIndex + (getSlotParity(slotIndex) === parity ? 2 : 1)) * mode.slotMs - epochMs;
}
