import { setTimeout as sleep } from 'node:timers/promises';
import { runConcurrently } from '../support/runConcurrently';
import { runInFaultEnvironment } from './faultEnvironment';
import { injectFaults } from './faultInjection';
import { auditLedger } from './ledgerAudit';
import { createScenarioClient } from './scenarioClient';
import { SCENARIOS } from './scenarios';
import { createSeededRandom } from './seededRandom';

const CONCURRENT_SCENARIO_COUNT = 28;
const SETTLEMENT_TIMEOUT_MS = 120_000;
const AUDIT_INTERVAL_MS = 500;

async function countOrders(db) {
  const { orderCount } = await db
    .selectFrom('orders')
    .select(db.fn.countAll().as('orderCount'))
    .executeTakeFirstOrThrow();
  return Number(orderCount);
}

/** Takes the scenarios in turn until `orderCount` orders are stored, and returns each client's history. */
async function runScenarios(environment, seed, orderCount) {
  const scenarios = Object.values(SCENARIOS);
  const histories: object[] = [];
  let nextIndex = 0;
  await runConcurrently(CONCURRENT_SCENARIO_COUNT, async () => {
    while ((await countOrders(environment.db)) < orderCount) {
      const index = nextIndex++;
      const random = createSeededRandom(`${seed}/scenario/${index}`);
      const client = await createScenarioClient(environment, random);
      histories.push(client.history);
      await scenarios[index % scenarios.length]({
        ...environment,
        client,
        random,
      });
    }
  });
  return histories;
}

/** With no more requests, the servers' own jobs must settle everything. */
async function auditAfterSettlement(environment, histories) {
  const deadline = Date.now() + SETTLEMENT_TIMEOUT_MS;
  let audit = await auditLedger(environment, histories);
  while (audit.violations.length > 0 && Date.now() < deadline) {
    await sleep(AUDIT_INTERVAL_MS);
    audit = await auditLedger(environment, histories);
  }
  return audit;
}

/** `seed` fixes every random choice; the operating system still decides how they interleave. */
export function runFaults({ seed, orderCount }) {
  return runInFaultEnvironment(async environment => {
    const faultController = new AbortController();
    const faultRandom = createSeededRandom(`${seed}/faults`);
    const [faultCounts, histories] = await Promise.all([
      injectFaults(environment, faultRandom, faultController.signal),
      runScenarios(environment, seed, orderCount).finally(() =>
        faultController.abort(),
      ),
    ]);
    const audit = await auditAfterSettlement(environment, histories);
    if (environment.servers.some(server => server.getCrashCount() > 0)) {
      audit.violations.push('a server exited without being killed');
    }
    return { ...audit, faultCounts };
  });
}
