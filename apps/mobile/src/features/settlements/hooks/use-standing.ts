import { routes, shiftDay, shiftDayByMonths, type DayRange } from "@waytally/shared";
import type { QueryLike } from "@/components/ui";
import { useApiQuery } from "@/hooks/api";
import type { Standing } from "../draft";

/** A driver's cash and unpaid trips. A trip that was still running at the last settlement lies before this period. */
export function useStanding(id: string, { from, to }: DayRange): QueryLike<Standing> {
  const yearBefore = { from: shiftDayByMonths(from, -12), to: shiftDay(from, -1) };
  // Another period's figures must never be what is booked.
  const exact = { keepPrevious: false };
  const { data, error, fetchStatus, refetch } = useApiQuery(routes.settlements.preview, { id, from, to }, exact);
  const before = useApiQuery(routes.settlements.preview, { id, ...yearBefore }, exact);
  return { data: data && { ...data, earlier: before.data?.trips ?? [] }, error, fetchStatus, refetch };
}
