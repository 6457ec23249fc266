import { field } from "@waytally/shared";
import { defineScreen } from "@/navigation/define-screen";

export const recurringScreens = {
  Recurring: defineScreen({
    path: "recurring",
    access: "books.read",
    tab: "More",
    load: async () => (await import("./screens/recurring-screen")).RecurringScreen,
  }),
  RecurringEdit: defineScreen({
    path: "recurring-form",
    params: { id: field.id.optional() },
    access: "books.write",
    tab: "More",
    load: async () => (await import("./screens/recurring-edit-screen")).RecurringEditScreen,
  }),
};
