import { strToU8 } from 'fflate';
import { concatenateBytes } from '../../common/concatenateBytes';
import type { CoreServices } from '../../createCoreServices';
import type { Qso } from '../../logbook/Qso';
import { DAY_MS } from '../../logbook/utcTime';
import type { TaskOptions } from '../../scheduling/TaskRunner';
import {
  UploadError,
  type UploadProvider,
  type UploadResult,
  type UploadTarget,
  USER_AGENT_HEADER,
} from '../UploadProvider';
import type { LotwAccount } from './LotwAccount';
import { createSignedLog, findLotwObjection } from './signedLog';

const UPLOAD_URL = 'https://lotw.arrl.org/lotw/upload';
const REQUEST_TIMEOUT_MS = 120_000;
const FORM_BOUNDARY = 'fardial-7c1e4b90d2a65f38';

function createFormBody(fileChunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const partHeader = [
    `--${FORM_BOUNDARY}`,
    'Content-Disposition: form-data; name="upfile"; filename="fardial.tq8"',
    'Content-Type: application/octet-stream',
  ].join('\r\n');
  return concatenateBytes([
    strToU8(`${partHeader}\r\n\r\n`),
    ...fileChunks,
    strToU8(`\r\n--${FORM_BOUNDARY}--\r\n`),
  ]);
}

/** Signs QSOs and uploads them as one file. LoTW answers for the file, and processes it later. */
export class LotwProvider implements UploadProvider {
  readonly batchSize = 500;

  constructor(
    private readonly core: Pick<CoreServices, 'platform' | 'taskRunner'>,
    private readonly account: LotwAccount,
  ) {}

  getTarget(): UploadTarget | undefined {
    const { certificate, location } = this.account.store.getState();
    if (!certificate || !location) return undefined;
    return {
      callsign: certificate.callsign,
      locator: location.GRIDSQUARE,
      fromMs: certificate.firstQsoDayAt,
      untilMs: certificate.lastQsoDayAt && certificate.lastQsoDayAt + DAY_MS,
    };
  }

  async send(qsos: Qso[], signal?: TaskOptions['signal']): Promise<UploadResult[]> {
    const objections = qsos.map(findLotwObjection);
    const validQsos = qsos.filter((_, index) => !objections[index]);
    const fileResult = validQsos.length > 0 ? await this.uploadFile(validQsos, signal) : undefined;
    return objections.map((reason) =>
      !reason && fileResult ? fileResult : { status: 'rejected', reason },
    );
  }

  private async uploadFile(qsos: Qso[], signal: TaskOptions['signal']): Promise<UploadResult> {
    const station = await this.account.loadSigningStation();
    const fileChunks = await this.core.taskRunner.runTask(createSignedLog(qsos, station), {
      signal,
    });
    const { status, text } = await this.core.platform.http.sendRequest({
      method: 'POST',
      url: UPLOAD_URL,
      headers: {
        ...USER_AGENT_HEADER,
        'Content-Type': `multipart/form-data; boundary=${FORM_BOUNDARY}`,
      },
      body: createFormBody(fileChunks),
      timeoutMs: REQUEST_TIMEOUT_MS,
    });

    const verdict = /<!--\s*\.UPL\.\s*(\w+)\s*-->/.exec(text)?.[1];
    if (!verdict)
      throw new UploadError(
        'serviceUnavailable',
        `LoTW sent no result, with HTTP status ${status}`,
      );
    if (verdict.toLowerCase() === 'accepted') return { status: 'sent' };
    // The fault is in the file, such as its certificate, so the QSOs can be sent again.
    const message = /<!--\s*\.UPLMESSAGE\.([^]*?)-->/.exec(text)?.[1].replace(/\s+/g, ' ').trim();
    return { status: 'notSent', reason: message || 'LoTW refused the file.' };
  }
}
