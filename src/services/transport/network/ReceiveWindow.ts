import type { CancelTimer, Clock } from '../../platform/Clock';
import type { TrafficCounters } from '../RadioTransport';
import { getSequenceDelta, wrapSequence } from './packets';

/** Android can swap adjacent datagrams, so a gap is never requested at once. */
const MIN_REQUEST_DELAY_MS = 3;
const MIN_RECOVERY_TIMEOUT_MS = 400;
/** A longer gap is skipped instead of requested. */
const MAX_GAP_LENGTH = 50;
/** A packet further behind than this means that the sender restarted its counter. */
const MAX_LATENESS = 256;

export interface ReceiveOptions {
  /** When false, a packet is delivered as it arrives, and does not wait for missing ones. */
  isOrdered: boolean;
  /** The sender's first sequence number, if it is known. The first packets can then be recovered. */
  firstSequence?: number;
}

interface ReceiveWindowDependencies extends ReceiveOptions {
  clock: Clock;
  traffic: TrafficCounters;
  getRoundTripMs(): number;
  /** An index is a sequence number that does not wrap or restart. */
  deliverPacket(datagram: Uint8Array, index: number): void;
  requestRetransmit(sequence: number): void;
}

interface MissingPacket {
  hasBeenRequested: boolean;
  cancelTimer: CancelTimer;
}

/** Drops duplicates among the tracked packets of one stream, and requests the missing ones. */
export class ReceiveWindow {
  /** The sequence number and the index that follow the newest packet. */
  private endSequence?: number;
  private endIndex = 0;
  private readonly missingPackets = new Map<number, MissingPacket>();
  private readonly heldPackets = new Map<number, Uint8Array>();
  private nextOrderedIndex = 0;
  private isOrdered: boolean;

  constructor(private readonly dependencies: ReceiveWindowDependencies) {
    this.isOrdered = dependencies.isOrdered;
  }

  addPacket(sequence: number, datagram: Uint8Array): void {
    const { firstSequence = sequence, traffic } = this.dependencies;
    this.endSequence ??= Math.min(sequence, firstSequence);
    const delta = getSequenceDelta(sequence, this.endSequence);
    if (delta < 0 && delta >= -MAX_LATENESS) {
      return this.addLatePacket(datagram, this.endIndex + delta);
    }

    const gapLength = Math.max(delta, 0);
    const index = this.endIndex + gapLength;
    if (delta < 0 || gapLength > MAX_GAP_LENGTH) {
      this.clear();
      this.nextOrderedIndex = index;
      traffic.missedPacketCount += gapLength;
    } else {
      for (let offset = 0; offset < gapLength; offset++) {
        this.startRequesting(this.endIndex + offset, wrapSequence(this.endSequence + offset));
      }
    }
    traffic.expectedPacketCount += gapLength + 1;
    this.endIndex = index + 1;
    this.endSequence = wrapSequence(sequence + 1);
    this.acceptPacket(datagram, index);
  }

  /** Gives up the packets that are missing now, and delivers all later ones in order. */
  enableOrdering(): void {
    this.clear();
    this.isOrdered = true;
    this.nextOrderedIndex = this.endIndex;
  }

  clear(): void {
    this.missingPackets.forEach(({ cancelTimer }) => cancelTimer());
    this.missingPackets.clear();
    this.heldPackets.clear();
  }

  /**
   * Waits a quarter of a round trip for a packet that is merely late, then doubles the delay after
   * each request. The second request leaves before the first can be answered, which trades a
   * duplicate for a shorter jitter buffer.
   */
  private startRequesting(index: number, sequence: number): void {
    const { clock, getRoundTripMs, requestRetransmit, traffic } = this.dependencies;
    const deadlineMs =
      clock.getMonotonicMs() + Math.max(MIN_RECOVERY_TIMEOUT_MS, 3 * getRoundTripMs());
    let delayMs = Math.max(MIN_REQUEST_DELAY_MS, getRoundTripMs() / 4);

    const sendRequest = (): void => {
      if (!packet.hasBeenRequested) {
        traffic.missedPacketCount++;
      } else if (clock.getMonotonicMs() >= deadlineMs) {
        this.missingPackets.delete(index);
        return this.deliverHeldPackets();
      }
      packet.hasBeenRequested = true;
      requestRetransmit(sequence);
      delayMs *= 2;
      packet.cancelTimer = clock.setTimeout(sendRequest, delayMs);
    };
    const packet = { hasBeenRequested: false, cancelTimer: clock.setTimeout(sendRequest, delayMs) };
    this.missingPackets.set(index, packet);
  }

  private addLatePacket(datagram: Uint8Array, index: number): void {
    const packet = this.missingPackets.get(index);
    if (!packet) return;
    packet.cancelTimer();
    this.missingPackets.delete(index);
    if (packet.hasBeenRequested) this.dependencies.traffic.recoveredPacketCount++;
    this.acceptPacket(datagram, index);
  }

  private acceptPacket(datagram: Uint8Array, index: number): void {
    if (!this.isOrdered) return this.dependencies.deliverPacket(datagram, index);
    this.heldPackets.set(index, datagram);
    this.deliverHeldPackets();
  }

  private deliverHeldPackets(): void {
    while (this.heldPackets.size > 0 && !this.missingPackets.has(this.nextOrderedIndex)) {
      const index = this.nextOrderedIndex++;
      const datagram = this.heldPackets.get(index);
      this.heldPackets.delete(index);
      if (datagram) this.dependencies.deliverPacket(datagram, index);
    }
  }
}
