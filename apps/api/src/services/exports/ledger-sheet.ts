import {
  categoryName,
  centsToDecimal,
  defaultNames,
  entryTypes,
  fromKm,
  mlInVolumeUnit,
  signedCents,
  type Language,
  type LedgerFilter,
} from "@waytally/shared";
import type { CategoryRow, StoredEntry } from "../../repositories/rows";
import type { FleetContext } from "../core/context";
import { ledgerWhere } from "../ledger/line-filters";
import { sheetOf, type Column } from "./columns";
import { distinctNames, isEntry, ledgerLines, lineNames, type Line } from "./ledger-lines";
import { wordIn } from "./words";
import type { OutgoingSheet } from "./writing/sheet";
import { ZoneClock } from "./zone-clock";

const ofEntry =
  (value: Column<StoredEntry>[2]): Column<Line>[2] =>
  (line) =>
    isEntry(line) ? value(line) : null;

function costGroup({ type, outsideTrading, costColumn }: CategoryRow, language: Language): string | null {
  if (outsideTrading) return wordIn(language, "outside");
  return type === "expense" ? defaultNames[costColumn][language] : null;
}

/** The ledger, in the columns that the importer reads with no options. A refund is negative, so that sums tie. */
export async function ledgerSheet(
  { repos, fleet }: FleetContext,
  filter: LedgerFilter,
  language: Language,
): Promise<OutgoingSheet> {
  const [where, { categories, nameOf }] = await Promise.all([ledgerWhere(repos, filter), lineNames(repos)]);
  const unit = fleet.distanceUnit;
  const zone = new ZoneClock(fleet.timeZone);
  const [yes, no] = [wordIn(language, "yes"), wordIn(language, "no")];
  const ofCategory = (value: (category: CategoryRow, language: Language) => string | null): Column<Line>[2] => {
    const values = new Map([...categories].map(([id, category]) => [id, value(category, language)]));
    return ofEntry(({ categoryId }) => values.get(categoryId));
  };

  const categoryNames = new Map(
    entryTypes.flatMap((type) => {
      const ofType = [...categories.values()].filter((category) => category.type === type);
      return distinctNames(
        ofType.map((each) => ({ id: each.id, name: categoryName(each, language), retired: each.hidden })),
      );
    }),
  );
  const columns: Column<Line>[] = [
    ["date", "day", ({ day }) => day],
    ["type", "text", (line) => wordIn(language, isEntry(line) ? line.type : "transfer")],
    ["amount", "money", (line) => (isEntry(line) ? signedCents(line) : line.amountCents)],
    ["category", "text", ofCategory(({ id }) => categoryNames.get(id) ?? null)],
    ["account", "text", (line) => nameOf(isEntry(line) ? line.accountId : line.fromAccountId)],
    ["vehicle", "text", ofEntry(({ vehicleId }) => nameOf(vehicleId))],
    ["note", "text", ({ note }) => note],
    ["time", "time", ({ occurredAt }) => zone.read(occurredAt).time],
    ["toAccount", "text", (line) => (isEntry(line) ? null : nameOf(line.toAccountId))],
    ["driver", "text", ofEntry(({ driverMemberId }) => nameOf(driverMemberId))],
    ["order", "text", ({ orderNo }) => orderNo],
    ["customer", "text", ofEntry(({ customerId }) => nameOf(customerId))],
    [
      "shares",
      "text",
      ofEntry(({ allocations }) =>
        allocations.map((share) => `${share.orderNo} (${centsToDecimal(share.amountCents)})`).join(", "),
      ),
    ],
    ["refund", "text", ofEntry(({ refund }) => (refund ? yes : null))],
    [
      `volume_${unit}`,
      "number",
      ofEntry(({ volumeMl }) => volumeMl && Number((volumeMl / mlInVolumeUnit[unit]).toFixed(4))),
    ],
    [`odometer_${unit}`, "number", ofEntry(({ odometerKm }) => odometerKm && fromKm(odometerKm, unit))],
    ["fullTank", "text", ofEntry(({ fullTank, volumeMl }) => (fullTank ? yes : volumeMl ? no : null))],
    ["costGroup", "text", ofCategory(costGroup)],
  ];
  return sheetOf("entries", language, columns, ledgerLines(repos, where));
}
