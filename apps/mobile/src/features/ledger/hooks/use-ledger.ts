import { routes, type Day, type DayTotal, type LedgerFilter, type Routes } from "@waytally/shared";
import { useMemo } from "react";
import { useLinesWithUnsent, type ShownLine } from "@/features/sync";
import { useApiPages } from "@/hooks/api";
import { sliceByDay, type DaySlice } from "@/lib/day-slices";
import type { Viewpoint } from "../line-amount";

export type Ledger = {
  query: ReturnType<typeof useApiPages<Routes["ledger"]["list"]>>;
  lines: readonly ShownLine[];
  slices: DaySlice<ShownLine>[];
  /** The server's, for whole days: a day's lines may run on into a page that is not loaded yet. */
  dayTotals: ReadonlyMap<Day, DayTotal>;
  /** The order or account whose lines these are, which decides the figure that a line shows. */
  viewpoint: Viewpoint;
};

export function useLedger(filter: LedgerFilter): Ledger {
  const query = useApiPages(routes.ledger.list, filter);
  const lines = useLinesWithUnsent(query.items, filter);
  const pages = query.data?.pages;
  const slices = useMemo(() => sliceByDay(lines, (line) => line.day), [lines]);
  const dayTotals = useMemo(
    () => new Map(pages?.flatMap((page) => page.days).map((total) => [total.day, total])),
    [pages],
  );
  return { query, lines, slices, dayTotals, viewpoint: { orderId: filter.orderId, accountId: filter.accountId } };
}
