import type { Trip } from "@waytally/shared";
import { outcomeOf, soleVehicleId, usualPeriod, type SettlementValues } from "@/features/settlements/draft";

const trip = (id: string, more: Partial<Trip> = {}): Trip => ({
  ...{ id, orderNo: id, day: "2026-03-01", route: "A → B", vehicleId: "T1", freightCents: 100_000 },
  status: "completed",
  ...more,
});
const cash = { openingCents: 90_000, advancedCents: 0, collectedCents: 0, spentCents: 0, returnedCents: 0 };
const standing = {
  cash: { ...cash, heldCents: 90_000 },
  accountIds: ["float"],
  trips: [trip("done"), trip("running", { status: "in_transit" })],
  earlier: [trip("old")],
};
const outcome = (values: Partial<SettlementValues>) =>
  outcomeOf(
    {
      ...{ ticks: {}, payBasis: "trip", payRate: 20_000, payAccountId: "bank", vehicleId: null, truckPicked: false },
      ...{ handover: "all", partCents: null, driverAccountId: "float", returnAccountId: "cash", occurredAt: null },
      ...values,
    },
    standing,
  );

test("only the period's completed trips are paid, until others are ticked", () => {
  expect(outcome({})).toMatchObject({ trips: [{ id: "done" }], payCents: 20_000, returnCents: 90_000 });
  expect(outcome({ ticks: { done: false, running: true, old: true, elsewhere: true } })).toMatchObject({
    trips: [{ id: "old" }, { id: "running" }],
    payCents: 40_000,
  });
});

test("pay that the driver keeps out of their cash lowers the return, and can turn it round", () => {
  expect(outcome({ payAccountId: "float" })).toMatchObject({ keptCents: 20_000, returnCents: 70_000 });
  const owed = { payAccountId: "float", payRate: 200_000 };
  expect(outcome(owed).returnCents).toBe(-110_000);
  expect(outcome({ ...owed, handover: "part", partCents: 10_000 }).returnCents).toBe(-10_000);
  expect(outcome({ ...owed, handover: "none", partCents: 10_000 }).returnCents).toBe(0);
});

test("a period takes up where the last one ended", () => {
  expect(usualPeriod(undefined, "2026-03-20")).toEqual({ from: "2026-03-01", to: "2026-03-20" });
  expect(usualPeriod("2026-01-31", "2026-03-20")).toEqual({ from: "2026-02-01", to: "2026-03-20" });
  expect(usualPeriod("2026-03-31", "2026-03-20")).toEqual({ from: "2026-03-20", to: "2026-03-20" });
});

test("the pay goes on a truck only if all the trips did", () => {
  expect(soleVehicleId(standing.trips)).toBe("T1");
  expect(soleVehicleId([trip("a"), trip("b", { vehicleId: "T2" })])).toBeNull();
  expect(soleVehicleId([])).toBeNull();
});
