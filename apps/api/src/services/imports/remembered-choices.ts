import type { ImportOptions } from "@waytally/shared";
import type { FleetContext } from "../core/context";

/**
 * What the next file with the same headers starts from. How dates, decimals and signs are written is not among it: two
 * files with the same headers can differ in that, and nothing would show it. Nor is a vehicle for all rows.
 */
export function choicesToRemember({
  columns,
  positive,
  defaults = {},
  names = [],
  rules,
}: ImportOptions): ImportOptions {
  const { vehicle, driver, customer, ...lasting } = defaults;
  return { columns, positive, rules, defaults: lasting, names: names.filter(({ choice }) => choice !== "create") };
}

/** The choices of the last import of this shape that was not undone, less the rules whose target has gone. */
export async function recallChoices({ repos }: FleetContext, shape: string | null): Promise<ImportOptions | undefined> {
  const newest = { sort: { by: ["createdAt", "id"], descending: true }, limit: 1 } as const;
  const [last] = shape ? await repos.imports.runs.find({ shape, undoneAt: null }, newest) : [];
  if (!last?.choices.rules?.length) return last?.choices;
  const ids = new Set((await Promise.all([repos.accounts.ids({}), repos.categories.ids({})])).flat());
  const rules = last.choices.rules.filter(({ decision: { as, ...target } }) =>
    Object.values<string>(target).every((id) => ids.has(id)),
  );
  return { ...last.choices, rules };
}
