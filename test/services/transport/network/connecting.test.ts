import { PHONE_HOST } from '../../../../dev/simulation/createSimulatedPlatform';
import { NETWORK_PROFILES } from '../../../../dev/simulation/MemoryNetwork';
import { connectStation, createStation, RADIO_HOST } from '../../../../dev/simulation/station';
import { createServices } from '../../../../src/services/createServices';
import { recordEvents } from '../../../support/events';
import { waitForLink, waitForReconnection } from '../../../support/link';

const OTHER_CLIENT = { name: 'shack-pc', address: '192.0.2.7' };

async function countFramesInOneSecond({ clock, connection }) {
  const frames = recordEvents(connection.onAudio);
  await clock.advanceTimeMs(1_000);
  return frames.length;
}

/** Returns a station whose radio still holds the session of an app that was killed. */
async function createStationAfterKill(tokenLifetimeMs = 90_000) {
  const station = await createStation();
  station.fakeRadio.network.sessions.tokenLifetimeMs = tokenLifetimeMs;
  const sockets = [];
  const openSocket = async (onDatagram) => {
    const socket = await station.platform.udp.openSocket(onDatagram);
    sockets.push(socket);
    return socket;
  };
  const killedApp = createServices({ ...station.platform, udp: { openSocket } });
  await connectStation({ ...station, connection: killedApp.connection });
  for (const socket of sockets) socket.send = () => undefined;
  await station.clock.waitForPromise(killedApp.connection.disconnect());
  await station.clock.advanceTimeMs(1_000);
  return station;
}

/** Puts the radio behind a router that forwards only the given external ports. */
function forwardPorts({ platform }, [controlPort, civPort, audioPort]) {
  const externalPorts = { 50001: controlPort, 50002: civPort, 50003: audioPort };
  const internalPorts = { [controlPort]: 50_001, [civPort]: 50_002, [audioPort]: 50_003 };
  platform.network.onSend((datagram) => {
    const { source, destination } = datagram;
    if (source.host === RADIO_HOST)
      datagram.source = { ...source, port: externalPorts[source.port] };
    else datagram.destination = { ...destination, port: internalPorts[destination.port] };
  });
}

it.each([
  ['duplicates its replies', { shouldDuplicateReplies: true }],
  ['grants no ports at first', { unreadyRequestCount: 2 }],
  ['ignores the first CI-V open', { shouldIgnoreFirstOpen: true }],
  ['refuses stereo', { shouldRefuseStereo: true }],
  ['expects the CI-V numbers of an earlier client', { hasStaleCivSequence: true }],
  ['first sends the packets of an earlier client', { hasUndeliveredPackets: true }],
  ['wraps its sequence numbers', { firstDataSequence: 0xffff - 50 }],
])('receives from a radio that %s', async (_, faults) => {
  const station = await createStation({ model: 'IC-7610' });
  Object.assign(station.fakeRadio.network.faults, faults);

  await connectStation(station);

  expect(await countFramesInOneSecond(station)).toBeGreaterThanOrEqual(49);
});

it('connects again to a radio that ignores clients for 10 s after a disconnect', async () => {
  const station = await connectStation(await createStation());
  station.fakeRadio.network.faults.holdOffMs = 10_000;

  await connectStation(station);

  expect(station.connection.store.getState().link).toBe('connected');
});

it('recovers a lost login response', async () => {
  const station = await createStation();
  let responseCount = 0;
  station.platform.network.shouldDrop = ({ bytes }) => bytes.length === 96 && responseCount++ === 0;

  await connectStation(station);

  expect(station.connection.store.getState().link).toBe('connected');
});

it.each([1, 2, 3, 4, 5])('connects over LTE with 20%% loss and seed %i', async (seed) => {
  const station = await createStation({ seed });
  station.platform.network.profile = { ...NETWORK_PROFILES.lte, lossRatio: 0.2 };

  await connectStation(station);

  expect(station.connection.store.getState().link).toBe('connected');
});

