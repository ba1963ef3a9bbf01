import type { CancelTimer, Clock } from '../../platform/Clock';
import { getSequenceDelta, wrapSequence } from './packets';

/** Android can swap adjacent datagrams, so a gap is not requested at once. */
const REORDER_DELAY_MS = 5;
const REQUEST_INTERVAL_MS = 100;
const MAX_REQUEST_COUNT = 4;
/** A longer gap is skipped instead of requested. */
const MAX_GAP_LENGTH = 50;
/** A packet further behind than this means that the sender restarted its counter. */
const MAX_LATENESS = 256;

interface ReceiveWindowOptions {
  clock: Clock;
  /** Called once per sequence number, in order, with undefined for a packet that was lost. */
  deliverPacket(datagram: Uint8Array | undefined): void;
  requestRetransmit(sequence: number): void;
}

/** Orders the tracked packets of one stream, drops duplicates and requests missing packets. */
export class ReceiveWindow {
  // An index is a sequence number that does not wrap.
  private nextIndex?: number;
  private endIndex = 0;
  private readonly settledPackets = new Map<number, Uint8Array | undefined>();
  private readonly requestTimers = new Map<number, CancelTimer>();

  constructor(private readonly options: ReceiveWindowOptions) {}

  addPacket(sequence: number, datagram: Uint8Array): void {
    const index = this.endIndex + getSequenceDelta(sequence, this.endIndex);
    const isInWindow =
      index <= this.endIndex + MAX_GAP_LENGTH && index >= this.endIndex - MAX_LATENESS;
    if (this.nextIndex === undefined || !isInWindow) {
      this.clear();
      this.nextIndex = this.endIndex = index;
    }
    if (index < this.nextIndex) return;

    for (let missingIndex = this.endIndex; missingIndex < index; missingIndex++) {
      this.scheduleRequest(missingIndex, 0);
    }
    this.endIndex = Math.max(this.endIndex, index + 1);
    this.settlePacket(index, datagram);
  }

  clear(): void {
    this.requestTimers.forEach((cancelTimer) => cancelTimer());
    this.requestTimers.clear();
    this.settledPackets.clear();
  }

  private scheduleRequest(index: number, requestCount: number): void {
    const sendRequest = (): void => {
      if (requestCount === MAX_REQUEST_COUNT) return this.settlePacket(index, undefined);
      this.options.requestRetransmit(wrapSequence(index));
      this.scheduleRequest(index, requestCount + 1);
    };
    const delayMs = requestCount === 0 ? REORDER_DELAY_MS : REQUEST_INTERVAL_MS;
    this.requestTimers.set(index, this.options.clock.setTimeout(sendRequest, delayMs));
  }

  private settlePacket(index: number, datagram: Uint8Array | undefined): void {
    this.requestTimers.get(index)?.();
    this.requestTimers.delete(index);
    this.settledPackets.set(index, datagram);
    while (this.nextIndex !== undefined && this.settledPackets.has(this.nextIndex)) {
      const nextDatagram = this.settledPackets.get(this.nextIndex);
      this.settledPackets.delete(this.nextIndex++);
      this.options.deliverPacket(nextDatagram);
    }
  }
}
