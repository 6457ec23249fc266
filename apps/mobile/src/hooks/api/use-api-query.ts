import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import type { InputOf, OutputOf, Route } from "@waytally/shared";
import { callApi, type ApiError } from "@/services/api";
import { keyOf } from "@/services/cache";
import { useReadOptions, type ReadOptions } from "./use-read-options";

/** Reads one route. With a null input, or a role that may not call it, it fetches nothing. */
export function useApiQuery<R extends Route>(
  route: R,
  input: InputOf<R> | null,
  options?: ReadOptions,
): UseQueryResult<OutputOf<R>, ApiError> {
  return useQuery({
    ...useReadOptions(route, input, options),
    queryKey: keyOf(route, "one", input ?? { skipped: true }),
    queryFn: () => callApi(route, input as InputOf<R>),
  } as UseQueryOptions<OutputOf<R>, ApiError>);
}
