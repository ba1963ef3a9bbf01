import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { z } from 'zod';
import { createId } from '../common/createId';
import { Emitter } from '../common/Emitter';
import type { CoreServices } from '../createCoreServices';
import { Throttle } from '../scheduling/Throttle';
import type { PersistentStore } from '../storage/Storage';
import { CallPatternIndex } from './CallPatternIndex';
import type { Spot } from './Spot';

const REPEAT_INTERVAL_MS = minutesToMilliseconds(10);
const BATCH_INTERVAL_MS = 3_000;
const STORAGE_KEY = 'alerts';

const alertSchema = z.object({
  id: z.string(),
  callPattern: z.string().min(1),
  enabled: z.boolean(),
  lastHitAt: z.iso.datetime().optional(),
  lastHitCall: z.string().optional(),
});

export type Alert = z.infer<typeof alertSchema>;

type AlertChanges = Partial<Pick<Alert, 'callPattern' | 'enabled'>>;

export const alertFormSchema = z.object({
  callPattern: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/[A-Z0-9]/, 'Enter a callsign or part of one, like K1*.')
    .regex(/^[A-Z0-9/*]*$/, 'Use only letters, digits, / and *.')
    .max(16, 'Use up to 16 characters.'),
});

/** A last hit belongs to the pattern that it matched. */
function applyChanges(alert: Alert, changes: AlertChanges): Alert {
  const { id, callPattern, enabled } = { ...alert, ...changes };
  return callPattern === alert.callPattern ? { ...alert, enabled } : { id, callPattern, enabled };
}

/** The operator's callsign alerts. Every edit throws StorageError when it cannot be saved. */
export class Alerts {
  readonly store: PersistentStore<readonly Alert[]>;
  private readonly hitEmitter = new Emitter<readonly Spot[]>();
  /** Gives the spots that fired since the last batch, oldest first. */
  readonly onHits = this.hitEmitter.subscribe;
  private readonly patternsEmitter = new Emitter();
  readonly onPatternsChange = this.patternsEmitter.subscribe;
  /** By call and band. */
  private readonly hitTimesMs = new Map<string, number>();
  private readonly batchThrottle: Throttle;
  private pendingHits: Spot[] = [];
  private patternIndex?: CallPatternIndex;

  constructor(private readonly dependencies: Pick<CoreServices, 'platform' | 'storage'>) {
    const { platform, storage } = dependencies;
    this.store = storage.openList({ key: STORAGE_KEY, recordSchema: alertSchema });
    this.batchThrottle = new Throttle(platform.clock, BATCH_INTERVAL_MS, () => this.publishHits());
  }

  addAlert(callPattern: string): void {
    const alert = { id: createId(this.dependencies.platform.random), callPattern, enabled: true };
    this.saveAlerts([alert, ...this.store.getState()]);
  }

  updateAlert(id: string, changes: AlertChanges): void {
    const alerts = this.store.getState();
    this.saveAlerts(
      alerts.map((alert) => (alert.id === id ? applyChanges(alert, changes) : alert)),
    );
  }

  deleteAlert(id: string): void {
    this.saveAlerts(this.store.getState().filter((alert) => alert.id !== id));
  }

  hasPattern(callPattern: string): boolean {
    return this.store.getState().some((alert) => alert.callPattern === callPattern);
  }

  /** Returns the pattern of an enabled alert that call matches. */
  findPattern(call: string): string | undefined {
    return this.getPatternIndex().findMatches(call)[0];
  }

  /** Fires for spot, unless its call has fired on its band within the repeat interval. */
  reportMatch(spot: Spot): void {
    const nowMs = this.dependencies.platform.clock.getEpochMs();
    const key = `${spot.call} ${spot.band}`;
    const isRepeat = nowMs - (this.hitTimesMs.get(key) ?? -Infinity) < REPEAT_INTERVAL_MS;
    // A node repeats its older spots after every login.
    if (isRepeat || nowMs - spot.at >= REPEAT_INTERVAL_MS) return;
    this.hitTimesMs.set(key, nowMs);
    this.pendingHits.push(spot);
    this.batchThrottle.requestRun();
  }

  private getPatternIndex(): CallPatternIndex {
    return (this.patternIndex ??= new CallPatternIndex(
      this.store.getState().flatMap(({ enabled, callPattern }) => (enabled ? callPattern : [])),
    ));
  }

  private saveAlerts(alerts: readonly Alert[]): void {
    this.store.save(alerts);
    this.patternIndex = undefined;
    this.patternsEmitter.emit();
  }

  private publishHits(): void {
    const hits = this.pendingHits.sort((first, second) => first.at - second.at);
    this.pendingHits = [];
    const nowMs = this.dependencies.platform.clock.getEpochMs();
    this.hitTimesMs.forEach((hitTimeMs, key) => {
      if (nowMs - hitTimeMs >= REPEAT_INTERVAL_MS) this.hitTimesMs.delete(key);
    });
    this.saveLastHits(hits);
    this.hitEmitter.emit(hits);
  }

  private saveLastHits(hits: readonly Spot[]): void {
    const hitsByPattern = new Map<string, Spot>();
    for (const hit of hits) {
      const patterns = this.getPatternIndex().findMatches(hit.call);
      for (const pattern of patterns) hitsByPattern.set(pattern, hit);
    }
    const alerts = this.store.getState().map((alert) => {
      const hit = hitsByPattern.get(alert.callPattern);
      if (!hit) return alert;
      return { ...alert, lastHitAt: new Date(hit.at).toISOString(), lastHitCall: hit.call };
    });
    this.dependencies.storage.reportWriteFailure(STORAGE_KEY, () => this.store.save(alerts));
  }
}
