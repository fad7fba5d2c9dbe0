// FlashList and the tab navigator set state from timers. Fake timers fire only inside `act`, while a test waits.
jest.useFakeTimers();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own jestSetup mocks this module too, but also replaces FlashList with an export that no longer exists.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 400, height: 3000 });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
  };
});

jest.mock('zustand', () => require('./zustandMock'));

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// Tabs that mount on a timer would make the rendered tree depend on the machine's speed.
jest.mock('../../../src/navigation/usePreloadedTabs', () => ({
  usePreloadedTabs: () => [],
}));

// With a cold cache, the first render also transforms React Native's lazily required modules.
jest.setTimeout(180_000);
