import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";
import { createJSONStorage, type PersistOptions } from "zustand/middleware";

/** Raise this, and add `migrate` to each store, when a stored shape changes incompatibly. */
const STORE_FORMAT_VERSION = 1;

/** Stored state that fails `schema` is ignored. When a write fails, the state stays in memory. */
export function createPersistOptions<State extends Stored, Stored>(
  name: string,
  schema: z.ZodType<Stored>,
): PersistOptions<State, Stored> {
  return {
    name: `decivino:${name}`,
    version: STORE_FORMAT_VERSION,
    storage: createJSONStorage(() => ({
      getItem: (key) => AsyncStorage.getItem(key),
      setItem: (key, value) => AsyncStorage.setItem(key, value).catch(() => undefined),
      removeItem: (key) => AsyncStorage.removeItem(key),
    })),
    merge: (storedState, currentState) => ({
      ...currentState,
      ...schema.safeParse(storedState).data,
    }),
  };
}
