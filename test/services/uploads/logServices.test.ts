import { FakeLogServices } from '../../../dev/logbook/FakeLogServices';
import {
  addTestAccounts,
  TEST_CERTIFICATE_FILE,
  TEST_QRZ_ACCOUNT,
} from '../../../dev/logbook/testAccounts';
import { createSimulatedPlatform } from '../../../dev/simulation/createSimulatedPlatform';
import { createServices } from '../../../src/services/createServices';
import { createStationWithLog, listField } from '../logbook/logbookSupport';

async function createStationWithAccounts(overrides = [{}]) {
  const station = await createStationWithLog(overrides);
  await addTestAccounts(station);
  return { ...station, logServices: new FakeLogServices(station.platform.internet) };
}

async function uploadQsos({ clock, uploadQueues }, service) {
  const queue = uploadQueues[service];
  await queue.startUpload(await queue.planUpload({}));
  await clock.waitUntil(() => queue.store.getState().job.phase !== 'sending');
  return queue.store.getState().job;
}

describe('LoTW', () => {
  it('marks the QSOs of an accepted file as sent, and rejects one in an unknown mode', async () => {
    const station = await createStationWithAccounts([{}, { mode: 'P25' }]);

    await uploadQsos(station, 'lotw');

    expect(await listField(station, 'confirmUploadStatus')).toEqual(['rejected', 'sent']);
    expect(station.logServices.lotwRecords).toMatchObject([{ call: 'K1ABC', mode: 'FT8' }]);
  });

  it('leaves the QSOs of a refused file notSent, with the message', async () => {
    const station = await createStationWithAccounts();
    station.logServices.behavior = 'reject';

    await uploadQsos(station, 'lotw');

    expect(await listField(station, 'confirmUploadStatus')).toEqual(['notSent']);
    expect(await station.uploadQueues.lotw.listProblems()).toMatchObject([
      { reason: 'The certificate has been replaced' },
    ]);
  });

  it('leaves out a QSO from before the dates of the certificate', async () => {
    const { uploadQueues } = await createStationWithAccounts([{ startAt: Date.UTC(1999, 11, 31) }]);

    expect(await uploadQueues.lotw.planUpload({})).toMatchObject({
      qsoCount: 0,
      exclusions: [{ reason: 'outsideDates' }],
    });
  });

  it('does not sign with an expired certificate', async () => {
    const station = await createStationWithAccounts();
    station.clock.startEpochMs = Date.UTC(2070, 0);

    expect(await uploadQsos(station, 'lotw')).toMatchObject({ failure: 'certificateExpired' });
  });

  it('marks as accepted only the sent QSOs that the report lists', async () => {
    const station = await createStationWithAccounts([{}, { confirmUploadStatus: 'sent' }]);
    await uploadQsos(station, 'lotw');

    const summary = await station.clock.waitForPromise(station.checkLotwReport());

    expect(summary).toEqual({ acceptedCount: 1, waitingCount: 1 });
    expect(await listField(station, 'confirmUploadStatus')).toEqual(['sent', 'accepted']);
  });

  it('reports a wrong website password', async () => {
    const station = await createStationWithAccounts([{ confirmUploadStatus: 'sent' }]);
    await station.lotwAccount.saveLogin({ username: 'dl1xyz', password: 'wrong' });

    await expect(station.clock.waitForPromise(station.checkLotwReport())).rejects.toMatchObject({
      code: 'credentialsRefused',
    });
  });

  it.each([
    ['wrongPassword', TEST_CERTIFICATE_FILE],
    ['notCertificate', { ...TEST_CERTIFICATE_FILE, readBytes: async () => Uint8Array.of(1, 2, 3) }],
  ])('keeps the old certificate when an import fails with %s', async (code, file) => {
    const { lotwAccount } = await createStationWithAccounts();

    await expect(lotwAccount.importCertificate(file, 'wrong')).rejects.toMatchObject({ code });

    expect(lotwAccount.store.getState().certificate).toMatchObject({
      callsign: 'DL1XYZ',
      dxccId: 230,
    });
  });
});

describe('QRZ Logbook', () => {
  it('delivers a comment that looks like form syntax unchanged', async () => {
    const comment = 'a&ACTION=DELETE + 100% <eor> Grüße';
    const station = await createStationWithAccounts([{ comment }]);

    await uploadQsos(station, 'qrz');

    expect([...station.logServices.qrzRecords.values()]).toMatchObject([{ comment }]);
  });

  it('counts a duplicate as accepted, without replacing it', async () => {
    const station = await createStationWithAccounts([
      { startAt: 0, name: 'Ann' },
      { startAt: 0, name: 'Bob' },
    ]);

    await uploadQsos(station, 'qrz');

    expect(await listField(station, 'dbLogUploadStatus')).toEqual(['accepted', 'accepted']);
    expect([...station.logServices.qrzRecords.values()]).toMatchObject([{ name: 'Ann' }]);
  });

  it('replaces a QSO that the operator has set back to notSent', async () => {
    const station = await createStationWithAccounts([{ name: 'Ann' }]);
    await uploadQsos(station, 'qrz');
    await station.logbook.changeQsos({}, { name: 'Bob', dbLogUploadStatus: 'notSent' });

    await uploadQsos(station, 'qrz');

    expect([...station.logServices.qrzRecords.values()]).toMatchObject([{ name: 'Bob' }]);
  });

  it('leaves out a QSO that was logged from another locator', async () => {
    const { uploadQueues } = await createStationWithAccounts([{}, { stationLocator: 'JN58' }]);

    expect(await uploadQueues.qrz.planUpload({})).toMatchObject({
      qsoCount: 1,
      exclusions: [{ reason: 'otherLocator', locators: 'JN58' }],
    });
  });

  it('keeps the key when only the locator is changed', async () => {
    const station = await createStationWithAccounts([{ stationLocator: 'JN58' }]);

    await station.qrzLogbook.saveAccount({ callsign: 'DL1XYZ', locator: 'JN58', apiKey: '' });

    expect(await uploadQsos(station, 'qrz')).toMatchObject({ uploadedCount: 1 });
  });

  it('stops at a refused key, and does not keep the reply that quotes it', async () => {
    const station = await createStationWithAccounts();
    await station.qrzLogbook.saveAccount({ ...TEST_QRZ_ACCOUNT, apiKey: 'wrong' });

    expect(await uploadQsos(station, 'qrz')).toMatchObject({
      failure: 'credentialsRefused',
      uploadedCount: 0,
    });
    expect(await station.uploadQueues.qrz.listProblems()).toEqual([]);
  });
});

it('resumes an offline upload after a restart', async () => {
  const station = await createStationWithAccounts();
  const { database, internet, keyValueStore, secureStore } = station.platform;
  internet.status.setState({ isOnline: false });
  await uploadQsos(station, 'qrz');
  const platform = {
    ...createSimulatedPlatform(station.clock),
    database,
    keyValueStore,
    secureStore,
  };
  const logServices = new FakeLogServices(platform.internet);

  createServices(platform);
  await station.clock.advanceTimeMs(1_000);

  expect(logServices.qrzRecords.size).toBe(1);
});

it('keeps the signing key and the API key out of the plain store', async () => {
  const { keyValueStore, secureStore } = (await createStationWithAccounts()).platform;

  const plainText = [...keyValueStore.values.values()].join();

  expect(plainText).not.toContain(TEST_QRZ_ACCOUNT.apiKey);
  expect(plainText).not.toContain(JSON.parse(secureStore.secrets.get('lotw.signingKey')).p);
});
