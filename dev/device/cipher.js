import { fromBinaryText, toBinaryText } from './binaryText.js';

const IV_BYTES = 12;

function toBase64Url(bytes) {
  return btoa(toBinaryText(bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

function importKey(key) {
  const base64 = key.replaceAll('-', '+').replaceAll('_', '/');
  return crypto.subtle.importKey(
    'raw',
    fromBinaryText(atob(base64)),
    'AES-GCM',
    false,
    ['encrypt', 'decrypt'],
  );
}

/** The phone's cipher and format, on the Web Crypto of Node and Chromium. */
export default function createCipher() {
  return {
    randomText: (byteCount = 32) =>
      toBase64Url(crypto.getRandomValues(new Uint8Array(byteCount))),

    sha256: async text =>
      toBase64Url(
        await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text)),
      ),

    async encrypt(key, text) {
      const iv = crypto.getRandomValues(new Uint8Array(IV_BYTES));
      const encrypted = await crypto.subtle.encrypt(
        { name: 'AES-GCM', iv },
        await importKey(key),
        new TextEncoder().encode(text),
      );
      return btoa(toBinaryText(iv) + toBinaryText(encrypted));
    },

    async decrypt(key, sealed) {
      const bytes = fromBinaryText(atob(sealed));
      const decrypted = await crypto.subtle.decrypt(
        { name: 'AES-GCM', iv: bytes.subarray(0, IV_BYTES) },
        await importKey(key),
        bytes.subarray(IV_BYTES),
      );
      return new TextDecoder().decode(decrypted);
    },
  };
}
