import { field, shape } from "@waytally/shared";
import { defineScreen } from "@/navigation/define-screen";

export const customersScreens = {
  Receivables: defineScreen({
    path: "customers",
    params: { q: field.search, all: field.flag.optional() },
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
    params: { customerId: field.id, id: field.id.optional(), refund: field.flag.optional() },
    access: "books.write",
    load: async () => (await import("./screens/payment-edit-screen")).PaymentEditScreen,
  }),
};
