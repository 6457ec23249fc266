import * as z from "zod";
import { isTimeZone } from "../domain/days";
import { field, idInput, languages, noData, recordShape, shape } from "./fields";
import { defineRefusals, defineRoutes, topics } from "./route";

export const balanceBases = ["received", "receivable", "both"] as const;
export type BalanceBasis = (typeof balanceBases)[number];
export const distanceUnits = ["km", "mi"] as const;
export type DistanceUnit = (typeof distanceUnits)[number];

export const fleetSchema = z.object({
  ...recordShape,
  name: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  distanceUnit: z.enum(distanceUnits),
  balanceBasis: z.enum(balanceBases),
});
export type Fleet = z.infer<typeof fleetSchema>;

const fleetFields = z.object({
  name: field.name,
  timeZone: field.text(64).refine(isTimeZone, "unknown_time_zone"),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/)
    .optional(),
  distanceUnit: z.enum(distanceUnits).optional(),
  balanceBasis: z.enum(balanceBases).optional(),
});

export const fleetRefusals = defineRefusals({
  already_in_fleet: [409, "You already belong to a fleet."],
  invite_invalid: [404, "This invite code is wrong, used or expired."],
});

export const fleetRoutes = defineRoutes({
  create: {
    method: "POST",
    path: "/fleets",
    summary: "Create a fleet, with the caller as its admin",
    access: "user",
    topics,
    input: fleetFields.extend({ ...shape.create, language: z.enum(languages).optional() }),
    output: fleetSchema,
  },
  join: {
    method: "POST",
    path: "/fleets/join",
    summary: "Join a fleet with an invite code",
    access: "user",
    topics,
    input: z.object({ code: field.text(40).min(1) }),
    output: fleetSchema,
  },
  get: {
    method: "GET",
    path: "/fleets/:id",
    summary: "Read the fleet's settings",
    access: "records.read",
    topics: ["fleet"],
    input: idInput,
    output: fleetSchema,
  },
  update: {
    method: "PATCH",
    path: "/fleets/:id",
    summary: "Change the fleet's settings",
    access: "fleet.manage",
    topics: ["fleet"],
    input: fleetFields.partial().extend(shape.update),
    output: fleetSchema,
  },
  remove: {
    method: "DELETE",
    path: "/fleets/:id",
    summary: "Delete the fleet with all its books and photos",
    access: "fleet.manage",
    topics,
    input: idInput,
    output: noData,
  },
});
