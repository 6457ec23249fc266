import { can, type Routes } from "@waytally/shared";
import type { ReadingRow } from "../../repositories/rows";
import { Refusal } from "../../utils/refusal";
import { demand, todayOf, type Services, type WriteContext } from "../core/context";
import { asStored, pageOfTable } from "../core/paging";
import { existing, newId, revised } from "../core/records";
import { latestReadingsFirst, replaceReading } from "./readings";

/** A driver keeps the odometer of the trucks on which they have an order. */
async function demandKeeper({ repos, scope }: WriteContext, vehicleId: string): Promise<void> {
  await existing(repos.vehicles, vehicleId, "vehicleId");
  if (scope.driver && !(await repos.orders.has({ vehicleId, cancelled: false })))
    throw new Refusal("forbidden", "vehicleId");
}

async function correct(ctx: WriteContext, before: ReadingRow, changes: Partial<ReadingRow>): Promise<void> {
  const after = revised(before, changes);
  await demandKeeper(ctx, before.vehicleId);
  await demandKeeper(ctx, after.vehicleId);
  if (before.source === "added" && after.vehicleId === before.vehicleId) demand(ctx, "vehicles.manage");
  else if (before.source !== "manual") throw new Refusal("reading_has_source", "odometerKm");
  await replaceReading(ctx, before, after);
}

export const odometerService: Services<Routes["odometer"]> = {
  list: ({ repos }, { vehicleId, ...page }) =>
    pageOfTable(repos.readings, { where: { vehicleId }, sort: latestReadingsFirst, page }, asStored),

  get: ({ repos }, { id }) => existing(repos.readings, id),

  async create(ctx, { id = newId(), vehicleId, odometerKm, day = todayOf(ctx) }) {
    await demandKeeper(ctx, vehicleId);
    if (await ctx.repos.readings.has({ id })) throw new Refusal("id_reused", "id");
    // A lower figure for the same day says that the higher one was mistyped.
    for (const higher of await ctx.repos.readings.find({ vehicleId, day, odometerKm: { from: odometerKm + 1 } })) {
      const ownToCorrect = higher.source === "added" && can(ctx.member.role, "vehicles.manage");
      if (higher.source !== "manual" && !ownToCorrect) throw new Refusal("reading_has_source", "odometerKm");
      await replaceReading(ctx, higher, ownToCorrect ? { vehicleId, day, odometerKm } : null);
    }
    await replaceReading(ctx, { id, source: "manual" }, { vehicleId, day, odometerKm });
    return existing(ctx.repos.readings, id);
  },

  async update(ctx, input) {
    await correct(ctx, await existing(ctx.repos.readings, input.id), input);
    return existing(ctx.repos.readings, input.id);
  },

  async remove(ctx, { id }) {
    const reading = await existing(ctx.repos.readings, id);
    await demandKeeper(ctx, reading.vehicleId);
    if (reading.source !== "manual") throw new Refusal("reading_has_source");
    await replaceReading(ctx, reading, null);
  },
};
