import { defaultNames, type EntryType, type NameList } from "@waytally/shared";
import type { FleetRepos } from "../../repositories/store";
import type { KnownName, NameBook } from "./name-book";

export const categoryLists = { expense: "expenseCategory", income: "incomeCategory" } as const;

const cashNames = Object.values(defaultNames.cash);

/** A built-in category answers to its name in each of the app's languages. */
async function categories(repos: FleetRepos, type: EntryType): Promise<KnownName[]> {
  const rows = await repos.categories.find({ type });
  return rows.map((row) => ({
    ...row,
    retired: row.hidden,
    aliases: row.key ? Object.values(defaultNames[row.key]) : [],
  }));
}

const loaders = {
  expenseCategory: (repos) => categories(repos, "expense"),
  incomeCategory: (repos) => categories(repos, "income"),
  customer: (repos) => repos.customers.find({}),
  async account(repos) {
    const rows = await repos.accounts.find({});
    return rows.map((row) => ({ ...row, retired: row.hidden, aliases: cashNames.includes(row.name) ? cashNames : [] }));
  },
  async vehicle(repos) {
    return (await repos.vehicles.find({})).map(({ id, plate, archived }) => ({ id, name: plate, retired: archived }));
  },
  async driver(repos) {
    return (await repos.members.find({})).map(({ id, displayName, active }) => ({
      id,
      name: displayName,
      retired: !active,
    }));
  },
} satisfies Partial<Record<NameList, (repos: FleetRepos) => Promise<KnownName[]>>>;

export async function loadNames(repos: FleetRepos, names: NameBook, lists: (keyof typeof loaders)[]): Promise<void> {
  await Promise.all(lists.map(async (list) => names.define(list, await loaders[list](repos))));
}
