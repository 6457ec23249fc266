import { routes, type Account, type Category, type Member, type Order, type Vehicle } from "@waytally/shared";
import { createContext, use, useMemo, type ReactElement, type ReactNode } from "react";
import type { ApiError } from "@/services/api";
import { catchUp } from "@/services/cache";
import { useSession } from "@/store/session-store";
import { useApiList, useListPart } from "./use-api-list";
import { useApiPages } from "./use-api-pages";
import { useApiQuery } from "./use-api-query";

type NamedAccount = Omit<Account, "balanceCents">;

/**
 * The fleet's short lists. They include hidden, archived and inactive records, which old rows still name. Every row of
 * every list reads them, so what changes with each booking, the balances and the running orders, is kept apart.
 */
type Lookups = {
  /** Every list has been loaded, now or on an earlier run. */
  ready: boolean;
  /** Why they are not ready. */
  error: ApiError | null;
  refetch: () => Promise<void>;
  categories: readonly Category[];
  vehicles: readonly Vehicle[];
  members: readonly Member[];
  categoryById: ReadonlyMap<string, Category>;
  accountById: ReadonlyMap<string, NamedAccount>;
  vehicleById: ReadonlyMap<string, Vehicle>;
  memberById: ReadonlyMap<string, Member>;
  closedMonths: ReadonlySet<string>;
};

const none: never[] = [];
const LookupsContext = createContext<Lookups | null>(null);
const AccountsContext = createContext<readonly Account[]>(none);
const RunningOrdersContext = createContext<readonly Order[]>(none);
const always = { essential: true, keepPrevious: false };

const withoutBalances = ({ items }: { items: Account[] }): NamedAccount[] =>
  items.map(({ balanceCents, ...named }) => named);

function useById<Item extends { id: string }>(items: readonly Item[] = none): ReadonlyMap<string, Item> {
  return useMemo(() => new Map(items.map((item) => [item.id, item])), [items]);
}

export function LookupsProvider({ children }: { children: ReactNode }): ReactElement {
  const queries = [
    useApiList(routes.categories.list, {}, always),
    useApiList(routes.vehicles.list, {}, always),
    useApiList(routes.members.list, {}, always),
    useApiList(routes.accounts.list, {}, always),
    useApiList(routes.closedMonths.list, {}, always),
    useApiQuery(routes.orders.list, { running: true, limit: 100 }, always),
  ] as const;
  // A driver may lose the signal before ever opening these two tabs.
  const ofDriver = useSession(({ me }) => me?.member?.role === "driver") ? {} : null;
  useApiPages(routes.ledger.list, ofDriver);
  useApiPages(routes.orders.list, ofDriver);
  const [{ data: categories = none }, { data: vehicles = none }, { data: members = none }, accounts, closed, running] =
    queries;
  const ready = queries.every((query) => query.data);
  const error = queries.find((query) => !query.data && query.error)?.error ?? null;
  const categoryById = useById(categories);
  const accountById = useById(useListPart(routes.accounts.list, {}, withoutBalances, always).data);
  const vehicleById = useById(vehicles);
  const memberById = useById(members);
  const closedMonths = useMemo(() => new Set(closed.data?.map(({ month }) => month)), [closed.data]);

  const lookups = useMemo(
    () => ({
      ...{ ready, error, refetch: catchUp, categories, vehicles, members, closedMonths },
      ...{ categoryById, accountById, vehicleById, memberById },
    }),
    [ready, error, categories, vehicles, members, closedMonths, categoryById, accountById, vehicleById, memberById],
  );
  return (
    <LookupsContext value={lookups}>
      <AccountsContext value={accounts.data ?? none}>
        <RunningOrdersContext value={running.data?.items ?? none}>{children}</RunningOrdersContext>
      </AccountsContext>
    </LookupsContext>
  );
}

/** Cheap enough to call in every row of a list. */
export function useLookups(): Lookups {
  const lookups = use(LookupsContext);
  if (!lookups) throw new Error("useLookups is used outside DataProvider.");
  return lookups;
}

/** Every account in reach, with its balance. */
export const useAccounts = (): readonly Account[] => use(AccountsContext);

/** The newest orders that are neither completed nor cancelled. */
export const useRunningOrders = (): readonly Order[] => use(RunningOrdersContext);

type LookupsQuery = Pick<Lookups, "error" | "refetch"> & { data: true | undefined; fetchStatus: "idle" };

/** The lookups' state in the shape of a query, for a screen that waits for them. */
export function useLookupsQuery(): LookupsQuery {
  const { ready, error, refetch } = useLookups();
  return { data: ready || undefined, error, refetch, fetchStatus: "idle" };
}
