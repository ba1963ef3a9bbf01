import type { CoreServices } from '../createCoreServices';
import { getLocatorCenter } from '../geo/locator';
import { LookupCache } from './LookupCache';

export class Lookup {
  private readonly cache: LookupCache;

  constructor(dependencies: Pick<CoreServices, 'platform' | 'storage' | 'taskRunner'>) {
    this.cache = new LookupCache(dependencies);
  }

  /** Remembers a grid that call sent on the air. */
  learnGrid(call: string, grid: string): void {
    // The FT8 sign-off RR73 is also a valid locator.
    if (grid !== 'RR73' && getLocatorCenter(grid)) this.cache.addDetails(call, { grid }, 'decode');
  }
}
