import { expect, test } from "vitest";
import { newFleet } from "../support/test-fleet";
import { suiteServer } from "../support/test-server";
import { faultsOf, HEADER, importer, rowsOf } from "./support";

const server = suiteServer("memory");
const preview = async (...lines: string[]) => importer(await newFleet(server)).preview(lines);
const amountThenNote = (...ends: string[]) =>
  preview("Date,Category,Account,Amount,Note", ...ends.map((end) => `2026-03-01,Fuel,Cash,${end}`));

test.each(["1,234.56", "$1,234.56,", "12,50,", "1.234,50,", "1,234,"])(
  "the unquoted %s is not cut into an amount and a note",
  async (end) => {
    expect(faultsOf(await amountThenNote(end))).toEqual(["2 extra_cells"]);
  },
);

test("a number may still be a note", async () => {
  expect(faultsOf(await amountThenNote("80,101", "12.50,234.56", "5,12"))).toEqual([]);
  expect(faultsOf(await amountThenNote("12.50,101,"))).toEqual([]);
});

test("a sum that a program printed in full is read to the cent, and a third of a hundred is not", async () => {
  const result = await amountThenNote("12.300000000000001,", "1234.5599999999999,", "33.333333333333336,");
  expect(rowsOf(result)).toEqual(["2026-03-01 expense 1230", "2026-03-01 expense 123456"]);
  expect(faultsOf(result)).toEqual(["4 third_decimal"]);
});

test.each([
  ["a cash book", "Debit,Credit"],
  ["a bank's statement", "Credit,Debit"],
])("debit and credit mean what the types of %s say", async (_, sides) => {
  const result = await preview(`Date,Type,${sides}`, "2026-03-01,Income,500,", "2026-03-02,Expense,0.00,80");
  expect(rowsOf(result)).toEqual(["2026-03-01 income 50000", "2026-03-02 expense 8000"]);
});

test("an entry with no date is a problem under the total row too", async () => {
  const result = await preview(
    HEADER,
    "2026-03-01,Expense,5,Fuel,Cash,,",
    "Total,,5,,,,",
    ",Expense,6,Fuel,Cash,,late",
  );
  expect(faultsOf(result)).toEqual(["4 missing"]);
});
