import type { CrashReporter } from '../../src/services/crashReporter';

/** For builds with no Bugsnag key. */
export const consoleCrashReporter: CrashReporter = {
  reportError: error => console.error(error),
  recordScreen: () => {},
};
