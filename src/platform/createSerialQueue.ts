/** Returns a function that runs each operation after the previous one has settled. */
export function createSerialQueue() {
  let lastOperation: Promise<unknown> = Promise.resolve();

  return function enqueue<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  };
}
