import type { importedRows, imports } from "../db/schema/imports";
import type { RowOf } from "./rows";
import type { Table } from "./table";

export type ImportRun = RowOf<typeof imports>;
export type ImportedRow = RowOf<typeof importedRows>;

export type ImportQueries = { runs: Table<ImportRun>; rows: Table<ImportedRow> };
