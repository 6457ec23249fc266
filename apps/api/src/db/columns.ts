import { sql } from "drizzle-orm";
import {
  bigint,
  customType,
  index,
  type ExtraConfigColumn,
  type IndexBuilder,
  type PgBigInt53BuilderInitial,
} from "drizzle-orm/pg-core";

/** Sessions run in UTC, so "2026-03-01 08:30:00.25+00" only needs rewording, which takes a tenth of a Date's time. */
export function readInstant(value: string): string {
  if (!value.endsWith("+00")) return new Date(value).toISOString();
  return `${value.slice(0, 10)}T${value.slice(11, 19)}.${value.slice(20, -3).padEnd(3, "0")}Z`;
}

/** A moment that reads back as the ISO string in which it travels. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp (3) with time zone",
  fromDriver: readInstant,
});

export const cents = (): PgBigInt53BuilderInitial<""> => bigint({ mode: "number" });

/**
 * Finds text inside a column. One or two characters, which make a whole word in Chinese, have no trigram, so it holds
 * the text's `pairs` too.
 */
export function searchIndex(name: string, column: ExtraConfigColumn): IndexBuilder {
  return index(name).using("gin", column.op("gin_trgm_ops"), sql`pairs(lower(${column}))`);
}
