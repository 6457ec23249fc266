import { instantAt, wallClock } from "@waytally/shared";
import { i18n } from "@/i18n";
import { createFormat } from "@/lib/format";
import { dayOrder } from "@/lib/typed-text";

jest.requireActual("@/platform/intl");

test("with the phone's polyfills, days are cut in the fleet's zone", () => {
  expect(Intl.DateTimeFormat).toHaveProperty("polyfilled", true);
  expect(wallClock("2026-05-31T16:30:00Z", "Asia/Shanghai")).toEqual({ day: "2026-06-01", time: "00:30" });
  expect(instantAt("2026-07-01", "08:00", "America/Chicago")).toBe("2026-07-01T13:00:00.000Z");
});

test.each([
  ["en-US", "Jun 9, 2026", "month day year"],
  ["en-GB", "9 Jun 2026", "day month year"],
  ["es-MX", "9 jun 2026", "day month year"],
  ["zh-CN", "2026年6月9日", "year month day"],
])("with the phone's polyfills, dates are written for %s", (dateLocale, written, order) => {
  const format = createFormat(
    { dateLocale, numberLocale: "de-DE", timeZone: "UTC", distanceUnit: "km", today: "2026-06-09" },
    i18n.t,
  );
  expect(format.fullDay("2026-06-09")).toBe(written);
  expect(format.range({ from: "2026-06-01", to: "2026-06-30" })).toMatch(/1.*30/);
  expect(dayOrder(dateLocale).join(" ")).toBe(order);
  expect(format.amount(123450)).toBe("1.234,50");
});
