import * as SecureStore from "expo-secure-store";
import type { TokenStorage } from "../types";

const KEY = "waytally.token";
// Readable while the screen is locked, and left out of backups so that it never moves to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const token: TokenStorage = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (value) => SecureStore.setItemAsync(KEY, value, options),
  clear: () => SecureStore.deleteItemAsync(KEY, options),
  watch: () => () => undefined,
};
