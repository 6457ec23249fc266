import { categoryName, languages, nameKey, plateKey, readTypedAmount } from "@waytally/shared";
import type { Category, Entry, LedgerFilter, LedgerLine } from "@waytally/shared";

/** What the ledger's filters need to know of an entry beyond its own fields. */
type Named = { category?: Category; plate?: string };

function matchesSearch(entry: Entry, search: string, { category, plate }: Named): boolean {
  const amounts = [readTypedAmount(search, "."), readTypedAmount(search, ",")];
  const wanted = nameKey(search);
  return (
    nameKey(entry.note ?? "").includes(wanted) ||
    nameKey(entry.orderNo ?? "") === wanted ||
    languages.some((language) => category && nameKey(categoryName(category, language)).startsWith(wanted)) ||
    (plate !== undefined && plateKey(plate).includes(plateKey(search))) ||
    amounts.some((amount) => "cents" in amount && amount.cents === entry.amountCents)
  );
}

/** The server's filter, for an entry that the server has not listed yet. */
export function entryMatches(entry: Entry, filter: LedgerFilter, named: Named): boolean {
  const { from, to, hasVehicle, outsideTrading, costColumn, q } = filter;
  const { category } = named;
  const exact = ["type", "categoryId", "accountId", "vehicleId", "driverMemberId", "orderId"] as const;
  return (
    exact.every((field) => !filter[field] || filter[field] === entry[field]) &&
    (!from || entry.day >= from) &&
    (!to || entry.day <= to) &&
    (hasVehicle === undefined || hasVehicle === (entry.vehicleId !== null)) &&
    (outsideTrading === undefined || outsideTrading === category?.outsideTrading) &&
    (!costColumn || (entry.type === "expense" && category?.costColumn === costColumn && !category.outsideTrading)) &&
    (!q || matchesSearch(entry, q, named))
  );
}

export function newestFirst(a: LedgerLine, b: LedgerLine): number {
  const place = (line: LedgerLine): string => `${line.day} ${line.occurredAt} ${line.id}`;
  return place(a) < place(b) ? 1 : -1;
}
