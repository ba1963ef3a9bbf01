import { parseInAlphabet } from './bitFields';

export const CALLSIGN_ALPHABET = ' 0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ/';
export const MAX_CALLSIGN_LENGTH = 11;
export const UNRESOLVED_CALLSIGN = '<...>';

const HASH_MULTIPLIER = 47_055_833_459n;
const FULL_HASH_WIDTH = 22;
const MAX_ENTRY_COUNT = 1_000;

export type HashWidth = 10 | 12 | 22;
export type CallsignRole = 'addressee' | 'sender';

export function hashCallsign(callsign: string, width: HashWidth): number {
  const value = parseInAlphabet(callsign.padEnd(MAX_CALLSIGN_LENGTH), CALLSIGN_ALPHABET);
  return Number(((value * HASH_MULTIPLIER) >> BigInt(64 - width)) % BigInt(1 << width));
}

/** The callsigns heard in full, for messages that carry only a hash. It outlives the slots. */
export class CallsignHashTable {
  /** 22-bit hashes by callsign, oldest first. */
  private readonly hashes = new Map<string, number>();
  private preferredCallsigns: Partial<Record<CallsignRole, string>> = {};

  addCallsign(callsign: string): void {
    const hash = this.hashes.get(callsign) ?? hashCallsign(callsign, FULL_HASH_WIDTH);
    this.hashes.delete(callsign);
    this.hashes.set(callsign, hash);
    if (this.hashes.size > MAX_ENTRY_COUNT) {
      const [oldestCallsign] = this.hashes.keys();
      this.hashes.delete(oldestCallsign);
    }
  }

  hasCallsign(callsign: string): boolean {
    return this.hashes.has(callsign);
  }

  /** Short hashes collide: these two win as addressee and as sender, and never expire. */
  setQsoCallsigns(ownCallsign?: string, partnerCallsign?: string): void {
    this.preferredCallsigns = { addressee: ownCallsign, sender: partnerCallsign };
  }

  /** Returns the callsign in angle brackets, or UNRESOLVED_CALLSIGN. */
  formatHash(hash: number, width: HashWidth, role: CallsignRole): string {
    const { addressee, sender } = this.preferredCallsigns;
    const [preferred, fallback] = role === 'sender' ? [sender, addressee] : [addressee, sender];
    if (preferred && hashCallsign(preferred, width) === hash) return `<${preferred}>`;
    let newest = fallback && hashCallsign(fallback, width) === hash ? fallback : undefined;
    this.hashes.forEach((fullHash, callsign) => {
      if (fullHash >> (FULL_HASH_WIDTH - width) === hash) newest = callsign;
    });
    return newest ? `<${newest}>` : UNRESOLVED_CALLSIGN;
  }
}
