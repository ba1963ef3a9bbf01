import { MAX_CHANNEL_NUMBER, MAX_GROUP_LENGTH, truncateText } from './MemoryChannel';

export interface Slot {
  group: string;
  number: number;
}

/** Returns the slot at slotIndex, counted through group and then "group (2)", "group (3)". */
function getSlotAt(group: string, slotIndex: number): Slot {
  const groupIndex = Math.floor(slotIndex / MAX_CHANNEL_NUMBER);
  const suffix = groupIndex === 0 ? '' : ` (${groupIndex + 1})`;
  return {
    group: truncateText(group, MAX_GROUP_LENGTH - suffix.length) + suffix,
    number: (slotIndex % MAX_CHANNEL_NUMBER) + 1,
  };
}

/** Hands out channel numbers that are not in use. */
export class SlotAllocator {
  private readonly usedKeys = new Set<string>();
  private readonly nextIndexByGroup = new Map<string, number>();

  /** Marks slot as used. Returns false when its number is invalid or already in use. */
  reserveSlot({ group, number }: Slot): boolean {
    const key = `${number} ${group}`;
    const isValid = Number.isInteger(number) && number >= 1 && number <= MAX_CHANNEL_NUMBER;
    if (!isValid || this.usedKeys.has(key)) return false;
    this.usedKeys.add(key);
    return true;
  }

  /** Reserves the lowest free number of group, or of a further group when that is full. */
  allocateSlot(group: string): Slot {
    let slotIndex = this.nextIndexByGroup.get(group) ?? 0;
    let slot = getSlotAt(group, slotIndex);
    while (!this.reserveSlot(slot)) slot = getSlotAt(group, ++slotIndex);
    this.nextIndexByGroup.set(group, slotIndex + 1);
    return slot;
  }
}
