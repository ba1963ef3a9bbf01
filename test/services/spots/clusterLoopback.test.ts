import net from 'node:net';
import { createSimulatedPlatform } from '../../../dev/simulation/createSimulatedPlatform';
import { VirtualClock } from '../../../dev/simulation/VirtualClock';
import { FakeClusterNode } from '../../../dev/spots/FakeClusterNode';
import { waitForState } from '../../../src/services/common/stores';
import { createServices } from '../../../src/services/createServices';
import { createTcpNetwork } from '../../../src/services/tcp/createTcpNetwork';

const HOST = '127.0.0.1';
let clock, node, server, services;

function waitForStatus(expectedStatus) {
  return waitForState(services.cluster.store, ({ status }) => status === expectedStatus);
}

/** The node answers in order, so its reply to an unknown command follows everything before it. */
async function waitForPendingLines() {
  services.cluster.sendCommand('unknown');
  await new Promise(services.cluster.onMessage);
  await clock.advanceTimeMs(1_000);
}

beforeEach(async () => {
  const tcp = createTcpNetwork(net, HOST);
  clock = new VirtualClock();
  node = new FakeClusterNode(clock);
  node.announceSpot({ call: 'JA1XEE', kilohertz: 14_025, ageMinutes: 5 });
  server = await tcp.listen(0, (socket) => node.acceptSocket(socket));
  services = createServices({ ...createSimulatedPlatform(clock), tcp });
  await services.cluster.selectNode({
    host: HOST,
    port: server.port,
    login: 'DL1XYZ',
    password: '',
  });
  services.cluster.connect();
  await waitForStatus('connected');
});

afterEach(() => {
  services.cluster.disconnect();
  server.close();
});

it('receives the history and the echo of a sent spot over a TCP socket', async () => {
  services.spotOutbox.sendSpot({ call: 'K1ABC', freqHz: 14_238_000, comment: 'loud' });
  await waitForPendingLines();

  expect(services.spots.store.getState()).toMatchObject([
    { call: 'K1ABC', freqHz: 14_238_000, spotter: 'DL1XYZ', comment: 'loud' },
    { call: 'JA1XEE' },
  ]);
});

it('logs in again after the node closes the TCP socket', async () => {
  node.dropClients();
  await waitForStatus('reconnecting');

  await clock.advanceTimeMs(2_000);
  await waitForStatus('connected');

  expect(node.receivedLines.filter((line) => line === 'DL1XYZ')).toHaveLength(2);
});
