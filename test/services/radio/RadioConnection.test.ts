import {
  connectStation,
  createConnectedStation,
  createStation,
} from '../../../dev/simulation/station';
import { watchStore } from '../../../src/services/common/stores';

it.each(['IC-705', 'IC-7610', 'IC-9700', 'IC-R8600'])('connects to an %s', async (model) => {
  const { connection } = await createConnectedStation({ model });

  expect(connection.store.getState().link).toBe('connected');
});

it('reports a wrong password at the sign-in stage', async () => {
  const station = await createStation();
  station.fakeRadio.network.shouldRefuseLogin = true;

  await connectStation(station);

  expect(station.connection.store.getState().failure).toMatchObject({
    stage: 'signingIn',
    code: 'loginRefused',
  });
});

it('reports a radio that does not answer', async () => {
  const station = await createStation();
  station.fakeRadio.network.isLinkDown = true;

  await connectStation(station);

  expect(station.connection.store.getState().failure.code).toBe('radioNotFound');
});

it('refuses a radio of another model than the profile', async () => {
  const station = await createStation();

  await connectStation({ ...station, profile: { ...station.profile, model: 'IC-R8600' } });

  expect(station.connection.store.getState().failure.code).toBe('wrongModel');
});

it.each([
  [4_700, 'connected'],
  [5_000, 'lost'],
])('after %i ms of silence the link is %s', async (silenceMs, expected) => {
  const { fakeRadio, clock, connection } = await createConnectedStation();

  fakeRadio.network.isLinkDown = true;
  await clock.advanceTimeMs(silenceMs);

  expect(connection.store.getState().link).toBe(expected);
});

it('backs off by 2, 4, 8 and then 16 seconds', async () => {
  const { fakeRadio, clock, connection } = await createConnectedStation();
  const delaysMs = [];
  watchStore(
    connection.store,
    (state) => state.retryAtMs,
    (retryAtMs) => retryAtMs && delaysMs.push(Math.round(retryAtMs - clock.getMonotonicMs())),
  );

  fakeRadio.network.isLinkDown = true;
  await clock.waitUntil(() => delaysMs.length === 5);

  expect(delaysMs).toEqual([2_000, 4_000, 8_000, 16_000, 16_000]);
});

it('reconnects by itself when the network returns', async () => {
  const { fakeRadio, clock, connection } = await createConnectedStation();
  fakeRadio.network.isLinkDown = true;
  await clock.advanceTimeMs(12_000);

  fakeRadio.network.isLinkDown = false;
  await clock.advanceTimeMs(2_000);

  expect(connection.store.getState().link).toBe('connected');
});

it('keeps the screen on while connected', async () => {
  const { platform } = await createConnectedStation();

  expect(platform.keepAwake.isEnabled).toBe(true);
});

it('disconnects although a disconnect task fails', async () => {
  const { clock, connection } = await createConnectedStation();
  connection.addDisconnectTask(() => Promise.reject(new Error('The disk is full')));

  await clock.waitForPromise(connection.disconnect());

  expect(connection.store.getState().link).toBe('idle');
});

it('completes a disconnect during which the audio quality changes', async () => {
  const { clock, connection, setAudioQuality } = await createConnectedStation();
  void connection.disconnect();

  void setAudioQuality('wide');
  await clock.advanceTimeMs(1_000);

  expect(connection.store.getState().link).toBe('idle');
});

it('ends the old session before the new one when connect is called twice', async () => {
  const { clock, connection, profile } = await createConnectedStation();
  const links = [];
  connection.onLinkChange((link) => links.push(link));

  void connection.connect(profile);
  await clock.waitForPromise(connection.connect(profile));

  expect(links).toEqual(['idle', 'connecting', 'connected']);
});
