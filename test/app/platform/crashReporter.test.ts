import { NativeModules, TurboModuleRegistry } from 'react-native';

const SECRETS = [
  'no onions for my daughter',
  '4111111111111111',
  'session-token-value',
];

// The real JavaScript client runs; only the native module that uploads reports is replaced.
const nativeClient = {
  configure: () => ({
    apiKey: 'a'.repeat(32),
    autoTrackSessions: false,
    autoDetectErrors: false,
    logger: null,
  }),
  dispatch: jest.fn(),
  getPayloadInfo: () => ({ threads: [], breadcrumbs: [], app: {}, device: {} }),
  leaveBreadcrumb: jest.fn(),
  addListener: () => {},
  removeListeners: () => {},
};
// Without this flag of the new architecture, Bugsnag assumes a remote debugger and starts a stub.
global.RN$Bridgeless = true;
NativeModules.BugsnagReactNative = nativeClient;
NativeModules.BugsnagReactNativeEmitter = nativeClient;
jest
  .spyOn(TurboModuleRegistry, 'get')
  .mockImplementation(name => NativeModules[name]);

const Bugsnag = require('@bugsnag/react-native').default;
const crashReporter =
  require('../../../platform/phone/crashReporter').startCrashReporter();

function captureEvent(error) {
  return new Promise(resolve => {
    nativeClient.dispatch.mockImplementationOnce(resolve);
    crashReporter.reportError(error);
  });
}

function listLeakedSecrets(payload) {
  return SECRETS.filter(secret => JSON.stringify(payload).includes(secret));
}

beforeEach(() => nativeClient.leaveBreadcrumb.mockClear());

test.each([
  ['an error message', new Error(`Cannot parse ${SECRETS.join(' ')}`)],
  [
    "an error's cause",
    new Error('Failed', { cause: new Error(SECRETS.join(' ')) }),
  ],
  [
    'a thrown object',
    { note: SECRETS[0], card: SECRETS[1], authorization: SECRETS[2] },
  ],
])(
  'notes, payment data and tokens in %s do not reach the event',
  async (_name, error) => {
    expect(listLeakedSecrets(await captureEvent(error))).toEqual([]);
  },
);

test('an engine message that names only identifiers is kept', async () => {
  const event = await captureEvent(
    new TypeError("Cannot read property 'lines' of undefined"),
  );
  expect(event.errors[0].errorMessage).toBe(
    "Cannot read property 'lines' of undefined",
  );
});

test.each(['log', 'request', 'manual'])('a %s breadcrumb is dropped', type => {
  Bugsnag.leaveBreadcrumb('Request sent', { secrets: SECRETS }, type);
  expect(nativeClient.leaveBreadcrumb).not.toHaveBeenCalled();
});

test('a screen change leaves a breadcrumb with the route name', () => {
  crashReporter.recordScreen('Checkout');
  expect(nativeClient.leaveBreadcrumb.mock.calls[0][0].metadata).toEqual({
    routeName: 'Checkout',
  });
});
