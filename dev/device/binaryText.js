// Bytes as a string of one character each, which is what atob and btoa take.

const CHUNK_BYTES = 8192;

export function toBinaryText(data) {
  const bytes = new Uint8Array(data);
  let text = '';
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    text += String.fromCharCode.apply(
      null,
      bytes.subarray(at, at + CHUNK_BYTES),
    );
  }
  return text;
}

export function fromBinaryText(text) {
  const bytes = new Uint8Array(text.length);
  for (let at = 0; at < text.length; at += 1) {
    bytes[at] = text.charCodeAt(at);
  }
  return bytes;
}
