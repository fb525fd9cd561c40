const MAX_FRAMES = 50;

// "at save (address at index.android.bundle:1:2048)", or "at /src/save.js:12:5".
const FRAME =
  /^at (\S+ \((address at )?)?\S+\.(bundle|jsbundle|jsx?)\S*:\d+:\d+\)?$/;

/** The places in the code that an error passed through, and none of its words. */
export default function stackFrames(error) {
  if (typeof error?.stack !== 'string') {
    return [];
  }
  // A stack opens with the message, and a line of that could pass for a frame.
  return error.stack
    .replace(error.message, '')
    .split('\n')
    .map(line => line.trim())
    .filter(line => FRAME.test(line))
    .slice(0, MAX_FRAMES);
}
