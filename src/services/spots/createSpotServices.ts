import { waitForState } from '../common/stores';
import type { CoreServices } from '../createCoreServices';
import type { LogbookServices } from '../logbook/createLogbookServices';
import { Lookup } from '../lookup/Lookup';
import { Globe } from '../map/Globe';
import type { PreferenceStore } from '../storage/Storage';
import { createAlertNotifications } from './alertNotifications';
import { Alerts } from './Alerts';
import { ClusterClient } from './cluster/ClusterClient';
import { SpotOutbox } from './cluster/SpotOutbox';
import type { Spot } from './Spot';
import { openSpotFilter, type SpotFilter } from './spotFilter';
import { SpotStore } from './SpotStore';

export interface SpotServices {
  alerts: Alerts;
  cluster: ClusterClient;
  globe: Globe;
  lookup: Lookup;
  spotFilter: PreferenceStore<SpotFilter>;
  spotOutbox: SpotOutbox;
  spots: SpotStore;
}

export function createSpotServices(
  dependencies: Pick<
    CoreServices,
    'platform' | 'settings' | 'storage' | 'taskRunner' | 'transmit'
  > &
    Pick<LogbookServices, 'logbook'>,
): SpotServices {
  const { platform, storage, taskRunner, transmit } = dependencies;
  const alerts = new Alerts(dependencies);
  const spots = new SpotStore({ ...dependencies, alerts });
  const cluster = new ClusterClient({ platform, storage, spots });
  const lookup = new Lookup(dependencies);

  const waitUntilReceiving = (): Promise<void> =>
    waitForState(transmit.store, ({ owner }) => owner === undefined);

  const showNotifications = async (hits: readonly Spot[]): Promise<void> => {
    // The microphone would put the notification's sound on the air.
    await waitUntilReceiving();
    for (const notification of createAlertNotifications(hits)) {
      platform.notifications.showNotification(notification);
    }
  };
  alerts.onHits((hits) => void showNotifications(hits));

  return {
    alerts,
    cluster,
    globe: new Globe(platform.clock, taskRunner, waitUntilReceiving),
    lookup,
    spotFilter: openSpotFilter(storage),
    spotOutbox: new SpotOutbox(cluster, platform.clock),
    spots,
  };
}
