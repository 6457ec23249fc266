import type { RefusalCode } from "@waytally/shared";
import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

/** The driver's own error. Drizzle's wrapper prints the query's parameters, which must reach no log. */
export const withoutParameters = (error: unknown): unknown =>
  error instanceof DrizzleQueryError ? error.cause : error;

const uniqueRefusals: Record<string, RefusalCode> = {
  users_identifier: "identifier_taken",
  members_one_fleet: "already_in_fleet",
};

const LOST_CONNECTION =
  /ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|UNREACH|\.s\.PGSQL|Connection terminated|not queryable|trying to connect/;

/** What a failure of the database means to the caller, or undefined if it is a fault of ours. */
export function databaseRefusal(wrapped: unknown): RefusalCode | undefined {
  const error = withoutParameters(wrapped);
  if (!(error instanceof pg.DatabaseError)) {
    // pg gives its connection errors no class, and only some of them a code.
    const text = error instanceof Error ? `${"code" in error ? error.code : ""} ${error.message}` : "";
    return LOST_CONNECTION.test(text) ? "unavailable" : undefined;
  }
  const { code = "", constraint = "" } = error;
  if (code === "23505") return constraint.endsWith("_pkey") ? "id_reused" : uniqueRefusals[constraint];
  if (code === "23503") return "in_use";
  if (code === "54000") return "too_large";
  // A lost connection, a standby, a deadlock, a lack of resources, a database closed to connections, a shutdown.
  return /^(08|25006|40|53|55000|57)/.test(code) ? "unavailable" : undefined;
}

/** One line for whoever started the program. A failure to reach each of a host's addresses has no message of its own. */
export function reasonOf(wrapped: unknown): string {
  const error = withoutParameters(wrapped);
  if (error instanceof AggregateError) return error.errors.map(reasonOf).join("; ");
  return error instanceof Error ? error.message : String(error);
}
