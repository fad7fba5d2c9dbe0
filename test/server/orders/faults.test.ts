import { runFaults } from '../../faults/faultRun';

const RUN_TIMEOUT_MS = 360_000;

test(
  'a short seeded fault run leaves the ledger correct',
  async () => {
    const report = await runFaults({ seed: 'short-run', orderCount: 60 });

    expect(report.violations).toEqual([]);
    expect(report.faultCounts.serverKills).toBeGreaterThan(0);
    expect(Object.keys(report.outcomeCounts)).toContainEqual(
      expect.stringMatching(/captured$/),
    );
  },
  RUN_TIMEOUT_MS,
);
