import * as z from "zod";

const settingsSchema = z
  .object({
    DATABASE_URL: z.string("Set it to the address of a PostgreSQL database"),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    HOST: z.string().default("127.0.0.1"),
    MEDIA_DIR: z.string().default("media"),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().optional(),
    // fetch refuses a password in the address and odd characters in a header, and quotes them in its error.
    SMS_URL: z
      .url({ protocol: /^https?$/ })
      .refine((url) => !/^\w+:\/\/[^/?#]*@/.test(url), "Put the secret in SMS_TOKEN")
      .optional(),
    SMS_TOKEN: z
      .string()
      .regex(/^[!-~]+$/, "Use printable ASCII with no spaces")
      .optional(),
    SIGN_UP: z.enum(["open", "invite"]).default("open"),
    TRUST_PROXY: z.union([z.coerce.number().int().min(0), z.string()]).optional(),
    LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  })
  .refine((settings) => !settings.SMTP_URL || settings.MAIL_FROM, { path: ["MAIL_FROM"], error: "SMTP_URL needs it" });

export type Settings = z.infer<typeof settingsSchema>;

/** Reads the environment, in which an empty variable counts as unset. */
export function readSettings(defaults: Partial<Record<keyof Settings, string>> = {}): Settings {
  const given = Object.entries(process.env).filter(([, value]) => value);
  const result = settingsSchema.safeParse({ ...defaults, ...Object.fromEntries(given) });
  if (result.success) return result.data;
  throw new Error(result.error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}.`).join(" "));
}
