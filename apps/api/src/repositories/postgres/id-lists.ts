import DataLoader from "dataloader";
import type { Connection } from "../../db/connection";
import type { Source } from "./fields";
import { searchesByIndex } from "./search-sql";
import { selectSql, type Selection } from "./select-sql";
import { statement } from "./statement";

type IdSelect = [table: Source, selection: Omit<Selection, "list">];
export type IdLists = (...select: IdSelect) => Promise<string[]>;

const batching: DataLoader.Options<IdSelect, string[]> = {
  cache: false,
  maxBatchSize: 10,
  batchScheduleFn: (dispatch) => void Promise.resolve().then(dispatch),
};

/**
 * Selects of ids that are asked for in one go travel as one statement. Sending a short statement and reading its answer
 * takes longer than running it.
 */
export function idLists(db: Connection): IdLists {
  async function selectAll(selects: readonly IdSelect[]): Promise<string[][]> {
    const query = statement((parameters) => {
      const lists = selects.map(([table, selection]) => selectSql(table, { list: "id", ...selection }, parameters));
      return `select json_build_array(${lists.map((list) => `array(${list})`).join()}) as lists`;
    });
    return (await db.query<{ lists: string[][] }>(query)).rows.flatMap((row) => row.lists);
  }
  const loader = new DataLoader(selectAll, batching);
  // A statement with a search in it is planned whole at every run, so a search travels alone.
  return async (table, selection) =>
    searchesByIndex(selection.clauses)
      ? (await selectAll([[table, selection]])).flat()
      : loader.load([table, selection]);
}
