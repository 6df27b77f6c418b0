import { createHash, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { CompactEncrypt, compactDecrypt } from 'jose';

/** Operations with keys derived from `SECRET_KEY`. */
export interface Keyring {
  /** A keyed hash, for values with too little entropy for a plain hash. */
  computeHmac(value: string): string;
  encryptText(plaintext: string): Promise<string>;
  decryptText(ciphertext: string): Promise<string>;
}

export function createKeyring(secretKey: string): Keyring {
  const deriveKey = (purpose: string): Uint8Array =>
    new Uint8Array(hkdfSync('sha256', secretKey, '', purpose, 32));
  const hmacKey = deriveKey('hmac');
  const encryptionKey = deriveKey('encryption');
  return {
    computeHmac: (value) => createHmac('sha256', hmacKey).update(value).digest('hex'),
    encryptText: (plaintext) =>
      new CompactEncrypt(Buffer.from(plaintext))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(encryptionKey),
    async decryptText(ciphertext) {
      const { plaintext } = await compactDecrypt(ciphertext, encryptionKey);
      return Buffer.from(plaintext).toString();
    },
  };
}

/** Returns 256 random bits in base64url. */
export function createRandomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
