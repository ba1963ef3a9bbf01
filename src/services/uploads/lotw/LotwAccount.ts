import { z } from 'zod';
import type { CoreServices } from '../../createCoreServices';
import { readFileBytes } from '../../files/readTextFile';
import type { PickedFile } from '../../platform/Files';
import type { PreferenceStore } from '../../storage/Storage';
import { UploadError } from '../UploadProvider';
import { certificateSchema, readCertificateFile } from './certificate';
import { createSigner } from './signature';
import type { SigningStation } from './signedLog';
import type { StationLocation } from './stationLocation';

const MAX_CERTIFICATE_SIZE_BYTES = 50_000;
const SIGNING_KEY_SECRET = 'lotw.signingKey';
const PASSWORD_SECRET = 'lotw.password';

const stateSchema = z.object({
  certificate: certificateSchema.optional(),
  location: z.record(z.string(), z.string()).optional(),
  username: z.string().optional(),
});

export const lotwLoginSchema = z.object({
  username: z.string().trim().min(1, 'Enter your user name.'),
  password: z.string().min(1, 'Enter your password.'),
});

export type LotwState = z.infer<typeof stateSchema>;
export type LotwLogin = z.infer<typeof lotwLoginSchema>;

/** Uploads need the certificate and the location. The report needs only the website login. */
export class LotwAccount {
  readonly store: PreferenceStore<LotwState>;

  constructor(private readonly core: Pick<CoreServices, 'platform' | 'storage' | 'transmit'>) {
    this.store = core.storage.openPreferences({ key: 'lotw', schema: stateSchema, defaults: {} });
  }

  /** Keeps the private key in the secure store, and neither the file nor its password. */
  async importCertificate(file: PickedFile, password: string): Promise<void> {
    const bytes = await readFileBytes(file, MAX_CERTIFICATE_SIZE_BYTES, this.core.transmit.store);
    const { certificate, signingKey } = await readCertificateFile(bytes, password);
    const { certificate: previousCertificate, location } = this.store.getState();
    // A failure between the two writes must not leave the old certificate with the new key.
    this.saveChanges({ certificate: undefined });
    await this.core.platform.secureStore.setSecret(SIGNING_KEY_SECRET, JSON.stringify(signingKey));
    const isSameCountry = previousCertificate?.dxccId === certificate.dxccId;
    this.saveChanges({ certificate, location: isSameCountry ? location : undefined });
  }

  saveLocation(location: StationLocation): void {
    this.saveChanges({ location });
  }

  async saveLogin({ username, password }: LotwLogin): Promise<void> {
    await this.core.platform.secureStore.setSecret(PASSWORD_SECRET, password);
    this.saveChanges({ username });
  }

  async removeAccount(): Promise<void> {
    await this.core.platform.secureStore.removeSecret(SIGNING_KEY_SECRET);
    await this.core.platform.secureStore.removeSecret(PASSWORD_SECRET);
    this.store.save({});
  }

  async loadSigningStation(): Promise<SigningStation> {
    const { clock, secureStore } = this.core.platform;
    const { certificate, location } = this.store.getState();
    const keyJson = await secureStore.getSecret(SIGNING_KEY_SECRET);
    if (!certificate || !location || !keyJson) {
      throw new UploadError(
        'credentialsMissing',
        'The LoTW certificate, key or location is missing',
      );
    }
    if (certificate.expiresAt < clock.getEpochMs()) {
      throw new UploadError(
        'certificateExpired',
        `The certificate of ${certificate.callsign} has expired`,
      );
    }
    return { certificate, location, signText: await createSigner(JSON.parse(keyJson)) };
  }

  async loadLogin(): Promise<LotwLogin> {
    const { username } = this.store.getState();
    const password = await this.core.platform.secureStore.getSecret(PASSWORD_SECRET);
    if (!username || !password)
      throw new UploadError('credentialsMissing', 'The LoTW login is missing');
    return { username, password };
  }

  private saveChanges(changes: LotwState): void {
    this.store.save({ ...this.store.getState(), ...changes });
  }
}
