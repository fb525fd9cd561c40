/** Runs `task` again `later`, waiting twice as long each time until `reset`. */
export default function createRetry(task, { firstMs, longestMs }) {
  let delayMs = firstMs;
  let timer;

  return {
    later(...args) {
      clearTimeout(timer);
      timer = setTimeout(() => task(...args), delayMs);
      delayMs = Math.min(delayMs * 2, longestMs);
    },

    /** Also cancels a try that is waiting. */
    reset() {
      clearTimeout(timer);
      delayMs = firstMs;
    },
  };
}
