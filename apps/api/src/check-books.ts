import { createLogger } from "./adapters/logger";
import { readSettings } from "./config/settings";
import { reasonOf } from "./db/errors";
import { openPool } from "./db/pool";
import { checkBooks } from "./repositories/postgres/check-books";

async function booksTie(): Promise<boolean> {
  const pool = openPool(readSettings().DATABASE_URL, createLogger("warn"));
  const results = await checkBooks(pool).finally(() => pool.end());
  for (const { name, rows, discrepancies } of results) {
    console.log(`${name}: ${rows} checked, ${discrepancies.length} wrong`);
    if (discrepancies.length > 0)
      console.table(discrepancies, ["fleetId", "key", "figure", "expected", "actual", "difference"]);
  }
  return results.every(({ discrepancies }) => discrepancies.length === 0);
}

try {
  const tie = await booksTie();
  console.log(tie ? "Every stored total equals the sum of its rows." : "Some stored totals differ from their rows.");
  process.exitCode = tie ? 0 : 1;
} catch (error) {
  console.error(`The books cannot be checked. ${reasonOf(error)}`);
  process.exitCode = 2;
}
