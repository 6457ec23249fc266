import type { DehydratedState, InfiniteData } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { isPaged, routeOf } from "./query-client";
import { firstPages } from "./refresh";

/** Android gives AsyncStorage 2 MB a row and 6 MB in all, and the rest is the outbox's. */
export const MOST_CACHE_BYTES = 1_500_000;

type StoredQuery = DehydratedState["queries"][number];

const encoder = new TextEncoder();
const sizes = new WeakMap<object, number>();

/** A list keeps its first page. A read whose last refetch failed is stored as the good data that it still has. */
function forStorage(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isPaged(query) ? firstPages(data as InfiniteData<unknown>, 1) : data,
      status: "success",
      error: null,
      fetchFailureReason: null,
      fetchMeta: null,
      isInvalidated: true,
    },
  };
}

function bytesOf(query: StoredQuery): number {
  const data = query.state.data as object;
  const bytes = sizes.get(data) ?? encoder.encode(JSON.stringify(forStorage(query))).length;
  sizes.set(data, bytes);
  return bytes;
}

const rank = (query: StoredQuery): number =>
  query.meta?.essential ? Number.MAX_SAFE_INTEGER : query.state.dataUpdatedAt;

/** Keeps what Quick entry needs, then the newest reads that fit. */
export function writeCache(client: PersistedClient): string {
  const queries: StoredQuery[] = [];
  let room = MOST_CACHE_BYTES;
  for (const query of [...client.clientState.queries].sort((a, b) => rank(b) - rank(a))) {
    const bytes = bytesOf(query);
    if (bytes > room) continue;
    room -= bytes;
    queries.push(forStorage(query));
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function fitsContract(query: StoredQuery): boolean {
  const output = routeOf(query)?.output;
  if (!output || output === "file") return false;
  const { data } = query.state;
  return output.safeParse(isPaged(query) ? (data as InfiniteData<unknown>).pages[0] : data).success;
}

/** A new release drops only the reads whose shape has changed, so it can still start without a network. */
export function readCache(text: string): PersistedClient {
  const client = JSON.parse(text) as PersistedClient;
  return { ...client, clientState: { mutations: [], queries: client.clientState.queries.filter(fitsContract) } };
}
