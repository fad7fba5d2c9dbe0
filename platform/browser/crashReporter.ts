import type { CrashReporter } from '../../src/services/crashReporter';
import { consoleCrashReporter } from '../shared/consoleCrashReporter';
import {
  crashRedactionOptions,
  SCREEN_BREADCRUMB,
} from '../shared/crashRedaction';

export function startCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) {
    return consoleCrashReporter;
  }
  // Loaded separately, to keep it off the first screen's critical path.
  const clientPromise = import('@bugsnag/browser').then(
    ({ default: Bugsnag }) =>
      Bugsnag.start({
        ...crashRedactionOptions,
        apiKey,
        autoTrackSessions: false,
        collectUserIp: false,
        generateAnonymousId: false,
        enabledBreadcrumbTypes: [],
      }),
  );
  return {
    reportError(error) {
      void clientPromise.then(client => client.notify(error));
    },
    recordScreen(routeName) {
      void clientPromise.then(client =>
        client.leaveBreadcrumb(SCREEN_BREADCRUMB, { routeName }, 'navigation'),
      );
    },
  };
}
