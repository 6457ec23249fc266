import { field } from "@waytally/shared";
import { defineScreen } from "@/navigation/define-screen";

export const historyScreens = {
  History: defineScreen({
    path: "history",
    params: { recordId: field.id.optional() },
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
