import { field, historyKinds } from "@waytally/shared";
import * as z from "zod";
import { defineScreen } from "@/navigation/define-screen";

export const historyScreens = {
  History: defineScreen({
    path: "history",
    params: { recordId: field.id.optional(), kind: z.enum(historyKinds).optional(), selected: field.id.optional() },
    access: "books.read",
    tab: "More",
    load: async () => (await import("./screens/history-screen")).HistoryScreen,
  }),
  DeletedEntries: defineScreen({
    path: "deleted-entries",
    access: "books.read",
    tab: "More",
    load: async () => (await import("./screens/deleted-entries-screen")).DeletedEntriesScreen,
  }),
  ClosedMonths: defineScreen({
    path: "closed-months",
    access: "books.read",
    tab: "More",
    load: async () => (await import("./screens/closed-months-screen")).ClosedMonthsScreen,
  }),
};
