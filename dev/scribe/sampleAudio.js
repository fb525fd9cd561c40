/** One AAC frame of silence behind its ADTS header: mono, 44.1 kHz. */
const FRAME = [
  0xff, 0xf1, 0x50, 0x40, 0x01, 0x7f, 0xfc, 0x01, 0x18, 0x20, 0x07,
];

/**
 * A file that the server takes for a recording. The sample transcriber hears its
 * sample visit in any file but the `silent` one.
 */
export function sampleAudio({ silent = false } = {}) {
  return Uint8Array.from(
    Array(silent ? 20 : 40)
      .fill(FRAME)
      .flat(),
  );
}
