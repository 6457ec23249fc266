import * as z from "zod";
import { entrySchema } from "./entries";
import { idInput } from "./fields";
import { orderDetailSchema } from "./orders";
import { defineRefusals, defineRoutes } from "./route";

export const MAX_PHOTOS = 6;
export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 64_000_000;

export const photoRefusals = defineRefusals({
  too_many_photos: [409, "A record holds six photos at most."],
  photo_too_large: [413, "The photo has more pixels than the limit."],
  photo_unreadable: [415, "This is no JPEG, PNG or WebP picture that can be read."],
});

const photo = idInput.extend({ photoId: z.string().regex(/^[0-9a-f]{32}$/) });

const add = {
  method: "POST",
  summary: "Add photos. One that the record already has is stored once",
  topics: ["books"],
  input: idInput,
  upload: { field: "photos", maxFiles: MAX_PHOTOS, maxBytes: MAX_PHOTO_BYTES },
} as const;
const read = {
  method: "GET",
  summary: "Fetch a photo or its thumbnail",
  access: "records.read",
  topics: [],
  input: photo.extend({ size: z.enum(["full", "thumb"]).default("full") }),
  output: "file",
} as const;
const remove = { method: "DELETE", summary: "Remove a photo", topics: ["books"], input: photo } as const;

const ofEntry = { access: "entries.write", output: entrySchema } as const;
const ofOrder = { access: "orders.advance", output: orderDetailSchema } as const;

export const photoRoutes = defineRoutes({
  addToEntry: { ...add, ...ofEntry, path: "/entries/:id/photos" },
  ofEntry: { ...read, path: "/entries/:id/photos/:photoId" },
  removeFromEntry: { ...remove, ...ofEntry, path: "/entries/:id/photos/:photoId" },
  addToOrder: { ...add, ...ofOrder, path: "/orders/:id/photos" },
  ofOrder: { ...read, path: "/orders/:id/photos/:photoId" },
  removeFromOrder: { ...remove, ...ofOrder, path: "/orders/:id/photos/:photoId" },
});
