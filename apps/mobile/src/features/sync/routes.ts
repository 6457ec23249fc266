import { defineScreen } from "@/navigation/define-screen";

export const syncScreens = {
  Outbox: defineScreen({
    path: "outbox",
    access: "records.read",
    preload: true,
    load: async () => (await import("./screens/outbox-screen")).OutboxScreen,
  }),
};
