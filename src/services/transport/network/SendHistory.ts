import type { FrameRole } from '../RadioTransport';

/** A divisor of 65536, so that a sequence number keeps its index across the wraparound. */
const CAPACITY = 512;

interface Entry {
  sequence: number;
  datagram: Uint8Array;
  role?: FrameRole;
}

/** The most recent tracked datagrams of one stream, for answering retransmit requests. */
export class SendHistory {
  private entries: (Entry | undefined)[] = new Array(CAPACITY);

  add(sequence: number, datagram: Uint8Array, role?: FrameRole): void {
    // A peer that executes commands in arrival order would stay keyed after a late PTT-on.
    if (role === 'release') {
      this.entries = this.entries.map((entry) => (entry?.role === 'key' ? undefined : entry));
    }
    this.entries[sequence % CAPACITY] = { sequence, datagram, role };
  }

  find(sequence: number): Uint8Array | undefined {
    const entry = this.entries[sequence % CAPACITY];
    return entry?.sequence === sequence ? entry.datagram : undefined;
  }
}
