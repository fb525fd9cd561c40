/** While one call of `task` is under way, further calls share its result. */
export default function shareCall(task) {
  let running = null;

  return (...args) => {
    running ??= task(...args).finally(() => {
      running = null;
    });
    return running;
  };
}
