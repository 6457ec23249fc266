import { importKinds } from "@waytally/shared";
import * as z from "zod";
import { defineScreen } from "@/navigation/define-screen";

export const filesScreens = {
  Import: defineScreen({
    path: "import",
    params: { kind: z.enum(importKinds).optional() },
    access: "books.write",
    tab: "More",
    load: async () => (await import("./screens/import-screen")).ImportScreen,
  }),
  ImportHistory: defineScreen({
    path: "imports",
    access: "books.write",
    tab: "More",
    load: async () => (await import("./screens/import-history-screen")).ImportHistoryScreen,
  }),
  Export: defineScreen({
    path: "export",
    access: "books.read",
    tab: "More",
    load: async () => (await import("./screens/export-screen")).ExportScreen,
  }),
};
