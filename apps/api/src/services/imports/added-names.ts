// The accounts, categories, customers, vehicles and drivers that an import adds for the names in its file.
import { costColumns, defaultNames, nameKey, type EntryType, type NameList } from "@waytally/shared";
import type { ImportRun } from "../../repositories/import-queries";
import type { CategoryRow } from "../../repositories/rows";
import { Refusal } from "../../utils/refusal";
import type { WriteContext } from "../core/context";
import { anyOf } from "../core/records";
import { spellingsOf } from "../exports/words";
import { accountService, newAccount } from "../ledger/accounts.service";
import { categoryService, newCategory } from "../ledger/categories.service";
import { dropIfUnused, newCustomer } from "../orders/customers.service";
import { newMember } from "../people/members.service";
import { hasHistory, newVehicle, vehicleService } from "../vehicles/vehicles.service";
import type { Name } from "./name-book";
import { valueOf } from "./reading/cells";

/** Every phone loads these lists whole. Customers are searched, and have no limit. */
export const MAX_NEW_NAMES = 2000;

type NewName = Name & { id: string };

export function namesToAdd(names: readonly Name[]): NewName[] {
  const added = names.filter((name): name is NewName => name.choice === "create" && name.value !== "");
  if (added.filter(({ list }) => list !== "customer").length > MAX_NEW_NAMES) throw new Refusal("too_many_new_names");
  return added;
}

/** The ledger's export says in which cost column a category counts, or that it is outside trading. */
function categoryFor(ctx: WriteContext, type: EntryType, { id, value, firstRow }: NewName): CategoryRow {
  const group = nameKey(valueOf(firstRow?.cells.costGroup));
  const isGroup = (spellings: readonly string[]): boolean => spellings.some((word) => nameKey(word) === group);
  const costColumn = costColumns.find((column) => isGroup(Object.values(defaultNames[column])));
  return newCategory(ctx, {
    id,
    name: value,
    type,
    costColumn,
    icon: costColumn,
    outsideTrading: isGroup(spellingsOf("outside")),
  });
}

export async function addNames(ctx: WriteContext, names: readonly NewName[]): Promise<void> {
  const { repos } = ctx;
  const of = (list: NameList): NewName[] => names.filter((name) => name.list === list);
  const vehicles = of("vehicle").map(({ id, value }) =>
    newVehicle(ctx, { id, plate: value, model: "", odometerKm: 0 }),
  );
  await repos.accounts.insert(
    of("account").map(({ id, value }) => newAccount(ctx, { id, name: value, kind: "other" })),
  );
  await repos.categories.insert([
    ...of("expenseCategory").map((name) => categoryFor(ctx, "expense", name)),
    ...of("incomeCategory").map((name) => categoryFor(ctx, "income", name)),
  ]);
  await repos.customers.insert(of("customer").map(({ id, value }) => newCustomer(ctx, value, id)));
  await repos.members.insert(
    of("driver").map(({ id, value }) => newMember(ctx, { id, displayName: value, role: "driver" })),
  );
  await repos.vehicles.insert(vehicles.map(({ vehicle }) => vehicle));
  await repos.readings.insert(vehicles.map(({ reading }) => reading));
}

async function unlessInUse(removal: Promise<void>): Promise<void> {
  try {
    await removal;
  } catch (error) {
    if (!(error instanceof Refusal && error.code === "in_use")) throw error;
  }
}

async function removeDriver({ repos }: WriteContext, id: string, since: string): Promise<void> {
  const inUse = await anyOf(
    ...[repos.orders, repos.entries, repos.leave, repos.settlements].map((table) => table.has({ driverMemberId: id })),
    repos.accounts.has({ authorizedDriverId: id }),
    repos.invites.has({ memberId: id }),
  );
  const restorable = inUse ? [] : await repos.deletedEntries.find({ deletedAt: { from: since } });
  if (inUse || restorable.some(({ entry }) => entry.driverMemberId === id)) return;
  await repos.members.remove({ id, version: 1, userId: null });
}

/** Whether a vehicle can go without taking anything with it that someone entered later. */
export async function isBareVehicle({ repos }: WriteContext, vehicleId: string): Promise<boolean> {
  const typedReading = repos.readings.has({ vehicleId, source: "manual" });
  return !(await anyOf(hasHistory(repos, vehicleId), repos.reminders.has({ vehicleId }), typedReading));
}

/** Removes what the import added, except where someone has since edited or used it. */
export async function removeAddedNames(ctx: WriteContext, { added, createdAt }: ImportRun): Promise<void> {
  const { accounts, categories, vehicles } = ctx.repos;
  for (const { list, id } of added) {
    const unedited = { id, version: 1 };
    if (list === "customer") await dropIfUnused(ctx, id);
    else if (list === "driver") await removeDriver(ctx, id, createdAt);
    else if (list === "vehicle") {
      if ((await vehicles.has(unedited)) && (await isBareVehicle(ctx, id))) await vehicleService.remove(ctx, { id });
    } else if (list === "account") {
      if (await accounts.has(unedited)) await unlessInUse(accountService.remove(ctx, { id }));
    } else if (await categories.has(unedited)) await unlessInUse(categoryService.remove(ctx, { id }));
  }
}
