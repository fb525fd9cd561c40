const READ_EVERY_MS = 80;

/** Reports how loud a stream is, from 0 to 1. Returns what stops it. */
export default function watchLevel(stream, onLevel) {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(stream).connect(analyser);

  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    // The root lifts ordinary speech to the middle of the meter.
    onLevel(Math.sqrt(Math.max(0, ...samples)));
  }, READ_EVERY_MS);

  return () => {
    clearInterval(timer);
    context.close();
  };
}
