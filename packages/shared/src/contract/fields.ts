import * as z from "zod";
import { MAX_AMOUNT_CENTS } from "../domain/money";

export const MAX_PAGE_SIZE = 200;
export const MAX_ODOMETER_KM = 9_999_999;

export const languages = ["en", "zh", "es"] as const;
export type Language = (typeof languages)[number];

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const storable = (value: string): boolean => !/[\0\uD800-\uDFFF]/u.test(value);
const text = (max: number): z.ZodString => z.string().trim().max(max).refine(storable, "invalid_text");
const bookable = (dayOrInstant: string): boolean => dayOrInstant >= "1970" && dayOrInstant < "2100";
const id = z.guid().toLowerCase();
const rangeEnd = z.iso.date().refine((day) => day >= "0001", "date_out_of_range");

/** The inputs that every resource builds on. A custom message is a code, which the app words. */
export const field = {
  id,
  text,
  name: text(120).min(1),
  note: text(1000)
    .transform((value) => value || null)
    .nullish(),
  search: text(100).optional(),
  amountCents: z.int().min(1, "amount_required").max(MAX_AMOUNT_CENTS, "amount_too_big"),
  signedCents: z.int().min(-MAX_AMOUNT_CENTS, "amount_too_big").max(MAX_AMOUNT_CENTS, "amount_too_big"),
  odometerKm: z.int().min(0).max(MAX_ODOMETER_KM),
  day: z.iso.date().refine(bookable, "date_out_of_range"),
  month: z
    .string()
    .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
    .refine(bookable, "date_out_of_range"),
  instant: z
    // ISO 8601 lets the seconds be left out.
    .union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute })])
    .refine(bookable, "date_out_of_range")
    .transform((value) => new Date(value).toISOString()),
  /** A boolean that may come from a query string. */
  flag: z.union([z.boolean(), z.stringbool()]),
};

/** Groups of inputs, to spread into a route's object. */
export const shape = {
  byId: { id },
  create: { id: id.optional() },
  update: { id, version: z.int32().optional() },
  page: {
    limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(50),
    cursor: z.string().max(2000).optional(),
  },
  range: { from: rangeEnd, to: rangeEnd },
  optionalRange: { from: rangeEnd.optional(), to: rangeEnd.optional() },
};

/** For `.check()` on an object with `shape.range` or `shape.optionalRange`. */
export const rangeInOrder = z.refine<{ from?: string; to?: string }>(({ from, to }) => !from || !to || from <= to, {
  error: "end_before_start",
  path: ["to"],
});

export const noInput = z.object({});
export const idInput = z.object(shape.byId);
export const noData = z.null();

/** What every stored record returns. */
export const recordShape = { id: z.string(), version: z.number(), createdAt: z.string() };

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
