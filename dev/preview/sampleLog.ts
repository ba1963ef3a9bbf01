import type { Services } from '../../src/services/createServices';
import { createSampleQso } from '../logbook/createSampleQso';
import { addTestAccounts } from '../logbook/testAccounts';

const QSO_COUNT = 140;
const QSOS_PER_SESSION = 4;
const SESSION_INTERVAL_MS = 29 * 3_600_000;
const QSO_INTERVAL_MS = 23 * 60_000;
const PENDING_COUNT = 3;

/** Logs six weeks of contacts, of which the newest await their upload, and sets up both services. */
export async function addSampleLog(services: Services): Promise<void> {
  const nowMs = services.platform.clock.getEpochMs();
  for (let index = QSO_COUNT - 1; index >= 0; index--) {
    const ageMs =
      Math.floor(index / QSOS_PER_SESSION) * SESSION_INTERVAL_MS +
      (1 + (index % QSOS_PER_SESSION)) * QSO_INTERVAL_MS;
    const qso = createSampleQso(index, nowMs - ageMs);
    if (index <= PENDING_COUNT) qso.confirmUploadStatus = qso.dbLogUploadStatus = 'notSent';
    if (index === PENDING_COUNT) qso.stationCallsign = 'DL1XYZ/P';
    if (index === PENDING_COUNT + 1) qso.confirmUploadStatus = 'sent';
    if (index === PENDING_COUNT + 3) qso.confirmUploadStatus = 'rejected';
    await services.logbook.logQso(qso);
  }
  await addTestAccounts(services);
}
