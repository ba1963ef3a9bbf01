import { PHONE_HOST } from '../../../dev/simulation/createSimulatedPlatform';
import {
  connectStation,
  createConnectedStation,
  createStation,
  createTransmittingStation,
} from '../../../dev/simulation/station';
import { switchPhoneNetwork } from '../../../dev/simulation/switchPhoneNetwork';
import { recordCommands, recordEvents } from '../../support/events';
import { cutLink, waitForLink, waitForReconnection } from '../../support/link';

describe('an outage', () => {
  it.each([
    [800, false],
    [1_100, true],
  ])('of %i ms sets isUnstable to %s', async (outageMs, expected) => {
    const station = await createConnectedStation();

    await cutLink(station, outageMs);

    expect(station.connection.store.getState().isUnstable).toBe(expected);
  });

  it.each([10_000, 60_000])('of %i ms ends without a second login', async (outageMs) => {
    const station = await createConnectedStation();
    await cutLink(station, outageMs);

    await waitForLink(station, 'connected', 1_000);

    expect(station.fakeRadio.network.loginCount).toBe(1);
  });

  it('that outlasts the token ends with a new login', async () => {
    const station = await createConnectedStation();
    await cutLink(station, 95_000);

    await waitForLink(station, 'connected', 3_000);

    expect(station.fakeRadio.network.loginCount).toBe(2);
  });

  it('does not deliver a command from its beginning', async () => {
    const station = await createConnectedStation();
    station.fakeRadio.network.isLinkDown = true;
    void station.tuning.setFrequency(14_200_000);

    await cutLink(station, 10_000);
    await waitForLink(station, 'connected');

    expect(station.fakeRadio.rig.selectedVfo.frequencyHz).toBe(14_225_000);
  });

  it('while transmitting ends with the release as the first command', async () => {
    const station = await createTransmittingStation();
    await cutLink(station, 10_000);
    const commands = recordCommands(station.fakeRadio);

    await waitForLink(station, 'connected');

    expect(commands.slice(0, 2)).toEqual(['17 FF', '1C 00 00']);
  });

  it('of the uplink alone loses the link', async () => {
    const { clock, connection, platform } = await createConnectedStation();

    platform.network.shouldDrop = ({ source }) => source.host === PHONE_HOST;
    await clock.advanceTimeMs(5_200);

    expect(connection.store.getState().link).toBe('lost');
  });

  it('of the uplink alone ends without a second login', async () => {
    const station = await createConnectedStation();
    station.platform.network.shouldDrop = ({ source }) => source.host === PHONE_HOST;
    await station.clock.advanceTimeMs(12_000);

    station.platform.network.shouldDrop = undefined;
    await waitForLink(station, 'connected', 1_000);

    expect(station.fakeRadio.network.loginCount).toBe(1);
  });
});

describe('a session', () => {
  it('outlives its first token', async () => {
    const station = await createStation();
    station.fakeRadio.network.sessions.tokenLifetimeMs = 21_000;
    const { clock, fakeRadio } = await connectStation(station);

    await clock.advanceTimeMs(22_000);

    expect(fakeRadio.network).toMatchObject({ hasSession: true, loginCount: 1 });
  });

  it.each([
    ['the streams are released', 200, (network) => network.sessions.releaseStreams()],
    ['the token expires', 200, (network) => network.sessions.expireTokens()],
    ['a renewal is refused', 20_500, (network) => network.sessions.forgetTokens()],
    ['the radio ends it', 2_200, (network) => network.sessions.endSession()],
    ['the radio disconnects a stream', 2_200, (network) => network.disconnectStream('civ')],
    ['the audio stream stalls', 10_000, (network) => network.stallStream('audio')],
    ['the CI-V stream stalls', 10_000, (network) => network.stallStream('civ')],
    ['the control stream stalls', 91_000, (network) => network.stallStream('control')],
    ['the radio restarts', 11_500, (network) => network.restart()],
  ])('is replaced when %s, within %i ms', async (_, maxElapsedMs, applyFault) => {
    const station = await createConnectedStation();

    applyFault(station.fakeRadio.network);

    expect(await waitForReconnection(station)).toBeLessThan(maxElapsedMs);
  });

  it('stays stable with a radio that sends no idles', async () => {
    const station = await createStation();
    station.fakeRadio.network.faults.streamsWithIdles = [];
    await connectStation(station);
    const states = recordEvents(station.connection.store.subscribe);

    await station.clock.advanceTimeMs(8_000);

    expect(states.filter(({ link, isUnstable }) => link !== 'connected' || isUnstable)).toEqual([]);
  });

  it('reopens a CI-V stream that has stopped answering, without a new login', async () => {
    const { clock, fakeRadio } = await createConnectedStation();
    const { dataSession } = fakeRadio.network.sessions;

    dataSession.isCivOpen = false;
    await clock.advanceTimeMs(3_000);

    expect(dataSession.isCivOpen).toBe(true);
  });

  it('sends a refused password only once when it reconnects', async () => {
    const { clock, fakeRadio } = await createConnectedStation();
    fakeRadio.network.shouldRefuseLogin = true;

    fakeRadio.network.sessions.expireTokens();
    await clock.advanceTimeMs(60_000);

    expect(fakeRadio.network.loginCount).toBe(2);
  });

  it('keeps the app running in the background', async () => {
    const { platform } = await createConnectedStation();

    expect(platform.backgroundSession.notification).toEqual({
      title: 'IC-705',
      status: 'Connected',
    });
  });

  it.each([
    ['IC-7300', true],
    ['IC-705', false],
  ])('with an %s sets isCaptureAllowed in the background to %s', async (model, expected) => {
    const { platform } = await createConnectedStation({ model });

    expect(platform.backgroundSession.isCaptureAllowed).toBe(expected);
  });

  it('lets the phone sleep after a disconnect', async () => {
    const { clock, connection, platform } = await createConnectedStation();

    await clock.waitForPromise(connection.disconnect());

    expect(platform.backgroundSession.notification).toBeUndefined();
  });
});

describe('a change of the phone’s network', () => {
  it('reconnects before the silence timeout', async () => {
    const station = await createConnectedStation();

    switchPhoneNetwork(station.platform);

    expect(await waitForReconnection(station)).toBeLessThan(5_000);
  });

  it('waits for the token of a radio that ignores the logout from the new address', async () => {
    const station = await createConnectedStation();
    station.fakeRadio.network.faults.shouldIgnoreMovedClient = true;

    switchPhoneNetwork(station.platform);

    expect((await waitForReconnection(station)) / 1000).toBeCloseTo(89.5, 0);
  });

  it('keeps a session that survives it, as on a VPN', async () => {
    const { clock, fakeRadio, platform } = await createConnectedStation();

    platform.internet.status.setState({ type: 'cellular' });
    await clock.advanceTimeMs(6_000);

    expect(fakeRadio.network.loginCount).toBe(1);
  });
});
