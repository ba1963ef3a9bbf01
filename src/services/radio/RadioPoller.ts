import type { CivClient } from '../civ/CivClient';
import { COMMAND } from '../civ/commands';
import { hasPrefix } from '../common/bytes';
import { watchStore } from '../common/stores';
import type { CancelTimer, Clock } from '../platform/Clock';
import type { RadioConnection } from './RadioConnection';
import type { RadioParameters } from './RadioParameters';
import { INITIAL_RADIO_STATE, type ParameterName } from './RadioState';

const SETTING_INTERVAL_MS = 2_000;
const POLL_INTERVALS_MS: Partial<Record<ParameterName, number>> = {
  signalDb: 120,
  outputPowerPercent: 120,
  swr: 200,
  alcPercent: 250,
  isTransmitting: 400,
  frequencyHz: 1_000,
  mode: 1_000,
};
const TRANSMIT_METERS: readonly ParameterName[] = ['outputPowerPercent', 'swr', 'alcPercent'];
/** The radio keeps these per mode. */
const MODE_DEPENDENT_PARAMETERS: readonly ParameterName[] = ['filterWidthIndex', 'agcSpeed'];
const PARAMETER_NAMES = Object.keys(INITIAL_RADIO_STATE) as ParameterName[];
const IDLE_DELAY_MS = 40;

/**
 * Keeps RadioParameters current. The radio announces only frequency and mode changes, so the rest
 * is polled, one read at a time: a slow link lowers the rate and never builds a backlog.
 */
export class RadioPoller {
  private readonly lastPolledAtMs = new Map<ParameterName, number>();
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
      if (link === 'connected') void this.pollDueParameters(this.loopId);
    });
    // A broadcast names neither the VFO nor the data mode, so it only prompts a read.
    civ.onBroadcast((body) => {
      if (hasPrefix(body, COMMAND.frequencyChanged))
        this.invalidate(['frequencyHz', 'frequencyBHz']);
      if (hasPrefix(body, COMMAND.modeChanged)) this.invalidate(['mode', 'modeB']);
    });
    const { store } = this.parameters;
    watchStore(
      store,
      (state) => state.mode,
      () => this.invalidate(MODE_DEPENDENT_PARAMETERS),
    );
    watchStore(
      store,
      (state) => state.isTransmitting,
      () => this.resetTransmitMeters(),
    );
  }

  private invalidate(names: readonly ParameterName[]): void {
    for (const name of names) this.lastPolledAtMs.delete(name);
  }

  private resetTransmitMeters(): void {
    for (const name of TRANSMIT_METERS) {
      this.parameters.applyReportedValue(name, INITIAL_RADIO_STATE[name]);
    }
  }

  private async pollDueParameters(loopId: number): Promise<void> {
    for (let name = this.findMostOverdue(); name; name = this.findMostOverdue()) {
      this.lastPolledAtMs.set(name, this.clock.getMonotonicMs());
      await this.parameters.read(name, { isPoll: true });
      if (loopId !== this.loopId) return;
    }
    this.cancelDelay = this.clock.setTimeout(
      () => void this.pollDueParameters(loopId),
      IDLE_DELAY_MS,
    );
  }

  /** Compares age relative to the interval, so that meters keep their share of a slow link. */
  private findMostOverdue(): ParameterName | undefined {
    const nowMs = this.clock.getMonotonicMs();
    const { isTransmitting } = this.parameters.store.getState();
    let mostOverdue: ParameterName | undefined;
    let maxRelativeAge = 1;
    for (const name of PARAMETER_NAMES) {
      const ageMs = nowMs - (this.lastPolledAtMs.get(name) ?? -Infinity);
      const relativeAge = ageMs / (POLL_INTERVALS_MS[name] ?? SETTING_INTERVAL_MS);
      if (relativeAge <= maxRelativeAge || !this.parameters.hasParameter(name)) continue;
      if (isTransmitting ? name === 'signalDb' : TRANSMIT_METERS.includes(name)) continue;
      mostOverdue = name;
      maxRelativeAge = relativeAge;
    }
    return mostOverdue;
  }
}
