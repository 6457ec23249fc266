import { Mutex } from "async-mutex";
import { createStore, del, entries, get, set } from "idb-keyval";
import type { OutboxStorage } from "../types";

// Not localStorage: each tab reads its own copy of that, which can lag behind another tab's write even under a lock.
const store = createStore("waytally-outbox", "items");
const tabs = new BroadcastChannel("waytally-outbox");
const mutexes = { change: new Mutex(), send: new Mutex() };

export const outboxStorage: OutboxStorage = {
  readAll: async (prefix) =>
    (await entries<string, string>(store)).flatMap(([key, text]) => (key.startsWith(prefix) ? text : [])),
  read: async (key) => (await get<string>(key, store)) ?? null,
  async write(key, text) {
    await set(key, text, store);
    // What has to wait must not be evicted when the disk runs low. Firefox asks the user, so it is not done sooner.
    if (isSecureContext && !navigator.onLine) void navigator.storage.persist();
    tabs.postMessage(null);
  },
  async remove(key) {
    await del(key, store);
    tabs.postMessage(null);
  },
  // Web Locks need HTTPS. Without them two tabs may both send an item, which the server books once.
  lock: async (name, work) =>
    isSecureContext ? navigator.locks.request(`waytally-outbox-${name}`, work) : mutexes[name].runExclusive(work),
  watch(listener) {
    tabs.addEventListener("message", listener);
    return () => tabs.removeEventListener("message", listener);
  },
};
