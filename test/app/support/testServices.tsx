import { randomUUID } from 'node:crypto';
import { View } from 'react-native';

/** Fire `change` with epoch milliseconds on the element with the field's label. */
function DateTimeField({ label, ...props }) {
  return <View accessible aria-label={label} {...props} />;
}

/** Exposes its props on the element with the map's label. */
function IndoorMap({ label, ...props }) {
  return <View accessible aria-label={label} {...props} />;
}

function ReceiptViewer(props) {
  return <View testID="receipt-viewer" {...props} />;
}

const createSubscribeMock = () => jest.fn((_listener?) => () => {});
const createAsyncMock = (result?) => jest.fn().mockResolvedValue(result);

function createTokenStorageMock(initialToken: string | null) {
  let storedToken = initialToken;
  return {
    readToken: jest.fn(async () => storedToken),
    writeToken: jest.fn(async (token: string) => {
      storedToken = token;
    }),
    deleteToken: jest.fn(async () => {
      storedToken = null;
    }),
  };
}

/** Every device service as Jest mocks. */
export function createTestServices(api, token: string | null) {
  return {
    api,
    appUrl: 'https://preboard.test/app',
    connectivity: { subscribe: createSubscribeMock() },
    crashReporter: { reportError: jest.fn(), recordScreen: jest.fn() },
    haptics: { playEffect: jest.fn() },
    location: {
      getPermission: createAsyncMock('undetermined'),
      requestPosition: createAsyncMock({ status: 'denied' }),
      watchPosition: createSubscribeMock(),
    },
    passkeys: {
      isSupported: jest.fn(() => true),
      createCredential: createAsyncMock(null),
      getAssertion: createAsyncMock(null),
    },
    payments: {
      supportedTypes: ['card', 'paypal'],
      requestApproval: jest.fn(),
    },
    push: {
      getPermission: createAsyncMock('granted'),
      requestPermission: createAsyncMock('granted'),
      registerDevice: createAsyncMock(),
      onReady: createAsyncMock(),
      onRejected: createAsyncMock(),
      subscribeToTaps: createSubscribeMock(),
    },
    receiptFiles: {
      hasFile: createAsyncMock(false),
      downloadFile: createAsyncMock(),
      shareFile: createAsyncMock(),
      deleteAllFiles: createAsyncMock(),
      Viewer: ReceiptViewer,
    },
    secureStorage: {
      ...createTokenStorageMock(token),
      pendingRevocation: createTokenStorageMock(null),
    },
    sharing: {
      copyText: createAsyncMock(),
      shareLink: createAsyncMock('shared'),
    },
    generateUuid: () => randomUUID(),
    prepareIndoorMap: createAsyncMock(),
    DateTimeField,
    IndoorMap,
  };
}
