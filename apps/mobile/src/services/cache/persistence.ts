import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { persistQueryClient } from "@tanstack/react-query-persist-client";
import { queryClient, routeOf } from "./query-client";
import { readCache, writeCache } from "./stored-cache";

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: "waytally.cache",
  serialize: writeCache,
  deserialize: readCache,
});

let stopSaving: (() => void) | undefined;

/** Loads what was stored for this viewer, dropping anyone else's, and stores each change from now on. */
export async function openCache(viewer: string): Promise<void> {
  stopSaving?.();
  // A write that was answered after its user signed out may have left its record behind.
  queryClient.clear();
  const [stop, restored] = persistQueryClient({
    queryClient,
    persister,
    buster: viewer,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: (query) => Boolean(query.state.data && routeOf(query)) },
  });
  stopSaving = stop;
  // The library has dropped a cache that it could not read, and the server will fill it again.
  await restored.catch(() => undefined);
}

export async function wipeCache(): Promise<void> {
  stopSaving?.();
  queryClient.clear();
  await persister.removeClient();
}
