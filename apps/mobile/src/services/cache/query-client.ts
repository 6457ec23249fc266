import { QueryClient, type Query } from "@tanstack/react-query";
import { allRoutes, type Route } from "@waytally/shared";
import { ApiError } from "../api/api-error";

export const STALE_AFTER_MS = 60_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // A request without a network fails at once, so that a screen can say so instead of waiting.
      networkMode: "always",
      retry: (failures, error) => failures < 1 && error instanceof ApiError && error.retryable && !error.unanswered,
      staleTime: STALE_AFTER_MS,
      // Lists stay readable through days without a signal. `catchUp` drops the oldest by count.
      gcTime: Infinity,
      refetchOnWindowFocus: false,
    },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

/** One reply as it came, the pages loaded so far, or every page joined into one. */
type Shape = "one" | "pages" | "all";
export type ApiKey = readonly [path: string, shape: Shape, input: Record<string, unknown>];

export const keyOf = (route: Route, shape: Shape, input: object): ApiKey => [route.path, shape, { ...input }];

const reads = new Map<unknown, Route>(
  allRoutes.filter((route) => route.method === "GET").map((route) => [route.path, route]),
);

/** Undefined for a query that is not one of the contract's. */
export const routeOf = ({ queryKey }: Pick<Query, "queryKey">): Route | undefined => reads.get(queryKey[0]);
export const isPaged = ({ queryKey }: Pick<Query, "queryKey">): boolean => queryKey[1] === "pages";
export const inputOf = ({ queryKey }: Pick<Query, "queryKey">): ApiKey[2] => (queryKey as ApiKey)[2];
