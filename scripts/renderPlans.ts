// Compiles each assets/plans/<CODE>.geojson into the plan and overlays that the apps bundle.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parsePlan } from '../core/plans/parsePlan';
import { rasterizeLevel } from '../server/plans/rasterizeLevel';

const SOURCE_DIRECTORY = path.join(__dirname, '../assets/plans');
const OUTPUT_DIRECTORY = path.join(SOURCE_DIRECTORY, 'generated');

async function renderPlan(fileName: string): Promise<void> {
  const code = path.basename(fileName, '.geojson');
  const result = parsePlan(
    await readFile(path.join(SOURCE_DIRECTORY, fileName), 'utf8'),
  );
  if (!result.ok) {
    throw new Error(`${fileName} is invalid:\n${result.problems.join('\n')}`);
  }
  const { plan } = result;
  await writeFile(
    path.join(OUTPUT_DIRECTORY, `${code}.json`),
    `${JSON.stringify(plan)}\n`,
  );
  for (const { level } of plan.levels) {
    await writeFile(
      path.join(OUTPUT_DIRECTORY, `${code}-level-${level}.png`),
      await rasterizeLevel(plan, level),
    );
  }
  console.log(
    `${code}: ${plan.levels.length} levels, ${plan.gates.length} gates`,
  );
}

async function renderPlans(): Promise<void> {
  for (const fileName of await readdir(SOURCE_DIRECTORY)) {
    if (fileName.endsWith('.geojson')) {
      await renderPlan(fileName);
    }
  }
}

void renderPlans();
