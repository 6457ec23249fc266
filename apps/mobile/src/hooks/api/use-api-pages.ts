import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { MAX_PAGE_SIZE, type InputOf } from "@waytally/shared";
import { useMemo } from "react";
import type { ApiError } from "@/services/api";
import { firstPages, keyOf, MOST_PAGES_REFETCHED, queryClient, STALE_AFTER_MS, type ApiKey } from "@/services/cache";
import { fetchPage, itemsOnce, type ItemOf, type ListRoute, type PageOf } from "./pages";
import { useReadOptions, type ReadOptions } from "./use-read-options";

type PagesResult<R extends ListRoute> = UseInfiniteQueryResult<InfiniteData<PageOf<R>>, ApiError> & {
  items: ItemOf<R>[];
  /** For a list's `onEndReached`. It does nothing at the end of the list. */
  loadMore: () => void;
};

/** Reads a list a page at a time: a short first page, so that it shows quickly, and then full ones. */
export function useApiPages<R extends ListRoute>(
  route: R,
  input: InputOf<R> | null,
  options?: ReadOptions,
): PagesResult<R> {
  const queryKey = keyOf(route, "pages", input ?? { skipped: true });
  const query = useInfiniteQuery<PageOf<R>, ApiError, InfiniteData<PageOf<R>>, ApiKey, string | null>({
    ...useReadOptions(route, input, options),
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(route, input, pageParam ? { cursor: pageParam, limit: MAX_PAGE_SIZE } : {}),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    // Age alone is no reason to fetch a long list again.
    staleTime: ({ state }) => ((state.data?.pages.length ?? 0) > MOST_PAGES_REFETCHED ? Infinity : STALE_AFTER_MS),
  });
  const { data, hasNextPage, isPlaceholderData, isRefetching, fetchNextPage } = query;
  const items = useMemo(() => itemsOnce<ItemOf<R>>(data?.pages ?? []), [data]);

  const loadMore = async (): Promise<void> => {
    if (!hasNextPage || isPlaceholderData) return;
    // While a refetch is running, the first call only waits for it.
    if (isRefetching) await fetchNextPage({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  };
  const refetch: typeof query.refetch = (how) => {
    queryClient.setQueryData<InfiniteData<unknown>>(queryKey, (all) => all && firstPages(all, MOST_PAGES_REFETCHED));
    return query.refetch(how);
  };
  return { ...query, items, loadMore, refetch };
}
