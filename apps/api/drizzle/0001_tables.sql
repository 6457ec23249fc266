CREATE TABLE "maintenance_records" (
	"fleet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"date" date NOT NULL,
	"odometer_km" integer NOT NULL,
	"kind" text NOT NULL,
	"items" text NOT NULL,
	"cost_cents" bigint NOT NULL,
	"note" text,
	"entry_id" uuid,
	CONSTRAINT "maintenance_records_pkey" PRIMARY KEY("fleet_id","id")
);
--> statement-breakpoint
CREATE TABLE "recurring_expenses" (
	"fleet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer NOT NULL,
	"title" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	"category_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"vehicle_id" uuid,
	"due_date" date NOT NULL,
	"first_date" date NOT NULL,
	"repeat_months" integer NOT NULL,
	"last_date" date,
	CONSTRAINT "recurring_expenses_pkey" PRIMARY KEY("fleet_id","id")
);
--> statement-breakpoint
CREATE TABLE "settlements" (
	"fleet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer NOT NULL,
	"driver_member_id" uuid NOT NULL,
	"from_day" date NOT NULL,
	"to_day" date NOT NULL,
	"pay_basis" text NOT NULL,
	"pay_rate" bigint NOT NULL,
	"cash" jsonb NOT NULL,
	"trips" jsonb NOT NULL,
	"pay_cents" bigint NOT NULL,
	"kept_cents" bigint NOT NULL,
	"return_cents" bigint NOT NULL,
	"pay_entry_id" uuid,
	"return_transfer_id" uuid,
	CONSTRAINT "settlements_pkey" PRIMARY KEY("fleet_id","id")
);
--> statement-breakpoint
CREATE TABLE "fleets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"currency" text NOT NULL,
	"distance_unit" text NOT NULL,
	"balance_basis" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imported_rows" (
	"fleet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"import_id" uuid NOT NULL,
	"day" date NOT NULL,
	"amount_cents" bigint NOT NULL,
	"incoming" boolean NOT NULL,
	"owner_id" uuid,
	"reference" text,
	"time" text,
	"plate_key" text,
	"note_key" text,
	"category_key" text,
	CONSTRAINT "imported_rows_pkey" PRIMARY KEY("fleet_id","id")
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"fleet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"kind" text NOT NULL,
	"file_name" text NOT NULL,
	"fingerprint" text NOT NULL,
	"totals" jsonb NOT NULL,
	"added" jsonb NOT NULL,
	"shape" text,
	"choices" jsonb NOT NULL,
	"undone_at" timestamp (3) with time zone,
	CONSTRAINT "imports_pkey" PRIMARY KEY("fleet_id","id")
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"fleet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"opening_balance_cents" bigint NOT NULL,
	"authorized_driver_id" uuid,
	"hidden" boolean NOT NULL,
	CONSTRAINT "accounts_pkey" PRIMARY KEY("fleet_id","id")
);
--> statement-breakpoint
CREATE TABLE "allocations" (
	"fleet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	CONSTRAINT "allocations_pkey" PRIMARY KEY("fleet_id","id"),
	CONSTRAINT "allocations_amount" CHECK (amount_cents between 1 and 999999999)
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"fleet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"key" text,
	"icon" text NOT NULL,
	"cost_column" text NOT NULL,
	"outside_trading" boolean NOT NULL,
	"hidden" boolean NOT NULL,
	CONSTRAINT "categories_pkey" PRIMARY KEY("fleet_id","id")
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"fleet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer NOT NULL,
	"day" date NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"amount_cents" bigint NOT NULL,
	"order_id" uuid,
	"created_by" uuid NOT NULL,
	"note" text,
	"type" text NOT NULL,
	"refund" boolean NOT NULL,
	"category_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"vehicle_id" uuid,
	"driver_member_id" uuid,
	"customer_id" uuid,
	"credit_cents" bigint NOT NULL,
	"volume_ml" integer,
	"odometer_km" integer,
	"full_tank" boolean NOT NULL,
	"photo_ids" text[] NOT NULL,
	CONSTRAINT "entries_pkey" PRIMARY KEY("fleet_id","id"),
	CONSTRAINT "entries_amount" CHECK (amount_cents between 1 and 999999999)
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"fleet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer NOT NULL,
	"day" date NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"amount_cents" bigint NOT NULL,
	"order_id" uuid,
	"created_by" uuid NOT NULL,
	"note" text,
	"from_account_id" uuid NOT NULL,
	"to_account_id" uuid NOT NULL,
	CONSTRAINT "transfers_pkey" PRIMARY KEY("fleet_id","id"),
	CONSTRAINT "transfers_amount" CHECK (amount_cents between 1 and 999999999),
	CONSTRAINT "transfers_two_accounts" CHECK (from_account_id <> to_account_id)
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"identifier" text NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"device" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"identifier" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text,
	"confirmed" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_identifier" UNIQUE("identifier")
);
--> statement-breakpoint
CREATE TABLE "adjustments" (
	"fleet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer NOT NULL,
	"day" date NOT NULL,
	"order_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	"reason" text NOT NULL,
	"note" text,
	CONSTRAINT "adjustments_pkey" PRIMARY KEY("fleet_id","id"),
	CONSTRAINT "adjustments_amount" CHECK (abs(amount_cents) between 1 and 999999999)
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"fleet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	CONSTRAINT "customers_pkey" PRIMARY KEY("fleet_id","id")
);
--> statement-breakpoint
CREATE TABLE "order_counters" (
	"fleet_id" uuid NOT NULL,
	"id" text NOT NULL,
	"last" integer NOT NULL,
	CONSTRAINT "order_counters_pkey" PRIMARY KEY("fleet_id","id")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"fleet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer NOT NULL,
	"day" date NOT NULL,
	"order_no" text NOT NULL,
	"order_no_key" text NOT NULL,
	"customer_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"driver_member_id" uuid NOT NULL,
	"stops" jsonb NOT NULL,
	"search_text" text NOT NULL,
	"freight_cents" bigint,
	"note" text,
	"status" text NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"cancelled" boolean NOT NULL,
	"photo_ids" text[] NOT NULL,
	"settlement_id" uuid,
	"received_cents" bigint DEFAULT 0 NOT NULL,
	"expense_cents" bigint DEFAULT 0 NOT NULL,
	"adjustment_cents" bigint DEFAULT 0 NOT NULL,
	"owed_cents" bigint GENERATED ALWAYS AS (case when cancelled then 0 else coalesce(freight_cents, 0) + adjustment_cents end - received_cents) STORED NOT NULL,
	"owed_sign" integer GENERATED ALWAYS AS (sign((case when cancelled then 0 else coalesce(freight_cents, 0) + adjustment_cents end - received_cents)::numeric)) STORED NOT NULL,
	CONSTRAINT "orders_pkey" PRIMARY KEY("fleet_id","id"),
	CONSTRAINT "orders_freight" CHECK (freight_cents between 1 and 999999999)
);
--> statement-breakpoint
CREATE TABLE "column_prefs" (
	"fleet_id" uuid NOT NULL,
	"id" text NOT NULL,
	"visible_columns" text[] NOT NULL,
	CONSTRAINT "column_prefs_pkey" PRIMARY KEY("fleet_id","id")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"fleet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer NOT NULL,
	"code" text NOT NULL,
	"role" text NOT NULL,
	"member_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invites_pkey" PRIMARY KEY("fleet_id","id"),
	CONSTRAINT "invites_code" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "leave_requests" (
	"fleet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer NOT NULL,
	"driver_member_id" uuid NOT NULL,
	"type" text NOT NULL,
	"start" date NOT NULL,
	"end" date NOT NULL,
	"reason" text,
	"status" text NOT NULL,
	CONSTRAINT "leave_requests_pkey" PRIMARY KEY("fleet_id","id"),
	CONSTRAINT "leave_requests_in_order" CHECK ("start" <= "end")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"fleet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer NOT NULL,
	"user_id" uuid,
	"role" text NOT NULL,
	"display_name" text NOT NULL,
	"phone" text,
	"active" boolean NOT NULL,
	CONSTRAINT "members_pkey" PRIMARY KEY("fleet_id","id"),
	CONSTRAINT "members_one_fleet" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "account_sums" (
	"fleet_id" uuid NOT NULL,
	"span" text NOT NULL,
	"day" date NOT NULL,
	"lines" integer NOT NULL,
	"account_id" uuid NOT NULL,
	"type" text NOT NULL,
	"cents" bigint NOT NULL,
	CONSTRAINT "account_sums_pkey" PRIMARY KEY("fleet_id","span","account_id","day","type")
);
--> statement-breakpoint
CREATE TABLE "category_sums" (
	"fleet_id" uuid NOT NULL,
	"span" text NOT NULL,
	"day" date NOT NULL,
	"lines" integer NOT NULL,
	"category_id" uuid NOT NULL,
	"type" text NOT NULL,
	"cents" bigint NOT NULL,
	CONSTRAINT "category_sums_pkey" PRIMARY KEY("fleet_id","span","day","category_id","type")
);
--> statement-breakpoint
CREATE TABLE "order_sums" (
	"fleet_id" uuid NOT NULL,
	"span" text NOT NULL,
	"day" date NOT NULL,
	"lines" integer NOT NULL,
	"party" text NOT NULL,
	"party_id" uuid NOT NULL,
	"status" text NOT NULL,
	"cancelled" boolean NOT NULL,
	"owed_sign" integer NOT NULL,
	"order_count" integer NOT NULL,
	"unpaid_count" integer NOT NULL,
	"order_total_cents" bigint NOT NULL,
	"earned_cents" bigint NOT NULL,
	"received_cents" bigint NOT NULL,
	"unreceived_cents" bigint NOT NULL,
	"overpaid_cents" bigint NOT NULL,
	"expense_cents" bigint NOT NULL,
	CONSTRAINT "order_sums_pkey" PRIMARY KEY("fleet_id","party","party_id","span","day","status","cancelled","owed_sign")
);
--> statement-breakpoint
CREATE TABLE "transfer_sums" (
	"fleet_id" uuid NOT NULL,
	"span" text NOT NULL,
	"day" date NOT NULL,
	"lines" integer NOT NULL,
	"from_account_id" uuid NOT NULL,
	"to_account_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	CONSTRAINT "transfer_sums_pkey" PRIMARY KEY("fleet_id","span","day","from_account_id","to_account_id")
);
--> statement-breakpoint
CREATE TABLE "vehicle_sums" (
	"fleet_id" uuid NOT NULL,
	"span" text NOT NULL,
	"day" date NOT NULL,
	"lines" integer NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"order_count" integer NOT NULL,
	"freight_cents" bigint NOT NULL,
	"adjustment_cents" bigint NOT NULL,
	"fuel_cents" bigint NOT NULL,
	"tolls_cents" bigint NOT NULL,
	"loan_cents" bigint NOT NULL,
	"maintenance_cents" bigint NOT NULL,
	"other_cents" bigint NOT NULL,
	CONSTRAINT "vehicle_sums_pkey" PRIMARY KEY("fleet_id","span","day","vehicle_id")
);
--> statement-breakpoint
CREATE TABLE "closed_months" (
	"fleet_id" uuid NOT NULL,
	"id" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_by" uuid NOT NULL,
	CONSTRAINT "closed_months_pkey" PRIMARY KEY("fleet_id","id")
);
--> statement-breakpoint
CREATE TABLE "deleted_entries" (
	"fleet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"deleted_at" timestamp (3) with time zone NOT NULL,
	"deleted_by" uuid NOT NULL,
	"entry" jsonb NOT NULL,
	"category_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"customer_id" uuid,
	"maintenance_record_id" uuid,
	CONSTRAINT "deleted_entries_pkey" PRIMARY KEY("fleet_id","id")
);
--> statement-breakpoint
CREATE TABLE "history" (
	"fleet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"member_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"record_id" text NOT NULL,
	"action" text NOT NULL,
	"before" jsonb,
	"after" jsonb,
	CONSTRAINT "history_pkey" PRIMARY KEY("fleet_id","id")
);
--> statement-breakpoint
CREATE TABLE "create_receipts" (
	"fleet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"fingerprint" text NOT NULL,
	"reply" jsonb,
	CONSTRAINT "create_receipts_pkey" PRIMARY KEY("fleet_id","id")
);
--> statement-breakpoint
CREATE TABLE "odometer_readings" (
	"fleet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"day" date NOT NULL,
	"odometer_km" integer NOT NULL,
	"source" text NOT NULL,
	CONSTRAINT "odometer_readings_pkey" PRIMARY KEY("fleet_id","id")
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"fleet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer NOT NULL,
	"title" text NOT NULL,
	"kind" text NOT NULL,
	"vehicle_id" uuid,
	"due_date" date,
	"first_date" date,
	"due_odometer_km" integer,
	"repeat_days" integer,
	"repeat_months" integer,
	"repeat_km" integer,
	"offsets_days" integer[] NOT NULL,
	"done" boolean NOT NULL,
	CONSTRAINT "reminders_pkey" PRIMARY KEY("fleet_id","id")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"fleet_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"version" integer NOT NULL,
	"plate" text NOT NULL,
	"plate_key" text NOT NULL,
	"model" text NOT NULL,
	"capacity_tons" numeric(7, 3),
	"maint_interval_km" integer,
	"maint_interval_days" integer,
	"note" text,
	"archived" boolean NOT NULL,
	"odometer_km" integer NOT NULL,
	"odometer_day" date NOT NULL,
	"serviced_km" integer NOT NULL,
	"serviced_day" date NOT NULL,
	CONSTRAINT "vehicles_pkey" PRIMARY KEY("fleet_id","id")
);
--> statement-breakpoint
ALTER TABLE "maintenance_records" ADD CONSTRAINT "maintenance_records_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_records" ADD CONSTRAINT "maintenance_records_vehicle_id_fkey" FOREIGN KEY ("fleet_id","vehicle_id") REFERENCES "public"."vehicles"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "maintenance_records" ADD CONSTRAINT "maintenance_records_entry_id_fkey" FOREIGN KEY ("fleet_id","entry_id") REFERENCES "public"."entries"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recurring_expenses" ADD CONSTRAINT "recurring_expenses_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recurring_expenses" ADD CONSTRAINT "recurring_expenses_category_id_fkey" FOREIGN KEY ("fleet_id","category_id") REFERENCES "public"."categories"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recurring_expenses" ADD CONSTRAINT "recurring_expenses_account_id_fkey" FOREIGN KEY ("fleet_id","account_id") REFERENCES "public"."accounts"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recurring_expenses" ADD CONSTRAINT "recurring_expenses_vehicle_id_fkey" FOREIGN KEY ("fleet_id","vehicle_id") REFERENCES "public"."vehicles"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_driver_member_id_fkey" FOREIGN KEY ("fleet_id","driver_member_id") REFERENCES "public"."members"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_pay_entry_id_fkey" FOREIGN KEY ("fleet_id","pay_entry_id") REFERENCES "public"."entries"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_return_transfer_id_fkey" FOREIGN KEY ("fleet_id","return_transfer_id") REFERENCES "public"."transfers"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_rows" ADD CONSTRAINT "imported_rows_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_authorized_driver_id_fkey" FOREIGN KEY ("fleet_id","authorized_driver_id") REFERENCES "public"."members"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allocations" ADD CONSTRAINT "allocations_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allocations" ADD CONSTRAINT "allocations_entry_id_fkey" FOREIGN KEY ("fleet_id","entry_id") REFERENCES "public"."entries"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allocations" ADD CONSTRAINT "allocations_order_id_fkey" FOREIGN KEY ("fleet_id","order_id") REFERENCES "public"."orders"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_category_id_fkey" FOREIGN KEY ("fleet_id","category_id") REFERENCES "public"."categories"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_account_id_fkey" FOREIGN KEY ("fleet_id","account_id") REFERENCES "public"."accounts"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_order_id_fkey" FOREIGN KEY ("fleet_id","order_id") REFERENCES "public"."orders"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_vehicle_id_fkey" FOREIGN KEY ("fleet_id","vehicle_id") REFERENCES "public"."vehicles"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_driver_member_id_fkey" FOREIGN KEY ("fleet_id","driver_member_id") REFERENCES "public"."members"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_customer_id_fkey" FOREIGN KEY ("fleet_id","customer_id") REFERENCES "public"."customers"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_created_by_fkey" FOREIGN KEY ("fleet_id","created_by") REFERENCES "public"."members"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_from_account_id_fkey" FOREIGN KEY ("fleet_id","from_account_id") REFERENCES "public"."accounts"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_to_account_id_fkey" FOREIGN KEY ("fleet_id","to_account_id") REFERENCES "public"."accounts"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_order_id_fkey" FOREIGN KEY ("fleet_id","order_id") REFERENCES "public"."orders"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_created_by_fkey" FOREIGN KEY ("fleet_id","created_by") REFERENCES "public"."members"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "adjustments" ADD CONSTRAINT "adjustments_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "adjustments" ADD CONSTRAINT "adjustments_order_id_fkey" FOREIGN KEY ("fleet_id","order_id") REFERENCES "public"."orders"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_counters" ADD CONSTRAINT "order_counters_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_customer_id_fkey" FOREIGN KEY ("fleet_id","customer_id") REFERENCES "public"."customers"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_vehicle_id_fkey" FOREIGN KEY ("fleet_id","vehicle_id") REFERENCES "public"."vehicles"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_driver_member_id_fkey" FOREIGN KEY ("fleet_id","driver_member_id") REFERENCES "public"."members"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "column_prefs" ADD CONSTRAINT "column_prefs_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_member_id_fkey" FOREIGN KEY ("fleet_id","member_id") REFERENCES "public"."members"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_requests" ADD CONSTRAINT "leave_requests_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_requests" ADD CONSTRAINT "leave_requests_driver_member_id_fkey" FOREIGN KEY ("fleet_id","driver_member_id") REFERENCES "public"."members"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "account_sums" ADD CONSTRAINT "account_sums_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "category_sums" ADD CONSTRAINT "category_sums_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_sums" ADD CONSTRAINT "order_sums_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfer_sums" ADD CONSTRAINT "transfer_sums_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicle_sums" ADD CONSTRAINT "vehicle_sums_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closed_months" ADD CONSTRAINT "closed_months_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_entries" ADD CONSTRAINT "deleted_entries_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history" ADD CONSTRAINT "history_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "create_receipts" ADD CONSTRAINT "create_receipts_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "odometer_readings" ADD CONSTRAINT "odometer_readings_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "odometer_readings" ADD CONSTRAINT "odometer_readings_vehicle_id_fkey" FOREIGN KEY ("fleet_id","vehicle_id") REFERENCES "public"."vehicles"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_vehicle_id_fkey" FOREIGN KEY ("fleet_id","vehicle_id") REFERENCES "public"."vehicles"("fleet_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_fleet_id_fleets_id_fk" FOREIGN KEY ("fleet_id") REFERENCES "public"."fleets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "maintenance_records_by_entry" ON "maintenance_records" USING btree ("fleet_id","entry_id");--> statement-breakpoint
CREATE INDEX "maintenance_records_by_vehicle" ON "maintenance_records" USING btree ("fleet_id","vehicle_id","date","odometer_km","id");--> statement-breakpoint
CREATE INDEX "maintenance_records_by_date" ON "maintenance_records" USING btree ("fleet_id","date","odometer_km","id");--> statement-breakpoint
CREATE INDEX "settlements_by_driver" ON "settlements" USING btree ("fleet_id","driver_member_id","to_day","created_at","id");--> statement-breakpoint
CREATE INDEX "settlements_by_period" ON "settlements" USING btree ("fleet_id","to_day","created_at","id");--> statement-breakpoint
CREATE INDEX "settlements_by_entry" ON "settlements" USING btree ("fleet_id","pay_entry_id");--> statement-breakpoint
CREATE INDEX "settlements_by_transfer" ON "settlements" USING btree ("fleet_id","return_transfer_id");--> statement-breakpoint
CREATE INDEX "imported_rows_by_import" ON "imported_rows" USING btree ("fleet_id","import_id","id");--> statement-breakpoint
CREATE INDEX "imported_rows_by_day" ON "imported_rows" USING btree ("fleet_id","day","id");--> statement-breakpoint
CREATE INDEX "imports_by_time" ON "imports" USING btree ("fleet_id","created_at","id");--> statement-breakpoint
CREATE INDEX "accounts_by_driver" ON "accounts" USING btree ("fleet_id","authorized_driver_id");--> statement-breakpoint
CREATE UNIQUE INDEX "allocations_by_entry" ON "allocations" USING btree ("fleet_id","entry_id","order_id");--> statement-breakpoint
CREATE INDEX "allocations_by_order" ON "allocations" USING btree ("fleet_id","order_id");--> statement-breakpoint
CREATE INDEX "entries_by_day" ON "entries" USING btree ("fleet_id","day","occurred_at","id");--> statement-breakpoint
CREATE INDEX "entries_by_category" ON "entries" USING btree ("fleet_id","category_id","day","occurred_at","id");--> statement-breakpoint
CREATE INDEX "entries_by_account" ON "entries" USING btree ("fleet_id","account_id","day","occurred_at","id");--> statement-breakpoint
CREATE INDEX "entries_by_vehicle" ON "entries" USING btree ("fleet_id","vehicle_id","day","occurred_at","id");--> statement-breakpoint
CREATE INDEX "entries_by_vehicle_and_category" ON "entries" USING btree ("fleet_id","vehicle_id","category_id","day","occurred_at","id");--> statement-breakpoint
CREATE INDEX "entries_without_vehicle" ON "entries" USING btree ("fleet_id","category_id","day","occurred_at","id") WHERE vehicle_id is null;--> statement-breakpoint
CREATE INDEX "entries_of_income" ON "entries" USING btree ("fleet_id","day") WHERE type = 'income';--> statement-breakpoint
CREATE INDEX "entries_with_credit" ON "entries" USING btree ("fleet_id","customer_id") WHERE credit_cents <> 0;--> statement-breakpoint
CREATE INDEX "entries_by_author" ON "entries" USING btree ("fleet_id","created_by","day","occurred_at","id");--> statement-breakpoint
CREATE INDEX "entries_by_driver" ON "entries" USING btree ("fleet_id","driver_member_id","day","occurred_at","id") WHERE driver_member_id is not null;--> statement-breakpoint
CREATE INDEX "entries_by_order" ON "entries" USING btree ("fleet_id","order_id") WHERE order_id is not null;--> statement-breakpoint
CREATE INDEX "entries_by_customer" ON "entries" USING btree ("fleet_id","customer_id","day") WHERE customer_id is not null;--> statement-breakpoint
CREATE INDEX "entries_by_amount" ON "entries" USING btree ("fleet_id","amount_cents","day");--> statement-breakpoint
CREATE INDEX "entries_search" ON "entries" USING gin ("note" gin_trgm_ops) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "transfers_by_day" ON "transfers" USING btree ("fleet_id","day","occurred_at","id");--> statement-breakpoint
CREATE INDEX "transfers_by_source" ON "transfers" USING btree ("fleet_id","from_account_id","day","occurred_at","id");--> statement-breakpoint
CREATE INDEX "transfers_by_target" ON "transfers" USING btree ("fleet_id","to_account_id","day","occurred_at","id");--> statement-breakpoint
CREATE INDEX "transfers_by_amount" ON "transfers" USING btree ("fleet_id","amount_cents","day");--> statement-breakpoint
CREATE INDEX "transfers_search" ON "transfers" USING gin ("note" gin_trgm_ops) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "transfers_by_order" ON "transfers" USING btree ("fleet_id","order_id") WHERE order_id is not null;--> statement-breakpoint
CREATE INDEX "one_time_codes_by_identifier" ON "one_time_codes" USING btree ("identifier");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "adjustments_by_order" ON "adjustments" USING btree ("fleet_id","order_id");--> statement-breakpoint
CREATE INDEX "adjustments_by_day" ON "adjustments" USING btree ("fleet_id","day","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "customers_name" ON "customers" USING btree ("fleet_id","name_key");--> statement-breakpoint
CREATE UNIQUE INDEX "orders_number" ON "orders" USING btree ("fleet_id","order_no_key");--> statement-breakpoint
CREATE INDEX "orders_by_day" ON "orders" USING btree ("fleet_id","day","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_status" ON "orders" USING btree ("fleet_id","status","day","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_customer" ON "orders" USING btree ("fleet_id","customer_id","day","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_vehicle" ON "orders" USING btree ("fleet_id","vehicle_id","day","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_driver" ON "orders" USING btree ("fleet_id","driver_member_id","day","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_driver_and_status" ON "orders" USING btree ("fleet_id","driver_member_id","status","day","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_debt" ON "orders" USING btree ("fleet_id","owed_sign","day","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_debtor" ON "orders" USING btree ("fleet_id","customer_id","owed_sign","day","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_cancelled" ON "orders" USING btree ("fleet_id","day","created_at","id") WHERE cancelled;--> statement-breakpoint
CREATE INDEX "orders_search" ON "orders" USING gin ("search_text" gin_trgm_ops) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "leave_requests_by_start" ON "leave_requests" USING btree ("fleet_id","start","id");--> statement-breakpoint
CREATE INDEX "leave_requests_by_driver" ON "leave_requests" USING btree ("fleet_id","driver_member_id","start","id");--> statement-breakpoint
CREATE INDEX "leave_requests_by_status" ON "leave_requests" USING btree ("fleet_id","status","start","id");--> statement-breakpoint
CREATE INDEX "deleted_entries_by_time" ON "deleted_entries" USING btree ("fleet_id","deleted_at","id");--> statement-breakpoint
CREATE INDEX "history_by_time" ON "history" USING btree ("fleet_id","at","id");--> statement-breakpoint
CREATE INDEX "history_by_record" ON "history" USING btree ("fleet_id","record_id");--> statement-breakpoint
CREATE INDEX "history_by_kind" ON "history" USING btree ("fleet_id","kind","at","id");--> statement-breakpoint
CREATE INDEX "odometer_readings_by_vehicle" ON "odometer_readings" USING btree ("fleet_id","vehicle_id","day","odometer_km","id");--> statement-breakpoint
CREATE INDEX "odometer_readings_by_day" ON "odometer_readings" USING btree ("fleet_id","day","odometer_km","id");--> statement-breakpoint
CREATE UNIQUE INDEX "vehicles_plate" ON "vehicles" USING btree ("fleet_id","plate_key") WHERE not archived;