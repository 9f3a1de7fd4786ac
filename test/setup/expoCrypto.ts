// The API of expo-crypto on Node's crypto module, so that tests compute real digests.
import { createHash, randomBytes, webcrypto } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256', SHA512: 'SHA-512' };
export const CryptoEncoding = { HEX: 'hex', BASE64: 'base64' } as const;

export async function digestStringAsync(
  algorithm: string,
  text: string,
  options?: { encoding: 'hex' | 'base64' },
) {
  return createHash(algorithm)
    .update(text)
    .digest(options?.encoding ?? 'hex');
}

export async function digest(algorithm: string, bytes: Uint8Array) {
  return new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer;
}

export const getRandomBytes = (byteCount: number) => new Uint8Array(randomBytes(byteCount));
export const getRandomBytesAsync = async (byteCount: number) => getRandomBytes(byteCount);
export const getRandomValues = (array: Uint8Array) => webcrypto.getRandomValues(array);
