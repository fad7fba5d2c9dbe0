import Bugsnag from '@bugsnag/react-native';
import type { CrashReporter } from '../../src/services/crashReporter';
import {
  crashRedactionOptions,
  SCREEN_BREADCRUMB,
} from '../shared/crashRedaction';

/** Requires the native client, which only release builds start. */
export function startCrashReporter(): CrashReporter {
  Bugsnag.start(crashRedactionOptions);
  return {
    reportError: error => Bugsnag.notify(error),
    recordScreen: routeName =>
      Bugsnag.leaveBreadcrumb(SCREEN_BREADCRUMB, { routeName }, 'navigation'),
  };
}
