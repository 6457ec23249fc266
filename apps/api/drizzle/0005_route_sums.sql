-- Sums the orders of each route too, for the total of a search by place.

CREATE OR REPLACE FUNCTION roll_up(changes orders[], signs int[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO order_sums AS s (
    fleet_id, party, party_id, route_key, span, day, status, cancelled, owed_sign, lines, order_count, unpaid_count,
    order_total_cents, earned_cents, received_cents, unreceived_cents, overpaid_cents, expense_cents
  )
  SELECT * FROM (
    SELECT fleet_id, party, party_id, route, span, first_day, status, cancelled, owed_sign,
      sum(sign) AS lines,
      sum(sign * (NOT cancelled)::int),
      sum(sign * (owed_cents > 0)::int),
      sum(sign * (NOT cancelled)::int * coalesce(freight_cents, 0)) AS total,
      sum(sign * (owed_cents + received_cents)) AS earned,
      sum(sign * received_cents) AS received,
      sum(sign * greatest(owed_cents, 0)),
      sum(sign * greatest(-owed_cents, 0)),
      sum(sign * expense_cents) AS expense
    FROM (SELECT *, signs[ordinality] AS sign FROM unnest(changes) WITH ORDINALITY) o,
      LATERAL (VALUES
        ('fleet', '00000000-0000-0000-0000-000000000000'::uuid, NULL, '{year,day}'::text[]),
        ('customer', customer_id, NULL, '{month}'),
        ('vehicle', vehicle_id, NULL, '{year}'),
        ('driverMember', driver_member_id, NULL, '{year}'),
        ('route', md5(route_key)::uuid, route_key, '{century}')
      ) parties (party, party_id, route, spans),
      periods(day, spans)
    GROUP BY 1, 2, 3, 4, 5, 6, 7, 8, 9
  ) net
  -- Within one group, the other sums follow from these.
  WHERE (lines, total, earned, received, expense) <> (0, 0, 0, 0, 0)
  ON CONFLICT ON CONSTRAINT order_sums_pkey DO UPDATE SET
    lines = s.lines + excluded.lines,
    order_count = s.order_count + excluded.order_count,
    unpaid_count = s.unpaid_count + excluded.unpaid_count,
    order_total_cents = s.order_total_cents + excluded.order_total_cents,
    earned_cents = s.earned_cents + excluded.earned_cents,
    received_cents = s.received_cents + excluded.received_cents,
    unreceived_cents = s.unreceived_cents + excluded.unreceived_cents,
    overpaid_cents = s.overpaid_cents + excluded.overpaid_cents,
    expense_cents = s.expense_cents + excluded.expense_cents;

  -- An order takes its adjustments along to another vehicle, and out of the sums when it is cancelled.
  PERFORM add_to_vehicles(ARRAY(
    SELECT (fleet_id, vehicle_id, line.day, sign, kind, cents)::vehicle_change
    FROM (
      SELECT fleet_id, id, vehicle_id, day, freight_cents, sum(signs[ordinality]) AS sign
      FROM unnest(changes) WITH ORDINALITY WHERE NOT cancelled GROUP BY 1, 2, 3, 4, 5
    ) o, LATERAL (
      SELECT o.day, 'order', coalesce(o.freight_cents, 0)
      UNION ALL
      SELECT a.day, 'adjustment', a.amount_cents FROM adjustments a WHERE a.fleet_id = o.fleet_id AND a.order_id = o.id
    ) line (day, kind, cents)
    WHERE sign <> 0
  ));
END $$;
--> statement-breakpoint

INSERT INTO order_sums (
  fleet_id, party, party_id, route_key, span, day, status, cancelled, owed_sign, lines, order_count, unpaid_count,
  order_total_cents, earned_cents, received_cents, unreceived_cents, overpaid_cents, expense_cents
)
SELECT fleet_id, 'route', md5(route_key)::uuid, route_key, span, first_day, status, cancelled, owed_sign,
  count(*), sum((NOT cancelled)::int), sum((owed_cents > 0)::int), sum((NOT cancelled)::int * coalesce(freight_cents, 0)),
  sum(owed_cents + received_cents), sum(received_cents), sum(greatest(owed_cents, 0)), sum(greatest(-owed_cents, 0)),
  sum(expense_cents)
FROM orders, periods(day, '{century}')
GROUP BY fleet_id, route_key, span, first_day, status, cancelled, owed_sign;
--> statement-breakpoint

-- A search is planned from a sample of the texts. The usual 100 take a place on one order in a hundred for a rare one.
ALTER TABLE orders ALTER route_key SET STATISTICS 500;
--> statement-breakpoint
ANALYZE entries, transfers, orders, order_sums;
