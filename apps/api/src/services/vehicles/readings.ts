// A vehicle's odometer and the start of its maintenance schedule are copies, which only this file writes.
import { shiftDay } from "@waytally/shared";
import type { ReadingRow } from "../../repositories/rows";
import { todayOf, type WriteContext } from "../core/context";
import { existing, newRecord, revised, save } from "../core/records";

/** An odometer only counts up, so the highest of one day's readings is its last. */
export const latestReadingsFirst = { by: ["day", "odometerKm", "id"], descending: true } as const;

/**
 * Takes readings oldest first. A truck is often added with an old figure or with 0, so the reading that it was added
 * with gives way to a higher one from before.
 */
export function credible(readings: readonly ReadingRow[]): ReadingRow[] {
  return readings.filter(
    ({ source, odometerKm }, at) => source !== "added" || odometerKm >= (readings[at - 1]?.odometerKm ?? 0),
  );
}

/** The odometer at which a truck was added. One that was added with none had that of its last fill before then. */
async function startingKm({ repos }: WriteContext, { vehicleId, day, odometerKm }: ReadingRow): Promise<number> {
  if (odometerKm > 0) return odometerKm;
  const earlierFills = { vehicleId, source: "fuel", day: { to: shiftDay(day, -1) } } as const;
  const [fill] = await repos.readings.find(earlierFills, { sort: latestReadingsFirst, limit: 1 });
  return fill?.odometerKm ?? 0;
}

export async function refreshVehicle(ctx: WriteContext, vehicleId: string): Promise<void> {
  const { readings, maintenance, vehicles } = ctx.repos;
  const lastService = { sort: { by: ["date", "odometerKm"], descending: true }, limit: 1 } as const;
  const [added, lastTwo, [service]] = await Promise.all([
    existing(readings, vehicleId),
    readings.find({ vehicleId }, { sort: latestReadingsFirst, limit: 2 }),
    maintenance.find({ vehicleId, kind: "maintenance" }, lastService),
  ]);
  const latest = credible(lastTwo.reverse()).at(-1) ?? added;
  await vehicles.update(
    { id: vehicleId },
    {
      odometerKm: latest.odometerKm,
      odometerDay: latest.day,
      servicedKm: service?.odometerKm ?? (await startingKm(ctx, added)),
      servicedDay: service?.date ?? added.day,
    },
  );
  ctx.touch("vehicles");
}

/** Sets the reading that a record carries, or with null removes it. */
export async function replaceReading(
  ctx: WriteContext,
  { id, source }: Pick<ReadingRow, "id" | "source">,
  reading: Pick<ReadingRow, "vehicleId" | "day" | "odometerKm"> | null,
): Promise<void> {
  const { readings } = ctx.repos;
  const [before] = await readings.find({ id, source });
  if (reading) {
    // Nobody has read tomorrow's odometer, and a reading dated ahead would hide every real one until then.
    const today = todayOf(ctx);
    const values = {
      vehicleId: reading.vehicleId,
      odometerKm: reading.odometerKm,
      day: reading.day < today ? reading.day : today,
    };
    await save(readings, before ? revised(before, values) : { ...newRecord(ctx, id), ...values, source });
  } else {
    await readings.remove({ id, source });
  }
  for (const vehicleId of new Set([before?.vehicleId, reading?.vehicleId])) {
    if (vehicleId) await refreshVehicle(ctx, vehicleId);
  }
}
