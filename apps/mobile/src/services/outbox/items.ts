import { entryTypes, orderStatuses } from "@waytally/shared";
import * as z from "zod";

// What is written here stays on phones across updates. It is declared apart from the contract, and loosely, so that a
// stricter rule in a later release cannot make a stored item unreadable. A change of shape needs a new FORMAT, and a
// step in `decodeItem` that lifts the old one.
const FORMAT = 1;

const draftSchema = z.object({
  type: z.enum(entryTypes),
  amountCents: z.number(),
  refund: z.boolean(),
  categoryId: z.string(),
  accountId: z.string(),
  occurredAt: z.string(),
  orderId: z.string().nullable(),
  vehicleId: z.string().nullable(),
  driverMemberId: z.string().nullable(),
  note: z.string().nullable(),
  volumeMl: z.number().nullable(),
  odometerKm: z.number().nullable(),
  fullTank: z.boolean(),
});
export type EntryDraft = z.infer<typeof draftSchema>;
const draftFields = draftSchema.keyof().options;
type DraftField = keyof EntryDraft;

const refusalSchema = z.object({
  status: z.number(),
  code: z.string(),
  details: z.array(z.object({ field: z.string(), code: z.string(), message: z.string() })),
});
export type Refusal = z.infer<typeof refusalSchema>;

const common = {
  id: z.string(),
  /** Milliseconds since 1970, nudged forward where needed so that it also gives the order of sending. */
  queuedAt: z.number(),
  /** Counts the user's changes, so that a reply is never taken to cover one that was made after the request left. */
  revision: z.number(),
  /** Set while the item needs attention. */
  refusal: refusalSchema.nullable(),
};

const entryItem = z.object({
  ...common,
  kind: z.literal("entry"),
  draft: draftSchema,
  orderNo: z.string().nullable(),
  photoIds: z.array(z.string()),
  /** A request has left, and the server may have booked it. */
  inDoubt: z.boolean(),
  /** What the user has changed since then. */
  edited: z.array(draftSchema.keyof()),
  deleted: z.boolean(),
});

const statusItem = z.object({
  ...common,
  kind: z.literal("status"),
  orderId: z.string(),
  orderNo: z.string(),
  from: z.enum(orderStatuses),
  to: z.enum(orderStatuses),
  at: z.string(),
});

/** Its id is that of the photo's file. */
const photoItem = z.object({
  ...common,
  kind: z.literal("photo"),
  of: z.enum(["entry", "order"]),
  recordId: z.string(),
  orderNo: z.string().nullable(),
});

const storedSchema = z.object({
  format: z.literal(FORMAT),
  item: z.discriminatedUnion("kind", [entryItem, statusItem, photoItem]),
});

export type EntryItem = z.infer<typeof entryItem>;
export type StatusItem = z.infer<typeof statusItem>;
export type PhotoItem = z.infer<typeof photoItem>;
export type OutboxItem = EntryItem | StatusItem | PhotoItem;
export type PhotoTarget = Pick<PhotoItem, "of" | "recordId" | "orderNo">;

export const encodeItem = (item: OutboxItem): string => JSON.stringify({ format: FORMAT, item });

/** Null for what a later release wrote, which stays on the device for that release to send. */
export function decodeItem(text: string): OutboxItem | null {
  try {
    return storedSchema.parse(JSON.parse(text)).item;
  } catch {
    return null;
  }
}

export const draftOf = (entry: EntryDraft): EntryDraft => draftSchema.parse(entry);

export const changedFields = (before: EntryDraft, after: EntryDraft): DraftField[] =>
  draftFields.filter((field) => before[field] !== after[field]);

export const pickFields = (draft: EntryDraft, fields: readonly DraftField[]): Partial<EntryDraft> =>
  Object.fromEntries(fields.map((field) => [field, draft[field]]));

export function photoIdsOf(item: OutboxItem): string[] {
  if (item.kind === "status") return [];
  return item.kind === "entry" ? item.photoIds : [item.id];
}
