import { centsToDecimal, instantAt, MAX_AMOUNT_CENTS, shiftDay, wallClock } from "@waytally/shared";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { ZoneClock } from "../../src/services/exports/zone-clock";
import { DateSurvey, splitDate, splitTime } from "../../src/services/imports/reading/dates";
import { DecimalSurvey, scaled, splitNumber } from "../../src/services/imports/reading/numbers";

const seeded = { seed: 6, numRuns: 300 };

/** A column's cents, or "ask". */
function readAmounts(cells: string[]) {
  const survey = new DecimalSurvey();
  for (const cell of cells) survey.add(cell);
  const numbers = cells.map((cell) => splitNumber(cell));
  if (!survey.sign && numbers.some((number) => number?.sign === "either")) return "ask";
  return numbers.map((number) => number && scaled(number, survey.sign ?? ".", 2).value * (number.negative ? -1 : 1));
}

/** A column's days, or "ask". */
function readDays(cells: string[]) {
  const survey = new DateSurvey();
  const dates = cells.map((cell) => splitDate(cell));
  dates.forEach((date, at) => date && survey.add(cells[at], date));
  const { order, doubt } = survey.decide("2027-01-01");
  return doubt ? "ask" : dates.map((date) => date?.days[order]);
}

describe("amounts", () => {
  const locales = ["en-US", "en-IN", "es-ES", "es-MX", "zh-CN", "de-DE", "de-CH", "fr-FR", "nl-NL", "pt-BR", "sv-SE"];
  const styles: Intl.NumberFormatOptions[] = [
    { maximumFractionDigits: 2 },
    { minimumFractionDigits: 2, useGrouping: false },
    { style: "currency", currency: "USD", currencySign: "accounting" },
    { style: "currency", currency: "EUR", currencyDisplay: "code" },
    { style: "currency", currency: "CNY", currencyDisplay: "narrowSymbol" },
  ];
  const size = fc.oneof(
    fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }),
    fc.integer({ min: 1, max: 9999 }).map((whole) => whole * 100),
  );
  const cents = fc.tuple(size, fc.boolean()).map(([value, negative]) => (negative ? -value : value));

  test("a column in any locale's format is read to the cent, or asked about when it has no decimals", () => {
    const column = fc.array(cents, { minLength: 1, maxLength: 4 });
    fc.assert(
      fc.property(column, fc.constantFrom(...locales), fc.constantFrom(...styles), (amounts, locale, style) => {
        const format = new Intl.NumberFormat(locale, style);
        const read = readAmounts(amounts.map((each) => format.format(Number(centsToDecimal(each)))));
        if (read === "ask") expect(amounts.filter((each) => each % 100 !== 0)).toEqual([]);
        else expect(read).toEqual(amounts);
      }),
      seeded,
    );
  });

  test("a workbook's sum is read to the cent, whatever noise its float carries", () => {
    fc.assert(
      fc.property(size, size, (a, b) => {
        const number = splitNumber({ digits: (a / 100 + b / 100).toPrecision(17), shownAsCents: false })!;
        expect(scaled(number, ",", 2)).toEqual({ value: a + b, exact: true });
      }),
      seeded,
    );
  });

  test.each([
    [
      ["1,234", "80.00"],
      [123400, 8000],
    ],
    [
      ["1.234", "12,5"],
      [123400, 1250],
    ],
    [
      ["1.234", "1.234.567"],
      [123400, 123456700],
    ],
    [["1,234", "80"], "ask"],
    [["1,234", "1.50", "2,50"], "ask"],
    [
      ["80.00-", "-$.50", "１２．５元", "80,-", "Rs.60", "1.23456e+03"],
      [-8000, -50, 1250, 8000, 6000, 123456],
    ],
  ])("%j is %j", (cells, expected) => expect(readAmounts(cells)).toEqual(expected));

  test.each([
    "about 80",
    "NaN",
    "#DIV/0!",
    "5k",
    "1.5万",
    "12%",
    "1,23,4",
    "10-20",
    "(80",
    "--5",
    "12 34",
    "2026-03-04",
  ])("%s is no number", (cell) => expect(splitNumber(cell)).toBeNull());
});

