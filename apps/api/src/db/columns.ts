import { bigint, customType, type PgBigInt53BuilderInitial } from "drizzle-orm/pg-core";

/** A moment that reads back as the ISO string in which it travels. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp (3) with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
});

export const cents = (): PgBigInt53BuilderInitial<""> => bigint({ mode: "number" });
