import { createStore } from 'zustand/vanilla';
import type { Speaker } from '../audio/Speaker';
import type { CancelTimer, Clock } from '../platform/Clock';
import { NO_TRAFFIC, type TrafficCounters } from '../transport/RadioTransport';
import type { RadioConnection } from './RadioConnection';

const SAMPLE_INTERVAL_MS = 1_000;
export const LINK_SAMPLE_COUNT = 60;
const SAMPLES_PER_HOUR = 3_600_000 / SAMPLE_INTERVAL_MS;

export interface LinkStatistics {
  /** One per second of the last minute, oldest first; undefined where the radio was silent. */
  roundTripsMs: readonly (number | undefined)[];
  audioDelayMs: number;
  /** Of the last minute. Each is undefined when it has nothing to divide by. */
  lossPercent?: number;
  recoveredPercent?: number;
  bytesPerHour?: number;
  /** Since the operator connected. */
  dropoutCount: number;
  byteCount: number;
}

const INITIAL_STATISTICS: LinkStatistics = {
  roundTripsMs: [],
  audioDelayMs: 0,
  dropoutCount: 0,
  byteCount: 0,
};

function getPercent(part: number, whole: number): number | undefined {
  return whole === 0 ? undefined : Math.min(100, (100 * part) / whole);
}

function subtractTraffic(later: TrafficCounters, earlier: TrafficCounters): TrafficCounters {
  return {
    byteCount: later.byteCount - earlier.byteCount,
    expectedPacketCount: later.expectedPacketCount - earlier.expectedPacketCount,
    missedPacketCount: later.missedPacketCount - earlier.missedPacketCount,
    recoveredPacketCount: later.recoveredPacketCount - earlier.recoveredPacketCount,
  };
}

/** Samples the quality of the link once a second, across reconnections. */
export class LinkMonitor {
  readonly store = createStore(() => INITIAL_STATISTICS);
  /** The traffic of each second of the last minute. */
  private samples: TrafficCounters[] = [];
  private previous?: { source?: TrafficCounters; totals: TrafficCounters };
  private cancelSampling?: CancelTimer;

  constructor(
    clock: Clock,
    private readonly connection: RadioConnection,
    private readonly speaker: Speaker,
  ) {
    connection.onLinkChange((link, previousLink) => {
      if (link === 'idle') this.cancelSampling?.();
      if (link !== 'connected' || previousLink !== 'connecting') return;
      this.samples = [];
      this.store.setState(INITIAL_STATISTICS, true);
      this.cancelSampling = clock.setInterval(() => this.takeSample(), SAMPLE_INTERVAL_MS);
    });
  }

  private takeSample(): void {
    const { link, isUnstable, roundTripMs } = this.connection.store.getState();
    const { roundTripsMs, byteCount } = this.store.getState();
    const { delayMs, dropoutCount } = this.speaker.statistics;
    const sample = this.readTraffic();
    const samples = [...this.samples, sample].slice(-LINK_SAMPLE_COUNT);
    const getSum = (name: keyof TrafficCounters): number =>
      samples.reduce((sum, counters) => sum + counters[name], 0);
    const currentMs = link === 'connected' && !isUnstable ? roundTripMs : undefined;
    this.samples = samples;
    this.store.setState({
      roundTripsMs: [...roundTripsMs, currentMs].slice(-LINK_SAMPLE_COUNT),
      audioDelayMs: delayMs,
      lossPercent: getPercent(getSum('missedPacketCount'), getSum('expectedPacketCount')),
      recoveredPercent: getPercent(getSum('recoveredPacketCount'), getSum('missedPacketCount')),
      bytesPerHour: (SAMPLES_PER_HOUR * getSum('byteCount')) / samples.length,
      dropoutCount,
      byteCount: byteCount + sample.byteCount,
    });
  }

  /** Returns the traffic since the last call. A new transport counts from zero. */
  private readTraffic(): TrafficCounters {
    const { previous } = this;
    const source = this.connection.traffic;
    const totals = { ...NO_TRAFFIC, ...source };
    this.previous = { source, totals };
    return previous && previous.source === source
      ? subtractTraffic(totals, previous.totals)
      : totals;
  }
}
