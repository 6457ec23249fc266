import { field } from "@waytally/shared";
import { defineScreen } from "@/navigation/define-screen";

export const remindersScreens = {
  Reminders: defineScreen({
    path: "reminders",
    params: { vehicleId: field.id.optional(), done: field.flag.optional() },
    access: "vehicles.manage",
    tab: "Vehicles",
    load: async () => (await import("./screens/reminders-screen")).RemindersScreen,
    companion: async () => (await import("./components/reminder-scheduler")).ReminderScheduler,
  }),
  ReminderEdit: defineScreen({
    path: "reminder-form",
    params: { id: field.id.optional(), vehicleId: field.id.optional() },
    access: "vehicles.manage",
    tab: "Vehicles",
    load: async () => (await import("./screens/reminder-edit-screen")).ReminderEditScreen,
  }),
};
