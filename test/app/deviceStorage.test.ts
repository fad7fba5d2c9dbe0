import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '../../core/time';
import { createPersistedCache } from '../../src/queries/persistedCache';
import { createQueryClient } from '../../src/queries/queryClient';
import { queryKeys } from '../../src/queries/queryKeys';
import { createBoundedStorage } from '../../src/storage/boundedStorage';
import {
  createPersistedStore,
  hydrateStores,
} from '../../src/storage/persistedStore';
import { encodeStoredValue } from '../../src/storage/storedValue';

beforeEach(() => AsyncStorage.clear());

describe('createPersistedStore', () => {
  const INTACT_ENTRY = encodeStoredValue({ state: { count: 5 }, version: 1 });

  async function loadCount(storedText: string, options = {}) {
    await AsyncStorage.setItem('preboard.store.counter', storedText);
    const useStore = createPersistedStore(() => ({ count: 0 }), {
      name: 'counter',
      version: 1,
      ...options,
    });
    await hydrateStores();
    return useStore.getState().count;
  }

  test('restores an intact entry', async () => {
    expect(await loadCount(INTACT_ENTRY)).toBe(5);
  });

  test.each([
    '',
    'null',
    '[]',
    INTACT_ENTRY.slice(0, -3),
    INTACT_ENTRY.replace('"count":5', '"count":"x"'),
  ])('starts from the initial state when the entry is %p', async storedText => {
    expect(await loadCount(storedText)).toBe(0);
  });
});

test('the cache stores only the newest five pages of history', async () => {
  const pages = [1, 2, 3, 4, 5, 6, 7];
  const firstClient = createQueryClient();
  createPersistedCache(firstClient).persistUpdates();
  firstClient.setQueryData(queryKeys.pastOrders, { pages, pageParams: pages });
  await waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toHaveLength(1),
  );

  const secondClient = createQueryClient();
  await createPersistedCache(secondClient).restoreQueries();

  expect(secondClient.getQueryData(queryKeys.pastOrders)).toMatchObject({
    pages: [1, 2, 3, 4, 5],
  });
});

describe('a stored menu', () => {
  const STORAGE_KEY = 'preboard.cache.menu-["menu","r1"]';

  function buildEntry({ buster = '1', ageMs = 0 } = {}) {
    return encodeStoredValue({
      queryKey: ['menu', 'r1'],
      queryHash: '["menu","r1"]',
      state: { data: 'stored', dataUpdatedAt: Date.now() - ageMs },
      buster,
    });
  }

  async function loadMenu(storedText: string, staleTime = Infinity) {
    await AsyncStorage.setItem(STORAGE_KEY, storedText);
    const client = createQueryClient();
    await createPersistedCache(client).restoreQueries();
    return client.query({
      queryKey: queryKeys.menu('r1'),
      queryFn: () => 'fetched',
      staleTime,
    });
  }

  test('is available without a request', async () => {
    expect(await loadMenu(buildEntry())).toBe('stored');
  });

  test('keeps its age', async () => {
    const entry = buildEntry({ ageMs: DAY_MS });

    expect(await loadMenu(entry, HOUR_MS)).toBe('fetched');
  });

  test.each([
    ['damaged', buildEntry().replace('stored', 'stared')],
    ['expired', buildEntry({ ageMs: 91 * DAY_MS })],
    ['of another version', buildEntry({ buster: '0' })],
  ])('is ignored when it is %s', async (_condition, storedText) => {
    expect(await loadMenu(storedText)).toBe('fetched');
  });
});

describe('createBoundedStorage', () => {
  test('evicts the least recently written entry', async () => {
    const storage = createBoundedStorage('test.', 10);
    for (const key of ['test.a', 'test.b', 'test.a', 'test.c']) {
      await storage.setItem(key, '1234');
    }
    expect([...(await AsyncStorage.getAllKeys())].sort()).toEqual([
      'test.a',
      'test.c',
    ]);
  });

  test('counts the entries of an earlier launch', async () => {
    await AsyncStorage.setItem('test.old', '12345678');
    const storage = createBoundedStorage('test.', 10);
    await storage.entries();
    await storage.setItem('test.new', '1234');
    expect(await AsyncStorage.getAllKeys()).toEqual(['test.new']);
  });

  test('skips an entry over the limit and keeps the others', async () => {
    const storage = createBoundedStorage('test.', 10);
    await storage.setItem('test.small', '1234');
    await storage.setItem('test.large', '12345678901');
    expect(await AsyncStorage.getAllKeys()).toEqual(['test.small']);
  });
});
