import * as z from "zod";
import { field, languages, noData, noInput } from "./fields";
import { defineRefusals, defineRoutes } from "./route";

const identifier = field.text(254).min(1);
export const typedPassword = z.string().min(1).max(200);
export const newPassword = z.string().min(8, "password_short").max(200);
export const oneTimeCode = field.text(40).min(1);

const session = z.object({ token: z.string() });
const hasProof = z.refine<{ password?: string; code?: string }>(({ password, code }) => Boolean(password ?? code), {
  error: "required",
  path: ["password"],
});

export const authRefusals = defineRefusals({
  identifier_invalid: [400, "This is neither an e-mail address nor a phone number."],
  channel_unavailable: [400, "This server is not set up to send codes to this kind of address."],
  wrong_credentials: [401, "The address, password or code is wrong."],
  password_needed: [401, "This address is not confirmed yet, so give the password along with the code."],
  invite_needed: [403, "This server takes sign-ups only with an invite code."],
  address_unconfirmed: [403, "This address was never confirmed. Ask your fleet's admin for a recovery code."],
  identifier_taken: [409, "This address already has an account."],
  code_not_sent: [503, "The code could not be sent. Try again, or use your password."],
});

const open = { method: "POST", access: "public", topics: [] } as const;

export const authRoutes = defineRoutes({
  options: {
    ...open,
    method: "GET",
    path: "/auth/options",
    summary: "Tell which ways of signing in and up this server offers",
    input: noInput,
    output: z.object({ emailCodes: z.boolean(), smsCodes: z.boolean(), inviteOnly: z.boolean() }),
  },
  signUp: {
    ...open,
    path: "/auth/signup",
    summary: "Create a login, with a password, a code or both",
    input: z
      .object({
        identifier,
        displayName: field.name,
        password: newPassword.optional(),
        code: oneTimeCode.optional(),
        /** Joins that invite's fleet at once. Required where sign-up is closed. */
        inviteCode: oneTimeCode.optional(),
      })
      .check(hasProof),
    output: session,
  },
  signIn: {
    ...open,
    path: "/auth/login",
    summary: "Sign in with a password or a code",
    input: z.object({ identifier, password: typedPassword.optional(), code: oneTimeCode.optional() }).check(hasProof),
    output: session,
  },
  otp: {
    ...open,
    path: "/auth/otp",
    summary: "Send a one-time code or, given the code, sign in",
    input: z.object({
      identifier,
      code: oneTimeCode.optional(),
      password: typedPassword.optional(),
      language: z.enum(languages).optional(),
    }),
    output: session.partial(),
  },
  resetPassword: {
    ...open,
    path: "/auth/reset-password",
    summary: "Set a new password with a code sent to a confirmed address, or with an admin's recovery code",
    input: z.object({ identifier, code: oneTimeCode, password: newPassword }),
    output: session,
  },
  signOut: {
    ...open,
    access: "user",
    path: "/auth/logout",
    summary: "End this session",
    input: noInput,
    output: noData,
  },
});
