ALTER TABLE leave_requests ADD CONSTRAINT leave_requests_no_overlap
  EXCLUDE USING gist (fleet_id WITH =, driver_member_id WITH =, daterange("start", "end", '[]') WITH &&)
  WHERE (status <> 'rejected');
--> statement-breakpoint

-- Hands the rows that a statement added and removed to the table's own roll_up function.
CREATE FUNCTION roll_up_entries() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE added entries[]; removed entries[];
BEGIN
  IF TG_OP <> 'DELETE' THEN added := ARRAY(SELECT ROW(r.*)::entries FROM new_rows r); END IF;
  IF TG_OP <> 'INSERT' THEN removed := ARRAY(SELECT ROW(r.*)::entries FROM old_rows r); END IF;
  WITH delta AS (
    SELECT *, sign * CASE WHEN refund THEN -amount_cents ELSE amount_cents END AS cents
    FROM (SELECT *, 1 AS sign FROM unnest(added) UNION ALL SELECT *, -1 FROM unnest(removed)) changed
  )
  UPDATE orders o SET received_cents = received_cents + d.received, expense_cents = expense_cents + d.expense
  FROM (
    SELECT fleet_id, order_id,
      sum(CASE WHEN type = 'income' THEN cents ELSE 0 END) AS received,
      sum(CASE WHEN type = 'expense' THEN cents ELSE 0 END) AS expense
    FROM delta WHERE order_id IS NOT NULL GROUP BY 1, 2
  ) d
  WHERE o.fleet_id = d.fleet_id AND o.id = d.order_id AND (d.received, d.expense) <> (0, 0);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER roll_up_inserts AFTER INSERT ON entries REFERENCING NEW TABLE AS new_rows EXECUTE FUNCTION roll_up_entries();
--> statement-breakpoint
CREATE TRIGGER roll_up_updates AFTER UPDATE ON entries REFERENCING NEW TABLE AS new_rows OLD TABLE AS old_rows EXECUTE FUNCTION roll_up_entries();
--> statement-breakpoint
CREATE TRIGGER roll_up_deletes AFTER DELETE ON entries REFERENCING OLD TABLE AS old_rows EXECUTE FUNCTION roll_up_entries();
--> statement-breakpoint

CREATE FUNCTION roll_up_allocation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE orders SET received_cents = received_cents - OLD.amount_cents WHERE fleet_id = OLD.fleet_id AND id = OLD.order_id;
  UPDATE orders SET received_cents = received_cents + NEW.amount_cents WHERE fleet_id = NEW.fleet_id AND id = NEW.order_id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER roll_up AFTER INSERT OR UPDATE OR DELETE ON allocations FOR EACH ROW EXECUTE FUNCTION roll_up_allocation();
--> statement-breakpoint

CREATE FUNCTION roll_up_adjustment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE orders SET adjustment_cents = adjustment_cents - OLD.amount_cents WHERE fleet_id = OLD.fleet_id AND id = OLD.order_id;
  UPDATE orders SET adjustment_cents = adjustment_cents + NEW.amount_cents WHERE fleet_id = NEW.fleet_id AND id = NEW.order_id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER roll_up AFTER INSERT OR UPDATE OR DELETE ON adjustments FOR EACH ROW EXECUTE FUNCTION roll_up_adjustment();
