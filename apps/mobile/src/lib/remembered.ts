import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

type Values<Value> = Partial<Record<string, Value>>;

// Failing to store a preference must not fail what the user was doing.
const lenientStorage = {
  ...AsyncStorage,
  setItem: (key: string, text: string) => AsyncStorage.setItem(key, text).catch(() => undefined),
};

/** A store of small values by key, which this device keeps. */
export function remembered<Value>(name: string, onLoaded?: () => void): UseBoundStore<StoreApi<Values<Value>>> {
  return create<Values<Value>>()(
    persist(() => ({}), {
      name: `waytally.${name}`,
      storage: createJSONStorage(() => lenientStorage),
      onRehydrateStorage: () => onLoaded,
    }),
  );
}
