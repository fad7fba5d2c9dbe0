import type { FastifyInstance } from 'fastify';

/** Runs `task` every `intervalMs` while `app` is open. Runs never overlap, and a failure is logged. */
export function registerPeriodicTask(
  app: FastifyInstance,
  taskName: string,
  intervalMs: number,
  task: () => Promise<void>,
): void {
  let timer: ReturnType<typeof setInterval> | undefined;
  let activeRun: Promise<void> | undefined;

  function startRun(): void {
    activeRun ??= task()
      .catch(error =>
        app.log.warn({ err: error, taskName }, 'Periodic task failed'),
      )
      .finally(() => {
        activeRun = undefined;
      });
  }

  app.addHook('onReady', async () => {
    startRun();
    timer = setInterval(startRun, intervalMs);
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await activeRun;
  });
}