describe("dates", () => {
  const day = fc.integer({ min: 0, max: 9000 }).map((days) => shiftDay("2002-01-01", days));

  test("a column in any locale's format is read as its days, or asked about when it is all digits", () => {
    const locale = fc.constantFrom("en-US", "en-GB", "es-ES", "es-MX", "zh-CN");
    const style = fc.constantFrom(...(["short", "medium", "long", "full"] as const));
    const timeStyle = fc.constantFrom(undefined, ...(["short", "medium"] as const));
    fc.assert(
      fc.property(
        fc.array(day, { minLength: 1, maxLength: 5 }),
        locale,
        style,
        timeStyle,
        (days, locale, dateStyle, timeStyle) => {
          const format = new Intl.DateTimeFormat(locale, { dateStyle, timeStyle, timeZone: "UTC" });
          const read = readDays(days.map((each) => format.format(new Date(`${each}T15:04:05Z`))));
          if (read === "ask") expect(dateStyle).toBe("short");
          else expect(read).toEqual(days);
        },
      ),
      { ...seeded, numRuns: 1000 },
    );
  });

  test.each([
    [["4/3/2026"], "ask"],
    [
      ["4/3/2026", "14/3/2026"],
      ["2026-03-04", "2026-03-14"],
    ],
    [
      ["4/3/2026", "4/13/2026"],
      ["2026-04-03", "2026-04-13"],
    ],
    [["3/3/2026"], ["2026-03-03"]],
    [["14/3/2026", "3/14/2026"], "ask"],
    [
      ["4.03.26", "18.03.26"],
      ["2026-03-04", "2026-03-18"],
    ],
    [
      ["14.03.26", "18.03.26", "21.03.26"],
      ["2026-03-14", "2026-03-18", "2026-03-21"],
    ],
    [["26.03.14", "26.03.18", "26.03.21"], "ask"],
    [["14/03/26"], "ask"],
    [["20260304", "46085", "04-MAR-26", "March 4th, 2026", "2026-03-04T08:00:00.000"], Array(5).fill("2026-03-04")],
  ])("%j is %j", (cells, expected) => expect(readDays(cells)).toEqual(expected));

  test.each(["2026-02-30", "31/31/2026", "3/4", "1234", "1899-12-30", "2026-03-04 25:00", "4 Marble 2026"])(
    "%s is no date",
    (cell) => expect(splitDate(cell)).toBeNull(),
  );

  test.each([
    ["3:30 PM", "15:30:00"],
    ["12:05 a. m.", "00:05:00"],
    ["下午3:30:10", "15:30:10"],
    ["0830", "08:30:00"],
    ["15.30", "15:30:00"],
    ["0.75", "18:00:00"],
  ])("the time %s is %s", (cell, time) => expect(splitTime(cell)?.time).toBe(time));

  test("the fast clock agrees with the plain one, also on the days when clocks change", () => {
    const zone = fc.constantFrom("America/New_York", "America/Santiago", "Australia/Lord_Howe", "Asia/Shanghai");
    const near = fc.tuple(
      fc.constantFrom("2026-03-08", "2026-04-05", "2026-09-06", "2026-11-01"),
      fc.integer({ min: -3, max: 3 }),
    );
    fc.assert(
      fc.property(zone, near, fc.integer({ min: 0, max: 23 }), (timeZone, [change, days], hour) => {
        const [clock, day, time] = [
          new ZoneClock(timeZone),
          shiftDay(change, days),
          `${String(hour).padStart(2, "0")}:45:10`,
        ];
        const instant = instantAt(day, time, timeZone);
        const shown = wallClock(instant, timeZone);
        expect(clock.instantAt(day, time)).toBe(instant);
        expect(clock.read(instant)).toEqual({ day: shown.day, time: `${shown.time}:10` });
      }),
      seeded,
    );
  });
});
