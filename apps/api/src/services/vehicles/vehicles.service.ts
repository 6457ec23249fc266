import { nextMaintenance, plateKey, type ParsedOf, type Routes, type Vehicle } from "@waytally/shared";
import type { ReadingRow, VehicleRow } from "../../repositories/rows";
import type { FleetRepos } from "../../repositories/store";
import { Refusal } from "../../utils/refusal";
import { todayOf, type FleetContext, type Services, type WriteContext } from "../core/context";
import { pageOfTable } from "../core/paging";
import { anyOf, existing, newRecord, revised, save } from "../core/records";
import { odometerService } from "./odometer.service";

const present = (row: VehicleRow): Vehicle => ({
  ...row,
  nextMaintenance: nextMaintenance(row, { day: row.servicedDay, odometerKm: row.servicedKm }),
});

/** A vehicle with the reading that it is added with. */
export function newVehicle(
  ctx: FleetContext,
  input: ParsedOf<Routes["vehicles"]["create"]>,
): { vehicle: VehicleRow; reading: ReadingRow } {
  const {
    plate,
    model,
    odometerKm,
    capacityTons = null,
    maintIntervalKm = null,
    maintIntervalDays = null,
    note = null,
  } = input;
  const record = newRecord(ctx, input.id);
  const day = todayOf(ctx);
  return {
    vehicle: {
      ...record,
      ...{
        plate,
        plateKey: plateKey(plate),
        model,
        capacityTons,
        maintIntervalKm,
        maintIntervalDays,
        note,
        archived: false,
      },
      ...{ odometerKm, odometerDay: day, servicedKm: odometerKm, servicedDay: day },
    },
    reading: { ...record, vehicleId: record.id, day, odometerKm, source: "added" },
  };
}

async function saveVehicle({ repos }: WriteContext, vehicle: VehicleRow): Promise<void> {
  const key = plateKey(vehicle.plate);
  const taken =
    !vehicle.archived && (await repos.vehicles.has({ plateKey: key, archived: false, id: { not: vehicle.id } }));
  if (taken) throw new Refusal("plate_taken", "plate");
  await save(repos.vehicles, { ...vehicle, plateKey: key });
}

export function hasHistory(
  { orders, entries, maintenance, recurring }: FleetRepos,
  vehicleId: string,
): Promise<boolean> {
  return anyOf(...[orders, entries, maintenance, recurring].map((table) => table.has({ vehicleId })));
}

export const vehicleService: Services<Routes["vehicles"]> = {
  list: ({ repos }, { archived, ...page }) =>
    pageOfTable(repos.vehicles, { where: { archived }, sort: { by: ["plateKey", "id"] }, page }, present),

  get: async ({ repos }, { id }) => present(await existing(repos.vehicles, id)),

  async create(ctx, input) {
    const { vehicle, reading } = newVehicle(ctx, input);
    await saveVehicle(ctx, vehicle);
    await ctx.repos.readings.insert(reading);
    return vehicleService.get(ctx, vehicle);
  },

  async update(ctx, { odometerKm, ...input }) {
    const before = await existing(ctx.repos.vehicles, input.id);
    await saveVehicle(ctx, revised(before, input));
    if (odometerKm !== undefined && odometerKm !== before.odometerKm) {
      await odometerService.create(ctx, { vehicleId: before.id, odometerKm });
    }
    return vehicleService.get(ctx, before);
  },

  async remove(ctx, { id: vehicleId }) {
    const { vehicles, reminders, readings } = ctx.repos;
    const vehicle = await existing(vehicles, vehicleId);
    if (await hasHistory(ctx.repos, vehicleId)) return saveVehicle(ctx, revised(vehicle, { archived: true }));
    await reminders.remove({ vehicleId });
    await readings.remove({ vehicleId });
    await vehicles.remove({ id: vehicleId });
  },
};
