import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { MAX_PAGE_SIZE, type InputOf, type Page } from "@waytally/shared";
import type { ApiError } from "@/services/api";
import { keyOf } from "@/services/cache";
import { fetchPage, itemsOnce, type ItemOf, type ListRoute } from "./pages";
import { useReadOptions, type ReadOptions } from "./use-read-options";

async function fetchAll<R extends ListRoute>(route: R, input: InputOf<R> | null): Promise<Page<ItemOf<R>>> {
  const pages: Page<ItemOf<R>>[] = [];
  let cursor: string | undefined;
  do {
    const page: Page<ItemOf<R>> = await fetchPage(route, input, { cursor, limit: MAX_PAGE_SIZE });
    pages.push(page);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return { items: itemsOnce(pages), nextCursor: null };
}

/** What `select` makes of a whole list. It stays the same object while the list changes in other ways. */
export function useListPart<R extends ListRoute, Part>(
  route: R,
  input: InputOf<R> | null,
  select: (list: Page<ItemOf<R>>) => Part,
  options?: ReadOptions,
): UseQueryResult<Part, ApiError> {
  return useQuery<Page<ItemOf<R>>, ApiError, Part>({
    ...useReadOptions(route, input, options),
    queryKey: keyOf(route, "all", input ?? { skipped: true }),
    queryFn: () => fetchAll(route, input),
    select,
  });
}

const itemsOf = <Item>(page: Page<Item>): Item[] => page.items;

/** Reads every page of a short list. Its `data` is the array. */
export function useApiList<R extends ListRoute>(
  route: R,
  input: InputOf<R> | null,
  options?: ReadOptions,
): UseQueryResult<ItemOf<R>[], ApiError> {
  return useListPart(route, input, itemsOf, options);
}
