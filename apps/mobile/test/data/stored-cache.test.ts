import { dehydrate, QueryClient } from "@tanstack/react-query";
import { routes } from "@waytally/shared";
import { keyOf } from "@/services/cache";
import { MOST_CACHE_BYTES, readCache, writeCache } from "@/services/cache/stored-cache";

const months = (closedBy: string) => ({ items: [{ month: "2026-05", closedBy, createdAt: "" }], nextCursor: null });
const key = (name: string | number, shape: "all" | "pages" = "all") => keyOf(routes.closedMonths.list, shape, { name });

let client: QueryClient;
beforeEach(() => {
  client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
});

const stored = () =>
  writeCache({ buster: "", timestamp: 1, clientState: dehydrate(client, { shouldDehydrateQuery: () => true }) });
const restored = () => readCache(stored()).clientState.queries;

test("the cache stays within its bound in bytes, keeping what Quick entry needs and then the newest", async () => {
  await client.fetchQuery({ queryKey: key("essential"), queryFn: () => months("Ana"), meta: { essential: true } });
  for (let age = 40; age > 0; age--) {
    client.setQueryData(key(age), months("账".repeat(40_000)), { updatedAt: Date.now() + 1_000_000 - age * 10_000 });
  }
  expect(Buffer.byteLength(stored())).toBeLessThan(MOST_CACHE_BYTES);
  expect(restored().map((query) => query.queryKey)).toEqual(
    ["essential", 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12].map((name) => key(name)),
  );
});

test("a list keeps its first page", () => {
  client.setQueryData(key("long", "pages"), { pages: [months("Ana"), months("Ben")], pageParams: [null, "2"] });
  expect(restored()[0]?.state.data).toEqual({ pages: [months("Ana")], pageParams: [null] });
});

test("data whose refetch failed offline is still stored", async () => {
  client.setQueryData(key("list"), months("Ana"));
  await client.prefetchQuery({ queryKey: key("list"), queryFn: () => Promise.reject(new Error("offline")) });
  expect(restored()[0]?.state).toMatchObject({ data: months("Ana"), status: "success", error: null });
});

test("what an older release stored in another shape is dropped, and the rest is kept", () => {
  client.setQueryData(key("same"), months("Ana"));
  client.setQueryData(key("changed"), { items: [{ month: 5 }], nextCursor: null });
  client.setQueryData(["/a-route-that-is-gone", "one", {}], {});
  expect(restored().map((query) => query.queryKey)).toEqual([key("same")]);
});
