import { SAMPLE_RATE_HZ } from '../../server/src/scribe/audio/pcm.js';

// A sound is a list of samples from -1 to 1.

const wave = (hertz, second) => Math.sin(2 * Math.PI * hertz * second);

const sound = (seconds, sampleAt) =>
  Array.from({ length: seconds * SAMPLE_RATE_HZ }, (_, index) =>
    sampleAt(index / SAMPLE_RATE_HZ),
  );

export const silence = seconds => sound(seconds, () => 0);

/** A vowel, said four times a second. */
export const voice = (seconds, volume = 0.1) =>
  sound(seconds, second => {
    const vowel =
      wave(140, second) +
      wave(420, second) +
      wave(700, second) +
      wave(1120, second);
    return volume * vowel * wave(2, second) ** 2;
  });

/** Rushing air, chopped by the blades, over the motor's hum. The same each time. */
export function fan(seconds) {
  let seed = 1;
  let air = 0;
  return sound(seconds, second => {
    seed = (seed * 48271) % 2147483647;
    air = 0.9 * air + 0.1 * (seed / 2147483647 - 0.5);
    return air * (1 + 0.2 * wave(18, second)) + 0.05 * wave(120, second);
  });
}

export const together = (first, second) =>
  first.map((sample, index) => sample + second[index]);

/** The sounds one after another, as 16-bit PCM. */
export const pcmOf = (...sounds) =>
  Buffer.from(Int16Array.from(sounds.flat(), sample => sample * 32767).buffer);
