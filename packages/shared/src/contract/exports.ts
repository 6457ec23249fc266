import * as z from "zod";
import { languages, noInput, rangeInOrder, shape } from "./fields";
import { tableFormats } from "./imports";
import { ledgerFilters } from "./ledger";
import { orderFilters } from "./orders";
import { defineRoutes } from "./route";

const download = { method: "GET", access: "books.read", topics: [], output: "file" } as const;
const table = { format: z.enum(tableFormats), language: z.enum(languages).default("en") };

export const exportRoutes = defineRoutes({
  ledger: {
    ...download,
    path: "/exports/entries.:format",
    summary: "Export the ledger's entries and transfers, oldest first",
    input: z.object({ ...table, ...ledgerFilters }).check(rangeInOrder),
  },
  orders: {
    ...download,
    path: "/exports/orders.:format",
    summary: "Export orders with their figures",
    input: z.object({ ...table, ...orderFilters }).check(rangeInOrder),
  },
  periods: {
    ...download,
    path: "/exports/periods.:format",
    summary: "Export income, expense and balance for each day or month",
    input: z.object({ ...table, by: z.enum(["day", "month"]), ...shape.range }).check(rangeInOrder),
  },
  receivables: {
    ...download,
    path: "/exports/receivables.:format",
    summary: "Export what each customer owes today",
    input: z.object(table),
  },
  journal: {
    ...download,
    path: "/exports/books.journal",
    summary: "Export the books as a double-entry journal for hledger and Ledger",
    input: noInput,
  },
  archive: {
    ...download,
    path: "/exports/fleet.zip",
    summary: "Export every record and photo of the fleet",
    access: "fleet.manage",
    input: noInput,
  },
});
