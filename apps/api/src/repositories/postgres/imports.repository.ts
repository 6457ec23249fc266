import { importedRows, imports } from "../../db/schema/imports";
import type { Connection } from "../../db/connection";
import type { ImportQueries } from "../import-queries";
import { postgresTable } from "./table.repository";

export function postgresImports(db: Connection, fleetId: string): ImportQueries {
  const ofFleet = { fixed: { fleetId } };
  return { runs: postgresTable(db, imports, ofFleet), rows: postgresTable(db, importedRows, ofFleet) };
}
