import { field } from "@waytally/shared";
import { defineScreen } from "@/navigation/define-screen";

export const vehiclesScreens = {
  Vehicles: defineScreen({
    path: "vehicles",
    params: { selected: field.id.optional(), q: field.search, archived: field.flag.optional() },
    access: "records.read",
    preload: true,
    badge: async () => (await import("@/features/reminders")).useDueCount,
    load: async () => (await import("./screens/vehicles-screen")).VehiclesScreen,
  }),
  VehicleDetail: defineScreen({
    path: "vehicles/:id",
    params: { id: field.id },
    access: "records.read",
    tab: "Vehicles",
    load: async () => (await import("./screens/vehicle-detail-screen")).VehicleDetailScreen,
  }),
  VehicleEdit: defineScreen({
    path: "vehicle-form",
    params: { id: field.id.optional() },
    access: "vehicles.manage",
    tab: "Vehicles",
    load: async () => (await import("./screens/vehicle-edit-screen")).VehicleEditScreen,
  }),
  MaintenanceEdit: defineScreen({
    path: "maintenance-form",
    params: { vehicleId: field.id, id: field.id.optional() },
    access: "vehicles.manage",
    tab: "Vehicles",
    load: async () => (await import("./screens/maintenance-edit-screen")).MaintenanceEditScreen,
  }),
};
