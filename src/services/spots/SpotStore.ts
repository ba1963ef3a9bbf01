import { createStore } from 'zustand/vanilla';
import { findBand } from '../bandPlan/bands';
import type { CoreServices } from '../createCoreServices';
import { Throttle } from '../scheduling/Throttle';
import { getRegion } from '../settings/settings';
import type { Alerts } from './Alerts';
import { createSpotId, type Spot, type SpotReport, spotReportSchema } from './Spot';
import { getModeGroup, inferMode } from './spotModes';

export const MAX_SPOT_COUNT = 1_000;
/** A decoder hears an active station again within minutes; the cluster reports it only once. */
const LIFETIMES_MS = { cluster: 30 * 60_000, ft8: 5 * 60_000, psk: 10 * 60_000 };
const PUBLISH_INTERVAL_MS = 1_000;
const EXPIRY_INTERVAL_MS = 15_000;
const MAX_SAVED_SPOT_COUNT = 100;
const STORAGE_KEY = 'spots';

interface SpotStoreDependencies extends Pick<CoreServices, 'platform' | 'settings' | 'storage'> {
  alerts: Alerts;
}

function isExpired({ at, source }: SpotReport, nowMs: number): boolean {
  return nowMs - at >= LIFETIMES_MS[source];
}

/** The recent spots from every source, newest first. Changes are published in batches. */
export class SpotStore {
  readonly store = createStore<readonly Spot[]>(() => []);
  private readonly spotsById = new Map<string, Spot>();
  /** The values of spotsById, oldest first. Sorting them for each batch is too slow on Hermes. */
  private sortedSpots: Spot[] = [];
  private readonly publishThrottle: Throttle;
  private readonly expiryThrottle: Throttle;

  constructor(private readonly dependencies: SpotStoreDependencies) {
    const { alerts, platform, storage } = dependencies;
    const { clock, lifecycle } = platform;
    this.publishThrottle = new Throttle(clock, PUBLISH_INTERVAL_MS, () => this.publishSpots());
    this.expiryThrottle = new Throttle(clock, EXPIRY_INTERVAL_MS, () => this.removeExpiredSpots());
    alerts.onPatternsChange(() => this.updateAlertPatterns());

    const savedSpots = storage.openList({ key: STORAGE_KEY, recordSchema: spotReportSchema });
    for (const report of savedSpots.getState()) this.mergeReport(report);
    lifecycle.onChange((state) => {
      if (state !== 'background' || this.spotsById.size === 0) return;
      const newestSpots = this.store.getState().slice(0, MAX_SAVED_SPOT_COUNT);
      storage.reportWriteFailure(STORAGE_KEY, () => savedSpots.save(newestSpots));
    });
  }

  /** Ignores a report that has expired or is older than the spot that it would replace. */
  addSpot(report: SpotReport): void {
    const spot = this.mergeReport(report);
    if (spot?.alertPattern) this.dependencies.alerts.reportMatch(spot);
  }

  findSpot(id: string): Spot | undefined {
    const spot = this.spotsById.get(id);
    const nowMs = this.dependencies.platform.clock.getEpochMs();
    return spot && !isExpired(spot, nowMs) ? spot : undefined;
  }

  private mergeReport(report: SpotReport): Spot | undefined {
    const { alerts, platform, settings } = this.dependencies;
    if (isExpired(report, platform.clock.getEpochMs())) return undefined;
    const band = findBand(report.freqHz)?.name;
    const mode = report.mode ?? inferMode(report, getRegion(settings.getState()));
    const id = createSpotId(report, band, getModeGroup(mode));
    const previous = this.spotsById.get(id);
    if (previous && previous.at > report.at) return undefined;

    const grid = report.grid ?? previous?.grid;
    const spot = { ...report, id, band, mode, grid, alertPattern: alerts.findPattern(report.call) };
    this.spotsById.set(id, spot);
    if (previous) this.sortedSpots.splice(this.sortedSpots.lastIndexOf(previous), 1);
    const insertionIndex = this.sortedSpots.findLastIndex(({ at }) => at < spot.at) + 1;
    this.sortedSpots.splice(insertionIndex, 0, spot);
    if (this.spotsById.size >= 2 * MAX_SPOT_COUNT) this.evictSpots();
    this.publishThrottle.requestRun();
    return spot;
  }

  private removeSpots(spots: readonly Spot[]): void {
    for (const { id } of spots) this.spotsById.delete(id);
    this.sortedSpots = this.sortedSpots.filter(({ id }) => this.spotsById.has(id));
  }

  /** Evicts the oldest spots above the limit. A flood of other spots does not evict an alert. */
  private evictSpots(): void {
    const excessCount = this.sortedSpots.length - MAX_SPOT_COUNT;
    if (excessCount <= 0) return;
    const evictionOrder = this.sortedSpots
      .filter(({ alertPattern }) => !alertPattern)
      .concat(this.sortedSpots.filter(({ alertPattern }) => alertPattern));
    this.removeSpots(evictionOrder.slice(0, excessCount));
  }

  private publishSpots(): void {
    this.evictSpots();
    this.store.setState(this.sortedSpots.slice().reverse(), true);
    this.expiryThrottle.requestRun();
  }

  private removeExpiredSpots(): void {
    const nowMs = this.dependencies.platform.clock.getEpochMs();
    const expiredSpots = this.sortedSpots.filter((spot) => isExpired(spot, nowMs));
    this.removeSpots(expiredSpots);
    if (expiredSpots.length > 0) this.publishThrottle.requestRun();
    if (this.spotsById.size > 0) this.expiryThrottle.requestRun();
  }

  private updateAlertPatterns(): void {
    this.sortedSpots.forEach((spot, index) => {
      const alertPattern = this.dependencies.alerts.findPattern(spot.call);
      if (alertPattern === spot.alertPattern) return;
      const updatedSpot = { ...spot, alertPattern };
      this.sortedSpots[index] = updatedSpot;
      this.spotsById.set(spot.id, updatedSpot);
      this.publishThrottle.requestRun();
    });
  }
}
