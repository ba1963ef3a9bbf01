import type { CivClient } from '../civ/CivClient';
import { COMMAND } from '../civ/commands';
import { hasPrefix } from '../common/bytes';
import { watchStore } from '../common/stores';
import type { CancelTimer, Clock } from '../platform/Clock';
import {
  DEPENDENCIES,
  getPollIntervalMs,
  getPriorityMeter,
  PARAMETER_NAMES,
  TRANSMIT_METERS,
} from './pollSchedule';
import type { RadioConnection } from './RadioConnection';
import type { RadioParameters } from './RadioParameters';
import { INITIAL_RADIO_STATE, type ParameterName } from './RadioState';

const IDLE_DELAY_MS = 40;
const MAX_BATCH_LENGTH = 12;
/** One refusal may be the late reply to another command. */
const MAX_REFUSAL_COUNT = 2;

/**
 * Keeps RadioParameters current. The radio announces only frequency and mode changes, so the rest
 * is polled, one read at a time: a slow link lowers the rate and never builds a backlog. Only the
 * parameters that a connection or another change has invalidated are read in batches.
 */
export class RadioPoller {
  private readonly lastPolledAtMs = new Map<ParameterName, number>();
  /** The parameters whose latest poll gave no value. */
  private readonly failedNames = new Set<ParameterName>();
  /** Incremented to end the running loop. */
  private loopId = 0;
  private cancelDelay?: CancelTimer;

  constructor(
    private readonly clock: Clock,
    private readonly parameters: RadioParameters,
  ) {}

  followConnection(connection: RadioConnection, civ: CivClient): void {
    connection.onLinkChange((link) => {
      this.loopId++;
      this.cancelDelay?.();
      this.lastPolledAtMs.clear();
      this.failedNames.clear();
      if (link === 'connected') void this.pollDueParameters(this.loopId);
      else this.resetMeters([...TRANSMIT_METERS, 'signalDb', 'supplyVolts']);
    });
    // A broadcast names neither the VFO nor the data mode, so it only prompts a read.
    civ.onBroadcast((body) => {
      if (hasPrefix(body, COMMAND.frequencyChanged)) {
        this.invalidateAnnounced(['frequencyHz', 'frequencyBHz', 'frequencySubHz']);
      }
      if (hasPrefix(body, COMMAND.modeChanged))
        this.invalidateAnnounced(['mode', 'modeB', 'modeSub']);
    });
    const { store } = this.parameters;
    for (const [selectValue, names] of DEPENDENCIES) {
      // What the radio refuses in one mode or band, it may offer in the next.
      watchStore(store, selectValue, () =>
        this.invalidate([...names, ...PARAMETER_NAMES.filter((name) => this.isRefused(name))]),
      );
    }
    watchStore(
      store,
      (state) => state.isTransmitting,
      () => this.resetMeters(TRANSMIT_METERS),
    );
  }

  private invalidate(names: readonly ParameterName[]): void {
    for (const name of names) this.lastPolledAtMs.delete(name);
  }

  /** A change of selection would redirect the dial that someone is turning at the radio. */
  private invalidateAnnounced(names: readonly ParameterName[]): void {
    this.invalidate(names.filter((name) => !this.parameters.requiresSelection(name)));
  }

  private resetMeters(names: readonly ParameterName[]): void {
    for (const name of names) this.parameters.applyReportedValue(name, INITIAL_RADIO_STATE[name]);
  }

  private isRefused(name: ParameterName): boolean {
    return this.parameters.getRefusalCount(name) >= MAX_REFUSAL_COUNT;
  }

  private async pollDueParameters(loopId: number): Promise<void> {
    for (let names = this.findNextBatch([]); names.length > 0; names = this.findNextBatch(names)) {
      await Promise.all(names.map((name) => this.pollParameter(name)));
      if (loopId !== this.loopId) return;
    }
    this.cancelDelay = this.clock.setTimeout(
      () => void this.pollDueParameters(loopId),
      IDLE_DELAY_MS,
    );
  }

  private async pollParameter(name: ParameterName): Promise<void> {
    const { frequencyHz, isTransmitting } = this.parameters.store.getState();
    const isFirstAttempt = !this.lastPolledAtMs.has(name) && !this.failedNames.has(name);
    this.lastPolledAtMs.set(name, this.clock.getMonotonicMs());
    // The SWR must not wait for a dragged slider, nor the first frequency for the scope's set-up.
    const isUrgent = isTransmitting || frequencyHz === 0;
    const value = await this.parameters.read(name, { isPoll: !isUrgent });
    if (value === undefined) this.failedNames.add(name);
    else this.failedNames.delete(name);
    if (value === undefined && isFirstAttempt) this.invalidate([name]);
  }

  private findNextBatch(previousNames: readonly ParameterName[]): ParameterName[] {
    const meter = getPriorityMeter(this.parameters.store.getState());
    const invalidatedNames = PARAMETER_NAMES.filter(
      (name) => name !== meter.name && !this.lastPolledAtMs.has(name) && this.getIntervalMs(name),
    );
    const meterAgeMs = this.getAgeMs(meter.name, this.clock.getMonotonicMs());
    const dueMeters =
      meterAgeMs > meter.maxAgeMs && this.isPollable(meter.name) ? [meter.name] : [];
    if (invalidatedNames.length > 0) {
      return [...dueMeters, ...invalidatedNames].slice(0, MAX_BATCH_LENGTH);
    }
    if (dueMeters.length > 0 && !previousNames.includes(meter.name)) return dueMeters;
    const mostOverdue = this.findMostOverdue();
    return mostOverdue ? [mostOverdue] : [];
  }

  /** Compares age relative to the interval, so that every parameter keeps its share of the link. */
  private findMostOverdue(): ParameterName | undefined {
    const nowMs = this.clock.getMonotonicMs();
    let mostOverdue: ParameterName | undefined;
    let maxRelativeAge = 1;
    for (const name of PARAMETER_NAMES) {
      const intervalMs = this.getIntervalMs(name);
      if (!intervalMs) continue;
      const relativeAge = this.getAgeMs(name, nowMs) / intervalMs;
      if (relativeAge <= maxRelativeAge || !this.isPollable(name)) continue;
      mostOverdue = name;
      maxRelativeAge = relativeAge;
    }
    return mostOverdue;
  }

  /** Returns undefined for a parameter that is not polled now. */
  private getIntervalMs(name: ParameterName): number | undefined {
    const { parameters } = this;
    return parameters.hasParameter(name)
      ? getPollIntervalMs(name, parameters.store.getState())
      : undefined;
  }

  private getAgeMs(name: ParameterName, nowMs: number): number {
    return nowMs - (this.lastPolledAtMs.get(name) ?? -Infinity);
  }

  /** A refused parameter, or one of the unselected receiver, is read once per invalidation. */
  private isPollable(name: ParameterName): boolean {
    if (!this.lastPolledAtMs.has(name)) return true;
    if (this.isRefused(name)) return false;
    return this.failedNames.has(name) || !this.parameters.requiresSelection(name);
  }
}
