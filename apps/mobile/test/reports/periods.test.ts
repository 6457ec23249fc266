import { flowsByPeriod } from "@waytally/shared";
import { periodBars } from "@/features/reports/periods";

const spentOn = (...periods: string[]) =>
  flowsByPeriod(periods.map((period) => ({ period, type: "expense", cents: 100 })));
const drawn = (periods: string[], from: string, to: string) =>
  periodBars(spentOn(...periods), { from, to }).map(({ period, expenseCents }) => `${period} ${expenseCents}`);

test("a day or a month with nothing in it keeps its place", () => {
  expect(drawn(["2026-03-01"], "2026-02-28", "2026-03-02")).toEqual(["2026-02-28 0", "2026-03-01 100", "2026-03-02 0"]);
  expect(drawn(["2026-03"], "2026-02-28", "2026-03-02")).toEqual(["2026-02 0", "2026-03 100"]);
});

test("days too many to draw are summed by month", () => {
  const days = ["2026-01-05", "2026-01-06", "2026-03-31"];
  expect(drawn(days, "2026-01-01", "2026-03-31")).toEqual(["2026-01 200", "2026-02 0", "2026-03 100"]);
});
