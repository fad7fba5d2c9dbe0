import type { Breadcrumb, Event } from '@bugsnag/react-native';

type SerializableEvent = Event & { toJSON(): { metaData: object } };

const REDACTED = '[REDACTED]';
const SAFE_METADATA_SECTIONS = ['app', 'device'];
export const SCREEN_BREADCRUMB = 'Screen opened';

// Any other message may quote a value, as JSON.parse errors do. The class and stack still locate the fault.
const SAFE_MESSAGE_PATTERNS = [
  /^Cannot (read|set) propert(y '\w+' of|ies of) (undefined|null)( \((reading|setting) '\w+'\))?$/,
  /^[\w.$]+ is not (a function|defined|iterable)$/,
  /^Property '\w+' doesn't exist$/,
];

function filterBreadcrumb(breadcrumb: Breadcrumb): boolean {
  return breadcrumb.message === SCREEN_BREADCRUMB;
}

function redactEvent(event: Event): void {
  for (const error of event.errors) {
    if (
      !SAFE_MESSAGE_PATTERNS.some(pattern => pattern.test(error.errorMessage))
    ) {
      error.errorMessage = REDACTED;
    }
  }
  event.request = {};
  // Bugsnag copies a thrown non-Error value into metadata, and lists the sections only when serialized.
  const { metaData } = (event as SerializableEvent).toJSON();
  for (const section of Object.keys(metaData)) {
    if (!SAFE_METADATA_SECTIONS.includes(section)) {
      event.clearMetadata(section);
    }
  }
}

/** Bugsnag options that keep notes, payment data and tokens out of reports by allowlist. */
export const crashRedactionOptions = {
  onBreadcrumb: filterBreadcrumb,
  onError: redactEvent,
};
