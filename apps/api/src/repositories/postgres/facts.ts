// What can be summed, in plain SQL over the rows, and the stored totals that give the same answers sooner.
import { costColumns } from "@waytally/shared";
import { getTableName } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { NIL } from "uuid";
import { entries, transfers } from "../../db/schema/ledger";
import { orders } from "../../db/schema/orders";
import { accountSums, categorySums, orderSums, transferSums, vehicleSums, type Span } from "../../db/schema/sums";
import { columnName, fieldNamed, fieldsOf, type Source } from "./fields";

/** The `measures` of a fact, summed for each fleet, period and combination of `keys`. */
export type Rollup = Source & {
  /** Longest first, and as the triggers write them. */
  spans: Span[];
  keys: string[];
  measures: string[];
  /** The key with which its index starts. It serves only the sums that narrow by it. */
  leadingKey?: string;
  /** Picks out its rows, where it shares a table. */
  only?: Record<string, unknown>;
};

/** The first rollup that can answer a sum does. */
export type Fact = Source & { rollups: Rollup[] };

const rowsOf = (table: PgTable, derived?: Record<string, string>): Source => ({
  from: getTableName(table),
  fields: fieldsOf(table, derived),
});

/** The rows of several queries as one. `types` names their columns, in order. */
function unionOf(types: Record<string, string>, queries: string[], derived: Record<string, string> = {}): Source {
  const columns = Object.entries(types).map(([name, type]) => [name, { sql: columnName(name), type }] as const);
  return {
    from: `(${queries.join(" union all ")}) lines (${columns.map(([, column]) => column.sql).join()})`,
    fields: Object.fromEntries([...columns, ...Object.entries(derived).map(([name, sql]) => [name, { sql }] as const)]),
  };
}

export const signedCents = "case when refund then -amount_cents else amount_cents end";
const adjustmentsThatCount =
  "adjustments a join orders o on o.fleet_id = a.fleet_id and o.id = a.order_id where not o.cancelled";

const orderMeasures = {
  orderCount: "(not cancelled)::int",
  orderTotalCents: "case when cancelled then 0 else coalesce(freight_cents, 0) end",
  earnedCents: "owed_cents + received_cents",
  unpaidCount: "(owed_cents > 0)::int",
  unreceivedCents: "greatest(owed_cents, 0)",
  overpaidCents: "greatest(-owed_cents, 0)",
};

const orderStates = ["status", "cancelled", "owedSign"];

function ordersOfEach(party: typeof orderSums.$inferSelect.party, spans: Span[]): Rollup {
  const { from, fields } = rowsOf(orderSums);
  const partyId = fieldNamed(fields, "partyId");
  return {
    from,
    fields: { [`${party}Id`]: partyId, ...fields },
    spans,
    leadingKey: `${party}Id`,
    keys: [...orderStates, ...(party === "fleet" ? [] : [`${party}Id`])],
    measures: [...Object.keys(orderMeasures), "receivedCents", "expenseCents"],
    only: { party, partyId: party === "fleet" ? NIL : undefined },
  };
}

const ordersOfEachRoute: Rollup = {
  ...ordersOfEach("route", ["century"]),
  // Hidden from the primary key, through which the planner would read every route in place of the search index.
  ...rowsOf(orderSums, { party: "party || ''", span: "span || ''", day: "day + 0" }),
  leadingKey: "routeKey",
  keys: [...orderStates, "routeKey"],
};

const vehicleMeasures = {
  orderCount: "(kind = 'order')::int",
  freightCents: "cents * (kind in ('order', 'adjustment'))::int",
  ...Object.fromEntries(
    ["adjustment", ...costColumns].map((kind) => [`${kind}Cents`, `cents * (kind = '${kind}')::int`]),
  ),
};
export const vehicleMeasureNames = Object.keys(vehicleMeasures);

const byAccount: Omit<Rollup, keyof Source> = {
  spans: ["year", "day"],
  keys: ["accountId", "type"],
  leadingKey: "accountId",
  measures: ["cents"],
};

export const facts = {
  entries: {
    ...rowsOf(entries, { cents: signedCents }),
    rollups: [
      { ...rowsOf(categorySums), spans: ["month", "day"], keys: ["categoryId", "type"], measures: ["cents"] },
      {
        ...rowsOf(accountSums, { cents: "case when type = 'income' then cents else -cents end" }),
        ...byAccount,
        only: { type: { not: "transfer" } },
      },
    ],
  },

  transfers: {
    ...rowsOf(transfers),
    rollups: [
      { ...rowsOf(transferSums), spans: ["year"], keys: ["fromAccountId", "toAccountId"], measures: ["amountCents"] },
    ],
  },

  orders: {
    ...rowsOf(orders, orderMeasures),
    rollups: [
      ordersOfEach("fleet", ["year", "day"]),
      ordersOfEach("customer", ["month"]),
      ordersOfEach("vehicle", ["year"]),
      ordersOfEach("driverMember", ["year"]),
      ordersOfEachRoute,
    ],
  },

  moves: {
    ...unionOf(
      {
        fleetId: "uuid",
        id: "uuid",
        day: "date",
        occurredAt: "timestamptz",
        orderId: "uuid",
        accountId: "uuid",
        type: "text",
        cents: "bigint",
      },
      [
        "account_id, type, case when (type = 'income') = refund then -amount_cents else amount_cents end from entries",
        "to_account_id, 'transfer', amount_cents from transfers",
        "from_account_id, 'transfer', -amount_cents from transfers",
      ].map((side) => `select fleet_id, id, day, occurred_at, order_id, ${side}`),
    ),
    rollups: [{ ...rowsOf(accountSums), ...byAccount }],
  },

  // Whether to start from the customer's orders or from the period's payments depends on which there are fewer of.
  charges: {
    decisive: ["customerId", "day"],
    ...unionOf({ fleetId: "uuid", kind: "text", id: "uuid", day: "date", customerId: "uuid", cents: "bigint" }, [
      "select fleet_id, 'order', id, day, customer_id, coalesce(freight_cents, 0) from orders where not cancelled",
      `select a.fleet_id, 'adjustment', a.id, a.day, o.customer_id, a.amount_cents from ${adjustmentsThatCount}`,
      `select fleet_id, 'payment', id, day, customer_id, -${signedCents} from entries where customer_id is not null`,
      `select e.fleet_id, 'payment', e.id, e.day, o.customer_id, -${signedCents}
       from entries e join orders o on o.fleet_id = e.fleet_id and o.id = e.order_id where e.type = 'income'`,
    ]),
    rollups: [],
  },

  vehicleLines: {
    ...unionOf(
      { fleetId: "uuid", vehicleId: "uuid", day: "date", kind: "text", cents: "bigint" },
      [
        "select fleet_id, vehicle_id, day, 'order', coalesce(freight_cents, 0) from orders where not cancelled",
        `select a.fleet_id, o.vehicle_id, a.day, 'adjustment', a.amount_cents from ${adjustmentsThatCount}`,
        `select e.fleet_id, e.vehicle_id, e.day, c.cost_column, ${signedCents}
         from entries e join categories c on c.fleet_id = e.fleet_id and c.id = e.category_id
         where e.type = 'expense' and e.vehicle_id is not null and not c.outside_trading`,
      ],
      vehicleMeasures,
    ),
    rollups: [{ ...rowsOf(vehicleSums), spans: ["month", "day"], keys: ["vehicleId"], measures: vehicleMeasureNames }],
  },
} satisfies Record<string, Fact>;
