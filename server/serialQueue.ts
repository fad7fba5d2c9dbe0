/** Returns a function that runs each task after the previous one has settled. */
export function createSerialQueue() {
  let previousTask: Promise<unknown> = Promise.resolve();

  return <Result>(runTask: () => Promise<Result>): Promise<Result> => {
    const task = previousTask.then(runTask);
    previousTask = Promise.allSettled([task]);
    return task;
  };
}
