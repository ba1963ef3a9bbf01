import {
  connectStation,
  createConnectedStation,
  createStation,
  createTransmittingStation,
} from '../../../dev/simulation/station';

async function createStandbyStation() {
  const station = await createStation();
  station.fakeRadio.isInStandby = true;
  return station;
}

it('reports standby although the login succeeds', async () => {
  const { connection } = await connectStation(await createStandbyStation());

  expect(connection.store.getState().failure.code).toBe('standby');
});

it('does not mistake a wrong CI-V address for standby', async () => {
  const station = await createStation();

  await connectStation({ ...station, profile: { ...station.profile, civAddress: 0x42 } });

  expect(station.connection.store.getState().failure.code).toBe('civSilent');
});

it.each([1_500, 12_000])('wakes a radio that takes %i ms to start', async (wakeDelayMs) => {
  const { clock, connection, fakeRadio, profile } = await createStandbyStation();
  fakeRadio.wakeDelayMs = wakeDelayMs;

  await clock.waitForPromise(connection.connect(profile, 'wake'));

  expect(connection.store.getState().link).toBe('connected');
});

it('reports a radio that does not wake', async () => {
  const { clock, connection, fakeRadio, profile } = await createStandbyStation();
  fakeRadio.wakeDelayMs = Infinity;

  await clock.waitForPromise(connection.connect(profile, 'wake'));

  expect(connection.store.getState().failure.code).toBe('wakeFailed');
});

it('never wakes a radio that was switched off at its panel', async () => {
  const { clock, fakeRadio } = await createConnectedStation();

  fakeRadio.enterStandby();
  await clock.advanceTimeMs(30_000);

  expect(fakeRadio.isInStandby).toBe(true);
});

it('powers the radio off', async () => {
  const { clock, connection, fakeRadio } = await createConnectedStation();

  await clock.waitForPromise(connection.powerOff());

  expect(fakeRadio.isInStandby).toBe(true);
});

it('releases PTT and restores the radio’s settings before it powers off', async () => {
  const { clock, connection, profile, recovery } = await createTransmittingStation();

  await clock.waitForPromise(connection.powerOff());

  expect(recovery.getRecord(profile.id)).toEqual({
    profileId: profile.id,
    isReleasePending: false,
    originalValues: {},
  });
});
