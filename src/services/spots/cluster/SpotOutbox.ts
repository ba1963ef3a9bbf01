import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { findBand } from '../../bandPlan/bands';
import { Emitter } from '../../common/Emitter';
import { isCallsign } from '../../common/formFields';
import type { Clock } from '../../platform/Clock';
import { parseFrequencyHz } from '../../radio/parseFrequency';
import type { ClusterClient } from './ClusterClient';

/** A node stamps a spot when it arrives, so an older one would mislead everyone. */
export const MAX_QUEUE_MINUTES = 5;
const MAX_QUEUE_AGE_MS = MAX_QUEUE_MINUTES * 60_000;
const MAX_COMMENT_LENGTH = 30;
/** The bands from here upwards are reached with a transverter, and are not in the band table. */
const MIN_TRANSVERTER_FREQUENCY_HZ = 3_300_000_000;
const REPLY_TIMEOUT_MS = 15_000;
const REJECTION_PATTERN =
  /^(Sorry\b|Need a callsign|Frequency .* not in band|The callsign or freq)/i;

/** Also removes the backslash and the semicolon, which a node may read as command separators. */
function sanitizeArgument(text: string): string {
  return text.replace(/([^!-~]|[\\;])+/g, ' ').trim();
}

function isAmateurFrequency(frequencyHz: number): boolean {
  return findBand(frequencyHz) !== undefined || frequencyHz >= MIN_TRANSVERTER_FREQUENCY_HZ;
}

export function formatKilohertz(frequencyHz: number): string {
  return (frequencyHz / 1_000).toFixed(1);
}

export const outgoingSpotFormSchema = z
  .object({
    call: z.string().trim().toUpperCase().refine(isCallsign, 'Enter a callsign, like K1ABC.'),
    kilohertz: z
      .string()
      .transform((text) => parseFrequencyHz(text, 1_000) ?? 0)
      .refine(isAmateurFrequency, 'Enter kHz in an amateur band, like 14025.5.'),
    comment: z
      .string()
      .overwrite(sanitizeArgument)
      .max(MAX_COMMENT_LENGTH, `Nodes show up to ${MAX_COMMENT_LENGTH} characters.`),
  })
  .transform(({ call, kilohertz, comment }) => ({ call, freqHz: kilohertz, comment }));

export type OutgoingSpot = z.output<typeof outgoingSpotFormSchema>;

export interface QueuedSpot extends OutgoingSpot {
  /** Epoch time, which keeps running while the phone sleeps. */
  queuedAtMs: number;
}

export interface SpotOutcome {
  type: 'sent' | 'queued' | 'rejected' | 'expired' | 'disconnected';
  call: string;
  /** The node's reason for a rejection. */
  reply?: string;
}

/** Sends the operator's spots, and holds them while the connection is being restored. */
export class SpotOutbox {
  readonly store = createStore<readonly QueuedSpot[]>(() => []);
  private readonly outcomeEmitter = new Emitter<SpotOutcome>();
  readonly onOutcome = this.outcomeEmitter.subscribe;
  private lastSent?: { call: string; atMs: number };

  constructor(
    private readonly cluster: ClusterClient,
    private readonly clock: Clock,
  ) {
    cluster.store.subscribe(() => this.processQueue());
    cluster.onMessage((line) => this.handleMessage(line));
  }

  sendSpot(spot: OutgoingSpot): void {
    const queuedSpot = { ...spot, queuedAtMs: this.clock.getEpochMs() };
    this.cancelSpot(spot.call);
    this.store.setState([...this.store.getState(), queuedSpot], true);
    this.processQueue();
    if (!this.store.getState().includes(queuedSpot)) return;
    this.clock.setTimeout(() => this.finishSpot(queuedSpot, 'expired'), MAX_QUEUE_AGE_MS);
    this.outcomeEmitter.emit({ type: 'queued', call: spot.call });
  }

  cancelSpot(call: string): void {
    const remainingSpots = this.store.getState().filter((spot) => spot.call !== call);
    this.store.setState(remainingSpots, true);
  }

  private processQueue(): void {
    const { status } = this.cluster.store.getState();
    for (const spot of this.store.getState()) {
      const isStale = this.clock.getEpochMs() - spot.queuedAtMs >= MAX_QUEUE_AGE_MS;
      if (isStale) this.finishSpot(spot, 'expired');
      else if (status === 'disconnected') this.finishSpot(spot, 'disconnected');
      else if (status === 'connected') this.writeSpot(spot);
    }
  }

  private writeSpot(spot: QueuedSpot): void {
    const { call, freqHz, comment } = spot;
    const kilohertz = formatKilohertz(freqHz);
    this.cluster.sendCommand(`DX ${kilohertz} ${sanitizeArgument(`${call} ${comment}`)}`);
    this.lastSent = { call, atMs: this.clock.getMonotonicMs() };
    this.finishSpot(spot, 'sent');
  }

  private finishSpot(spot: QueuedSpot, type: SpotOutcome['type']): void {
    if (!this.store.getState().includes(spot)) return;
    this.cancelSpot(spot.call);
    this.outcomeEmitter.emit({ type, call: spot.call });
  }

  private handleMessage(line: string): void {
    const { lastSent } = this;
    if (!lastSent || this.clock.getMonotonicMs() - lastSent.atMs > REPLY_TIMEOUT_MS) return;
    if (REJECTION_PATTERN.test(line)) {
      this.outcomeEmitter.emit({ type: 'rejected', call: lastSent.call, reply: line });
    }
  }
}
