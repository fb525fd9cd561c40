/** Returns `inTurn(task)`, which runs async tasks one after another. */
export default function createQueue() {
  let last = Promise.resolve();

  return function inTurn(task) {
    const result = last.then(() => task());
    last = Promise.allSettled([result]);
    return result;
  };
}
