import { costColumns, type DayRange } from "@waytally/shared";
import { getTableColumns, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { entries, transfers } from "../../db/schema/ledger";
import { orders } from "../../db/schema/orders";
import type { Connection } from "../../db/transaction";
import { reachOf, type Scope } from "../scope";
import type { Sums, VehicleSums } from "../store";
import type { Summer, Where } from "../table";
import { cashSign } from "./derived-fields";
import { fieldSql, whereSql, type Fields } from "./where-sql";

const entryFacts: Fields = {
  month: sql`to_char(day, 'YYYY-MM')`,
  cents: sql`case when refund then -amount_cents else amount_cents end`,
};

const orderFacts: Fields = {
  orderCount: sql`(not cancelled)::int`,
  orderTotalCents: sql`case when cancelled then 0 else coalesce(freight_cents, 0) end`,
  earnedCents: sql`owed_cents + received_cents`,
  unpaidCount: sql`(owed_cents > 0)::int`,
  unreceivedCents: sql`greatest(owed_cents, 0)`,
  overpaidCents: sql`greatest(-owed_cents, 0)`,
};

async function vehicleSums(db: Connection, fleetId: string, { from, to }: DayRange): Promise<VehicleSums[]> {
  const measures = {
    orderCount: "count(*) filter (where kind = 'order')",
    freightCents: "sum(cents) filter (where kind in ('order', 'adjustment'))",
    adjustmentCents: "sum(cents) filter (where kind = 'adjustment')",
    ...Object.fromEntries(
      costColumns.map((column) => [`${column}Cents`, `sum(cents) filter (where kind = '${column}')`]),
    ),
  };
  const sums = Object.entries(measures).map(([name, sum]) => [name, sql.raw(`coalesce(${sum}, 0)`).mapWith(Number)]);
  const rows = await db()
    .select({ vehicleId: sql`vehicle_id`, ...(Object.fromEntries(sums) as Fields) })
    .from(
      sql`(
        select vehicle_id, 'order' as kind, freight_cents as cents from orders
        where fleet_id = ${fleetId} and day between ${from} and ${to} and not cancelled
        union all
        select o.vehicle_id, 'adjustment', a.amount_cents
        from adjustments a join orders o on o.fleet_id = a.fleet_id and o.id = a.order_id
        where a.fleet_id = ${fleetId} and a.day between ${from} and ${to} and not o.cancelled
        union all
        select e.vehicle_id, c.cost_column, -e.amount_cents * ${cashSign}
        from entries e join categories c on c.fleet_id = e.fleet_id and c.id = e.category_id
        where e.fleet_id = ${fleetId} and e.day between ${from} and ${to}
          and e.type = 'expense' and e.vehicle_id is not null and not c.outside_trading
      ) lines`,
    )
    .groupBy(sql`vehicle_id`);
  return rows as VehicleSums[];
}

async function pettyCash(db: Connection, fleetId: string, orderId: string): Promise<number | null> {
  const { rows } = await db().execute<{ cents: string | null }>(sql`
    select sum(cents) as cents from (
      select e.account_id, e.amount_cents * ${cashSign} as cents from entries e
      where e.fleet_id = ${fleetId} and e.order_id = ${orderId}
      union all
      select e.account_id, a.amount_cents from allocations a join entries e on e.fleet_id = a.fleet_id and e.id = a.entry_id
      where a.fleet_id = ${fleetId} and a.order_id = ${orderId}
      union all
      select side.* from transfers t, lateral (values (t.to_account_id, t.amount_cents), (t.from_account_id, -t.amount_cents)) side
      where t.fleet_id = ${fleetId} and t.order_id = ${orderId}
    ) moves join accounts on accounts.fleet_id = ${fleetId} and accounts.id = moves.account_id
    where accounts.kind = 'petty_cash'`);
  const cents = rows[0]?.cents ?? null;
  return cents === null ? null : Number(cents);
}

export function postgresSums(db: Connection, scope: Scope): Sums {
  const { fleetId } = scope;
  const reach = reachOf(scope);

  function summer<Fact>(table: PgTable, facts: Fields, inReach: Where<unknown> = {}): Summer<Fact> {
    const fields: Fields = { ...getTableColumns(table), ...facts };
    return async ({ where, by, of }) => {
      const groups = by.map((name) => [name, fieldSql(fields, name)] as const);
      const sums = of.map((name) => [name, sql`coalesce(sum(${fieldSql(fields, name)}), 0)`.mapWith(Number)] as const);
      const rows = await db()
        .select(Object.fromEntries([...groups, ...sums]))
        .from(table)
        .where(whereSql(fields, { all: [{ fleetId } as Where<unknown>, inReach, where] }))
        .groupBy(...groups.map(([, field]) => field));
      return rows as Fact[];
    };
  }

  return {
    entries: summer(entries, entryFacts, reach.entries),
    transfers: summer(transfers, {}, reach.transfers),
    orders: summer(orders, orderFacts, reach.orders),
    vehicles: (range) => vehicleSums(db, fleetId, range),
    pettyCash: (orderId) => pettyCash(db, fleetId, orderId),
  };
}
