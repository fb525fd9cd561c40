import QuickCrypto, { install } from 'react-native-quick-crypto';

install();

const { Buffer, bufferToString } = QuickCrypto;
const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Keys are base64url. Sealed text is the IV, ciphertext and tag, in base64. */
export default {
  randomText: (byteCount = 32) =>
    QuickCrypto.randomBytes(byteCount).toString('base64url'),

  sha256: async text =>
    QuickCrypto.createHash('sha256')
      .update(text)
      .digest()
      .toString('base64url'),

  async encrypt(key, text) {
    const iv = QuickCrypto.randomBytes(IV_BYTES);
    const cipher = QuickCrypto.createCipheriv(
      ALGORITHM,
      Buffer.from(key, 'base64url'),
      iv,
    );
    return Buffer.concat([
      iv,
      cipher.update(text, 'utf8'),
      cipher.final(),
      cipher.getAuthTag(),
    ]).toString('base64');
  },

  async decrypt(key, sealed) {
    const bytes = Buffer.from(sealed, 'base64');
    const decipher = QuickCrypto.createDecipheriv(
      ALGORITHM,
      Buffer.from(key, 'base64url'),
      bytes.subarray(0, IV_BYTES),
    );
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const plain = Buffer.concat([
      decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]);
    // Buffer decodes UTF-8 in JavaScript, which is slow for megabytes of cache.
    return bufferToString(new Uint8Array(plain).buffer, 'utf8');
  },
};
