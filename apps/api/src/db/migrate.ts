import { readMigrationFiles } from "drizzle-orm/migrator";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { drizzleOn, type Pool } from "./pool";

/** Brings the database up to date. Instances that start together take turns, and the first does the work. */
export async function migrateDatabase(pool: Pool, migrationsFolder: string): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('waytally'), hashtext('migrations'))");
    await migrate(drizzleOn(client), { migrationsFolder });
    const newestKnown = Math.max(...readMigrationFiles({ migrationsFolder }).map((file) => file.folderMillis));
    const newer = await client.query("select from drizzle.__drizzle_migrations where created_at > $1", [newestKnown]);
    if (newer.rowCount) throw new Error("The database belongs to a newer release of Waytally. Upgrade the server.");
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}
