import { APP_BASE_PATH, CONSOLE_BASE_PATH } from '../../core/links';
import { PAYMENT_PAGE_BASE_PATH } from '../../core/paymentLinks';
import { PAYMENT_PAGE_CSP_DIRECTIVES } from '../paypal/paymentPagePolicy';
import type { Settings } from '../settings';
import type { WebClient } from './webClients';

const BUGSNAG_ORIGINS = [
  'https://notify.bugsnag.com',
  'https://sessions.bugsnag.com',
];

function buildHelmetOptions(directives: Record<string, string[]>) {
  return {
    contentSecurityPolicy: { useDefaults: false, directives },
    // Already set on every response.
    strictTransportSecurity: false,
    referrerPolicy: { policy: 'strict-origin' },
    // Payment approval talks to a popup window.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
  } as const;
}

export function listWebClients({ publicUrl }: Settings): WebClient[] {
  // Safari before 15.4 does not match a WebSocket URL with 'self'.
  const apiSources = ["'self'", publicUrl.replace(/^http/, 'ws')];
  const commonDirectives = {
    defaultSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    fontSrc: ["'self'", 'data:'],
    // react-native-web inserts its style sheet at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
  };
  return [
    {
      basePath: APP_BASE_PATH,
      helmetOptions: buildHelmetOptions({
        ...commonDirectives,
        connectSrc: [...apiSources, 'blob:', ...BUGSNAG_ORIGINS],
        // A saved receipt PDF is displayed from a blob URL.
        frameSrc: ["'self'", 'blob:'],
        objectSrc: ['blob:'],
      }),
    },
    {
      basePath: CONSOLE_BASE_PATH,
      helmetOptions: buildHelmetOptions({
        ...commonDirectives,
        connectSrc: apiSources,
        objectSrc: ["'none'"],
      }),
    },
    {
      basePath: PAYMENT_PAGE_BASE_PATH,
      helmetOptions: buildHelmetOptions(PAYMENT_PAGE_CSP_DIRECTIVES),
    },
  ];
}
