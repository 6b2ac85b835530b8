const { create } = jest.requireActual("zustand");

const stores = [];

/** Replaces zustand's `create`, including its curried form. */
export function createResettableStore(createState) {
  if (!createState) return createResettableStore;
  const store = create(createState);
  stores.push(store);
  return store;
}

/** Has the effect of a new process, without the cost of loading every module again. */
export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
