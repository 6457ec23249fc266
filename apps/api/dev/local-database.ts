import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import pg from "pg";

/** `DATABASE_URL`, or a database "waytally" on this machine. Its socket lets the system user in with no password. */
export function localDatabaseUrl(): string {
  const socketFolder = ["/var/run/postgresql", "/tmp"].find((folder) => existsSync(`${folder}/.s.PGSQL.5432`));
  const local = `postgresql://${encodeURIComponent(userInfo().username)}@localhost/waytally`;
  return process.env.DATABASE_URL || (socketFolder ? `${local}?host=${socketFolder}` : local);
}

/** The address of another database on the same server. */
export function besideDatabase(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

export async function queryOnce(
  databaseUrl: string,
  text: string,
  values?: unknown[],
): Promise<Record<string, unknown>[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<Record<string, unknown>>(text, values)).rows;
  } finally {
    await client.end();
  }
}

const quotedName = (databaseUrl: string): string =>
  pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));

export async function createDatabase(databaseUrl: string): Promise<void> {
  const create = `create database ${quotedName(databaseUrl)} template template0 encoding 'UTF8'`;
  await queryOnce(besideDatabase(databaseUrl, "postgres"), create);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryOnce(
    besideDatabase(databaseUrl, "postgres"),
    `drop database if exists ${quotedName(databaseUrl)} with (force)`,
  );
}
