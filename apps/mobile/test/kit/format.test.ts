import { fitScale } from "@/components/charts/scale";
import { i18n } from "@/i18n";
import { createFormat } from "@/lib/format";
import { rangePresets } from "@/lib/range-presets";
import { dayOrder, readDay, readNumber, readTime } from "@/lib/typed-text";

const today = "2026-06-01";
const format = createFormat(
  { dateLocale: "en-GB", numberLocale: "en-GB", timeZone: "Asia/Shanghai", distanceUnit: "mi", today },
  i18n.t,
);

test("amounts carry their sign, and a missing one is a dash", () => {
  expect([999999999, -10000, null].map(format.amount)).toEqual(["9,999,999.99", "−100.00", "—"]);
  expect([5, 0, -5].map(format.signed)).toEqual(["+0.05", "0.00", "−0.05"]);
});

test("times and distances are the fleet's", () => {
  expect(format.dateTime("2026-05-31T16:30:00Z")).toBe("Today 00:30");
  expect(format.dateTime("2026-05-31T15:30:00Z")).toBe("Yesterday 23:30");
  expect(format.distance(16093)).toBe("10,000 mi");
});

test("a day names its year only when it is not this one", () => {
  expect(["2026-01-01", "2025-12-31"].map(format.day)).toEqual(["1 Jan", "31 Dec 2025"]);
});

test.each([
  ["en-US", "3/4/26", { value: "2026-03-04" }],
  ["es-MX", "3/4/2026", { value: "2026-04-03" }],
  ["es-MX", "2025-03-04", { value: "2025-03-04" }],
  ["en-GB", "9.6", { value: "2026-06-09" }],
  ["zh-CN", "2026年6月9日", { value: "2026-06-09" }],
  ["en-GB", "29/2/2026", { problem: "date_invalid" }],
  ["en-US", "13/1/2026", { problem: "date_invalid" }],
  ["en-US", "1/1/202", { problem: "date_invalid" }],
])("in %s, the typed date %s reads as %j", (locale, typed, reading) => {
  expect(readDay(typed, dayOrder(locale), today)).toEqual(reading);
});

test("a time is read with or without its colon", () => {
  expect(["7", "730", "14:10", "24:00"].map(readTime)).toEqual([
    { value: "07:00" },
    { value: "07:30" },
    { value: "14:10" },
    { problem: "time_invalid" },
  ]);
});

test("a number with the wrong decimal sign is refused, and never read as a larger one", () => {
  expect(readNumber("12,5", ".", 2)).toEqual({ problem: "number_invalid" });
  expect(readNumber("1.200,5", ",", 2)).toEqual({ value: 1200.5 });
  expect(readNumber("1.5", ".", 0)).toEqual({ problem: "number_whole" });
});

test("the common spans cross a year's edge", () => {
  expect(rangePresets("2026-01-03")).toMatchObject({
    last7Days: { from: "2025-12-28", to: "2026-01-03" },
    lastMonth: { from: "2025-12-01", to: "2025-12-31" },
    thisQuarter: { from: "2026-01-01", to: "2026-03-31" },
  });
});

test("a chart's scale holds losses and zeros within its height", () => {
  const mixed = fitScale([1000, -3000], 80);
  expect([mixed.zero, mixed.lengthOf(1000), mixed.lengthOf(-3000)]).toEqual([60, 20, -60]);
  const flat = fitScale([0, 0], 80);
  expect([flat.zero, flat.lengthOf(0)]).toEqual([0, 0]);
});
