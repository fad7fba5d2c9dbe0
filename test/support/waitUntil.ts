import { setTimeout as sleep } from 'node:timers/promises';

/** Polls until `getValue` returns something truthy, and returns that. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  timeoutMs = 20_000,
) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(50);
  }
  throw new Error(
    `Condition was still false after ${timeoutMs} ms: ${getValue}`,
  );
}
