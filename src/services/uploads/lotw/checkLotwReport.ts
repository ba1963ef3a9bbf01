import { splitText } from '../../logbook/adif/decodeInChunks';
import { parseAdif } from '../../logbook/adif/parseAdif';
import { DAY_MS, formatUtcDate } from '../../logbook/utcTime';
import type { Task } from '../../scheduling/TaskRunner';
import { UploadError, USER_AGENT_HEADER } from '../UploadProvider';
import type { UploadDependencies } from '../UploadQueue';
import type { LotwAccount } from './LotwAccount';

const REPORT_URL = 'https://lotw.arrl.org/lotwuser/lotwreport.adi';
const REQUEST_TIMEOUT_MS = 300_000;

export interface ReportSummary {
  acceptedCount: number;
  /** Sent, but not in the report yet. */
  waitingCount: number;
}

/** Returns a JSON array of the call, band and minute of each QSO in the report. */
function* readReportKeys(text: string): Task<string> {
  const members: string[] = [];
  for (const { records } of parseAdif(splitText(text))) {
    for (const { call, band, startAt } of records) {
      members.push(JSON.stringify({ call, band, minuteAt: Math.floor(startAt / 60_000) * 60_000 }));
    }
    yield;
  }
  return `[${members.join()}]`;
}

/** Asks LoTW which of the sent QSOs it has, and marks those as accepted. */
export async function checkLotwReport(
  { database, logbook, platform, taskRunner }: UploadDependencies,
  account: LotwAccount,
): Promise<ReportSummary> {
  const { username, password } = await account.loadLogin();
  const [{ sentCount, firstAt, lastAt }] = await database.readRows<Record<string, number>>(
    `SELECT count(*) AS sentCount, min(startAt) AS firstAt, max(startAt) AS lastAt
     FROM qsos WHERE confirmUploadStatus = 'sent'`,
  );
  if (sentCount === 0) return { acceptedCount: 0, waitingCount: 0 };

  const query = new URLSearchParams({
    login: username,
    password,
    qso_query: '1',
    qso_qsl: 'no',
    // Without this, LoTW reports only what it received since any program last asked.
    qso_qsorxsince: '1900-01-01',
    qso_startdate: formatUtcDate(firstAt),
    qso_enddate: formatUtcDate(lastAt + DAY_MS),
  });
  const { status, text } = await platform.http.sendRequest({
    method: 'GET',
    url: `${REPORT_URL}?${query}`,
    headers: USER_AGENT_HEADER,
    timeoutMs: REQUEST_TIMEOUT_MS,
  });
  if (!/<eoh>/i.test(text)) {
    if (/password incorrect/i.test(text))
      throw new UploadError('credentialsRefused', 'LoTW refused the login');
    throw new UploadError('serviceUnavailable', `LoTW sent no report, with HTTP status ${status}`);
  }

  const { changeCount } = await database.writeRows(
    `UPDATE qsos SET confirmUploadStatus = 'accepted' WHERE confirmUploadStatus = 'sent' AND id IN (
       SELECT qsos.id FROM json_each(?) CROSS JOIN qsos INDEXED BY qsosByCall
       WHERE call = value ->> 'call' AND band = value ->> 'band'
         AND startAt BETWEEN value ->> 'minuteAt' AND (value ->> 'minuteAt') + 59999
     )`,
    [await taskRunner.runTask(readReportKeys(text))],
  );
  logbook.reportChange('uploadStatus');
  return { acceptedCount: changeCount, waitingCount: Math.max(0, sentCount - changeCount) };
}
