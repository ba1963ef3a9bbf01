import type Forge from 'node-forge';
import { z } from 'zod';
import { CodedError } from '../../common/CodedError';
import { parseUtcDate } from '../../logbook/utcTime';
import { loadForge, type SigningKey } from './signature';

const ARRL_OID = '1.3.6.1.4.1.12348.1';
const OIDS = {
  callsign: `${ARRL_OID}.1`,
  firstQsoDate: `${ARRL_OID}.2`,
  lastQsoDate: `${ARRL_OID}.3`,
  dxccId: `${ARRL_OID}.4`,
};

export class CertificateError extends CodedError<
  'notCertificate' | 'wrongPassword' | 'noCallsignCertificate'
> {}

/** The public part of a LoTW callsign certificate. Times are epoch milliseconds. */
export const certificateSchema = z.object({
  callsign: z.string(),
  dxccId: z.int(),
  firstQsoDayAt: z.number().optional(),
  lastQsoDayAt: z.number().optional(),
  expiresAt: z.number(),
  derBase64: z.string(),
});

export type Certificate = z.infer<typeof certificateSchema>;

function openContainer(
  forge: typeof Forge,
  bytes: Uint8Array,
  password: string,
): Forge.pkcs12.Pkcs12Pfx {
  const container = forge.asn1.fromDer(forge.util.binary.raw.encode(bytes));
  try {
    return forge.pkcs12.pkcs12FromAsn1(container, password);
  } catch (error) {
    if (/MAC could not be verified/.test(String(error))) {
      throw new CertificateError('wrongPassword', 'The password does not match the PKCS#12 MAC');
    }
    // The MAC, now verified, takes the password as UTF-16, but AES takes it as UTF-8. forge uses
    // one string for both, so a non-ASCII password needs a second pass without the MAC.
    const withoutMac = { ...container, value: container.value.slice(0, 2) };
    return forge.pkcs12.pkcs12FromAsn1(withoutMac, forge.util.encodeUtf8(password));
  }
}

/** Opens a .p12 file that TQSL has saved. Rejects with CertificateError. */
export async function readCertificateFile(
  bytes: Uint8Array,
  password: string,
): Promise<{ certificate: Certificate; signingKey: SigningKey }> {
  const forge = await loadForge();
  let bags: Forge.pkcs12.Bag[];
  try {
    bags = openContainer(forge, bytes, password).safeContents.flatMap(({ safeBags }) => safeBags);
  } catch (cause) {
    if (cause instanceof CertificateError) throw cause;
    throw new CertificateError('notCertificate', 'The file is not PKCS#12', { cause });
  }

  const x509 = bags.find(({ cert }) => cert?.subject.getField({ type: OIDS.callsign }))?.cert;
  const key = bags.find((bag) => bag.key)?.key;
  if (!x509 || !key) {
    throw new CertificateError(
      'noCallsignCertificate',
      'The file lacks a callsign certificate or its key',
    );
  }
  const readExtension = (oid: string): string =>
    x509.extensions.find(({ id }) => id === oid)?.value ?? '';
  const [p, q, dP, dQ, qInv] = [key.p, key.q, key.dP, key.dQ, key.qInv].map((value) =>
    value.toString(16),
  );
  return {
    certificate: {
      callsign: x509.subject.getField({ type: OIDS.callsign }).value.toUpperCase(),
      dxccId: Number(readExtension(OIDS.dxccId)),
      firstQsoDayAt: parseUtcDate(readExtension(OIDS.firstQsoDate)) || undefined,
      lastQsoDayAt: parseUtcDate(readExtension(OIDS.lastQsoDate)) || undefined,
      expiresAt: x509.validity.notAfter.getTime(),
      derBase64: forge.util.encode64(
        forge.asn1.toDer(forge.pki.certificateToAsn1(x509)).getBytes(),
      ),
    },
    signingKey: { p, q, dP, dQ, qInv },
  };
}
