const PAYPAL_HOSTS = [
  'https://*.paypal.com',
  'https://*.paypalobjects.com',
  'https://*.venmo.com',
];
const APPLE_PAY_HOST = 'https://applepay.cdn-apple.com';
const GOOGLE_PAY_HOST = 'https://pay.google.com';
const SDK_HOSTS = [...PAYPAL_HOSTS, APPLE_PAY_HOST, GOOGLE_PAY_HOST];

/** Helmet's `contentSecurityPolicy.directives`. PayPal's SDK injects inline scripts and styles. */
export const PAYMENT_PAGE_CSP_DIRECTIVES = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'unsafe-inline'", ...SDK_HOSTS],
  styleSrc: [
    "'self'",
    "'unsafe-inline'",
    ...SDK_HOSTS,
    'https://fonts.googleapis.com',
  ],
  fontSrc: ["'self'", APPLE_PAY_HOST, 'https://fonts.gstatic.com'],
  imgSrc: ["'self'", 'data:', ...SDK_HOSTS, 'https://www.gstatic.com'],
  connectSrc: [
    "'self'",
    ...SDK_HOSTS,
    'https://google.com',
    'https://www.google.com',
  ],
  frameSrc: SDK_HOSTS,
  formAction: ["'self'", ...PAYPAL_HOSTS],
  frameAncestors: ["'none'"],
  baseUri: ["'none'"],
  objectSrc: ["'none'"],
};
