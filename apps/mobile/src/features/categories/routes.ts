import { entryTypes, field } from "@waytally/shared";
import * as z from "zod";
import { defineScreen } from "@/navigation/define-screen";

export const categoriesScreens = {
  Categories: defineScreen({
    path: "categories",
    access: "books.write",
    tab: "More",
    load: async () => (await import("./screens/categories-screen")).CategoriesScreen,
  }),
  CategoryEdit: defineScreen({
    path: "category-form",
    params: { id: field.id.optional(), type: z.enum(entryTypes).optional() },
    access: "books.write",
    tab: "More",
    load: async () => (await import("./screens/category-edit-screen")).CategoryEditScreen,
  }),
};
