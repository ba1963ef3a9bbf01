import type { Clock } from '../../platform/Clock';
import type { FrameRole } from '../RadioTransport';

/** A divisor of 65536, so that a sequence number keeps its index across the wraparound. */
const CAPACITY = 512;

interface Entry {
  sequence: number;
  datagram: Uint8Array;
  role?: FrameRole;
  expiresAtMs: number;
}

/** The most recent tracked datagrams of one stream, for answering retransmit requests. */
export class SendHistory {
  private entries: (Entry | undefined)[] = new Array(CAPACITY);

  /** Only a release outlives maxAgeMs, so that no stale command or audio follows an outage. */
  constructor(
    private readonly clock: Clock,
    private readonly maxAgeMs: number,
  ) {}

  add(sequence: number, datagram: Uint8Array, role?: FrameRole): void {
    // A peer that executes commands in arrival order would stay keyed after a late PTT-on.
    if (role === 'release') {
      this.entries = this.entries.map((entry) => (entry?.role === 'key' ? undefined : entry));
    }
    const expiresAtMs = role === 'release' ? Infinity : this.clock.getMonotonicMs() + this.maxAgeMs;
    this.entries[sequence % CAPACITY] = { sequence, datagram, role, expiresAtMs };
  }

  find(sequence: number): Uint8Array | undefined {
    const entry = this.entries[sequence % CAPACITY];
    const isValid = entry?.sequence === sequence && entry.expiresAtMs > this.clock.getMonotonicMs();
    return isValid ? entry.datagram : undefined;
  }
}
