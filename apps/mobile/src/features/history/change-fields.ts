import type { Change, HistoryKind } from "@waytally/shared";

export type Snapshot = NonNullable<Change["before"]>;

/** The fields that people know each kind of record by, in the order in which they are told. */
export const fieldsOf = {
  entry: [
    ...["amountCents", "type", "refund", "categoryId", "accountId", "occurredAt", "orderNo", "vehicleId"],
    ...["driverMemberId", "customerId", "allocations", "volumeMl", "odometerKm", "fullTank", "note", "photoIds"],
  ],
  transfer: ["amountCents", "fromAccountId", "toAccountId", "occurredAt", "orderNo", "note"],
  order: [
    ...["orderNo", "status", "cancelled", "day", "customer", "freightCents", "vehicleId", "driverMemberId"],
    ...["stops", "note", "photoIds"],
  ],
  adjustment: ["amountCents", "reason", "day", "note"],
  account: ["name", "kind", "openingBalanceCents", "authorizedDriverId", "hidden"],
  category: ["name", "type", "icon", "costColumn", "outsideTrading", "hidden"],
  customer: ["name"],
  settlement: ["from", "to", "trips", "payCents", "returnCents"],
  month: [],
  import: ["count"],
} as const satisfies Record<HistoryKind, readonly string[]>;

export type FieldName = (typeof fieldsOf)[HistoryKind][number];

/** A value in words, or null where there is none. */
export type WriteField = (field: FieldName, record: Snapshot) => string | null;
export type FieldChange = { field: FieldName; before?: string | null; after: string | null };

/** Of an edit, the fields that differ. Of a record that came or went, those that it had. */
export function fieldChanges({ kind, before, after }: Change, write: WriteField): FieldChange[] {
  const fields: readonly FieldName[] = fieldsOf[kind];
  if (before && after) {
    return fields
      .filter((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]))
      .map((field) => ({ field, before: write(field, before), after: write(field, after) }));
  }
  const record = after ?? before ?? {};
  return fields
    .map((field) => ({ field, after: record[field] === false ? null : write(field, record) }))
    .filter((change) => change.after !== null);
}
