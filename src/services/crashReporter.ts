export interface CrashReporter {
  reportError(error: Error): void;
  /** Leaves a breadcrumb with the route's name only; parameters may hold user data. */
  recordScreen(routeName: string): void;
}
