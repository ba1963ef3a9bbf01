import { CodedError } from '../common/CodedError';
import { createId } from '../common/createId';
import type { CoreServices } from '../createCoreServices';
import type { PersistentStore } from '../storage/Storage';
import { type ChannelDraft, type MemoryChannel, memoryChannelSchema } from './MemoryChannel';
import { type Slot, SlotAllocator } from './SlotAllocator';

/** The list is stored as one value, so its length bounds the time of each change. */
export const MAX_CHANNEL_COUNT = 5_000;

export class MemoryError extends CodedError<'slotTaken' | 'groupExists' | 'memoriesFull'> {}

/** The saved channels. They live in the app, so every radio shares them. Writes throw StorageError. */
export class Memories {
  private openedStore?: PersistentStore<readonly MemoryChannel[]>;

  constructor(
    private readonly dependencies: Pick<CoreServices, 'connection' | 'platform' | 'storage'>,
  ) {
    // Loading a long list holds the thread, so it happens before any audio plays.
    dependencies.connection.onLinkChange((link) => link === 'connecting' && this.openStore());
  }

  get store(): PersistentStore<readonly MemoryChannel[]> {
    return this.openStore();
  }

  findChannelAt({ group, number }: Slot): MemoryChannel | undefined {
    return this.store.getState().find((item) => item.group === group && item.number === number);
  }

  findFreeSlot(group: string): Slot {
    const allocator = new SlotAllocator();
    this.store.getState().forEach((channel) => allocator.reserveSlot(channel));
    return allocator.allocateSlot(group);
  }

  hasGroup(group: string): boolean {
    return this.store.getState().some((channel) => channel.group === group);
  }

  /** Adds a channel, or replaces the one with channelId. Throws MemoryError. */
  saveChannel(draft: ChannelDraft, channelId?: string): void {
    const occupant = this.findChannelAt(draft);
    if (occupant && occupant.id !== channelId) {
      throw new MemoryError(
        'slotTaken',
        `number ${draft.number} of group ${draft.group} is in use`,
      );
    }
    const channel = { ...draft, id: channelId ?? createId(this.dependencies.platform.random) };
    if (!channelId) return this.addChannels([channel]);
    this.store.save(this.store.getState().map((item) => (item.id === channelId ? channel : item)));
  }

  /** Adds all of channels or, beyond MAX_CHANNEL_COUNT, none. Their slots must be free. */
  addChannels(channels: readonly MemoryChannel[]): void {
    this.checkCapacity(channels.length);
    this.store.save([...this.store.getState(), ...channels]);
  }

  /** Throws MemoryError unless addedCount further channels fit. */
  checkCapacity(addedCount: number): void {
    const channelCount = this.store.getState().length + addedCount;
    if (channelCount > MAX_CHANNEL_COUNT) {
      throw new MemoryError(
        'memoriesFull',
        `channelCount ${channelCount} exceeds ${MAX_CHANNEL_COUNT}`,
      );
    }
  }

  deleteChannel(channelId: string): void {
    this.store.save(this.store.getState().filter(({ id }) => id !== channelId));
  }

  /** Throws MemoryError when another group is named newName. */
  renameGroup(group: string, newName: string): void {
    if (newName !== group && this.hasGroup(newName)) {
      throw new MemoryError('groupExists', `group ${newName} already exists`);
    }
    this.store.save(
      this.store
        .getState()
        .map((item) => (item.group === group ? { ...item, group: newName } : item)),
    );
  }

  deleteGroup(group: string): void {
    this.store.save(this.store.getState().filter((channel) => channel.group !== group));
  }

  deleteAllChannels(): void {
    this.store.save([]);
  }

  private openStore(): PersistentStore<readonly MemoryChannel[]> {
    this.openedStore ??= this.dependencies.storage.openList({
      key: 'memories',
      recordSchema: memoryChannelSchema,
    });
    return this.openedStore;
  }
}
