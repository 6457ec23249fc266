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

const itemsOf = <Item>(page: Page<Item>): Item[] => page.items;

/** Reads every page of a short list. Its `data` is the array. */
export function useApiList<R extends ListRoute>(
  route: R,
  input: InputOf<R> | null,
  options?: ReadOptions,
): UseQueryResult<ItemOf<R>[], ApiError> {
  return useQuery<Page<ItemOf<R>>, ApiError, ItemOf<R>[]>({
    ...useReadOptions(route, input, options),
    queryKey: keyOf(route, "all", input ?? { skipped: true }),
    queryFn: () => fetchAll(route, input),
    select: itemsOf,
  });
}
