import type { InfiniteData, Query } from "@tanstack/react-query";
import { topics as allTopics, type Topic } from "@waytally/shared";
import { inputOf, isPaged, queryClient, routeOf } from "./query-client";

/** A list is fetched again page by page, so one that was scrolled further than this is cut back first. */
export const MOST_PAGES_REFETCHED = 5;
const MOST_QUERIES_KEPT = 400;
const GATHER_MS = 250;

export function firstPages<Page>({ pages, pageParams }: InfiniteData<Page>, count: number): InfiniteData<Page> {
  return { pages: pages.slice(0, count), pageParams: pageParams.slice(0, count) };
}

const awaitingTurn = new WeakSet<Query>();
/** The topics that have been announced since they were last refreshed. */
const announced = new Set<Topic>();

async function refresh(query: Query): Promise<void> {
  // A reply on its way may predate the change. Cancelling it would starve a slow link in a busy fleet.
  if (query.state.fetchStatus === "fetching") {
    if (awaitingTurn.has(query)) return;
    awaitingTurn.add(query);
    await query.promise?.catch(() => undefined);
    awaitingTurn.delete(query);
  }
  const paged = isPaged(query) ? (query.state.data as InfiniteData<unknown> | undefined) : undefined;
  if (paged && paged.pages.length > MOST_PAGES_REFETCHED) {
    queryClient.setQueryData<InfiniteData<unknown>>(
      query.queryKey,
      (data) => data && firstPages(data, MOST_PAGES_REFETCHED),
    );
  }
  await queryClient.invalidateQueries({ predicate: (other) => other === query }, { cancelRefetch: false });
}

/**
 * Marks every read of these topics as out of date. Those on screen are fetched now, and the others when next shown.
 * Reads of a record that was just deleted are only marked, as its screen is about to close.
 */
export async function refreshTopics(topics: readonly Topic[], deletedId?: unknown): Promise<void> {
  // A vehicle with history is archived and stays on screen, so a deletion leaves its echo to fetch the record.
  if (!deletedId) for (const topic of topics) announced.delete(topic);
  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => routeOf(query)?.topics.some((topic) => topics.includes(topic)) ?? false });
  await Promise.all(
    queries.map((query) => (deletedId && inputOf(query).id === deletedId ? query.invalidate() : refresh(query))),
  );
}

/** A burst of changes costs one refetch, and the server's echo of a write that this device has refreshed for costs none. */
export function refreshSoon(topics: readonly Topic[]): void {
  if (announced.size === 0) setTimeout(() => void refreshTopics([...announced]), GATHER_MS);
  for (const topic of topics) announced.add(topic);
}

/** For a device that may have missed changes. */
export function catchUp(): Promise<void> {
  const cache = queryClient.getQueryCache();
  const unused = cache.findAll({ predicate: (query) => query.getObserversCount() === 0 });
  unused.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  for (const query of unused.slice(MOST_QUERIES_KEPT)) cache.remove(query);
  return refreshTopics(allTopics);
}
