import type { Owed } from "../contract/reports";
import { shiftDay, type Day } from "./days";
import { sumOf } from "./money";

/** What a customer's orders of one day still lack, or have been paid too much. */
export type OpenAmount = { day: Day; unpaidCount: number; unreceivedCents: number; overpaidCents: number };

/** Sorts what is owed by the age of its order on `today`. An order dated ahead counts among the youngest. */
export function ageing(today: Day): (amounts: readonly OpenAmount[], creditCents: number) => Owed {
  const edges = [30, 60, 90].map((days) => shiftDay(today, -days));
  return (amounts, creditCents) => {
    const unreceivedCents = sumOf(amounts, (amount) => amount.unreceivedCents);
    const [over30 = 0, over60 = 0, over90 = 0] = edges.map((edge) =>
      sumOf(amounts, (amount) => (amount.day < edge ? amount.unreceivedCents : 0)),
    );
    return {
      orderCount: sumOf(amounts, (amount) => amount.unpaidCount),
      upTo30Cents: unreceivedCents - over30,
      upTo60Cents: over30 - over60,
      upTo90Cents: over60 - over90,
      over90Cents: over90,
      unreceivedCents,
      creditCents,
      overpaidCents: sumOf(amounts, (amount) => amount.overpaidCents),
    };
  };
}
