import { field, shape } from "@waytally/shared";
import { defineScreen } from "@/navigation/define-screen";

export const customersScreens = {
  Receivables: defineScreen({
    path: "customers",
    params: { selected: field.id.optional() },
    access: "books.read",
    tab: "More",
    load: async () => (await import("./screens/receivables-screen")).ReceivablesScreen,
  }),
  CustomerDetail: defineScreen({
    path: "customers/:id",
    params: { id: field.id, ...shape.optionalRange },
    access: "books.read",
    tab: "More",
    load: async () => (await import("./screens/customer-detail-screen")).CustomerDetailScreen,
  }),
  PaymentEdit: defineScreen({
    path: "payment-form",
    params: { customerId: field.id, id: field.id.optional() },
    access: "books.write",
    load: async () => (await import("./screens/payment-edit-screen")).PaymentEditScreen,
  }),
};
