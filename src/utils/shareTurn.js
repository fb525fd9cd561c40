/** While a call of `task` waits in the queue, further calls share it. */
export default function shareTurn(inTurn, task) {
  let waiting = null;

  return () => {
    waiting ??= inTurn(() => {
      waiting = null;
      return task();
    });
    return waiting;
  };
}
