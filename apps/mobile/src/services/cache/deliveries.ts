import type { InfiniteData } from "@tanstack/react-query";
import { routes, type Category, type Entry, type LedgerLine, type Order, type Page } from "@waytally/shared";
import type { Route, Vehicle } from "@waytally/shared";
import { entryMatches, newestFirst } from "../ledger-lines";
import type { Delivery } from "../outbox";
import { inputOf, isPaged, keyOf, queryClient } from "./query-client";
import { refreshTopics } from "./refresh";

type Edit<Item> = (pages: Page<Item>[], input: object) => Page<Item>[];

async function editLists<Item>(route: Route, edit: Edit<Item>): Promise<void> {
  const loaded = { queryKey: [route.path], predicate: (query: { state: { data: unknown } }) => !!query.state.data };
  // A reply on its way may be older than the delivery, and would undo this.
  await queryClient.cancelQueries(loaded);
  for (const query of queryClient.getQueryCache().findAll(loaded)) {
    const { data, dataUpdatedAt: updatedAt } = query.state;
    const paged = data as InfiniteData<Page<Item>>;
    const edited = isPaged(query)
      ? { ...paged, pages: edit(paged.pages, inputOf(query)) }
      : edit([data as Page<Item>], inputOf(query))[0];
    queryClient.setQueryData(query.queryKey, edited, { updatedAt });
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
  } else if ("entry" in delivery) {
    await setRecord(routes.entries.get, delivery.entry);
    await editLists(routes.ledger.list, withEntry(delivery.entry));
  } else {
    await editLists<LedgerLine>(routes.ledger.list, (pages) => withoutLine(pages, delivery.deletedEntryId));
  }
  void refreshTopics("entry" in delivery && delivery.entry.odometerKm !== null ? ["books", "vehicles"] : ["books"]);
}
