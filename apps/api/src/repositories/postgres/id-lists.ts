import DataLoader from "dataloader";
import type { Connection } from "../../db/connection";
import { statement, type Parameters } from "./statement";

type IdSelect = (parameters: Parameters) => string;

/** Runs a select of ids. */
export type IdLists = (select: IdSelect) => Promise<string[]>;

/**
 * Selects of ids that are asked for in one go travel as one statement. Sending a short statement and reading its answer
 * takes longer than running it.
 */
export function idLists(db: Connection): IdLists {
  async function selectAll(selects: readonly IdSelect[]): Promise<string[][]> {
    const query = statement(
      (parameters) =>
        `select json_build_array(${selects.map((select) => `array(${select(parameters)})`).join()}) as lists`,
    );
    return (await db.query<{ lists: string[][] }>(query)).rows.flatMap((row) => row.lists);
  }
  const loader = new DataLoader(selectAll, {
    cache: false,
    maxBatchSize: 10,
    batchScheduleFn: (dispatch) => void Promise.resolve().then(dispatch),
  });
  return (select) => loader.load(select);
}
