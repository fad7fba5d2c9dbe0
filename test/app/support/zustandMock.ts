// The real zustand, with each store recorded so that it can be reset between tests.
const zustand = jest.requireActual('zustand');
const stores = [];

function createTrackedStore(initializer) {
  const store = zustand.create(initializer);
  stores.push(store);
  return store;
}

export const { createStore, useStore } = zustand;

export function create(initializer?) {
  return initializer ? createTrackedStore(initializer) : createTrackedStore;
}

export function resetStores() {
  for (const store of stores) {
    store.setState(store.getInitialState(), true);
  }
}
