import pLimit from "p-limit";
import { RateLimiterPostgres } from "rate-limiter-flexible";
import { pooledConnection } from "../../db/connection";
import { POOL_SIZE, type Pool } from "../../db/pool";
import { inSnapshot, inTransaction } from "../../db/transaction";
import { limitByKey } from "../../utils/limit-by-key";
import type { Store } from "../store";
import { postgresFleet } from "./fleet.repository";
import { postgresLogins } from "./logins.repository";

export function createPostgresStore(pool: Pool): Store {
  const pooled = pooledConnection(pool);
  const limiters = new Map<string, RateLimiterPostgres>();
  // Writers that wait for their fleet's lock, and slow downloads, would otherwise hold the whole pool.
  const fleetWriters = limitByKey(2);
  const fleetSnapshots = limitByKey(2);
  const allSnapshots = pLimit(POOL_SIZE / 2);
  const begin = { text: "begin" };
  const lockFleet = { name: "lock_fleet", text: "select pg_advisory_xact_lock(hashtextextended($1, 0))" };
  const snapshot: Store["snapshot"] = (scope, work) => inSnapshot(pool, (db) => work(postgresFleet(db, scope)));

  return {
    logins: postgresLogins(pooled),
    writeLogins: (work) => inTransaction(pool, [begin], (db) => work(postgresLogins(db))),
    read: (scope) => postgresFleet(pooled, scope),
    write: (scope, work) =>
      fleetWriters(scope.fleetId, () =>
        inTransaction(pool, [begin, { ...lockFleet, values: [scope.fleetId] }], (db) => work(postgresFleet(db, scope))),
      ),
    snapshot,
    longSnapshot: (scope, work) => fleetSnapshots(scope.fleetId, () => allSnapshots(() => snapshot(scope, work))),
    limiter(rule) {
      const table = { storeClient: pool, storeType: "pool", tableName: "rate_limits", tableCreated: true };
      const limiter = limiters.get(rule.keyPrefix) ?? new RateLimiterPostgres({ ...rule, ...table });
      limiters.set(rule.keyPrefix, limiter);
      return limiter;
    },
    ping: async () => void (await pool.query("select")),
  };
}
