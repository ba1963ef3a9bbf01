import { createStation } from '../../../dev/simulation/station';
import { FAKE_NODE_ENDPOINT, installFakeClusterNode } from '../../../dev/spots/FakeClusterNode';

export const NODE_FORM = { ...FAKE_NODE_ENDPOINT, login: 'DL1XYZ', password: '' };
/** Longer than the batching of spots and of alert hits. */
export const SETTLE_MS = 3_500;

/** Returns a station that has chosen the fake node but has not connected to it. */
export async function createClusterStation() {
  const station = await createStation();
  const node = await installFakeClusterNode(station.platform);
  await station.cluster.selectNode(NODE_FORM);
  return { ...station, node };
}

export async function connectCluster(station) {
  station.cluster.connect();
  await station.clock.advanceTimeMs(100);
  return station;
}

export async function createLoggedInStation() {
  return connectCluster(await createClusterStation());
}

export function getSpottedCalls({ spots }) {
  return spots.store.getState().map(({ call }) => call);
}

export function addSpot({ spots, clock }, fields = {}) {
  const report = { source: 'cluster', call: 'K1ABC', freqHz: 14_238_000, at: clock.getEpochMs() };
  spots.addSpot({ ...report, ...fields });
}
