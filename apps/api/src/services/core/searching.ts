import type { Sort, Table, Where } from "../../repositories/table";

const FEW = 4;

/**
 * One of a search's alternatives or, if few rows or none meet it, their ids. Looking for a text costs something in every
 * statement that does, and most searches are for a plate, a name, an amount or one paper's number.
 */
export async function idsIfFew<Row extends { id: string }, Sought extends Where<Row>>(
  table: Pick<Table<Row>, "ids">,
  where: Sought,
  newestFirst: NoInfer<Sort<keyof Row & string>>,
): Promise<Sought | { id: { in: string[] } }> {
  const ids = await table.ids(where, { sort: newestFirst, limit: FEW + 1 });
  return ids.length > FEW ? where : { id: { in: ids } };
}
