import path from 'node:path';
import {
  assertNoToolingModules,
  PROJECT_DIRECTORY,
} from '../../scripts/releaseModules';

test.each([
  'dev/standIns/smtpInbox.ts',
  path.join(PROJECT_DIRECTORY, 'test/support/fixtures.ts'),
])('a bundle with tooling module %# is refused', modulePath => {
  expect(() =>
    assertNoToolingModules('server', ['server/main.ts', modulePath]),
  ).toThrow(path.basename(modulePath));
});

test("a package's own dev directory is allowed", () => {
  expect(() =>
    assertNoToolingModules('app', ['node_modules/library/dev/index.js']),
  ).not.toThrow();
});
