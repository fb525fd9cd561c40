/** A value that a service owns and screens watch. `set` merges its changes in. */
export default function createState(initial) {
  let value = initial;
  const listeners = new Set();

  return {
    get: () => value,
    set(changes) {
      const previous = value;
      value = { ...value, ...changes };
      listeners.forEach(listener => listener(value, previous));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
