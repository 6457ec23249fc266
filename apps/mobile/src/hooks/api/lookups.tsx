import { routes, type Account, type Category, type Member, type Order, type Vehicle } from "@waytally/shared";
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from "react";
import type { ApiError } from "@/services/api";
import { catchUp } from "@/services/cache";
import { useSession } from "@/store/session-store";
import { useApiList } from "./use-api-list";
import { useApiPages } from "./use-api-pages";
import { useApiQuery } from "./use-api-query";

/** The fleet's short lists. They include hidden, archived and inactive records, which old rows still name. */
type Lookups = {
  /** Every list has been loaded, now or on an earlier run. */
  ready: boolean;
  /** Why they are not ready. */
  error: ApiError | null;
  refetch: () => Promise<void>;
  categories: readonly Category[];
  accounts: readonly Account[];
  vehicles: readonly Vehicle[];
  members: readonly Member[];
  categoryById: ReadonlyMap<string, Category>;
  accountById: ReadonlyMap<string, Account>;
  vehicleById: ReadonlyMap<string, Vehicle>;
  memberById: ReadonlyMap<string, Member>;
  closedMonths: ReadonlySet<string>;
  /** The newest orders that are neither completed nor cancelled. */
  runningOrders: readonly Order[];
};

const LookupsContext = createContext<Lookups | null>(null);
const always = { essential: true, keepPrevious: false };
const none: readonly never[] = [];

function useById<Item extends { id: string }>(items: readonly Item[] = none): ReadonlyMap<string, Item> {
  return useMemo(() => new Map(items.map((item) => [item.id, item])), [items]);
}

export function LookupsProvider({ children }: { children: ReactNode }): ReactElement {
  const queries = [
    useApiList(routes.categories.list, {}, always),
    useApiList(routes.accounts.list, {}, always),
    useApiList(routes.vehicles.list, {}, always),
    useApiList(routes.members.list, {}, always),
    useApiList(routes.closedMonths.list, {}, always),
    useApiQuery(routes.orders.list, { running: true, limit: 100 }, always),
  ] as const;
  // A driver may lose the signal before ever opening these two tabs.
  const ofDriver = useSession(({ me }) => me?.member?.role === "driver") ? {} : null;
  useApiPages(routes.ledger.list, ofDriver);
  useApiPages(routes.orders.list, ofDriver);
  const [{ data: categories }, { data: accounts }, { data: vehicles }, { data: members }, closed, running] = queries;
  const ready = queries.every((query) => query.data);
  const error = queries.find((query) => !query.data && query.error)?.error ?? null;
  const categoryById = useById(categories);
  const accountById = useById(accounts);
  const vehicleById = useById(vehicles);
  const memberById = useById(members);
  const closedMonths = useMemo(() => new Set(closed.data?.map(({ month }) => month)), [closed.data]);
  const runningOrders = running.data?.items ?? none;

  const lists = useMemo(
    () => ({
      categories: categories ?? none,
      accounts: accounts ?? none,
      vehicles: vehicles ?? none,
      members: members ?? none,
    }),
    [categories, accounts, vehicles, members],
  );
  const lookups = useMemo(
    () => ({
      ...lists,
      ready,
      error,
      refetch: catchUp,
      categoryById,
      accountById,
      vehicleById,
      memberById,
      closedMonths,
      runningOrders,
    }),
    [lists, ready, error, categoryById, accountById, vehicleById, memberById, closedMonths, runningOrders],
  );
  return <LookupsContext value={lookups}>{children}</LookupsContext>;
}

/** Cheap enough to call in every row of a list. */
export function useLookups(): Lookups {
  const lookups = useContext(LookupsContext);
  if (!lookups) throw new Error("useLookups is used outside DataProvider.");
  return lookups;
}

type LookupsQuery = Pick<Lookups, "error" | "refetch"> & { data: true | undefined; fetchStatus: "idle" };

/** The lookups' state in the shape of a query, for a screen that waits for them. */
export function useLookupsQuery(): LookupsQuery {
  const { ready, error, refetch } = useLookups();
  return { data: ready || undefined, error, refetch, fetchStatus: "idle" };
}
