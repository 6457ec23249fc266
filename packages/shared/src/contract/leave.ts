import * as z from "zod";
import { field, idInput, recordShape, shape } from "./fields";
import { resourceRoutes } from "./resource";
import { defineRefusals, defineRoutes } from "./route";

export const MAX_LEAVE_DAYS = 731;
export const leaveTypes = ["personal", "sick"] as const;
export type LeaveType = (typeof leaveTypes)[number];
export const leaveStatuses = ["pending", "approved", "rejected"] as const;

export const leaveSchema = z.object({
  ...recordShape,
  driverMemberId: z.string(),
  type: z.enum(leaveTypes),
  start: z.string(),
  end: z.string(),
  days: z.number(),
  reason: z.string().nullable(),
  status: z.enum(leaveStatuses),
});
export type Leave = z.infer<typeof leaveSchema>;

export const leaveRefusals = defineRefusals({
  end_before_start: [400, "The end must be on or after the start."],
  leave_too_long: [400, "One request covers two years at most."],
  leave_overlaps: [409, "This overlaps leave that is pending or approved."],
  leave_decided: [409, "This request has been decided."],
});

const leave = resourceRoutes({
  path: "/leave",
  noun: "leave request",
  read: "records.read",
  write: "leave.file",
  follows: ["leave"],
  changes: ["leave"],
  record: leaveSchema,
  fields: {
    type: z.enum(leaveTypes),
    start: field.day,
    end: field.day,
    reason: field.note,
    driverMemberId: field.id.optional(),
  },
  editable: {},
  filters: { ...shape.optionalRange, status: z.enum(leaveStatuses).optional(), driverMemberId: field.id.optional() },
});

export const leaveRoutes = defineRoutes({
  ...leave,
  remove: { ...leave.remove, summary: "Withdraw a pending request. An admin can delete a decided one too" },
  decide: {
    ...leave.create,
    path: "/leave/:id/decision",
    summary: "Approve or reject a request",
    access: "leave.decide",
    input: z.object({ ...shape.update, status: z.enum(["approved", "rejected"]) }),
  },
  attendance: {
    method: "GET",
    path: "/members/:id/attendance",
    summary: "Read each day of a member's month, with its approved leave and its orders",
    access: "records.read",
    topics: ["leave", "books"],
    input: idInput.extend({ month: field.month }),
    output: z.object({
      days: z.array(z.object({ day: z.string(), leave: z.enum(leaveTypes).nullable(), orderCount: z.number() })),
    }),
  },
});
