import { field, shape, type Page } from "@waytally/shared";
import * as z from "zod";
import type { FindOptions, Sort, Where } from "../../repositories/table";
import { Refusal } from "../../utils/refusal";

const day = shape.range.from;
const instant = z.iso.datetime({ precision: 3 }).refine((value) => value >= "0001");
const key = field.text(2000);

/** The fields by which a list may be sorted, each with what a cursor may hold for it. */
const sortFields = {
  id: field.id,
  odometerKm: field.odometerKm,
  ...{ day, date: day, start: day, to: day, dueDate: day, sortDay: day },
  ...{ createdAt: instant, occurredAt: instant, deletedAt: instant, at: instant },
  ...{ nameKey: key, plateKey: key },
};
type SortField = keyof typeof sortFields;

export type PageInput = { limit: number; cursor?: string };

export const oldestFirst = { by: ["createdAt", "id"] } as const;

function positionOf(cursor: string, fields: readonly SortField[]): unknown[] {
  try {
    const values = z
      .array(z.unknown())
      .length(fields.length)
      .parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
    return fields.map((name, at) => sortFields[name].parse(values[at]));
  } catch {
    throw new Refusal("invalid_cursor", "cursor");
  }
}

/** One page of whatever `find` finds. The cursor is the position of the page's last row, so pages never shift. */
export async function pageBy<Field extends SortField, Row extends Record<Field, unknown>>(
  sort: Sort<Field>,
  { limit, cursor }: PageInput,
  find: (options: { sort: Sort<Field>; after?: unknown[]; limit: number }) => Promise<Row[]>,
): Promise<Page<Row>> {
  const rows = await find({ sort, after: cursor ? positionOf(cursor, sort.by) : undefined, limit: limit + 1 });
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const position = last && JSON.stringify(sort.by.map((name) => last[name]));
  return { items: rows.slice(0, limit), nextCursor: position ? Buffer.from(position).toString("base64url") : null };
}

/** One page of a table, with each row as `present` shows it. */
export async function pageOfTable<Row, Item>(
  table: { find(where: Where<Row>, options: FindOptions<Row>): Promise<Row[]> },
  query: { where: NoInfer<Where<Row>>; sort: NoInfer<Sort<SortField & keyof Row>>; page: PageInput },
  present: (row: Row) => Item,
): Promise<Page<Item>> {
  const { items, nextCursor } = await pageBy(query.sort, query.page, (options) => table.find(query.where, options));
  return { items: items.map(present), nextCursor };
}

export const asStored = <Row>(row: Row): Row => row;
