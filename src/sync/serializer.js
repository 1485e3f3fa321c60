/** Returns a function that wraps operations. Wrapped operations run one at a time, in the order of their calls. */
export function createSerializer() {
  let lastOperation = Promise.resolve();
  return (operation) =>
    (...args) => {
      const result = lastOperation.then(() => operation(...args));
      lastOperation = Promise.allSettled([result]);
      return result;
    };
}
