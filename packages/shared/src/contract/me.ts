import * as z from "zod";
import { newPassword, oneTimeCode, typedPassword } from "./auth";
import { field, idInput, noData, noInput, pageOf } from "./fields";
import { fleetSchema } from "./fleets";
import { memberSchema } from "./members";
import { defineRefusals, defineRoutes } from "./route";

const meSchema = z.object({
  user: z.object({
    id: z.string(),
    identifier: z.string(),
    displayName: z.string(),
    confirmed: z.boolean(),
    hasPassword: z.boolean(),
  }),
  member: memberSchema.nullable(),
  fleet: fleetSchema.nullable(),
  /** They have no fleet because theirs has made them inactive. */
  deactivated: z.literal(true).optional(),
  /** They have no fleet, and on this server they can only join one. */
  inviteNeeded: z.literal(true).optional(),
});
export type Me = z.infer<typeof meSchema>;

const sessionSchema = z.object({
  id: z.string(),
  device: z.string(),
  createdAt: z.string(),
  lastUsedAt: z.string(),
  current: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;

// A slip while signed in is no 401, which would sign the app out.
export const meRefusals = defineRefusals({
  wrong_password: [400, "The current password is wrong."],
  wrong_code: [400, "The code is wrong or has expired."],
});

const own = { access: "user", topics: ["fleet"] } as const;

export const meRoutes = defineRoutes({
  get: {
    ...own,
    method: "GET",
    path: "/me",
    summary: "Read the caller's login, membership and fleet",
    input: noInput,
    output: meSchema,
  },
  remove: {
    ...own,
    method: "DELETE",
    path: "/me",
    summary: "Delete the caller's login. The last admin names a member to hand the role to, or deletes the fleet first",
    input: z.object({ handOverTo: field.id.optional() }),
    output: noData,
  },
  confirm: {
    ...own,
    method: "POST",
    path: "/me/confirm",
    summary: "Confirm the caller's address with a code sent to it",
    input: z.object({ code: oneTimeCode }),
    output: noData,
  },
  changePassword: {
    ...own,
    method: "POST",
    path: "/me/password",
    summary: "Set the password and end the caller's other sessions",
    input: z.object({ currentPassword: typedPassword.optional(), password: newPassword }),
    output: noData,
  },
  sessions: {
    ...own,
    method: "GET",
    path: "/me/sessions",
    summary: "List the devices on which the caller is signed in",
    input: noInput,
    output: pageOf(sessionSchema),
  },
  endSession: {
    ...own,
    method: "DELETE",
    path: "/me/sessions/:id",
    summary: "Sign one device out",
    input: idInput,
    output: noData,
  },
});
