import { field } from "@waytally/shared";
import { defineScreen } from "@/navigation/define-screen";

export const overviewScreens = {
  Overview: defineScreen({
    path: "overview",
    params: { month: field.month.optional() },
    access: "records.read",
    preload: true,
    load: async () => (await import("./screens/overview-screen")).OverviewScreen,
  }),
};
