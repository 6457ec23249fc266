import {
  driverPayCents,
  monthOf,
  monthRange,
  shiftDay,
  type Day,
  type DayRange,
  type DriverCash,
  type Instant,
  type PayTerms,
  type Trip,
} from "@waytally/shared";

/** What there is to settle. `earlier` are unpaid trips from before the period. */
export type Standing = { cash: DriverCash; accountIds: string[]; trips: Trip[]; earlier: Trip[] };

export const handovers = ["all", "part", "none"] as const;

export type SettlementValues = {
  /** The ticks that the user has changed, by order. */
  ticks: Partial<Record<string, boolean>>;
  payBasis: PayTerms["payBasis"];
  payRate: number | null;
  payAccountId: string | null;
  vehicleId: string | null;
  /** Until the user picks one, the truck follows the ticked trips. */
  truckPicked: boolean;
  /** How much of the cash that is due changes hands now. */
  handover: (typeof handovers)[number];
  partCents: number | null;
  driverAccountId: string | null;
  returnAccountId: string | null;
  occurredAt: Instant | null;
};

export type Outcome = {
  trips: Trip[];
  payCents: number;
  keptCents: number;
  /** What the driver has to hand back. Below zero, it is what the fleet has to make up. */
  dueCents: number;
  returnCents: number;
};

/** From the day after the last settlement, or else from the first of the month, up to today. */
export function usualPeriod(lastSettled: Day | undefined, today: Day): DayRange {
  const from = lastSettled ? shiftDay(lastSettled, 1) : monthRange(monthOf(today)).from;
  return { from: from < today ? from : today, to: today };
}

/** What booking the form as it stands would do. The period's completed trips count unless they are unticked. */
export function outcomeOf(values: SettlementValues, { cash, accountIds, trips, earlier }: Standing): Outcome {
  const { ticks, payBasis, payRate, payAccountId, handover, partCents } = values;
  const paid = [
    ...earlier.filter(({ id }) => ticks[id]),
    ...trips.filter(({ id, status }) => ticks[id] ?? status === "completed"),
  ];
  const payCents = driverPayCents({ payBasis, payRate: payRate ?? 0 }, paid);
  const keptCents = accountIds.includes(payAccountId ?? "") ? payCents : 0;
  const dueCents = cash.heldCents - keptCents;
  const returnCents = { all: dueCents, part: partCents ? Math.sign(dueCents) * partCents : 0, none: 0 }[handover];
  return { trips: paid, payCents, keptCents, dueCents, returnCents };
}

/** The truck that bears the pay, where all the trips were driven on one. */
export function soleVehicleId(trips: readonly Trip[]): string | null {
  const [only = null, ...others] = new Set(trips.map(({ vehicleId }) => vehicleId));
  return others.length === 0 ? only : null;
}
