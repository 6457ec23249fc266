import { entryTypes, field } from "@waytally/shared";
import * as z from "zod";
import { defineScreen } from "@/navigation/define-screen";

export const entriesScreens = {
  EntryEdit: defineScreen({
    path: "entry",
    params: {
      id: field.id.optional(),
      type: z.enum(entryTypes).optional(),
      orderId: field.id.optional(),
      vehicleId: field.id.optional(),
      accountId: field.id.optional(),
      amountCents: z.coerce.number<string | number>().pipe(field.amountCents).optional(),
      refund: field.flag.optional(),
    },
    access: "entries.write",
    preload: true,
    load: async () => (await import("./screens/entry-edit-screen")).EntryEditScreen,
  }),
};
