import { expect, onTestFinished, test, vi } from "vitest";
import { apiClient } from "../../dev/api-client";
import { queryOnce } from "../../dev/local-database";
import { readSettings } from "../../src/config/settings";
import { newPhone } from "../identity/logins";
import { outcome } from "../support/refusals";
import { newAddress, newFleet } from "../support/test-fleet";
import { installation } from "./installation";

test.each([
  ["DATABASE_URL", "", "DATABASE_URL: Set it"],
  ["PORT", "eighty", "PORT: "],
  ["SIGN_UP", "closed", "SIGN_UP: "],
  ["SMTP_URL", "smtp://codes:hunter2@127.0.0.1", "MAIL_FROM: SMTP_URL needs it"],
  ["SMS_URL", "http://codes:hunter2@127.0.0.1/send", "SMS_URL: Put the secret in SMS_TOKEN"],
  ["SMS_TOKEN", "hunter2\nmore", "SMS_TOKEN: "],
])("%s=%j is refused by name, without its value", (name, value, message) => {
  onTestFinished(() => void vi.unstubAllEnvs());
  vi.stubEnv("DATABASE_URL", "postgresql://127.0.0.1/waytally").stubEnv("MAIL_FROM", "").stubEnv(name, value);
  expect(readSettings).toThrow(message);
  expect(readSettings).not.toThrow("hunter2");
});

test("the server needs only a database, whatever its date style and zone, and refuses one of a newer release", async () => {
  const site = await installation();
  const { DATABASE_URL } = site.settings;
  const alter = `alter database ${new URL(DATABASE_URL).pathname.slice(1)} set`;
  await queryOnce(DATABASE_URL, `${alter} datestyle = 'German, DMY'; ${alter} timezone = 'Asia/Kathmandu'`);
  const server = await site.start({ TZ: "America/St_Johns" });
  const { auth } = apiClient(server.url);
  expect(await auth.options()).toEqual({ emailCodes: false, smsCodes: false, inviteOnly: false });
  for (const identifier of [newAddress(), newPhone()])
    expect(await outcome(auth.otp({ identifier }))).toBe("400 channel_unavailable");
  const fleet = await newFleet(server);
  const occurredAt = "2020-03-04T23:30:00.000Z";
  const { id } = await fleet.spend(100, { occurredAt });
  expect(await fleet.admin.entries.get({ id })).toMatchObject({ occurredAt, day: "2020-03-04" });
  await server.stop();

  await queryOnce(
    DATABASE_URL,
    "insert into drizzle.__drizzle_migrations (hash, created_at) select 'next', max(created_at) + 1 from drizzle.__drizzle_migrations",
  );
  await expect(site.start()).rejects.toThrow("Waytally cannot run. The database belongs to a newer release");
});
