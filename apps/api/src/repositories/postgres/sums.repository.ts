import type { Connection } from "../../db/connection";
import { reachOf, type Scope } from "../scope";
import type { Sums, VehicleSums } from "../store";
import type { Where } from "../table";
import { clausesOf } from "./clauses";
import { facts, vehicleMeasureNames, type Fact } from "./facts";
import { statement, type Parameters } from "./statement";
import { sumSql } from "./sum-sql";

type Query = { where: object; by: readonly string[]; of: readonly string[] };

function pettyCashSql(fleetId: string, orderId: string, parameters: Parameters): string {
  const [fleet, order] = [fleetId, orderId].map((id) => parameters.value(id, "uuid"));
  return `
    select sum(cents) as cents from (
      select account_id, cents from ${facts.moves.from} where fleet_id = ${fleet} and order_id = ${order}
      union all
      select (select account_id from entries e where e.fleet_id = a.fleet_id and e.id = a.entry_id), amount_cents
      from allocations a where fleet_id = ${fleet} and order_id = ${order}
    ) moves
    where (select kind from accounts where fleet_id = ${fleet} and id = moves.account_id) = 'petty_cash'`;
}

export function postgresSums(db: Connection, scope: Scope): Sums {
  const { fleetId } = scope;
  const reach = reachOf(scope);

  async function sum<Row extends object>(
    fact: Fact,
    { where, by, of }: Query,
    inReach: Where<unknown> = {},
  ): Promise<Row[]> {
    const clauses = clausesOf({ all: [{ fleetId } as Where<unknown>, inReach, where] });
    return (await db.query<Row>(statement((parameters) => sumSql(fact, { clauses, by, of }, parameters)))).rows;
  }

  return {
    entries: (query) => sum(facts.entries, query, reach.entries),
    transfers: (query) => sum(facts.transfers, query, reach.transfers),
    orders: (query) => sum(facts.orders, query, reach.orders),
    moves: (query) => sum(facts.moves, query),
    charges: (query) => sum(facts.charges, query),
    vehicles: (day) =>
      sum<VehicleSums>(facts.vehicleLines, { where: { day }, by: ["vehicleId"], of: vehicleMeasureNames }),
    vehicleMonths: (vehicleId, day) =>
      sum(facts.vehicleLines, { where: { vehicleId, day }, by: ["month"], of: vehicleMeasureNames }),
    async pettyCash(orderId) {
      const query = statement((parameters) => pettyCashSql(fleetId, orderId, parameters));
      return (await db.query<{ cents: number | null }>(query)).rows[0]?.cents ?? null;
    },
  };
}
