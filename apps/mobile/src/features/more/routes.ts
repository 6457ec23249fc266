import { defineScreen } from "@/navigation/define-screen";

export const moreScreens = {
  More: defineScreen({
    path: "more",
    access: "records.read",
    preload: true,
    badge: async () => (await import("./hooks/use-waiting")).useMoreCount,
    load: async () => (await import("./screens/more-screen")).MoreScreen,
  }),
};
