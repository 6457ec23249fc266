import { groupBy, type Day } from "@waytally/shared";

/** A row of a list that is cut into days: a day's heading, or one of its items. */
export type DaySlice<Item> = { kind: "day"; id: Day } | { kind: "item"; id: string; item: Item; last: boolean };

export function sliceByDay<Item extends { id: string }>(
  items: readonly Item[],
  dayOf: (item: Item) => Day,
): DaySlice<Item>[] {
  return [...groupBy(items, dayOf)].flatMap(([day, own]): DaySlice<Item>[] => [
    { kind: "day", id: day },
    ...own.map((item, at) => ({ kind: "item" as const, id: item.id, item, last: at === own.length - 1 })),
  ]);
}

/** What a `PagedList` of slices needs to know of them. */
export const sliceList = {
  joined: true,
  keyOf: (slice: DaySlice<unknown>): string => slice.id,
  kindOf: (slice: DaySlice<unknown>): string => slice.kind,
};
