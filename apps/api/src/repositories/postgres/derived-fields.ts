// What reads work out beside a table's columns.

function linked(source: string, link: string, target: string, column: string): string {
  return `select t.${column} from ${target} t where t.fleet_id = ${source}.fleet_id and t.id = ${source}.${link}`;
}

export const derivedFields = {
  reminders: { sortDay: "coalesce(due_date, '9999-12-31')" },
  maintenance: { expenseAccountId: linked("maintenance_records", "entry_id", "entries", "account_id") },
  orders: {
    customer: linked("orders", "customer_id", "customers", "name"),
    plate: linked("orders", "vehicle_id", "vehicles", "plate"),
    driverName: linked("orders", "driver_member_id", "members", "display_name"),
  },
  transfers: { orderNo: linked("transfers", "order_id", "orders", "order_no") },
  entries: {
    orderNo: linked("entries", "order_id", "orders", "order_no"),
    allocations: `case when entries.customer_id is null then '[]' else (
      select coalesce(json_agg(json_build_object(
        'orderId', a.order_id, 'orderNo', (${linked("a", "order_id", "orders", "order_no")}), 'amountCents', a.amount_cents
      ) order by a.id), '[]')
      from allocations a where a.fleet_id = entries.fleet_id and a.entry_id = entries.id
    ) end`,
  },
  accounts: {
    balanceCents: `select accounts.opening_balance_cents + coalesce(sum(s.cents), 0) from account_sums s
      where s.fleet_id = accounts.fleet_id and s.span = 'year' and s.account_id = accounts.id`,
  },
};
