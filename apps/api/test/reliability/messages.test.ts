import { routes } from "@waytally/shared";
import { expect, test } from "vitest";
import { apiClient } from "../../dev/api-client";
import { queryOnce } from "../../dev/local-database";
import { newPhone } from "../identity/logins";
import { listenAs } from "../support/listener";
import { ownServer } from "../support/own-server";
import { outcome } from "../support/refusals";
import { newAddress, newFleet, PASSWORD, signUp } from "../support/test-fleet";
import { installation } from "./installation";
import { MAIL_PASSWORD, mailServer, SMS_TOKEN, smsServer } from "./post-offices";

const codeIn = (message: string) => /(\d{6}) (is your|是您的)/.exec(message)![1];

test("a code goes by SMTP to the one address, and signs its owner up", async () => {
  const mail = await mailServer();
  const { auth } = apiClient((await ownServer(mail.settings)).url);
  const identifier = `o'${newAddress()}`;
  await auth.otp({ identifier });
  expect(mail.mails).toEqual([
    { from: "codes@example.test", to: [identifier], content: expect.stringContaining("Subject: Your Waytally code") },
  ]);
  expect(await outcome(auth.signUp({ identifier, displayName: "Mara", code: codeIn(mail.mails[0].content) }))).toBe(
    "ok",
  );
});

test("a code goes to the SMS gateway in the user's language, and anything but a 2xx is a failure", async () => {
  const sms = await smsServer();
  const { auth } = apiClient((await ownServer({ ...sms.settings, LOG_LEVEL: "silent" })).url);
  const identifier = newPhone();
  await auth.otp({ identifier, language: "zh" });
  expect(sms.requests).toEqual([
    { path: "/send", authorization: `Bearer ${SMS_TOKEN}`, to: identifier, text: expect.stringContaining("验证码") },
  ]);
  expect(await outcome(auth.signUp({ identifier, displayName: "Mara", code: codeIn(sms.requests[0].text) }))).toBe(
    "ok",
  );
  for (sms.status of [500, 307]) expect(await outcome(auth.otp({ identifier }))).toBe("503 code_not_sent");
  expect(sms.requests.map(({ path }) => path)).toEqual(["/send", "/send", "/send"]);
});

test("the log has a JSON line with an id for each request, and no secret, whatever fails", async () => {
  const [mail, sms, site] = await Promise.all([mailServer(), smsServer(), installation()]);
  const server = await site.start({ ...mail.settings, ...sms.settings, LOG_LEVEL: "debug" });
  const { auth } = apiClient(server.url);
  const fleet = await newFleet(server);
  const driver = await fleet.join("driver");
  const invite = await fleet.admin.invites.create({ role: "driver" });
  const recovery = await fleet.admin.members.recoveryCode({ id: driver.member.id });
  const phone = newPhone();
  await listenAs(driver);
  await auth.otp({ identifier: driver.identifier });
  const search = await fleet.admin.send(routes.orders.list, { q: "Zanzibar" });

  await mail.stop();
  sms.status = 500;
  for (const identifier of [driver.identifier, phone])
    expect(await outcome(auth.otp({ identifier }))).toBe("503 code_not_sent");
  const broken = { method: "POST", headers: { "content-type": "application/json" }, body: `{"password":"${PASSWORD}"` };
  expect((await fetch(`${server.url}/api/v1/auth/login?code=${invite.code}`, broken)).status).toBe(400);
  // A failed statement's error holds its parameters, and the row that it could not store.
  await queryOnce(
    site.settings.DATABASE_URL,
    "alter table users add check (false) not valid; alter table invites rename to gone",
  );
  const failures = [
    signUp(server.url),
    signUp(server.url, "Ivo", invite.code),
    auth.resetPassword({ ...recovery, password: PASSWORD }),
  ];
  expect(await Promise.all(failures.map(outcome))).toEqual(["500 internal", "500 internal", "500 internal"]);
  await server.stop();

  const secrets = [
    ...[PASSWORD, "$argon2", fleet.admin.token!, driver.token!, invite.code, recovery.code],
    ...[`${codeIn(mail.mails[0].content)} `, `${codeIn(sms.requests[0].text)} `, "@example.test", phone, "Zanzibar"],
    ...[MAIL_PASSWORD, encodeURIComponent(MAIL_PASSWORD), SMS_TOKEN],
  ];
  expect(secrets.filter((secret) => server.log.join("\n").includes(secret))).toEqual([]);
  const lines = server.log.map((line) => JSON.parse(line));
  expect(lines.filter(({ msg }) => msg === "request failed")).toHaveLength(5);
  expect(lines.filter(({ req }) => req?.id === search.headers.get("x-request-id"))).toMatchObject([
    { req: { method: "GET", path: "/api/v1/orders", ip: "127.0.0.1" }, res: { statusCode: 200 } },
  ]);
});
