import { COST_TABLE, costTableColumns, type Routes } from "@waytally/shared";
import type { Services } from "../core/context";

export const columnPrefService: Services<Routes["columnPrefs"]> = {
  get: async ({ repos, member }, { table }) =>
    (await repos.columnPrefs.get(`${member.id}/${table}`)) ?? { visibleColumns: null },

  async set({ repos, member }, { table, visibleColumns }) {
    const alwaysShown = table === COST_TABLE ? [costTableColumns[0]] : [];
    const prefs = { id: `${member.id}/${table}`, visibleColumns: [...new Set([...alwaysShown, ...visibleColumns])] };
    await repos.columnPrefs.remove({ id: prefs.id });
    await repos.columnPrefs.insert(prefs);
    return prefs;
  },
};
