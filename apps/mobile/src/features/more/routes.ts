import { defineScreen } from "@/navigation/define-screen";

export const moreScreens = {
  More: defineScreen({
    path: "more",
    access: "records.read",
    preload: true,
    load: async () => (await import("./screens/more-screen")).MoreScreen,
  }),
};
