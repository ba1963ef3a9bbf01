import { gunzipSync, strFromU8, strToU8 } from 'fflate';
import { formatAdifRecord } from '../../src/services/logbook/adif/formatAdif';
import { parseAdif } from '../../src/services/logbook/adif/parseAdif';
import type { QsoRecord } from '../../src/services/logbook/Qso';
import type { HttpRequest } from '../../src/services/platform/HttpClient';
import type { HttpHandler, MemoryInternet } from '../simulation/MemoryInternet';
import { TEST_LOTW_LOGIN, TEST_QRZ_ACCOUNT } from './testAccounts';

function readRecords(text: string): QsoRecord[] {
  return [...parseAdif([text].values())].flatMap(({ records }) => records);
}

/** Stands in for LoTW and QRZ Logbook, with the replies that their documentation gives. */
export class FakeLogServices {
  behavior: 'accept' | 'reject' | 'timeout' = 'accept';
  readonly lotwRecords: QsoRecord[] = [];
  /** By call and start time. */
  readonly qrzRecords = new Map<string, QsoRecord>();

  constructor({ httpHandlers }: MemoryInternet) {
    const createHandler =
      (getReply: (request: HttpRequest) => string): HttpHandler =>
      (request) =>
        this.behavior === 'timeout' ? undefined : { status: 200, text: getReply(request) };
    httpHandlers.set(
      'lotw.arrl.org',
      createHandler(({ body, url }) =>
        typeof body === 'object'
          ? this.receiveSignedLog(body)
          : this.createReport(new URL(url).searchParams),
      ),
    );
    httpHandlers.set(
      'logbook.qrz.com',
      createHandler(({ body }) => this.insertQrzRecord(new URLSearchParams(String(body)))),
    );
  }

  private receiveSignedLog(body: Uint8Array): string {
    const file = /name="upfile"[^]*?\r\n\r\n([^]*)\r\n--.*--\r\n$/.exec(strFromU8(body, true))?.[1];
    if (!file || this.behavior === 'reject') {
      return '<!-- .UPL. rejected -->\n<!-- .UPLMESSAGE. The certificate has\nbeen replaced -->';
    }
    const signedLog = strFromU8(gunzipSync(strToU8(file, true)));
    this.lotwRecords.push(...readRecords(signedLog.replaceAll('<QSO_TIME:', '<TIME_ON:')));
    return '<!-- .UPL.  accepted -->\n<!-- .UPLMESSAGE. File queued for processing -->';
  }

  private createReport(query: URLSearchParams): string {
    if (
      query.get('login') !== TEST_LOTW_LOGIN.username ||
      query.get('password') !== TEST_LOTW_LOGIN.password
    ) {
      return '<html><b>Username/password incorrect</b></html>';
    }
    return `Report\n<PROGRAMID:4>LoTW\n<eoh>\n${this.lotwRecords.map(formatAdifRecord).join('\n')}\n<APP_LoTW_EOF>`;
  }

  private insertQrzRecord(form: URLSearchParams): string {
    if (form.get('KEY') !== TEST_QRZ_ACCOUNT.apiKey) {
      return `STATUS=AUTH&RESULT=AUTH&REASON=invalid api key ${form.get('KEY')}\n&EXTENDED=`;
    }
    const [record] = readRecords(form.get('ADIF') ?? '');
    if (this.behavior === 'reject' || record.stationCallsign !== TEST_QRZ_ACCOUNT.callsign) {
      return 'STATUS=FAIL&RESULT=FAIL&REASON=wrong station_callsign for this logbook&EXTENDED=';
    }
    const key = `${record.call} ${record.startAt}`;
    if (this.qrzRecords.has(key) && form.get('OPTION') !== 'REPLACE') {
      return 'STATUS=FAIL&REASON=Unable to add QSO to database: duplicate&EXTENDED=';
    }
    this.qrzRecords.set(key, record);
    return `COUNT=1&LOGID=${this.qrzRecords.size}&RESULT=OK`;
  }
}
