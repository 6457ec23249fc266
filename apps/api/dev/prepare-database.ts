import pg from "pg";
import { reasonOf } from "../src/db/errors";
import { createDatabase, localDatabaseUrl, queryOnce } from "./local-database";

const NO_SUCH_DATABASE = "3D000";

try {
  await queryOnce(localDatabaseUrl(), "select").catch((error: unknown) => {
    if (error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE) return createDatabase(localDatabaseUrl());
    throw error;
  });
} catch (error) {
  console.error(
    `Start PostgreSQL, or set DATABASE_URL=postgresql://user:password@host:5432/waytally (${reasonOf(error)}).`,
  );
  process.exit(1);
}
