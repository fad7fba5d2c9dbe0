import moment from 'moment-timezone';

/** For operator pages that span airports. Everything about one restaurant uses its airport's zone. */
export const LOCAL_TIMEZONE = moment.tz.guess();
