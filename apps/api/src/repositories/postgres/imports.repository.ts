import type { Connection } from "../../db/transaction";
import type { ImportQueries } from "../import-queries";

export function postgresImports(_db: Connection, _fleetId: string): ImportQueries {
  return {};
}
