import { field, shape } from "@waytally/shared";
import { defineScreen } from "@/navigation/define-screen";

export const settlementsScreens = {
  Settlements: defineScreen({
    path: "settlements",
    params: { driverMemberId: field.id.optional(), selected: field.id.optional() },
    access: "books.read",
    tab: "More",
    load: async () => (await import("./screens/settlements-screen")).SettlementsScreen,
  }),
  SettlementEdit: defineScreen({
    path: "settlement-form",
    params: { driverMemberId: field.id.optional(), ...shape.optionalRange },
    access: "books.write",
    tab: "More",
    load: async () => (await import("./screens/settlement-edit-screen")).SettlementEditScreen,
  }),
  SettlementDetail: defineScreen({
    path: "settlements/:id",
    params: { id: field.id },
    access: "books.read",
    tab: "More",
    load: async () => (await import("./screens/settlement-detail-screen")).SettlementDetailScreen,
  }),
};
