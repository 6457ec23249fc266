import type { FindOptions, Where } from "../../repositories/table";

export const BATCH_ROWS = 500;

type Source<Row> = { find(where: Where<Row>, options: FindOptions<Row>): Promise<Row[]> };

/** Every matching row, a batch at a time. The fields of `by` must end in one that is unique. */
export async function* inBatches<Row>(
  source: Source<Row>,
  where: NoInfer<Where<Row>>,
  by: readonly NoInfer<keyof Row & string>[],
): AsyncGenerator<Row[]> {
  let after: unknown[] | undefined;
  do {
    const rows = await source.find(where, { sort: { by }, after, limit: BATCH_ROWS });
    const last = rows[BATCH_ROWS - 1];
    after = last && by.map((field) => last[field]);
    if (rows.length > 0) yield rows;
  } while (after);
}
