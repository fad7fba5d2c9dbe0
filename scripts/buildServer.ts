import { cp } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { build, type Metafile } from 'esbuild';
import { dependencies } from '../package.json';
import { FONTS_DIRECTORY, MIGRATIONS_DIRECTORY } from '../server/resourcePaths';
import { assertNoToolingModules, PROJECT_DIRECTORY } from './releaseModules';

const PACKAGE_NAME = /^(@[^/]+\/)?[^/]+/;

/** `npm run serve` must work after `npm ci --omit=dev`. */
function assertProductionImports(metafile: Metafile): void {
  const unlistedNames = Object.values(metafile.outputs)
    .flatMap(output => output.imports)
    .filter(importRecord => !isBuiltin(importRecord.path))
    .flatMap(importRecord => importRecord.path.match(PACKAGE_NAME)?.[0] ?? [])
    .filter(packageName => !(packageName in dependencies));
  if (unlistedNames.length > 0) {
    const nameList = [...new Set(unlistedNames)].join(', ');
    throw new Error(
      `The server imports packages that are not in "dependencies": ${nameList}`,
    );
  }
}

/** Writes each entry point to `outputDirectory`/server, with the files that a server reads at run time. */
export async function bundleServer(
  entryPoints: string[],
  outputDirectory: string,
): Promise<Metafile> {
  const { metafile } = await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints,
    outdir: path.join(outputDirectory, 'server'),
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    metafile: true,
  });
  for (const directory of [MIGRATIONS_DIRECTORY, FONTS_DIRECTORY]) {
    const relativePath = path.relative(PROJECT_DIRECTORY, directory);
    await cp(directory, path.join(outputDirectory, relativePath), {
      recursive: true,
    });
  }
  return metafile;
}

export async function buildServer(outputDirectory: string): Promise<void> {
  const metafile = await bundleServer(
    ['server/main.ts', 'server/createOperator.ts'],
    outputDirectory,
  );
  assertNoToolingModules('server', Object.keys(metafile.inputs));
  assertProductionImports(metafile);
}
