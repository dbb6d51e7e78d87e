/** Returns a function that runs async tasks one at a time, in call order. */
export const createSerialQueue = () => {
  let lastTask = Promise.resolve();

  return runTask => {
    const result = lastTask.then(() => runTask());
    lastTask = Promise.allSettled([result]);
    return result;
  };
};
