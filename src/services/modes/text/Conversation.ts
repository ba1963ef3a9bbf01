import { createStore } from 'zustand/vanilla';
import type { Clock } from '../../platform/Clock';

const MAX_ENTRY_COUNT = 100;
/** A longer entry ends at the next space, so that each new character redraws little text. */
const SOFT_ENTRY_LENGTH = 400;
const MAX_ENTRY_LENGTH = 500;

export type SendStatus = 'queued' | 'sending' | 'sent' | 'stopped';

/** One transmission, by either station. */
export interface ConversationEntry {
  id: number;
  startEpochMs: number;
  text: string;
  /** Absent for received text. */
  sendStatus?: SendStatus;
  /** How much of text has gone on the air. */
  sentLength?: number;
}

export interface ConversationState {
  /** Oldest first. */
  entries: readonly ConversationEntry[];
  /** The entry that received text is being added to. */
  receivingId?: number;
  /** The text in the send box. */
  draft: string;
}

/** The latest received and sent text of one mode family. It is not stored. */
export class Conversation {
  readonly store = createStore<ConversationState>(() => ({ entries: [], draft: '' }));
  private nextId = 1;

  constructor(private readonly clock: Clock) {}

  addReceivedText(addedText: string): void {
    const { entries, receivingId } = this.store.getState();
    const entry = entries.find(({ id }) => id === receivingId);
    const text = `${entry?.text ?? ''}${addedText}`.replace(/[\r\n]+/g, '\n').trimStart();
    if (entry) this.updateEntry(entry.id, { text });
    else if (text !== '') this.store.setState({ receivingId: this.addEntry({ text }) });
    const maxLength = /\s$/.test(text) ? SOFT_ENTRY_LENGTH : MAX_ENTRY_LENGTH;
    if (text.length >= maxLength) this.endReception();
  }

  /** Further received text starts a new entry. */
  endReception(): void {
    if (this.store.getState().receivingId) this.store.setState({ receivingId: undefined });
  }

  /** Returns the id of the new entry. */
  addEntry(content: Omit<ConversationEntry, 'id' | 'startEpochMs'>): number {
    const entry = { ...content, id: this.nextId++, startEpochMs: this.clock.getEpochMs() };
    this.store.setState(({ entries }) => ({
      entries: [...entries, entry].slice(-MAX_ENTRY_COUNT),
    }));
    return entry.id;
  }

  updateEntry(id: number, changes: Partial<ConversationEntry>): void {
    this.store.setState(({ entries }) => ({
      entries: entries.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)),
    }));
  }

  setDraft(draft: string): void {
    this.store.setState({ draft });
  }

  appendToDraft(text: string): void {
    this.setDraft(`${this.store.getState().draft} ${text}`.trimStart());
  }

  /** Keeps the messages that are still to be sent. */
  clearEntries(): void {
    this.store.setState(({ entries }) => ({
      entries: entries.filter(
        ({ sendStatus }) => sendStatus === 'queued' || sendStatus === 'sending',
      ),
      receivingId: undefined,
    }));
  }
}
