/** Returns `runSerially(task)`, which starts each async `task` after the previous one has settled. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function runSerially(task) {
    lastTask = Promise.allSettled([lastTask]).then(() => task());
    return lastTask;
  };
}
