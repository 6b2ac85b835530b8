import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";
import { createJSONStorage, type PersistOptions, type StateStorage } from "zustand/middleware";

/** Raise this, and add `migrate` to each store, when a stored shape changes incompatibly. */
const STORE_FORMAT_VERSION = 1;

/** zustand writes on every change, also of unstored state such as typed text; those writes are skipped. */
function createRowStorage(): StateStorage {
  let storedValue: string | null = null;
  return {
    getItem: async (key) => (storedValue = await AsyncStorage.getItem(key)),
    async setItem(key, value) {
      if (value === storedValue) return;
      storedValue = value;
      await AsyncStorage.setItem(key, value).catch(() => (storedValue = null));
    },
    removeItem(key) {
      storedValue = null;
      return AsyncStorage.removeItem(key);
    },
  };
}

/**
 * A call to `persist.rehydrate` hydrates the store. Stored state that fails `schema` is ignored.
 * When a write fails, the state stays in memory.
 */
export function createPersistOptions<State extends Stored, Stored>(
  name: string,
  schema: z.ZodType<Stored>,
): PersistOptions<State, Stored> {
  return {
    name: `decivino:${name}`,
    version: STORE_FORMAT_VERSION,
    storage: createJSONStorage(createRowStorage),
    skipHydration: true,
    merge: (storedState, currentState) => ({
      ...currentState,
      ...schema.safeParse(storedState).data,
    }),
  };
}
