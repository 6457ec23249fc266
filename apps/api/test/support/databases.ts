import { randomBytes } from "node:crypto";
import { besideDatabase, createDatabase, dropDatabase, localDatabaseUrl } from "../../dev/local-database";

/** An empty database on the server of DATABASE_URL, or on the local one. */
export async function scratchDatabase() {
  const url = besideDatabase(localDatabaseUrl(), `waytally_test_${randomBytes(6).toString("hex")}`);
  await createDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
