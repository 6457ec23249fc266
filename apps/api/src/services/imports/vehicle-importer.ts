import { plateKey, vehicleRoutes, type ParsedOf } from "@waytally/shared";
import { Refusal } from "../../utils/refusal";
import { todayOf } from "../core/context";
import { newVehicle, vehicleService } from "../vehicles/vehicles.service";
import { isBareVehicle, MAX_NEW_NAMES } from "./added-names";
import { RowFault } from "./findings";
import { MAX_NAME, MAX_NOTE, MAX_PLATE, type Draft, type Importer } from "./job";
import type { TableRow } from "./reading/read-table";
import { checked, kilometres, tons } from "./units";

type VehicleCells = { row: TableRow; input: ParsedOf<typeof vehicleRoutes.create> };

const limits = vehicleRoutes.create.input.shape;

export const vehicleImporter: Importer<VehicleCells, Draft & VehicleCells> = {
  optionalLists: [],
  namesOf: () => [],

  read(row, { cells, fleet }) {
    const plate = cells.text(row, "vehicle", MAX_PLATE);
    if (!plateKey(plate)) throw new RowFault("missing", "vehicle");
    const distance = (field: "odometer" | "intervalDistance"): number | null => {
      const measure = cells.wholeMeasure(row, field);
      return measure && kilometres(measure, fleet.distanceUnit);
    };
    const capacity = cells.measure(row, "capacity");
    const days = cells.wholeMeasure(row, "intervalDays")?.size ?? null;
    const input = {
      plate,
      model: cells.text(row, "model", MAX_NAME),
      odometerKm: checked(distance("odometer"), limits.odometerKm, "odometer") ?? 0,
      capacityTons: checked(capacity && tons(capacity), limits.capacityTons, "capacity"),
      maintIntervalKm: checked(distance("intervalDistance"), limits.maintIntervalKm, "intervalDistance"),
      maintIntervalDays: checked(days, limits.maintIntervalDays, "intervalDays"),
      note: cells.text(row, "note", MAX_NOTE) || null,
    };
    return { row, input };
  },

  async plan(ctx, job, vehicles) {
    const inFleet = new Set((await ctx.repos.vehicles.find({ archived: false })).map((vehicle) => vehicle.plateKey));
    const seen = new Set<string>();
    // A vehicle is known again by its plate alone, so its mark tells nothing.
    const mark = {
      day: todayOf(ctx),
      amountCents: 0,
      incoming: false,
      ownerId: null,
      reference: null,
      time: null,
      plateKey: null,
      noteKey: null,
      categoryKey: null,
    };
    const drafts = await job.each(vehicles, (vehicle): Draft & VehicleCells => {
      const key = plateKey(vehicle.input.plate);
      if (seen.has(key)) throw new RowFault("repeated", "vehicle");
      seen.add(key);
      return { ...vehicle, id: "", mark, status: inFleet.has(key) ? "duplicate" : "new" };
    });
    if (drafts.filter(({ status }) => status === "new").length > MAX_NEW_NAMES) throw new Refusal("too_many_new_names");
    return drafts;
  },

  show: ({ row, status, input: { plate, model, odometerKm, note = null } }) => ({
    type: "vehicle",
    line: row.line,
    status,
    plate,
    model,
    odometerKm,
    note,
  }),

  async book(ctx, drafts) {
    const added = drafts.map(({ id, input }) => newVehicle(ctx, { ...input, id }));
    await ctx.repos.vehicles.insert(added.map(({ vehicle }) => vehicle));
    await ctx.repos.readings.insert(added.map(({ reading }) => reading));
  },

  async undo(ctx, batches) {
    for await (const ids of batches) {
      for (const id of await ctx.repos.vehicles.ids({ id: { in: ids } })) {
        if (!(await isBareVehicle(ctx, id))) throw new Refusal("import_in_use");
        await vehicleService.remove(ctx, { id });
      }
    }
  },
};
