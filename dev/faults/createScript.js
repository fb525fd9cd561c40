/** The table of answers that stand in for the API's own. */
export default function createScript() {
  let lines = [];

  return {
    /** A line applies to `times` requests of `method` whose path holds `path`. */
    add({ method, path = '', answer, times = 1 }) {
      lines.push({ method, path, answer, times });
    },

    take(request) {
      const line = lines.find(
        ({ method = request.method, path, times }) =>
          times > 0 && method === request.method && request.url.includes(path),
      );
      if (line) {
        line.times -= 1;
      }
      return line?.answer;
    },

    clear() {
      lines = [];
    },
  };
}
