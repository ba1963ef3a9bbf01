import type Forge from 'node-forge';
import type { Task } from '../../scheduling/TaskRunner';

/** The DER header that announces a SHA-1 digest in PKCS#1. */
const SHA1_DIGEST_INFO_HEX = '3021300906052b0e03021a05000414';
const EXPONENT_BITS_PER_STEP = 128;

/** An RSA private key as its Chinese remainder parameters, in hexadecimal. */
export type SigningKey = Record<'p' | 'q' | 'dP' | 'dQ' | 'qInv', string>;

/** Returns the signature of text in base64. */
export type SignText = (text: string) => Task<string>;

/** forge is large and rarely needed, so it is evaluated at its first use. */
export async function loadForge(): Promise<typeof Forge> {
  return (await import('node-forge')).default;
}

/** Returns a function for base ** exponent % modulus, where base is below modulus. */
function createModularPower(exponent: bigint, modulus: bigint): (base: bigint) => Task<bigint> {
  const exponentBits = exponent.toString(2);
  // Barrett reduction, because Hermes divides a BigInt bit by bit.
  const shift = BigInt(2 * modulus.toString(2).length);
  const reciprocal = (1n << shift) / modulus;
  const reduceProduct = (product: bigint): bigint => {
    const remainder = product - ((product * reciprocal) >> shift) * modulus;
    return remainder < modulus ? remainder : remainder - modulus;
  };

  return function* computePower(base) {
    let power = 1n;
    for (let index = 0; index < exponentBits.length; index++) {
      if (index % EXPONENT_BITS_PER_STEP === 0) yield;
      power = reduceProduct(power * power);
      if (exponentBits[index] === '1') power = reduceProduct(power * base);
    }
    return power;
  };
}

/** Signs by RSASSA-PKCS1-v1_5 with SHA-1. forge's own signing is one call that would stall the audio. */
export async function createSigner(key: SigningKey): Promise<SignText> {
  const { md, util } = await loadForge();
  const [p, q, dP, dQ, qInv] = [key.p, key.q, key.dP, key.dQ, key.qInv].map((hex) =>
    BigInt(`0x${hex}`),
  );
  const computePowerModP = createModularPower(dP, p);
  const computePowerModQ = createModularPower(dQ, q);
  const hexDigitCount = 2 * Math.ceil((p * q).toString(16).length / 2);

  return function* signText(text) {
    const digestHex = md.sha1.create().update(text, 'utf8').digest().toHex();
    const paddedHex = `00${SHA1_DIGEST_INFO_HEX}${digestHex}`.padStart(hexDigitCount - 4, 'f');
    const message = BigInt(`0x0001${paddedHex}`);
    const residueP = yield* computePowerModP(message % p);
    const residueQ = yield* computePowerModQ(message % q);
    const signature = residueQ + q * ((qInv * (residueP + p - (residueQ % p))) % p);
    return util.encode64(util.hexToBytes(signature.toString(16).padStart(hexDigitCount, '0')));
  };
}
