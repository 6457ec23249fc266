import * as z from "zod";
import { roles } from "../rbac/permissions";
import { field, recordShape } from "./fields";
import { resourceRoutes } from "./resource";

export const inviteSchema = z.object({
  ...recordShape,
  code: z.string(),
  role: z.enum(roles),
  /** The member with no login whom this invite gives one. */
  memberId: z.string().nullable(),
  expiresAt: z.string(),
});
export type Invite = z.infer<typeof inviteSchema>;

const { list, get, create, remove } = resourceRoutes({
  path: "/invites",
  noun: "open invite",
  read: "fleet.manage",
  write: "fleet.manage",
  follows: ["fleet"],
  changes: ["fleet"],
  record: inviteSchema,
  fields: { role: z.enum(roles), memberId: field.id.nullish() },
  editable: {},
  filters: {},
});

export const inviteRoutes = { list, get, create, remove };
