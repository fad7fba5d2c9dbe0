import moment from 'moment-timezone';

/**
 * For operator pages that span airports. Everything about one restaurant uses
 * its airport's zone. The first call is slow, so none is made on import.
 */
export function getLocalTimezone(): string {
  return moment.tz.guess();
}
