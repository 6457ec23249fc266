import type { Entry } from "@waytally/shared";
import { newId, record } from "../support/test-platform";

export const pageOf = (...items: unknown[]) => ({ items, nextCursor: null });

const fuel = { ...record(), name: "Fuel", key: "fuel", icon: "fuel", type: "expense", hidden: false };
export const cash = { ...record(), name: "Cash", kind: "cash", hidden: false };
export const bank = { ...record(), name: "Bank", kind: "bank", hidden: false };

export const lookups = {
  "GET /categories": pageOf(fuel),
  "GET /accounts": pageOf(cash, bank),
  "GET /closed-months": pageOf({ month: "2024-05" }),
};

export const entry = (amountCents: number, more: Partial<Entry> = {}): Entry => ({
  ...record(),
  ...{ type: "expense", amountCents, refund: false, categoryId: fuel.id, accountId: cash.id, note: null },
  ...{ orderId: null, orderNo: null, vehicleId: null, driverMemberId: null, customerId: null, allocations: [] },
  ...{ volumeMl: null, odometerKm: null, fullTank: false, photoPaths: [], createdBy: newId() },
  ...{ occurredAt: "2024-06-09T19:10:00.000Z", day: "2024-06-09" },
  ...more,
});
