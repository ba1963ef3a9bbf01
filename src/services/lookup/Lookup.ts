import { parseCallsign } from '@ham2k/lib-callsigns';
import type { CoreServices } from '../createCoreServices';
import { type Coordinates, getLocatorCenter } from '../geo/locator';
import type { LogbookServices } from '../logbook/createLogbookServices';
import type { Qso } from '../logbook/Qso';
import { CALLBOOK_NAMES } from './callbooks';
import { type Country, findCountry } from './countries';
import { LookupAccount } from './LookupAccount';
import { LookupCache, type LookupRecord } from './LookupCache';
import { LookupError, type StationDetails } from './LookupProvider';

export interface LookupResult {
  call: string;
  /** Absent when call is not found. */
  record?: LookupRecord;
  /** Why no callbook could answer. record is then from the cache. */
  problem?: 'offline' | LookupError['code'];
  prefixCountry?: Country;
  /** From record, or else the centre of prefixCountry. */
  position?: Coordinates;
  isPositionApproximate: boolean;
}

type LookupDependencies = Pick<CoreServices, 'platform' | 'storage' | 'taskRunner'> &
  Pick<LogbookServices, 'logbook'>;

function getBaseCall(call: string): string {
  return parseCallsign(call).baseCall ?? call;
}

function getRecordPosition({ lat, lon, grid = '' }: StationDetails): Coordinates | undefined {
  if (lat === undefined || lon === undefined) return getLocatorCenter(grid);
  return { latitude: lat, longitude: lon };
}

/** Finds out who and where a station is. Every call is in upper case. */
export class Lookup {
  readonly account: LookupAccount;
  private readonly cache: LookupCache;

  constructor(private readonly dependencies: LookupDependencies) {
    this.account = new LookupAccount(dependencies);
    this.cache = new LookupCache(dependencies);
    dependencies.logbook.onQsoLogged((qso) => this.learnQso(qso));
  }

  /** Remembers a grid that call sent on the air. */
  learnGrid(call: string, grid: string): void {
    // The FT8 sign-off RR73 is also a valid locator.
    if (grid !== 'RR73' && getLocatorCenter(grid)) this.cache.addDetails(call, { grid }, 'decode');
  }

  /** Asks the callbook if the operator has an account, and falls back to the cache. Never rejects. */
  async lookUpCall(call: string): Promise<LookupResult> {
    const problem = await this.refreshRecord(getBaseCall(call));
    const source = this.findRecord(call)?.source;
    if (!CALLBOOK_NAMES.some((name) => name === source)) await this.learnFromLog(call);
    return { ...this.getCachedResult(call), problem };
  }

  getCachedResult(call: string): LookupResult {
    const record = this.findRecord(call);
    const prefixCountry = findCountry(call);
    const recordPosition = record && getRecordPosition(record);
    const position = recordPosition ?? prefixCountry;
    return { call, record, prefixCountry, position, isPositionApproximate: !recordPosition };
  }

  private learnQso({ call, name, grid, state, country }: Qso): void {
    if (name || grid || state) this.cache.addDetails(call, { name, grid, state, country }, 'log');
  }

  /** Imported and edited QSOs are learned on demand. A decoded grid is newer than theirs. */
  private async learnFromLog(call: string): Promise<void> {
    const history = await this.dependencies.logbook.getCallHistory(call).catch(() => undefined);
    const isGridDecoded = this.cache.getRecord(call)?.isGridDecoded;
    for (const qso of history?.recentQsos.reverse() ?? []) {
      this.learnQso(isGridDecoded ? { ...qso, grid: undefined } : qso);
    }
  }

  private findRecord(call: string): LookupRecord | undefined {
    const baseCall = getBaseCall(call);
    const record = this.cache.getRecord(call);
    const homeRecord = this.cache.getRecord(baseCall);
    if (!homeRecord) return record;
    const { name, source, fetchedAt } = homeRecord;
    if (record) return { ...record, name: record.name ?? name };
    const isAbroad = findCountry(call) !== findCountry(baseCall);
    return isAbroad ? { call, name, source, fetchedAt } : homeRecord;
  }

  private async refreshRecord(call: string): Promise<LookupResult['problem']> {
    if (!this.dependencies.platform.networkStatus.getState().isOnline) return 'offline';
    const { callbookName } = this.account.store.getState();
    if (!callbookName) return undefined;
    try {
      const provider = await this.account.getProvider();
      const details = await provider.lookup(call);
      if (details) this.cache.addDetails(call, details, callbookName);
      return undefined;
    } catch (error) {
      return error instanceof LookupError ? error.code : 'unavailable';
    }
  }
}
