import type { PickedFile } from '../../src/services/platform/Files';
import type { UploadServices } from '../../src/services/uploads/createUploadServices';
import testCertificate from './testCertificate.json';

// These work only with FakeLogServices. The certificate is self-signed, for DL1XYZ in Germany.

export const TEST_CERTIFICATE_PASSWORD = 'fardial';
export const TEST_LOTW_LOGIN = { username: 'dl1xyz', password: 'fardial' };
export const TEST_QRZ_ACCOUNT = {
  callsign: 'DL1XYZ',
  locator: 'JO62qm',
  apiKey: '0000-1111-2222-3333',
};

const certificateBytes = Uint8Array.from(atob(testCertificate.pkcs12Base64), (character) =>
  character.charCodeAt(0),
);

export const TEST_CERTIFICATE_FILE: PickedFile = {
  name: 'DL1XYZ.p12',
  sizeBytes: certificateBytes.length,
  readBytes: async () => certificateBytes,
};

export async function addTestAccounts({ lotwAccount, qrzLogbook }: UploadServices): Promise<void> {
  await lotwAccount.importCertificate(TEST_CERTIFICATE_FILE, TEST_CERTIFICATE_PASSWORD);
  lotwAccount.saveLocation({ GRIDSQUARE: 'JO62qm', ITUZ: '28', CQZ: '14' });
  await lotwAccount.saveLogin(TEST_LOTW_LOGIN);
  await qrzLogbook.saveAccount(TEST_QRZ_ACCOUNT);
}
