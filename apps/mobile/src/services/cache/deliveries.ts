import type { InfiniteData, Query } from "@tanstack/react-query";
import {
  routes,
  type Category,
  type Entry,
  type LedgerLine,
  type Order,
  type Page,
  type Route,
  type Vehicle,
} from "@waytally/shared";
import { entryMatches, newestFirst } from "../ledger-lines";
import type { Delivery } from "../outbox";
import { inputOf, isPaged, keyOf, queryClient } from "./query-client";
import { refreshSoon, refreshTopics } from "./refresh";

type Edit<Item> = (pages: Page<Item>[], input: object) => Page<Item>[];

const isLoaded = (query: Query): boolean => query.state.data !== undefined;

function pagesOf<Item>(query: Query): Page<Item>[] {
  const { data } = query.state;
  return isPaged(query) ? (data as InfiniteData<Page<Item>>).pages : [data as Page<Item>];
}

async function editLists<Item>(route: Route, edit: Edit<Item>): Promise<void> {
  const loaded = { queryKey: [route.path], predicate: isLoaded };
  // A reply on its way may be older than the delivery, and would undo this.
  await queryClient.cancelQueries(loaded);
  for (const query of queryClient.getQueryCache().findAll(loaded)) {
    const { data, dataUpdatedAt: updatedAt } = query.state;
    const pages = edit(pagesOf(query), inputOf(query));
    queryClient.setQueryData(query.queryKey, isPaged(query) ? { ...(data as object), pages } : pages[0], { updatedAt });
  }
}

async function setRecord(route: Route, record: { id: string }): Promise<void> {
  const queryKey = keyOf(route, "one", { id: record.id });
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, record);
}

function lookUp<Item extends { id: string }>(route: Route, id: string | null): Item | undefined {
  return queryClient.getQueryData<Page<Item>>(keyOf(route, "all", {}))?.items.find((item) => item.id === id);
}

const withoutLine = (pages: Page<LedgerLine>[], id: string): Page<LedgerLine>[] =>
  pages.map((page) => ({ ...page, items: page.items.filter((line) => line.id !== id) }));

function withEntry(entry: Entry): Edit<LedgerLine> {
  const category = lookUp<Category>(routes.categories.list, entry.categoryId);
  const plate = lookUp<Vehicle>(routes.vehicles.list, entry.vehicleId)?.plate;
  return (before, input) => {
    const filter = routes.ledger.list.input.safeParse(input).data;
    const listed = before.some((page) => page.items.some((line) => line.id === entry.id));
    if (!listed && !(filter && entryMatches(entry, filter, { category, plate }))) return before;
    const home = before.findIndex(
      ({ items, nextCursor }) => !nextCursor || items.some((line) => newestFirst(entry, line) < 0),
    );
    return withoutLine(before, entry.id).map((page, at) =>
      at === home ? { ...page, items: [...page.items, entry].sort(newestFirst) } : page,
    );
  };
}

/**
 * Puts what the server has just taken into the cached lists. Otherwise a signal that fails before they are fetched
 * again would make a sent entry vanish, and the driver would book it a second time. Totals wait for the server.
 */
export async function showDelivery(delivery: Delivery): Promise<void> {
  if ("order" in delivery) {
    const { order } = delivery;
    await setRecord(routes.orders.get, order);
    await editLists<Order>(routes.orders.list, (pages) =>
      pages.map((page) => ({ ...page, items: page.items.map((item) => (item.id === order.id ? order : item)) })),
    );
    refreshSoon(["books"]);
  } else if ("entry" in delivery) {
    await setRecord(routes.entries.get, delivery.entry);
    await editLists(routes.ledger.list, withEntry(delivery.entry));
    refreshSoon(delivery.entry.odometerKm === null ? ["books"] : ["books", "vehicles"]);
  } else {
    await editLists<LedgerLine>(routes.ledger.list, (pages) => withoutLine(pages, delivery.deletedEntryId));
    void refreshTopics(["books", "vehicles"], delivery.deletedEntryId);
  }
}

/** The newest copy of an entry in any cached ledger, so that a row opens at once and without a network. */
export function listedEntry(id: string): Entry | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [routes.ledger.list.path], predicate: isLoaded })
    .flatMap((query) => pagesOf<LedgerLine>(query).flatMap((page) => page.items))
    .filter((line): line is Entry => line.id === id && line.type !== "transfer")
    .sort((a, b) => b.version - a.version)[0];
}
