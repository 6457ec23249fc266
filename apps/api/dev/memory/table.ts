import type { Table, Where } from "../../src/repositories/table";
import { Refusal } from "../../src/utils/refusal";
import { arranged, matches } from "./scan";

/** Every table's rows by its name. Rows and lists are replaced and never changed, so a copy of the map is a snapshot. */
export type Shelves = Map<string, readonly object[]>;

export function memoryTable<Row extends { id: string }, Read extends Row = Row>(
  shelves: Shelves,
  name: string,
  { reach = {}, read = (row) => row as Read }: { reach?: Where<unknown>; read?: (row: Row) => Read } = {},
): Table<Row, Read> {
  const stored = (): readonly Row[] => (shelves.get(name) ?? []) as Row[];
  const hit = (row: Row, where: Where<unknown>): boolean => matches(row, { all: [reach, where] });
  const found = (where: Where<unknown>): Read[] =>
    stored()
      .map(read)
      .filter((row) => hit(row, where));
  return {
    get: async (id) =>
      stored()
        .filter((row) => row.id === id && hit(row, {}))
        .map(read)[0],
    find: async (where, options = {}) => arranged(found(where), options),
    pick: async (fields, where, options = {}) =>
      arranged(found(where), options).map(
        (row) => Object.fromEntries(fields.map((field) => [field, row[field]])) as never,
      ),
    ids: async (where, options = {}) => arranged(found(where), options).map((row) => row.id),
    has: async (where) => found(where).length > 0,
    async insert(rows) {
      const all = stored().concat(rows);
      if (new Set(all.map((row) => row.id)).size < all.length) throw new Refusal("id_reused");
      shelves.set(name, all);
    },
    update: async (where, changes) =>
      void shelves.set(
        name,
        stored().map((row) => (hit(row, where) ? { ...row, ...changes } : row)),
      ),
    async remove(where) {
      const { length } = stored();
      shelves.set(
        name,
        stored().filter((row) => !hit(row, where)),
      );
      return length - stored().length;
    },
  };
}
