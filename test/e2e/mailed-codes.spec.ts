import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { expect, test as base, type Page } from "@playwright/test";
import { SMTPServer } from "smtp-server";
import { newAddress, newFleet, PASSWORD } from "../../apps/api/test/support/test-fleet";
import { button, fillIn } from "./support/controls";
import { startProduction } from "./support/production-server";
import { expectSeat } from "./support/sign-in";

/** The last code that each address was mailed. */
const codes = new Map<string, string>();

const test = base.extend<object, { url: string }>({
  url: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const smtp = new SMTPServer({
        disabledCommands: ["STARTTLS", "AUTH"],
        disableReverseLookup: true,
        async onData(stream, { envelope }, done) {
          codes.set(envelope.rcptTo[0].address, /^\d{6}/m.exec(await text(stream))![0]);
          done();
        },
      });
      const listener = smtp.listen(0, "127.0.0.1");
      await once(listener, "listening");
      const SMTP_URL = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
      const server = await startProduction({ SMTP_URL, MAIL_FROM: "codes@example.test" });
      await provide(server.url);
      await server.stop();
      await new Promise<void>((resolve) => smtp.close(resolve));
    },
    { scope: "worker" },
  ],
});

async function enterMailedCode(page: Page, address: string) {
  await button(page, "Send code").click();
  await expect(page.getByText(`We sent six digits to ${address}.`)).toBeVisible();
  await fillIn(page, { Code: codes.get(address)! });
}

test("a mailed code signs in, along with the password until the address is confirmed", async ({ page, url }) => {
  const { identifier } = (await newFleet({ url })).admin;
  const signInByCode = async () => {
    await button(page, "Use a one-time code").click();
    await fillIn(page, { "E-mail": identifier });
    await enterMailedCode(page, identifier);
    await button(page, "Sign in").click();
  };

  await page.goto(url);
  await signInByCode();
  await expect(page.getByText("This address isn't confirmed yet.")).toBeVisible();
  await fillIn(page, { Password: PASSWORD });
  await button(page, "Sign in").click();
  await expectSeat(page, "Admin · Test Haulage");

  await button(page, "Sign out").click();
  await signInByCode();
  await expectSeat(page, "Admin · Test Haulage");
});

test("an address that was confirmed at sign-up can reset the password", async ({ page, url }) => {
  const address = newAddress();
  await page.goto(`${url}/sign-up`);
  await expect(button(page, "Use a one-time code")).toBeVisible();
  await fillIn(page, { "Your name": "Dana", "E-mail or phone": address, Password: PASSWORD });
  await button(page, "Create account").click();
  await enterMailedCode(page, address);
  await button(page, "Confirm").click();
  await button(page, "Sign out").click();

  await button(page, "Forgot your password?").click();
  await fillIn(page, { "E-mail": address });
  await enterMailedCode(page, address);
  await fillIn(page, { "New password": "another long secret" });
  await button(page, "Set password and sign in").click();
  await expect(page.getByRole("heading", { name: "Welcome, Dana" })).toBeVisible();
});

test("a code alone signs up, and a mistyped address gets a code of its own", async ({ page, url }) => {
  const [mistyped, address] = [newAddress(), newAddress()];
  await page.goto(`${url}/sign-up`);
  await button(page, "Use a one-time code").click();
  await fillIn(page, { "Your name": "Priya", "E-mail": mistyped });
  await enterMailedCode(page, mistyped);
  await fillIn(page, { "E-mail": address });
  await enterMailedCode(page, address);
  await button(page, "Create account").click();
  await expect(page.getByRole("heading", { name: "Welcome, Priya" })).toBeVisible();
  await expect(page.getByText(`Signed in as ${address}`)).toBeVisible();
});
