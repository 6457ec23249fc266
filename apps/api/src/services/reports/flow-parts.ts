import type { DayRange, FlowPart } from "@waytally/shared";
import type { EntryFact } from "../../repositories/rows";
import type { FleetRepos } from "../../repositories/store";

/** The entries of a range, summed by type, by whether they are trading, and by day or month. */
export async function flowParts<By extends "day" | "month">(
  { sums, categories }: FleetRepos,
  day: DayRange,
  by: By,
): Promise<(FlowPart & Pick<EntryFact, By>)[]> {
  const sum = (categoryId?: { in: string[] }): Promise<Pick<EntryFact, By | "type" | "cents">[]> =>
    sums.entries({ where: { day, categoryId }, by: [by, "type"], of: ["cents"] });
  const [everything, outside] = await Promise.all([
    sum(),
    categories.ids({ outsideTrading: true }).then((ids) => (ids.length > 0 ? sum({ in: ids }) : [])),
  ]);
  const outsideCents = new Map(outside.map((part) => [part[by] + part.type, part.cents]));
  return [
    ...everything.map((part) => {
      const cents = part.cents - (outsideCents.get(part[by] + part.type) ?? 0);
      return { outsideTrading: false, ...part, cents };
    }),
    ...outside.map((part) => ({ outsideTrading: true, ...part })),
  ];
}

/** The entries of a range, summed by category. */
export async function categoryParts(
  { sums, categories }: FleetRepos,
  day: DayRange,
): Promise<(FlowPart & { categoryId: string })[]> {
  const [parts, outside] = await Promise.all([
    sums.entries({ where: { day }, by: ["categoryId", "type"], of: ["cents"] }),
    categories.ids({ outsideTrading: true }),
  ]);
  return parts.map((part) => ({ outsideTrading: outside.includes(part.categoryId), ...part }));
}
