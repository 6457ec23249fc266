import * as z from "zod";
import { roles } from "../rbac/permissions";
import { field, idInput, recordShape } from "./fields";
import { resourceRoutes } from "./resource";
import { defineRefusals, defineRoutes } from "./route";

export const memberSchema = z.object({
  ...recordShape,
  /** Null for a member with no login. */
  userId: z.string().nullable(),
  role: z.enum(roles),
  displayName: z.string(),
  phone: z.string().nullable(),
  active: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export const memberRefusals = defineRefusals({
  last_admin: [409, "A fleet needs one active admin with a login. Hand the role over, or delete the fleet."],
  member_has_login: [409, "This member already has a login."],
  recovery_not_possible: [409, "A recovery code is for a driver or bookkeeper who has a login."],
});

const members = resourceRoutes({
  path: "/members",
  noun: "member",
  read: "records.read",
  write: "fleet.manage",
  follows: ["fleet"],
  changes: ["fleet", "books"],
  record: memberSchema,
  fields: { displayName: field.name, role: z.enum(roles), phone: field.text(40).nullish() },
  /** An inactive member keeps their login and loses the fleet until they are made active again. */
  editable: { active: z.boolean() },
  filters: {},
});

export const memberRoutes = defineRoutes({
  ...members,
  remove: { ...members.remove, summary: "Erase a member's login and phone. The books keep their name" },
  recoveryCode: {
    method: "POST",
    path: "/members/:id/recovery-code",
    summary: "Make a code with which a locked-out member sets a new password",
    access: "fleet.manage",
    topics: [],
    input: idInput,
    output: z.object({ identifier: z.string(), code: z.string(), expiresAt: z.string() }),
  },
});
