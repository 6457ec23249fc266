import { ledgerFilters } from "@waytally/shared";
import { defineScreen } from "@/navigation/define-screen";

export const ledgerScreens = {
  Ledger: defineScreen({
    path: "ledger",
    params: ledgerFilters,
    access: "records.read",
    preload: true,
    load: async () => (await import("./screens/ledger-screen")).LedgerScreen,
  }),
  LedgerDrill: defineScreen({
    path: "entries",
    params: ledgerFilters,
    access: "records.read",
    load: async () => (await import("./screens/ledger-drill-screen")).LedgerDrillScreen,
  }),
};
