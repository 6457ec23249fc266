import pg from "pg";
import { checkBooks } from "../../src/repositories/postgres/check-books";

/** What `npm run check-books` finds wrong in a database. */
export async function discrepanciesIn(connectionString: string) {
  const pool = new pg.Pool({ connectionString, max: 1 }).on("error", () => undefined);
  const checks = await checkBooks(pool).finally(() => pool.end());
  return checks.flatMap(({ discrepancies }) => discrepancies);
}
