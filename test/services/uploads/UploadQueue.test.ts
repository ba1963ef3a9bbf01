import { LogDatabase } from '../../../src/services/logbook/LogDatabase';
import { UploadQueue } from '../../../src/services/uploads/UploadQueue';
import { FakeUploadProvider } from '../../fakes/FakeUploadProvider';
import {
  createAdifRecords,
  createStationWithLog,
  importContent,
  listField,
} from '../logbook/logbookSupport';

const THREE_QSOS = [{ call: 'K1AA' }, { call: 'K2BB' }, { call: 'K3CC' }];

async function createUploader(overrides = THREE_QSOS) {
  const station = await createStationWithLog(overrides);
  const provider = new FakeUploadProvider(station.clock);
  const database = new LogDatabase(station.platform.database);
  const queue = new UploadQueue({ ...station, database }, 'lotw', provider);
  return {
    ...station,
    provider,
    queue,
    getJob: () => queue.store.getState().job,
    listStatuses: () => listField(station, 'confirmUploadStatus'),
    async uploadQsos(filter = {}, durationMs = 10_000) {
      await queue.startUpload(await queue.planUpload(filter));
      await station.clock.advanceTimeMs(durationMs);
    },
  };
}

it('stores the result of every QSO', async () => {
  const { getJob, listStatuses, uploadQsos } = await createUploader();

  await uploadQsos();

  expect(await listStatuses()).toEqual(['accepted', 'accepted', 'accepted']);
  expect(getJob()).toMatchObject({ phase: 'finished', totalCount: 3, uploadedCount: 3 });
});

it('sends only the selected QSOs', async () => {
  const { provider, uploadQsos } = await createUploader();

  await uploadQsos({ ids: [2] });

  expect(provider.receivedCalls).toEqual(['K2BB']);
});

it.each([
  ['alreadySent', { confirmUploadStatus: 'sent' }],
  ['rejectedBefore', { confirmUploadStatus: 'rejected' }],
  ['otherCallsign', { stationCallsign: 'DL1XYZ/P' }],
  ['otherLocator', { stationLocator: 'JO62aa' }],
])('leaves out a QSO for the reason %s', async (reason, override) => {
  const { provider, queue, uploadQsos } = await createUploader([{ call: 'K1AA' }, override]);
  expect(await queue.planUpload({})).toMatchObject({
    qsoCount: 1,
    exclusions: [{ reason, qsoCount: 1 }],
  });

  await uploadQsos();

  expect(provider.receivedCalls).toEqual(['K1AA']);
});

it('keeps the reason of a rejection', async () => {
  const { listStatuses, provider, queue, uploadQsos } = await createUploader([{}]);
  provider.behavior = 'reject';

  await uploadQsos();

  expect(await listStatuses()).toEqual(['rejected']);
  expect(await queue.listProblems()).toEqual([{ qsoId: 1, call: 'K1ABC', reason: 'Unknown band' }]);
});

it('stops at a timeout and leaves the QSOs notSent', async () => {
  const { getJob, listStatuses, provider, uploadQsos } = await createUploader();
  provider.behavior = 'timeout';

  await uploadQsos();

  expect(await listStatuses()).toEqual(['notSent', 'notSent', 'notSent']);
  expect(getJob()).toMatchObject({ phase: 'failed', failure: 'timeout' });
});

it('waits while offline, and resumes when the network is back', async () => {
  const { clock, getJob, platform, provider, uploadQsos } = await createUploader();
  platform.internet.status.setState({ isOnline: false });
  await uploadQsos();
  expect(getJob().phase).toBe('offline');

  platform.internet.status.setState({ isOnline: true });
  await clock.advanceTimeMs(10_000);

  expect(provider.receivedCalls).toEqual(['K1AA', 'K2BB', 'K3CC']);
});

it('retries after a minute on a network without Internet', async () => {
  const { clock, getJob, provider, uploadQsos } = await createUploader();
  provider.behavior = 'unreachable';
  await uploadQsos();

  provider.behavior = 'accept';
  await clock.advanceTimeMs(60_000);

  expect(getJob()).toMatchObject({ phase: 'finished', uploadedCount: 3 });
});

it('never sends QSOs that were imported after the count was shown', async () => {
  const uploader = await createUploader([{ call: 'W1AW' }]);
  const plan = await uploader.queue.planUpload({});
  await importContent(uploader, createAdifRecords(5).join(''));

  await uploader.queue.startUpload(plan);
  await uploader.clock.advanceTimeMs(120_000);

  expect(uploader.provider.receivedCalls).toEqual(['W1AW']);
});

it('records the request under way when cancelled, and sends no more', async () => {
  const { clock, listStatuses, queue, uploadQsos } = await createUploader();
  await uploadQsos({}, 500);

  queue.dismissJob();
  await clock.advanceTimeMs(120_000);

  expect(await listStatuses()).toEqual(['notSent', 'accepted', 'accepted']);
});

it('does not add the QSOs of a cancelled upload to the next', async () => {
  const { platform, provider, queue, uploadQsos } = await createUploader();
  platform.internet.status.setState({ isOnline: false });
  await uploadQsos();
  queue.dismissJob();
  platform.internet.status.setState({ isOnline: true });

  await uploadQsos({ ids: [3] });

  expect(provider.receivedCalls).toEqual(['K3CC']);
});

it('stops when the location is no longer the confirmed one', async () => {
  const { clock, getJob, provider, uploadQsos } = await createUploader();
  await uploadQsos({}, 500);

  provider.target = { callsign: 'DL1XYZ', locator: 'JO62aa' };
  await clock.advanceTimeMs(10_000);

  expect(getJob()).toMatchObject({ failure: 'stationChanged', uploadedCount: 2 });
});
