// Works every stored total and copy out again from the rows, without the triggers that keep them.
import type { Pool } from "../../db/pool";
import { inSnapshot } from "../../db/transaction";
import type { Where } from "../table";
import { clausesOf } from "./clauses";
import { facts, signedCents, type Fact } from "./facts";
import { fieldNamed, selectList } from "./fields";
import { statement, type Parameters } from "./statement";
import { whereSql } from "./where-sql";

/** A figure is an amount, a count, a reading or a day. Only numbers have a difference. */
export type Discrepancy = {
  fleetId: string;
  /** Which row of the totals it is. */
  key: string;
  figure: string;
  expected: number | string;
  actual: number | string;
  difference: number | null;
};
export type CheckedTotals = { name: string; rows: number; discrepancies: Discrepancy[] };

/** Two queries that give "fleetId", the keys and the figures, in that order. A row that one of them lacks is all 0. */
type Check = {
  name: string;
  keys: string[];
  figures: string[];
  expected: string;
  actual(parameters: Parameters): string;
};

function rollupChecks([factName, { from, fields, rollups }]: [string, Fact]): Check[] {
  return rollups.flatMap((rollup) =>
    rollup.spans.map((span): Check => {
      const { keys, measures, only } = rollup;
      const sqlOf = (name: string): string => fieldNamed(fields, name).sql;
      const groups = [
        sqlOf("fleetId"),
        `date_trunc('${span}', ${sqlOf("day")}::timestamp)::date`,
        ...keys.map(sqlOf),
      ].join();
      const stored = selectList(rollup.fields, ["fleetId", "day", ...keys, "lines", ...measures]);
      return {
        name: `${factName} by ${[span, ...keys].join(", ")} (${rollup.from})`,
        keys: ["day", ...keys],
        figures: ["lines", ...measures],
        expected: `select ${groups}, count(*), ${measures.map((name) => `sum(${sqlOf(name)})`).join()} from ${from} group by ${groups}`,
        actual: (parameters) =>
          `select ${stored} from ${rollup.from} where ${whereSql(rollup, clausesOf({ ...only, span } as Where<unknown>), parameters)}`,
      };
    }),
  );
}

const copyChecks: Check[] = [
  {
    name: "sums on orders",
    keys: ["id"],
    figures: ["receivedCents", "expenseCents", "adjustmentCents"],
    expected: `
      select fleet_id, order_id, ${["income", "expense", "adjustment"].map((type) => `sum(cents) filter (where type = '${type}')`).join()}
      from (
        select fleet_id, order_id, type, ${signedCents} as cents from entries where order_id is not null
        union all select fleet_id, order_id, 'income', amount_cents from allocations
        union all select fleet_id, order_id, 'adjustment', amount_cents from adjustments
      ) lines group by 1, 2`,
    actual: () => "select fleet_id, id, received_cents, expense_cents, adjustment_cents from orders",
  },
  {
    name: "credit on payments",
    keys: ["id"],
    figures: ["creditCents"],
    expected: `
      select fleet_id, id, sum(cents) from (
        select fleet_id, id, ${signedCents} as cents from entries where customer_id is not null
        union all select fleet_id, entry_id, -amount_cents from allocations
      ) lines group by 1, 2`,
    actual: () => "select fleet_id, id, credit_cents from entries where credit_cents <> 0",
  },
  {
    name: "readings on vehicles",
    keys: ["id"],
    figures: ["odometerKm", "odometerDay", "servicedKm", "servicedDay"],
    expected: `
      select fleet_id, vehicle_id, latest.odometer_km, latest.day,
        coalesce(service.odometer_km, nullif(added.odometer_km, 0), (
          select odometer_km from odometer_readings
          where fleet_id = added.fleet_id and vehicle_id = added.id and source = 'fuel' and day < added.day
          order by day desc, odometer_km desc limit 1
        ), 0),
        coalesce(service.date, added.day)
      from (select * from odometer_readings where id = vehicle_id) added
      join (
        select distinct on (fleet_id, vehicle_id) * from (
          select *, lag(odometer_km, 1, 0) over (partition by fleet_id, vehicle_id order by day, odometer_km) as km_before
          from odometer_readings
        ) readings
        where source <> 'added' or odometer_km >= km_before
        order by fleet_id, vehicle_id, day desc, odometer_km desc
      ) latest using (fleet_id, vehicle_id)
      left join (
        select distinct on (fleet_id, vehicle_id) * from maintenance_records where kind = 'maintenance'
        order by fleet_id, vehicle_id, date desc, odometer_km desc
      ) service using (fleet_id, vehicle_id)`,
    actual: () => "select fleet_id, id, odometer_km, odometer_day, serviced_km, serviced_day from vehicles",
  },
];

function comparisonSql(
  { keys, figures, expected, actual }: Check,
  fleetId: string | undefined,
  parameters: Parameters,
): string {
  const list = (names: string[], side = ""): string => names.map((name) => `${side}"${name}"`).join();
  const ofFleet = fleetId ? `where "fleetId" = ${parameters.value(fleetId, "uuid")}` : "";
  const named = (query: string): string =>
    `(select * from (${query}) given (${list(["fleetId", ...keys, ...figures])}) ${ofFleet})`;
  return `
    select count(*) as rows, coalesce(json_agg(json_build_object(
      'fleetId', "fleetId", 'key', concat_ws(' ', ${list(keys)}),
      'expected', json_build_array(${list(figures, "e.")}), 'actual', json_build_array(${list(figures, "a.")})
    )) filter (where ${figures.map((name) => `coalesce(e."${name}"::text, '0') <> coalesce(a."${name}"::text, '0')`).join(" or ")}), '[]') as unequal
    from ${named(expected)} e full join ${named(actual(parameters))} a using (${list(["fleetId", ...keys])})`;
}

type Figures = (number | string | null)[];
type Comparison = { rows: number; unequal: { fleetId: string; key: string; expected: Figures; actual: Figures }[] };

function discrepanciesOf({ figures }: Check, { unequal }: Comparison): Discrepancy[] {
  return unequal.flatMap((row) =>
    figures.flatMap((figure, at) => {
      const [expected, actual] = [row.expected[at] ?? 0, row.actual[at] ?? 0];
      const difference = typeof expected === "number" && typeof actual === "number" ? actual - expected : null;
      return expected === actual ? [] : { ...row, figure, expected, actual, difference };
    }),
  );
}

/** Checks one fleet or all of them, as they stand at one moment, so it may run beside a working server. */
export function checkBooks(pool: Pool, fleetId?: string): Promise<CheckedTotals[]> {
  return inSnapshot(pool, async (db) => {
    const results: CheckedTotals[] = [];
    for (const check of [...copyChecks, ...Object.entries<Fact>(facts).flatMap(rollupChecks)]) {
      const { rows } = await db.query<Comparison>(statement((parameters) => comparisonSql(check, fleetId, parameters)));
      results.push(
        ...rows.map((found) => ({ name: check.name, rows: found.rows, discrepancies: discrepanciesOf(check, found) })),
      );
    }
    return results;
  });
}
