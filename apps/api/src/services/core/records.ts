import type { Instant } from "@waytally/shared";
import { v7 } from "uuid";
import { Refusal } from "../../utils/refusal";

type Source<Row> = { get(id: string): Promise<Row | undefined> };

/** Ids that sort in the order in which they were made. */
export const newId = (): string => v7();

export function newRecord(ctx: { now: Instant }, id = newId()): { id: string; version: number; createdAt: Instant } {
  return { id, version: 1, createdAt: ctx.now };
}

/** A record in the caller's reach. `field` is the input that named it. */
export async function existing<Row>(source: Source<Row>, id: string, field?: string): Promise<Row> {
  const row = await source.get(id);
  if (!row) throw new Refusal("not_found", field);
  return row;
}

type Links<Field extends string> = Partial<Record<Field, string | null>>;

/** The record that `field` newly names. A link that is empty, or the same as before, gives undefined. */
export async function newlyLinked<Row, Field extends string>(
  source: Source<Row>,
  field: Field,
  after: Links<Field>,
  before: Links<Field> | null = null,
): Promise<Row | undefined> {
  const id = after[field];
  return id && id !== before?.[field] ? existing(source, id, field) : undefined;
}

/** The same check, for a caller that has no use for the record. */
export async function demandLinked<Field extends string>(
  table: { has(where: { id: string }): Promise<boolean> },
  field: Field,
  after: Links<Field>,
  before?: Links<Field> | null,
): Promise<void> {
  await newlyLinked({ get: (id) => table.has({ id }) }, field, after, before);
}

/** The next version of a record. Changes made to an older version are refused. */
export function revised<Row extends { version: number }>(
  row: Row,
  { version, ...changes }: NoInfer<Partial<Row>>,
): Row {
  if (version !== undefined && version !== row.version) throw new Refusal("stale_version");
  const given = Object.entries(changes).filter(([, value]) => value !== undefined);
  return { ...row, ...Object.fromEntries(given), version: row.version + 1 };
}

type Writer<Row> = {
  insert(row: Row): Promise<void>;
  update(where: { id: string }, changes: Row): Promise<void>;
};

/** Stores a record that `newRecord` began or that `revised` made. */
export async function save<Row extends { id: string; version: number }>(
  table: Writer<NoInfer<Row>>,
  row: Row,
): Promise<Row> {
  await (row.version === 1 ? table.insert(row) : table.update({ id: row.id }, row));
  return row;
}

export async function anyOf(...checks: Promise<boolean>[]): Promise<boolean> {
  return (await Promise.all(checks)).includes(true);
}

/** Whether a record is new, or differs from what it was in any of the fields. */
export function changedIn<Row>(fields: readonly (keyof Row)[], before: Row | null, after: Row): boolean {
  return !before || fields.some((field) => before[field] !== after[field]);
}
