import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { MockFault } from '../support/paypalMock';

export const SERVER_APPLICATION_NAME = 'preboard-fault-server';

const PROCESSOR_FAULT_PROBABILITY = 0.2;
const PROCESSOR_FAULTS: MockFault[] = [
  'timeout_before',
  'timeout_after',
  'timeout_late',
  'error_before',
  'error_after',
];

/** Reaches only the servers' connections to this run's own database. */
async function dropServerConnections(db) {
  const { rows } = await sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = ${SERVER_APPLICATION_NAME}
  `.execute(db);
  return rows.length;
}

/** Injects faults until `signal` aborts, and returns how many of each kind. Both servers are up when it returns. */
export async function injectFaults({ db, servers, paypal }, random, signal) {
  const counts: Record<string, number> = {
    serverKills: 0,
    droppedConnections: 0,
  };
  paypal.setFaultSelector(() => {
    if (
      signal.aborted ||
      random.drawFraction() >= PROCESSOR_FAULT_PROBABILITY
    ) {
      return null;
    }
    const fault = random.drawElement(PROCESSOR_FAULTS);
    counts[fault] = (counts[fault] ?? 0) + 1;
    return fault;
  });

  while (!signal.aborted) {
    await sleep(random.drawBetween(200, 1_000));
    counts.droppedConnections += await dropServerConnections(db);
    await sleep(random.drawBetween(200, 1_000));
    const server = random.drawElement(servers);
    await server.kill();
    counts.serverKills++;
    await server.start();
  }
  return counts;
}
