/** Starts `runTask` `count` times at once, and returns the results. */
export function runConcurrently<Result>(
  count: number,
  runTask: (index: number) => Promise<Result>,
) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => runTask(index)),
  );
}
