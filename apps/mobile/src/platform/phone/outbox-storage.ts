import AsyncStorage from "@react-native-async-storage/async-storage";
import { Mutex } from "async-mutex";
import type { OutboxStorage } from "../types";

const stored = (key: string): string => `waytally.outbox.${key}`;
const mutexes = { change: new Mutex(), send: new Mutex() };

export const outboxStorage: OutboxStorage = {
  async readAll(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(stored(prefix)));
    return (await AsyncStorage.multiGet(keys)).flatMap(([, text]) => text ?? []);
  },
  read: (key) => AsyncStorage.getItem(stored(key)),
  write: (key, text) => AsyncStorage.setItem(stored(key), text),
  remove: (key) => AsyncStorage.removeItem(stored(key)),
  lock: (name, work) => mutexes[name].runExclusive(work),
  watch: () => () => undefined,
};
