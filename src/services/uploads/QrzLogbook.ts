import { z } from 'zod';
import { optionalCallsignField, optionalLocatorField } from '../common/formFields';
import type { CoreServices } from '../createCoreServices';
import { formatAdifRecord } from '../logbook/adif/formatAdif';
import type { Station } from '../settings/settings';
import type { PreferenceStore } from '../storage/Storage';
import {
  type QueuedQso,
  UploadError,
  type UploadProvider,
  type UploadResult,
  type UploadTarget,
  USER_AGENT_HEADER,
} from './UploadProvider';

const API_URL = 'https://logbook.qrz.com/api';
const REQUEST_TIMEOUT_MS = 30_000;
const API_KEY_SECRET = 'qrzLogbook.apiKey';
/** Failures that lie in the record, so that sending it again cannot help. */
const REJECTION_PATTERN =
  /wrong station_callsign|outside (of )?date range|could not be determined|cannot determine|required field/i;

const stateSchema = z.object({
  station: z.object({ callsign: z.string(), locator: z.string() }).optional(),
});

export interface QrzAccount extends Station {
  /** Empty keeps the stored key. */
  apiKey: string;
}

/** The key may be omitted only for savedCallsign, since another callsign is another logbook. */
export function createQrzFormSchema(savedCallsign?: string): z.ZodType<QrzAccount, QrzAccount> {
  return z
    .object({
      callsign: optionalCallsignField.min(1, 'Enter the logbook’s callsign.'),
      locator: optionalLocatorField.min(1, 'Enter your locator.'),
      apiKey: z.string().trim(),
    })
    .refine(({ callsign, apiKey }) => apiKey !== '' || callsign === savedCallsign, {
      path: ['apiKey'],
      message: 'Enter the API key.',
    });
}

/** The operator's logbook at QRZ.com. One API key serves one exact callsign. */
export class QrzLogbook implements UploadProvider {
  /** The API takes one record a request. */
  readonly batchSize = 1;
  readonly store: PreferenceStore<z.infer<typeof stateSchema>>;

  constructor(private readonly core: Pick<CoreServices, 'platform' | 'storage'>) {
    this.store = core.storage.openPreferences({
      key: 'qrzLogbook',
      schema: stateSchema,
      defaults: {},
    });
  }

  async saveAccount({ apiKey, ...station }: QrzAccount): Promise<void> {
    if (apiKey) await this.core.platform.secureStore.setSecret(API_KEY_SECRET, apiKey);
    this.store.save({ station });
  }

  async removeAccount(): Promise<void> {
    await this.core.platform.secureStore.removeSecret(API_KEY_SECRET);
    this.store.save({});
  }

  getTarget(): UploadTarget | undefined {
    return this.store.getState().station;
  }

  async send(qsos: QueuedQso[]): Promise<UploadResult[]> {
    const apiKey = await this.core.platform.secureStore.getSecret(API_KEY_SECRET);
    if (!apiKey) throw new UploadError('credentialsMissing', 'The secure store has no QRZ API key');
    return Promise.all(qsos.map((qso) => this.insertQso(qso, apiKey)));
  }

  private async insertQso(qso: QueuedQso, apiKey: string): Promise<UploadResult> {
    const stationCallsign = qso.stationCallsign ?? this.getTarget()?.callsign;
    const form = new URLSearchParams({
      KEY: apiKey,
      ACTION: 'INSERT',
      ADIF: formatAdifRecord({ ...qso, stationCallsign }),
    });
    // REPLACE also overwrites a confirmed QSO, so it is only for a deliberate second upload.
    if (qso.isReupload) form.append('OPTION', 'REPLACE');
    const { status, text } = await this.core.platform.http.sendRequest({
      method: 'POST',
      url: API_URL,
      headers: { ...USER_AGENT_HEADER, 'Content-Type': 'application/x-www-form-urlencoded' },
      body: form.toString(),
      timeoutMs: REQUEST_TIMEOUT_MS,
    });

    const reply = new URLSearchParams(text.trim());
    const result = reply.get('RESULT') ?? reply.get('STATUS');
    const reason = reply.get('REASON')?.trim() ?? 'QRZ gave no reason.';
    if (result === 'OK' || result === 'REPLACE' || /duplicate/i.test(reason))
      return { status: 'accepted' };
    // This reason quotes the key, so it must not be passed on.
    if (result === 'AUTH' || /api key/i.test(reason))
      throw new UploadError('credentialsRefused', 'QRZ refused the API key');
    if (result !== 'FAIL')
      throw new UploadError('serviceUnavailable', `QRZ sent no result, with HTTP status ${status}`);
    return { status: REJECTION_PATTERN.test(reason) ? 'rejected' : 'notSent', reason };
  }
}
