import { createStation } from '../../../dev/simulation/station';
import { formatFields } from '../../../src/services/logbook/adif/formatAdif';

export const DRAFT = { call: 'K1ABC', freqHz: 14_074_000, mode: 'FT8' };

export function createAdifRecord(fields = {}) {
  const defaults = {
    CALL: 'K1ABC',
    QSO_DATE: '20240102',
    TIME_ON: '030405',
    BAND: '20m',
    MODE: 'CW',
  };
  return `${formatFields({ ...defaults, ...fields })}<EOR>\n`;
}

export function createAdifRecords(recordCount, fields = {}) {
  return Array.from({ length: recordCount }, (_, index) =>
    createAdifRecord({ CALL: `K${index}AA`, ...fields }),
  );
}

/** Logs DRAFT once for each element of overrides, a minute apart and in that order. */
export async function createStationWithLog(overrides) {
  const station = await createStation();
  for (const [index, override] of overrides.entries()) {
    const startAt = station.clock.getEpochMs() - (overrides.length - index) * 60_000;
    await station.logbook.logQso({ ...DRAFT, startAt, ...override });
  }
  return station;
}

export function startImport({ logImporter, platform }, content) {
  platform.files.offerFile('log.adi', new Uint8Array(Buffer.from(content)));
  return logImporter.importFile();
}

/** Resolves to the importer's final state. */
export async function importContent(station, content) {
  await station.clock.waitForPromise(startImport(station, content));
  return station.logImporter.store.getState();
}

export async function exportText({ clock, logExporter, platform }, filter) {
  let text;
  platform.files.onShare(({ chunks }) => (text = Buffer.concat(chunks).toString()));
  await clock.waitForPromise(logExporter.exportQsos(filter));
  return text;
}

export async function listField({ logbook }, fieldName, request) {
  return (await logbook.listQsos(request)).map((qso) => qso[fieldName]);
}
