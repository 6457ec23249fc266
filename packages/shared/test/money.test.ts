import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  amountWriter,
  centsToDecimal,
  decimalSignOf,
  driverPayCents,
  MAX_AMOUNT_CENTS,
  readTypedAmount,
  spreadPayment,
  wholePercentages,
} from "../src";

const seeded = { seed: 11, numRuns: 300 };

describe("a typed amount", () => {
  it.each([
    ["300", ".", 300_00],
    ["0.1", ".", 10],
    [".5", ".", 50],
    ["12.", ".", 12_00],
    ["1,234.56", ".", 1_234_56],
    ["1,23,456", ".", 123_456_00],
    ["1.234,56", ",", 1_234_56],
    ["1 234,5", ",", 1_234_50],
    ["１２．５", ".", 12_50],
    ["−80", ".", -80_00],
    ["-0", ".", 0],
    ["9,999,999.99", ".", MAX_AMOUNT_CENTS],
  ] as const)("reads %s with the decimal sign %s", (typed, sign, cents) => {
    expect(readTypedAmount(typed, sign)).toEqual({ cents });
  });

  it.each([
    ["1.005", "amount_decimals"],
    ["12,5", "amount_invalid"],
    ["0,125", "amount_invalid"],
    ["1.2.3", "amount_invalid"],
    ["1e3", "amount_invalid"],
    ["", "amount_invalid"],
    ["10000000", "amount_too_big"],
  ])("refuses %j", (typed, problem) => {
    expect(readTypedAmount(typed, ".")).toEqual({ problem });
  });

  it("reads back what any of several locales writes", () => {
    const cents = fc.integer({ min: -MAX_AMOUNT_CENTS, max: MAX_AMOUNT_CENTS });
    const roundTrip = fc.property(
      cents,
      fc.constantFrom("en-US", "es-ES", "zh-CN", "fr-FR", "de-CH", "en-IN"),
      (amount, locale) => {
        expect(readTypedAmount(amountWriter(locale)(amount), decimalSignOf(locale))).toEqual({ cents: amount });
        expect(readTypedAmount(centsToDecimal(amount), ".")).toEqual({ cents: amount });
      },
    );
    fc.assert(roundTrip, seeded);
  });
});

describe("percentages", () => {
  it("gives the spare point to the first of equal parts, and none to a negative one", () => {
    expect(wholePercentages([5, 5, 5])).toEqual([34, 33, 33]);
    expect(wholePercentages([600, 300, 100, -50])).toEqual([60, 30, 10, 0]);
    expect(wholePercentages([0, -1])).toEqual([0, 0]);
  });

  it("always add up to 100, each within a point of its true share", () => {
    const addUp = fc.property(
      fc.array(fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }), { minLength: 1, maxLength: 40 }),
      (parts) => {
        const total = parts.reduce((a, b) => a + b);
        const percents = wholePercentages(parts);
        expect(percents.reduce((a, b) => a + b)).toBe(100);
        percents.forEach((percent, at) => expect(Math.abs(percent - (parts[at] * 100) / total)).toBeLessThan(1));
      },
    );
    fc.assert(addUp, seeded);
  });
});

it("spreads a payment over the oldest orders first", () => {
  const open = [
    { id: "a", unreceivedCents: 500 },
    { id: "b", unreceivedCents: 400 },
    { id: "c", unreceivedCents: 300 },
  ];
  expect(spreadPayment(700, open)).toEqual([
    { orderId: "a", amountCents: 500 },
    { orderId: "b", amountCents: 200 },
  ]);
  expect(spreadPayment(9000, open).map((share) => share.amountCents)).toEqual([500, 400, 300]);
});

it("works out a driver's pay by percent, by trip or fixed", () => {
  const trips = [{ freightCents: 1_000_01 }, { freightCents: null }, { freightCents: 333_35 }];
  expect(driverPayCents({ payBasis: "percent", payRate: 12_50 }, trips)).toBe(166_67);
  expect(driverPayCents({ payBasis: "percent", payRate: 50_00 }, [{ freightCents: 1 }])).toBe(1);
  expect(driverPayCents({ payBasis: "trip", payRate: 150_00 }, trips)).toBe(450_00);
  expect(driverPayCents({ payBasis: "fixed", payRate: 2_000_00 }, [])).toBe(2_000_00);
});
