import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { importVite } from './importVite';
import { assertNoToolingModules, PROJECT_DIRECTORY } from './releaseModules';

const COMPRESSIBLE_FILE = /\.(js|css|html|svg|json|webmanifest|ttf)$/;

async function precompressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
  await writeFile(
    `${filePath}.gz`,
    await promisify(gzip)(content, { level: 9 }),
  );
}

export async function buildWebClient(
  configPath: string,
  outputDirectory: string,
): Promise<void> {
  const { build } = await importVite();
  await build({
    configFile: path.join(PROJECT_DIRECTORY, configPath),
    logLevel: 'warn',
    build: { outDir: outputDirectory, emptyOutDir: true },
    plugins: [
      {
        name: 'assert-no-tooling-modules',
        generateBundle() {
          const bundleName = path.basename(outputDirectory);
          assertNoToolingModules(bundleName, this.getModuleIds());
        },
      },
    ],
  });

  const filePaths = await readdir(outputDirectory, { recursive: true });
  await Promise.all(
    filePaths
      .filter(filePath => COMPRESSIBLE_FILE.test(filePath))
      .map(filePath => precompressFile(path.join(outputDirectory, filePath))),
  );
}
