import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench'];

/** `modulePaths` is a bundler's own module list, absolute or relative to the project. */
export function assertNoToolingModules(
  bundleName: string,
  modulePaths: Iterable<string>,
): void {
  const toolingPaths = [...modulePaths]
    .map(modulePath => path.resolve(PROJECT_DIRECTORY, modulePath))
    .map(modulePath => path.relative(PROJECT_DIRECTORY, modulePath))
    .filter(modulePath =>
      TOOLING_DIRECTORIES.some(name => modulePath.startsWith(name + path.sep)),
    );
  if (toolingPaths.length > 0) {
    const pathList = toolingPaths.join(', ');
    throw new Error(`The ${bundleName} release bundle contains ${pathList}`);
  }
}
