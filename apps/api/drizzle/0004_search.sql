-- Each character with the one after it, so that "abc" gives 'ab', 'bc' and 'c'.
CREATE FUNCTION pairs(words text) RETURNS tsvector LANGUAGE plpgsql IMMUTABLE STRICT AS $$
DECLARE pieces text[];
BEGIN
  FOR place IN 1..length(words) LOOP pieces[place] := substr(words, place, 2); END LOOP;
  RETURN array_to_tsvector(pieces);
END $$;--> statement-breakpoint
ALTER TABLE "orders" RENAME COLUMN "search_text" TO "route_key";--> statement-breakpoint
DROP INDEX "orders_search";--> statement-breakpoint
DROP INDEX "entries_search";--> statement-breakpoint
DROP INDEX "transfers_search";--> statement-breakpoint
-- Its first line was the order's number.
ALTER TABLE "orders" ALTER "route_key" TYPE text USING substr("route_key", strpos("route_key", E'\n') + 1);--> statement-breakpoint
ALTER TABLE "order_sums" ADD COLUMN "route_key" text;--> statement-breakpoint
CREATE INDEX "orders_search_number" ON "orders" USING gin ("order_no_key" gin_trgm_ops,pairs(lower("order_no_key")));--> statement-breakpoint
CREATE INDEX "orders_search_route" ON "orders" USING gin ("route_key" gin_trgm_ops,pairs(lower("route_key")));--> statement-breakpoint
CREATE INDEX "order_sums_search" ON "order_sums" USING gin ("route_key" gin_trgm_ops,pairs(lower("route_key")));--> statement-breakpoint
CREATE INDEX "deleted_entries_by_customer" ON "deleted_entries" USING btree ("fleet_id","customer_id") WHERE customer_id is not null;--> statement-breakpoint
CREATE INDEX "entries_search" ON "entries" USING gin ("note" gin_trgm_ops,pairs(lower("note")));--> statement-breakpoint
CREATE INDEX "transfers_search" ON "transfers" USING gin ("note" gin_trgm_ops,pairs(lower("note")));
