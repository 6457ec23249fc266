import { costTableColumns, field, shape } from "@waytally/shared";
import * as z from "zod";
import { defineScreen } from "@/navigation/define-screen";

export const reportsScreens = {
  Reports: defineScreen({
    path: "reports",
    params: { by: z.enum(["day", "month"]).optional(), ...shape.optionalRange },
    access: "books.read",
    tab: "Overview",
    load: async () => (await import("./screens/reports-screen")).ReportsScreen,
  }),
  VehicleCosts: defineScreen({
    path: "vehicle-costs",
    params: {
      ...shape.optionalRange,
      sort: z.enum(costTableColumns).optional(),
      descending: field.flag.optional(),
      q: field.search,
    },
    access: "books.read",
    tab: "Vehicles",
    load: async () => (await import("./screens/vehicle-costs-screen")).VehicleCostsScreen,
  }),
};