it('reports a refused local network permission', async () => {
  const station = await createStation();
  station.platform.permissions.isLocalNetworkGranted = false;

  await connectStation(station);

  expect(station.connection.store.getState().failure.code).toBe('localNetworkDenied');
});

describe('behind a router', () => {
  it('finds the data ports after a translated control port', async () => {
    const station = await createStation();
    forwardPorts(station, [51_001, 51_002, 51_003]);

    await connectStation({ ...station, profile: { ...station.profile, controlPort: 51_001 } });

    expect(station.connection.store.getState().link).toBe('connected');
  });

  it('uses the port overrides of the profile', async () => {
    const station = await createStation();
    const profile = { ...station.profile, civPort: 6_000, audioPort: 7_000 };
    forwardPorts(station, [50_001, 6_000, 7_000]);

    await connectStation({ ...station, profile });

    expect(station.connection.store.getState().link).toBe('connected');
  });

  it('reports data ports that are not forwarded', async () => {
    const station = await createStation();
    forwardPorts(station, [50_001]);

    await connectStation(station);

    expect(station.connection.store.getState().failure).toMatchObject({
      stage: 'startingStreams',
      code: 'dataPortsSilent',
    });
  });
});

describe('while another client has the radio', () => {
  async function createWaitingStation() {
    const station = await createStation();
    station.fakeRadio.network.sessions.setOtherClient(OTHER_CLIENT);
    void station.connection.connect(station.profile);
    await station.clock.advanceTimeMs(1_000);
    return station;
  }

  it('waits and names the holder', async () => {
    const { connection } = await createWaitingStation();

    expect(connection.store.getState()).toMatchObject({ link: 'connecting', holder: OTHER_CLIENT });
  });

  it('connects as soon as the holder leaves', async () => {
    const station = await createWaitingStation();

    station.fakeRadio.network.sessions.setOtherClient(undefined);

    expect(await waitForLink(station, 'connected')).toBeLessThan(200);
  });

  it('gives up after 90 s', async () => {
    const { clock, connection } = await createWaitingStation();

    await clock.advanceTimeMs(90_000);

    expect(connection.store.getState()).toMatchObject({
      link: 'idle',
      failure: { code: 'radioBusy', holder: OTHER_CLIENT },
    });
  });

  it('closes every socket when the wait is cancelled', async () => {
    const { clock, connection, platform } = await createWaitingStation();

    void connection.disconnect();
    await clock.advanceTimeMs(20_000);

    expect(platform.network.countOpenSockets(PHONE_HOST)).toBe(0);
  });
});

describe('after the app was killed', () => {
  it('logs out of the stale session and connects within a second', async () => {
    const station = await createStationAfterKill();
    station.fakeRadio.network.faults.shouldIgnoreMovedClient = true;

    void station.connection.connect(station.profile);

    expect(await waitForLink(station, 'connected')).toBeLessThan(1_000);
  });

  describe('and its saved session is unreadable', () => {
    async function createStaleStation(staleSessionResponse, tokenLifetimeMs = 90_000) {
      const station = await createStationAfterKill(tokenLifetimeMs);
      station.platform.secureStore.secrets.set(`radio-session.${station.profile.id}`, '{');
      station.fakeRadio.network.faults.staleSessionResponse = staleSessionResponse;
      return station;
    }

    it.each(['refuseStreams', 'refuseLogin'])(
      'waits for the old token on a radio that responds with %s',
      async (response) => {
        const station = await connectStation(await createStaleStation(response));

        expect(station.connection.store.getState().connectedAtMs).toBeGreaterThan(90_000);
      },
    );

    it('logs in again at once when the old token cuts the new streams', async () => {
      const station = await connectStation(await createStaleStation('grantThenCut', 5_000));
      await waitForLink(station, 'lost');

      expect(await waitForReconnection(station)).toBeLessThan(200);
    });
  });
});
