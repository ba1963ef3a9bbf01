import type Forge from 'node-forge';

/** The DER header that announces a SHA-1 digest in PKCS#1. */
const SHA1_DIGEST_INFO_HEX = '3021300906052b0e03021a05000414';

/** An RSA private key as its Chinese remainder parameters, in hexadecimal. */
export type SigningKey = Record<'p' | 'q' | 'dP' | 'dQ' | 'qInv', string>;

/** Returns the signature of text in base64. */
export type SignText = (text: string) => string;

/** forge is large and rarely needed, so it is evaluated at its first use. */
export async function loadForge(): Promise<typeof Forge> {
  return (await import('node-forge')).default;
}

function computeModularPower(base: bigint, exponentBits: string, modulus: bigint): bigint {
  const factor = base % modulus;
  let power = 1n;
  for (const bit of exponentBits) {
    power = (power * power) % modulus;
    if (bit === '1') power = (power * factor) % modulus;
  }
  return power;
}

/** Signs by RSASSA-PKCS1-v1_5 with SHA-1. It uses BigInt, as forge's own arithmetic would stall the audio. */
export async function createSigner(key: SigningKey): Promise<SignText> {
  const { md, util } = await loadForge();
  const [p, q, dP, dQ, qInv] = [key.p, key.q, key.dP, key.dQ, key.qInv].map((hex) =>
    BigInt(`0x${hex}`),
  );
  const [dPBits, dQBits] = [dP.toString(2), dQ.toString(2)];
  const hexDigitCount = 2 * Math.ceil((p * q).toString(16).length / 2);

  return (text) => {
    const digestHex = md.sha1.create().update(text, 'utf8').digest().toHex();
    const paddedHex = `00${SHA1_DIGEST_INFO_HEX}${digestHex}`.padStart(hexDigitCount - 4, 'f');
    const message = BigInt(`0x0001${paddedHex}`);
    const residueP = computeModularPower(message, dPBits, p);
    const residueQ = computeModularPower(message, dQBits, q);
    const signature = residueQ + q * ((qInv * (residueP + p - (residueQ % p))) % p);
    return util.encode64(util.hexToBytes(signature.toString(16).padStart(hexDigitCount, '0')));
  };
}
