import { createStation } from '../../../dev/simulation/station';
import {
  createAdifRecord,
  createAdifRecords,
  createStationWithLog,
  DRAFT,
  exportText,
  importContent,
  listField,
  startImport,
} from './logbookSupport';

/** Resolves once the first records of a long file have been written. */
async function startLongImport(station) {
  const completion = startImport(station, createAdifRecords(5_000).join(''));
  await station.clock.waitUntil(() => station.logImporter.store.getState().recordCount > 0);
  return () => station.clock.waitForPromise(completion);
}

describe('an import', () => {
  it('counts added, duplicate and skipped records', async () => {
    const station = await createStation();
    await importContent(station, createAdifRecord());
    const records = [{}, { CALL: 'W1AW' }, { CALL: 'W1AW' }, { MODE: '' }].map(createAdifRecord);

    const { summary } = await importContent(station, records.join(''));

    expect(summary).toMatchObject({ addedCount: 1, duplicateCount: 2, skippedCount: 1 });
  });

  it.each([
    [{ TIME_ON: '0304' }, 0],
    [{ TIME_ON: '0305' }, 1],
    [{ BAND: '40m' }, 1],
    [{ MODE: 'SSB' }, 1],
  ])('adds %j beside a QSO at 03:04:05 on 20m CW %i times', async (fields, expectedCount) => {
    const station = await createStation();
    await importContent(station, createAdifRecord());

    expect((await importContent(station, createAdifRecord(fields))).summary.addedCount).toBe(
      expectedCount,
    );
  });

  it('shows none of its records before it has finished', async () => {
    const station = await createStation();

    await startLongImport(station);

    expect(await station.logbook.countQsos()).toBe(0);
  });

  it('leaves only the QSO logged meanwhile when it is cancelled', async () => {
    const station = await createStation();
    const finishImport = await startLongImport(station);
    await station.logbook.logQso(DRAFT);

    station.logImporter.cancelImport();
    await finishImport();

    expect(await listField(station, 'call')).toEqual(['K1ABC']);
  });

  it('leaves the log as it was when the storage fills up', async () => {
    const station = await createStationWithLog([{}]);
    const finishImport = await startLongImport(station);

    station.platform.database.isFull = true;
    await finishImport();

    expect(station.logImporter.store.getState().failure).toBe('writeFailed');
    expect(await station.logbook.countQsos()).toBe(1);
  });

  it('refuses a file over 100 MB without reading it', async () => {
    const { logImporter, platform } = await createStation();
    platform.files.pickFile = async () => ({ name: 'large.adi', sizeBytes: 100_000_001 });

    await logImporter.importFile();

    expect(logImporter.store.getState().failure).toBe('fileTooLarge');
  });
});

describe('an export', () => {
  it('writes each QSO once when many have the same time', async () => {
    const station = await createStation();
    await importContent(station, createAdifRecords(450).join(''));

    const calls = (await exportText(station)).match(/<CALL:\S+/g);

    expect([calls.length, new Set(calls).size]).toEqual([450, 450]);
  });

  it.each([
    [{}, true],
    [{ modeNames: ['CW'] }, false],
  ])('with the filter %j counts as a backup: %s', async (filter, expected) => {
    const station = await createStationWithLog([{}, { mode: 'CW' }]);

    await exportText(station, filter);

    expect('lastExportAt' in station.logExporter.history.getState()).toBe(expected);
  });

  it('rejects when the file cannot be written', async () => {
    const station = await createStationWithLog([{}]);
    station.platform.files.isFull = true;

    await expect(exportText(station)).rejects.toThrow('No space left');
  });
});
