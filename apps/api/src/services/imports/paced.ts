import { setImmediate as nextTurn } from "node:timers/promises";

const ITEMS_IN_A_TURN = 100;
const ITEMS_IN_A_SLICE = 1000;

/** A loop that lets other requests run every millisecond or so. */
export async function paced<Item>(items: Iterable<Item>, work: (item: Item) => void): Promise<void> {
  let done = 0;
  for (const item of items) {
    work(item);
    if (++done % ITEMS_IN_A_TURN === 0) await nextTurn();
  }
}

/** Hands the items to `work` in lots that suit one statement. */
export async function inSlices<Item>(items: readonly Item[], work: (some: Item[]) => Promise<unknown>): Promise<void> {
  for (let at = 0; at < items.length; at += ITEMS_IN_A_SLICE) await work(items.slice(at, at + ITEMS_IN_A_SLICE));
}
