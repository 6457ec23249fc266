import type { Routes } from "@waytally/shared";
import { todayOf, type Services } from "../core/context";
import { reportService } from "../reports/reports.service";
import { archiveParts } from "./archive";
import { journalChunks } from "./journal";
import { ledgerSheet } from "./ledger-sheet";
import { sheetReply, streamedReply } from "./replies";
import { ordersSheet, periodsSheet, receivablesSheet } from "./report-sheets";
import { zipChunks } from "./writing/zip-writer";

export const exportService: Services<Routes["exports"]> = {
  ledger: async (ctx, { format, language, ...filter }) =>
    sheetReply(ctx, `ledger-${todayOf(ctx)}`, format, (books) => ledgerSheet(books, filter, language)),

  orders: async (ctx, { format, language, ...filter }) =>
    sheetReply(ctx, `orders-${todayOf(ctx)}`, format, (books) => ordersSheet(books, filter, language)),

  periods: async (ctx, { format, language, ...query }) =>
    sheetReply(ctx, `report-${query.from}-${query.to}`, format, async (books) =>
      periodsSheet(await reportService.periods(books, query), query.by, language),
    ),

  receivables: async (ctx, { format, language }) =>
    sheetReply(ctx, `receivables-${todayOf(ctx)}`, format, async (books) =>
      receivablesSheet(await reportService.receivables(books, {}), language),
    ),

  journal: async (ctx) =>
    streamedReply(ctx, { name: "books.journal", contentType: "text/plain; charset=utf-8" }, journalChunks),

  archive: async (ctx) =>
    streamedReply(ctx, { name: `fleet-${todayOf(ctx)}.zip`, contentType: "application/zip" }, (books) =>
      zipChunks(archiveParts(books)),
    ),
};
