import { routes } from "@waytally/shared";
import { describe, expect, test } from "vitest";
import { apiClient } from "../../dev/api-client";
import { outcome } from "../support/refusals";
import { newAddress, PASSWORD, signUp } from "../support/test-fleet";
import { onBothStores } from "../support/test-server";
import { doorOf, inMinutes, newPhone, otherThan } from "./logins";

onBothStores("signing up and in", (server) => {
  const { auth, enter, signIn, codeFor } = doorOf(server);
  const displayName = "Mara Quill";

  async function confirmedAddress(identifier = newAddress()) {
    await auth().signUp({ identifier, displayName, password: PASSWORD, code: await codeFor(identifier) });
    return identifier;
  }

  describe.each([
    ["e-mail", newAddress],
    ["phone", newPhone],
  ])("by %s", (_, newIdentifier) => {
    test("with a password", async () => {
      const identifier = newIdentifier();
      await auth().signUp({ identifier, displayName, password: PASSWORD });
      expect(await (await signIn(identifier)).me.get()).toEqual({
        user: { id: expect.any(String), identifier, displayName, confirmed: false, hasPassword: true },
        member: null,
        fleet: null,
      });
      expect(await outcome(signIn(identifier, PASSWORD.toUpperCase()))).toBe("401 wrong_credentials");
    });

    test("with a code, which confirms the address", async () => {
      const identifier = newIdentifier();
      const code = await codeFor(identifier);
      expect(await outcome(auth().signUp({ identifier, displayName, code: otherThan(code) }))).toBe("400 wrong_code");
      await auth().signUp({ identifier, displayName, code });
      for (const route of ["signIn", "otp"] as const) {
        const { me } = await enter(auth()[route]({ identifier, code: await codeFor(identifier) }));
        expect((await me.get()).user).toMatchObject({ identifier, confirmed: true, hasPassword: false });
      }
      expect(await outcome(signIn(identifier))).toBe("401 wrong_credentials");
    });
  });

  test("an address is one account however it is spelled", async () => {
    const [email, phone] = [newAddress(), newPhone()];
    for (const [identifier, respelled] of [
      [email, ` ${email.toUpperCase()} `],
      [phone, `＋86 (139) ${phone.slice(6, 10)}-${phone.slice(10)}`],
    ]) {
      await auth().signUp({ identifier, displayName, password: PASSWORD });
      expect((await (await signIn(respelled)).me.get()).user.identifier).toBe(identifier);
      expect(await outcome(auth().signUp({ identifier: respelled, displayName, password: PASSWORD }))).toBe(
        "409 identifier_taken",
      );
    }
  });

  test.each(["mara", "12345", "a@example.test,b@example.test", "a@example.test\r\nBcc: b@example.test"])(
    "%j is no address",
    async (identifier) => {
      expect(await outcome(auth().otp({ identifier }))).toBe("400 identifier_invalid");
    },
  );

  test("of sign-ups that race for one address, one wins", async () => {
    const login = { identifier: newAddress(), displayName, password: PASSWORD };
    const outcomes = await Promise.all([1, 2, 3].map(() => outcome(auth().signUp(login))));
    expect(outcomes.sort()).toEqual(["409 identifier_taken", "409 identifier_taken", "ok"]);
  });

  test("a code works once, even for requests that bring it together", async () => {
    const identifier = await confirmedAddress();
    const code = await codeFor(identifier);
    const outcomes = await Promise.all([1, 2, 3].map(() => outcome(auth().signIn({ identifier, code }))));
    expect(outcomes.sort()).toEqual(["401 wrong_credentials", "401 wrong_credentials", "ok"]);
  });

  test("a code serves only its own address, for ten minutes and five tries", async () => {
    const [identifier, other] = [await confirmedAddress(), await confirmedAddress()];
    const code = await codeFor(identifier);
    expect(await outcome(auth().signIn({ identifier: other, code }))).toBe("401 wrong_credentials");
    server.setNow(inMinutes(10.1));
    expect(await outcome(auth().signIn({ identifier, code }))).toBe("401 wrong_credentials");
    const fresh = await codeFor(identifier);
    for (let tries = 0; tries < 5; tries += 1) await outcome(auth().signIn({ identifier, code: otherThan(fresh) }));
    expect(await outcome(auth().signIn({ identifier, code: fresh }))).toBe("401 wrong_credentials");
  });

  test("a code alone neither opens nor resets an account whose address was never confirmed", async () => {
    const { identifier } = await signUp(server.url);
    const code = await codeFor(identifier);
    expect(await outcome(auth().signIn({ identifier, code }))).toBe("401 password_needed");
    expect(await outcome(auth().signIn({ identifier, code, password: "a guess" }))).toBe("401 wrong_credentials");
    expect(await outcome(auth().resetPassword({ identifier, code, password: "taken over" }))).toBe(
      "403 address_unconfirmed",
    );
    await auth().signIn({ identifier, code, password: PASSWORD });
    expect(await outcome(auth().signIn({ identifier, code: await codeFor(identifier) }))).toBe("ok");
  });

  test("a signed-in user confirms their address with a code", async () => {
    const { identifier, me } = await signUp(server.url);
    const code = await codeFor(identifier);
    await expect(me.confirm({ code: otherThan(code) })).rejects.toMatchObject({ status: 400, code: "wrong_code" });
    await me.confirm({ code });
    expect((await me.get()).user.confirmed).toBe(true);
  });

  test("a code to a confirmed address resets the password and ends every session", async () => {
    const identifier = await confirmedAddress();
    const lostPhone = await signIn(identifier);
    const reset = { identifier, code: await codeFor(identifier), password: "a brand new secret" };
    const fresh = await enter(auth().resetPassword(reset));
    expect(await outcome(fresh.me.get())).toBe("ok");
    expect(await outcome(lostPhone.me.get())).toBe("401 unauthenticated");
    expect(await outcome(signIn(identifier))).toBe("401 wrong_credentials");
    expect(await outcome(signIn(identifier, reset.password))).toBe("ok");
    expect(await outcome(auth().resetPassword(reset))).toBe("400 wrong_code");
  });

  test("the replies for an address with an account are those for one without", async () => {
    const repliesFor = async (identifier: string) => {
      const replies = [];
      for (const [route, input] of [
        [routes.auth.otp, {}],
        [routes.auth.otp, { code: "1234567" }],
        [routes.auth.signIn, { password: "a guess" }],
        [routes.auth.resetPassword, { code: "1234567", password: PASSWORD }],
      ] as const) {
        const reply = await apiClient(server.url).send(route, { identifier, ...input });
        replies.push([reply.status, await reply.text()]);
      }
      return replies;
    };
    const unknown = await repliesFor(newAddress());
    expect(await repliesFor(await confirmedAddress())).toEqual(unknown);
    expect(await repliesFor((await signUp(server.url)).identifier)).toEqual(unknown);
  });
});
