// The way back in for a fleet's only admin, where the server sends no codes. It takes access to the database.
import { createLogger } from "./adapters/logger";
import { readSettings } from "./config/settings";
import { reasonOf } from "./db/errors";
import { openPool } from "./db/pool";
import { createPostgresStore } from "./repositories/postgres/store";
import type { Store } from "./repositories/store";
import { issueCode } from "./services/identity/codes";
import { readIdentifier } from "./services/identity/identifiers";
import { forgiveFailures } from "./services/identity/tries";

async function recoveryCode(store: Store, typed: string | undefined): Promise<string> {
  if (!typed) throw new Error("Name the login: npm run recovery-code -- owner@example.com");
  const identifier = readIdentifier(typed);
  if (!(await store.logins.users.has({ identifier }))) throw new Error(`${identifier} has no account.`);
  await forgiveFailures({ store }, identifier);
  return (await issueCode(store.logins, { identifier, purpose: "recovery", now: new Date().toISOString() })).code;
}

try {
  const pool = openPool(readSettings().DATABASE_URL, createLogger("warn"));
  const code = await recoveryCode(createPostgresStore(pool), process.argv[2]).finally(() => pool.end());
  console.log(`${code} sets a new password, once and within a day. Enter it under "Forgot your password?".`);
} catch (error) {
  console.error(`No code was made. ${reasonOf(error)}`);
  process.exitCode = 1;
}
