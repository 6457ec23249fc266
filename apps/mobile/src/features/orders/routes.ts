import { field, orderFilters } from "@waytally/shared";
import { defineScreen } from "@/navigation/define-screen";

const listParams = { ...orderFilters, selected: field.id.optional() };

export const ordersScreens = {
  Orders: defineScreen({
    path: "orders",
    params: listParams,
    access: "records.read",
    preload: true,
    load: async () => (await import("./screens/orders-screen")).OrdersScreen,
  }),
  OrdersDrill: defineScreen({
    path: "order-list",
    params: listParams,
    access: "records.read",
    load: async () => (await import("./screens/orders-drill-screen")).OrdersDrillScreen,
  }),
  OrderDetail: defineScreen({
    path: "orders/:id",
    params: { id: field.id },
    access: "records.read",
    tab: "Orders",
    preload: true,
    load: async () => (await import("./screens/order-detail-screen")).OrderDetailScreen,
  }),
  OrderEdit: defineScreen({
    path: "order-form",
    params: { id: field.id.optional(), copyOf: field.id.optional() },
    access: "orders.write",
    tab: "Orders",
    load: async () => (await import("./screens/order-edit-screen")).OrderEditScreen,
  }),
  AdjustmentEdit: defineScreen({
    path: "adjustment-form",
    params: { orderId: field.id, id: field.id.optional() },
    access: "books.write",
    tab: "Orders",
    load: async () => (await import("./screens/adjustment-edit-screen")).AdjustmentEditScreen,
  }),
};
