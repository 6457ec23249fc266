import { mlInVolumeUnit, toKm, type DistanceUnit, type ImportField } from "@waytally/shared";
import type * as z from "zod";
import type { Measure } from "./cell-reader";
import { RowFault } from "./findings";

// A unit that the cell or its header names comes before the fleet's own.

export function kilometres({ size, unit }: Measure, fleetUnit: DistanceUnit): number {
  const named = /\bmi(les?|llas)?\b|英里/.test(unit) ? "mi" : /km|kil[oó]met|公里|千米/.test(unit) ? "km" : null;
  return toKm(size, named ?? fleetUnit);
}

export function millilitres({ size, unit }: Measure, fleetUnit: DistanceUnit): number {
  const named = /gal|加仑/.test(unit) ? "mi" : /\bl(t[rs]?)?\b|lit(r|er)|升/.test(unit) ? "km" : null;
  return Math.round(size * mlInVolumeUnit[named ?? fleetUnit]);
}

export function tons({ size, unit }: Measure): number {
  const kilograms = size * (/\blbs?\b/.test(unit) ? 0.45359237 : /kg|公斤|千克/.test(unit) ? 1 : 1000);
  return Math.round(kilograms) / 1000;
}

/** Holds a number to the limits that the contract sets for typing it in. Files write 0 for "none". */
export function checked(value: number | null, schema: z.ZodType, field: ImportField): number | null {
  if (value && !schema.safeParse(value).success) throw new RowFault("out_of_range", field);
  return value || null;
}
