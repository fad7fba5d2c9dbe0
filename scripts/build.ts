// Usage: npm run build [-- PARENT_DIRECTORY]. Writes PARENT_DIRECTORY/dist; the default is the project.
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { buildServer } from './buildServer';
import { buildWebClient } from './buildWebClient';
import { PROJECT_DIRECTORY } from './releaseModules';

const CLIENT_CONFIG_PATHS = {
  app: 'vite.app.config.mts',
  console: 'vite.console.config.mts',
  pay: 'vite.payment.config.mts',
};

async function buildRelease(outputDirectory: string): Promise<void> {
  // Vite would build React's development version under an inherited NODE_ENV.
  process.env.NODE_ENV = 'production';
  // A stale migration file would otherwise be applied.
  await rm(path.join(outputDirectory, 'server'), {
    recursive: true,
    force: true,
  });
  await buildServer(outputDirectory);
  for (const [name, configPath] of Object.entries(CLIENT_CONFIG_PATHS)) {
    await buildWebClient(configPath, path.join(outputDirectory, name));
  }
  console.log(`Built the server and the web clients in ${outputDirectory}`);
}

buildRelease(path.resolve(process.argv[2] ?? PROJECT_DIRECTORY, 'dist')).catch(
  error => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
