// Usage: npm run test:faults -- [--orders 1000] [--seed TEXT]
import { randomBytes } from 'node:crypto';
import { parseArgs } from 'node:util';
import { runFaults } from './faultRun';

const MAX_PRINTED_VIOLATIONS = 30;

async function runCommand() {
  const { values } = parseArgs({
    options: {
      orders: { type: 'string', default: '1000' },
      seed: { type: 'string', default: randomBytes(4).toString('hex') },
    },
  });
  const orderCount = Number(values.orders);
  if (!Number.isInteger(orderCount) || orderCount < 1) {
    throw new Error(
      `--orders must be a positive integer, not "${values.orders}"`,
    );
  }

  console.log(
    `Driving ${orderCount} orders through two servers, seed ${values.seed}`,
  );
  const report = await runFaults({ seed: values.seed, orderCount });
  console.table(report.faultCounts);
  console.table(report.outcomeCounts);
  for (const violation of report.violations.slice(0, MAX_PRINTED_VIOLATIONS)) {
    console.error(violation);
  }
  console.log(
    `${report.orderCount} orders, ${report.violations.length} violations`,
  );
  return report.violations.length > 0 ? 1 : 0;
}

runCommand().then(process.exit);
