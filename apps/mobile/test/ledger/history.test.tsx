import { screen } from "@testing-library/react-native";
import { openApp } from "../support/render";
import { newId } from "../support/test-platform";
import { bank, cash, lookups, pageOf } from "./books";

const stop = (place: string, kind: string) => ({ place, kind, time: null });

it.each([
  ["transfer", "changed", { toAccountId: bank.id }, { toAccountId: cash.id }, "To: Bank → Cash"],
  [
    "entry",
    "changed",
    { allocations: [] },
    { allocations: [{ orderNo: "W1", amountCents: 5000_00 }] },
    "Orders covered: none → W1 (5,000.00)",
  ],
  ["entry", "changed", { vehicleId: newId() }, { vehicleId: null }, "Vehicle: (since deleted) → none"],
  ["order", "changed", { status: "loading" }, { status: "in_transit" }, "Status: Loading → In transit"],
  [
    "order",
    "changed",
    { stops: [stop("Waco", "load")] },
    { stops: [stop("Tulsa", "load")] },
    "Stops: Waco (load) → Tulsa (load)",
  ],
  [
    "adjustment",
    "created",
    null,
    { orderNo: "W3", reason: "write_off", amountCents: -200_00 },
    "W3 · Write-off · −200.00",
  ],
  ["account", "changed", { openingBalanceCents: 0 }, { openingBalanceCents: 150_00 }, "Opening balance: 0.00 → 150.00"],
  [
    "category",
    "changed",
    { name: "AdBlue", costColumn: "other" },
    { name: "AdBlue", costColumn: "fuel" },
    "Cost column: Other → Fuel",
  ],
  ["customer", "changed", { id: "a", name: "Acme" }, { id: "b", name: "Acme Ltd" }, "Customers merged"],
  ["settlement", "deleted", { payCents: 2000_00 }, null, "Settlement undone"],
  ["import", "created", null, { fileName: "june.csv", count: 12 }, "june.csv"],
])("words a %s that was %s", async (kind, action, before, after, words) => {
  const change = {
    id: newId(),
    recordId: newId(),
    memberId: newId(),
    at: "2024-06-09T19:10:00.000Z",
    kind,
    action,
    before,
    after,
  };
  await openApp("/history", { answers: { ...lookups, "GET /history": pageOf(change) } });
  expect(await screen.findByText(words)).toBeOnTheScreen();
});
