import { field, shape } from "@waytally/shared";
import { defineScreen } from "@/navigation/define-screen";

export const accountsScreens = {
  Accounts: defineScreen({
    path: "accounts",
    params: { selected: field.id.optional(), ...shape.optionalRange },
    access: "records.read",
    tab: "More",
    load: async () => (await import("./screens/accounts-screen")).AccountsScreen,
  }),
  AccountStatement: defineScreen({
    path: "accounts/:id",
    params: { id: field.id, ...shape.optionalRange },
    access: "books.read",
    tab: "More",
    load: async () => (await import("./screens/account-statement-screen")).AccountStatementScreen,
  }),
  AccountEdit: defineScreen({
    path: "account-form",
    params: { id: field.id.optional(), driverMemberId: field.id.optional() },
    access: "books.write",
    tab: "More",
    load: async () => (await import("./screens/account-edit-screen")).AccountEditScreen,
  }),
  TransferEdit: defineScreen({
    path: "transfer-form",
    params: {
      id: field.id.optional(),
      orderId: field.id.optional(),
      driverMemberId: field.id.optional(),
      fromAccountId: field.id.optional(),
    },
    access: "books.write",
    load: async () => (await import("./screens/transfer-edit-screen")).TransferEditScreen,
  }),
};
