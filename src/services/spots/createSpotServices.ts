import type { CoreServices } from '../createCoreServices';
import { Lookup } from '../lookup/Lookup';
import { SpotStore } from './SpotStore';

export interface SpotServices {
  lookup: Lookup;
  spots: SpotStore;
}

export function createSpotServices(
  dependencies: Pick<CoreServices, 'platform' | 'settings' | 'storage' | 'taskRunner'>,
): SpotServices {
  return { lookup: new Lookup(dependencies), spots: new SpotStore(dependencies) };
}
