// What reads work out beside a table's columns. Drizzle leaves the table off a column's name when it selects from one
// table, which a subquery cannot do with, so these name their columns themselves.
import { sql, type SQL } from "drizzle-orm";
import type { Fields } from "./where-sql";

function linked(source: string, link: string, target: string, column: string): SQL {
  return sql.raw(
    `(select t.${column} from ${target} t where t.fleet_id = ${source}.fleet_id and t.id = ${source}.${link})`,
  );
}

/** 1 if the entry `e` brings money into its account, and -1 if it takes money out. */
export const cashSign = sql.raw("case when (e.type = 'income') <> e.refund then 1 else -1 end");

export const derivedFields = {
  reminders: { sortDay: sql`coalesce(due_date, '9999-12-31')` },
  maintenance: { expenseAccountId: linked("maintenance_records", "entry_id", "entries", "account_id") },
  orders: {
    customer: linked("orders", "customer_id", "customers", "name"),
    plate: linked("orders", "vehicle_id", "vehicles", "plate"),
    driverName: linked("orders", "driver_member_id", "members", "display_name"),
  },
  transfers: { orderNo: linked("transfers", "order_id", "orders", "order_no") },
  entries: {
    orderNo: linked("entries", "order_id", "orders", "order_no"),
    allocations: sql`case when entries.customer_id is null then '[]' else (
      select coalesce(json_agg(
        json_build_object('orderId', o.id, 'orderNo', o.order_no, 'amountCents', a.amount_cents) order by a.id
      ), '[]')
      from allocations a join orders o on o.fleet_id = a.fleet_id and o.id = a.order_id
      where a.fleet_id = entries.fleet_id and a.entry_id = entries.id
    ) end`,
  },
  accounts: {
    balanceCents: sql`accounts.opening_balance_cents
      + (select coalesce(sum(e.amount_cents * ${cashSign}), 0) from entries e
         where e.fleet_id = accounts.fleet_id and e.account_id = accounts.id)
      + (select coalesce(sum(case when t.to_account_id = accounts.id then t.amount_cents else -t.amount_cents end), 0)
         from transfers t
         where t.fleet_id = accounts.fleet_id and accounts.id in (t.from_account_id, t.to_account_id))`.mapWith(Number),
  },
} satisfies Record<string, Fields>;
