import { newAddress, PASSWORD, signUp } from "../../apps/api/test/support/test-fleet";
import { button, fillIn } from "./support/controls";
import { expect, openAs, test } from "./support/fixtures";
import { expectSeat, signIn } from "./support/sign-in";

test.describe("on a device in Chicago", () => {
  test.use({ timezoneId: "America/Chicago" });

  test("an owner signs up, creates a fleet and invites a driver, who joins by the link", async ({ page, browser }) => {
    await page.goto("/");
    await button(page, "Sign up").click();
    await fillIn(page, { "Your name": "Dana Ortiz", "E-mail or phone": newAddress(), Password: "short" });
    await button(page, "Create account").click();
    await expect(page.getByText("Use at least 8 characters.")).toBeVisible();
    await fillIn(page, { Password: PASSWORD });
    await button(page, "Create account").click();

    await fillIn(page, { "Fleet name": "Ridge Haulage" });
    await expect(button(page, "Time zone: America/Chicago")).toBeVisible();
    await expect(button(page, /^Currency: USD/)).toBeVisible();
    await expect(page.getByRole("radio", { name: "Miles" })).toBeChecked();
    await button(page, "Create fleet").click();
    await expectSeat(page, "Admin · Ridge Haulage");

    await button(page, "Members").click();
    await button(page, "Add member").click();
    await fillIn(page, { Name: "Marcus Bell" });
    await button(page, "Save").click();
    await button(page, /^Invite to the app/).click();
    await button(page, "Create invite").click();
    const link = await page.getByText(/sign-up\?invite=/).innerText();

    const driver = await browser.newPage();
    await driver.goto(link);
    await fillIn(driver, { "Your name": "Marcus", "E-mail or phone": "+1 214 555 0142", Password: PASSWORD });
    await button(driver, "Create account").click();
    await expectSeat(driver, "Driver · Ridge Haulage");
    await expect(button(driver, "Members")).toBeHidden();
    await driver.goto("/entry");
    await expect(button(driver, /^Account: Marcus Bell petty cash/)).toBeVisible();
    await driver.close();

    await button(page, "Close").click();
    await expect(button(page, /^Make a recovery code/)).toBeVisible();
  });
});

test("an invite link also works for someone who has an account, signed in or not", async ({ page, server, fleet }) => {
  const linkFor = async (role: "driver" | "bookkeeper") =>
    `/sign-up?invite=${(await fleet.admin.invites.create({ role })).code}`;

  await page.goto(await linkFor("bookkeeper"));
  await button(page, "Sign in").click();
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  await signIn(page, (await signUp(server.url)).identifier, PASSWORD);
  await expectSeat(page, "Bookkeeper · Test Haulage");

  await openAs(page, await signUp(server.url), await linkFor("driver"));
  await button(page, "Join fleet").click();
  await expectSeat(page, "Driver · Test Haulage");
});

test("a session that was ended elsewhere returns to Sign in", async ({ page, fleet }) => {
  await openAs(page, fleet.admin, "/more");
  await expect(button(page, "Devices")).toBeVisible();
  await fleet.admin.auth.signOut();
  await expect(page.getByText("You've been signed out.")).toBeVisible();
  await expect.poll(() => page.evaluate(() => localStorage.getItem("waytally.token"))).toBeNull();

  await signIn(page, fleet.admin.identifier, "not the password");
  await expect(page.getByRole("alert")).toContainText("don't match");
  await signIn(page, fleet.admin.identifier, PASSWORD);
  await expectSeat(page, "Admin · Test Haulage");
});

test("with no mail server no code is offered, and an admin lets a locked-out driver back in", async ({
  page,
  fleet,
}) => {
  const { identifier, member } = await fleet.join("driver");
  await openAs(page, fleet.admin, `/members/${member.id}`);
  await button(page, /^Make a recovery code/).click();
  const code = await page.getByText(/^\w{5}-\w{5}$/).innerText();
  await button(page, "Close").click();
  await button(page, "Back").click();
  await button(page, "Sign out").click();
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();

  await Promise.all([page.waitForResponse("**/auth/options"), page.reload()]);
  await fillIn(page, { "E-mail or phone": identifier });
  await expect(button(page, "Use a one-time code")).toBeHidden();
  await button(page, "Forgot your password?").click();
  await fillIn(page, { "Recovery code": code, "New password": "another long secret" });
  await button(page, "Set password and sign in").click();
  await expectSeat(page, "Driver · Test Haulage");
});
