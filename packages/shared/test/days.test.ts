import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";
import {
  ageing,
  dayIn,
  instantAt,
  leaveDays,
  leaveDaysIn,
  monthRange,
  nextMonthly,
  shiftDay,
  shiftMonth,
} from "../src";

describe.each(["UTC", "America/Santiago", "Pacific/Kiritimati"])("on a machine in %s", (zone) => {
  beforeAll(() => void vi.stubEnv("TZ", zone));
  afterAll(() => void vi.unstubAllEnvs());

  it("cuts days in the fleet's zone", () => {
    expect(dayIn("2026-05-31T16:30:00Z", "Asia/Shanghai")).toBe("2026-06-01");
    expect(dayIn("2026-06-01T04:59:59Z", "America/Chicago")).toBe("2026-05-31");
    expect(dayIn("2026-05-31T18:15:00Z", "Asia/Kathmandu")).toBe("2026-06-01");
  });

  it("finds the moment of a wall-clock time on both sides of a clock change", () => {
    expect(instantAt("2026-03-07", "09:00", "America/New_York")).toBe("2026-03-07T14:00:00.000Z");
    expect(instantAt("2026-03-08", "09:00", "America/New_York")).toBe("2026-03-08T13:00:00.000Z");
  });

  it("counts on the calendar alone", () => {
    expect(shiftDay("2026-03-01", 90)).toBe("2026-05-30");
    expect(shiftDay("2026-09-05", 1)).toBe("2026-09-06");
    expect(shiftMonth("2026-01", -2)).toBe("2025-11");
    expect(monthRange("2028-02")).toEqual({ from: "2028-02-01", to: "2028-02-29" });
  });

  it("repeats by months from the first date", () => {
    expect(nextMonthly("2026-01-31", "2026-01-31", 1)).toBe("2026-02-28");
    expect(nextMonthly("2026-01-31", "2026-02-28", 1)).toBe("2026-03-31");
  });

  it("counts both ends of a leave and clips it to the month", () => {
    const leave = { start: "2026-06-29", end: "2026-07-02" };
    expect(leaveDays(leave)).toBe(4);
    expect(["2026-05", "2026-06", "2026-07"].map((month) => leaveDaysIn(leave, monthRange(month)))).toEqual([0, 2, 2]);
  });

  it("ages a debt of exactly 30, 60 or 90 days with the younger ones", () => {
    const debts = [-1, 30, 31, 60, 61, 90, 91].map((age, at) => {
      return { day: shiftDay("2026-06-30", -age), unpaidCount: 1, unreceivedCents: 10 ** at, overpaidCents: 0 };
    });
    expect(ageing("2026-06-30")(debts, 0)).toMatchObject({
      upTo30Cents: 11,
      upTo60Cents: 1100,
      upTo90Cents: 110_000,
      over90Cents: 1_000_000,
    });
  });
});
