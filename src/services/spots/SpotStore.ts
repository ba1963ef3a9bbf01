import { createStore } from 'zustand/vanilla';
import { findBand } from '../bandPlan/bands';
import type { CoreServices } from '../createCoreServices';
import { Throttle } from '../scheduling/Throttle';
import { getRegion } from '../settings/settings';
import type { Spot, SpotReport } from './Spot';
import { inferMode } from './spotModes';

const MAX_SPOT_COUNT = 1_000;
const PUBLISH_INTERVAL_MS = 1_000;

/** The recent spots from every source, newest first. Changes are published in batches. */
export class SpotStore {
  readonly store = createStore<readonly Spot[]>(() => []);
  private readonly spotsById = new Map<string, Spot>();
  private readonly publishThrottle: Throttle;

  constructor(private readonly dependencies: Pick<CoreServices, 'platform' | 'settings'>) {
    const { clock } = dependencies.platform;
    this.publishThrottle = new Throttle(clock, PUBLISH_INTERVAL_MS, () => this.publishSpots());
  }

  addSpot(report: SpotReport): void {
    const band = findBand(report.freqHz)?.name;
    const mode = report.mode ?? inferMode(report, getRegion(this.dependencies.settings.getState()));
    const id = `${report.source} ${report.call} ${band} ${mode}`;
    this.spotsById.set(id, { ...report, id, band, mode });
    this.publishThrottle.requestRun();
  }

  private publishSpots(): void {
    const spots = Array.from(this.spotsById.values()).sort((first, second) => second.at - first.at);
    for (const { id } of spots.splice(MAX_SPOT_COUNT)) this.spotsById.delete(id);
    this.store.setState(spots, true);
  }
}
