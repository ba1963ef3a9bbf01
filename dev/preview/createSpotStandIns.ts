import type { Services } from '../../src/services/createServices';
import type { SimulatedPlatform } from '../simulation/createSimulatedPlatform';
import { FAKE_CALLBOOK_LOGIN, FakeCallbooks } from '../spots/FakeCallbooks';
import {
  FAKE_NODE_ENDPOINT,
  type FakeClusterNode,
  installFakeClusterNode,
} from '../spots/FakeClusterNode';
import { SAMPLE_STATIONS } from '../spots/sampleStations';

const SPOT_INTERVAL_MS = 20_000;
const HISTORY_SPACING_MINUTES = 1.4;

export interface SpotStandIns {
  fakeCallbooks: FakeCallbooks;
  fakeClusterNode: FakeClusterNode;
}

/** Starts the callbooks, and a node that spots the sample stations in turn. */
export async function createSpotStandIns(platform: SimulatedPlatform): Promise<SpotStandIns> {
  const fakeClusterNode = await installFakeClusterNode(platform);
  const stations = [...SAMPLE_STATIONS].reverse();
  stations.forEach((station, index) => {
    const ageMinutes = (stations.length - 1 - index) * HISTORY_SPACING_MINUTES;
    fakeClusterNode.announceSpot({ ...station, ageMinutes });
  });
  let spotCount = 0;
  platform.clock.setInterval(
    () => fakeClusterNode.announceSpot(stations[spotCount++ % stations.length]),
    SPOT_INTERVAL_MS,
  );
  return { fakeCallbooks: new FakeCallbooks(platform.internet), fakeClusterNode };
}

/** Chooses the fake node, without connecting, and signs in to the fake QRZ. */
export async function addSampleSpotAccounts({
  cluster,
  getStation,
  lookup,
}: Services): Promise<void> {
  await cluster.selectNode({ ...FAKE_NODE_ENDPOINT, login: getStation().callsign, password: '' });
  await lookup.account.signIn({ callbookName: 'QRZ', ...FAKE_CALLBOOK_LOGIN });
}
