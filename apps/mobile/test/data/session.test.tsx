import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, waitFor } from "@testing-library/react-native";
import { routes } from "@waytally/shared";
import { useAccounts, useLookups, useOnline } from "@/hooks/api";
import { callApi, callWithToken, changeServerAddress } from "@/services/api";
import { outbox, useOutbox } from "@/store/outbox-store";
import { signOut, startSession, useSession } from "@/store/session-store";
import { storeMe } from "@/store/stored-me";
import { meAs, newId, record, Refused, testPlatform } from "../support/test-platform";
import { fuelDraft, renderWithData, signOutAfterEach } from "./with-data";

signOutAfterEach();

const bank = { ...record(), name: "Owner's bank" };

test("a 401 ends the session that it was meant for, and no other", async () => {
  const { platform } = testPlatform(meAs("admin"), { "GET /reminders": new Refused(401, "unauthenticated") });
  await renderWithData(platform, () => null);

  await act(() => callWithToken("an earlier token")(routes.reminders.list, {}).catch(() => undefined));
  expect(useSession.getState().status).toBe("signedIn");

  await act(() => callApi(routes.reminders.list, {}).catch(() => undefined));
  await waitFor(async () => expect(await platform.token.read()).toBeNull());
  expect(useSession.getState()).toMatchObject({ status: "signedOut", me: null, expired: true });
});

test("signing out leaves nothing of the fleet in memory, on disk or in the notifications", async () => {
  const { platform, requests } = testPlatform(meAs("admin"), { "GET /accounts": { items: [bank], nextCursor: null } });
  const { result } = await renderWithData(platform, () => ({ ...useLookups(), accounts: useAccounts() }));
  await waitFor(async () => expect(await AsyncStorage.getItem("waytally.cache")).toContain(bank.name));

  await act(signOut);

  expect(result.current.accounts).toEqual([]);
  expect(result.current.accountById.size).toBe(0);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(platform.notifications.clear).toHaveBeenCalled();
  expect(platform.photos.forgetViewed).toHaveBeenCalled();
  expect(requests.at(-1)?.line).toBe("POST /auth/logout");
});

test("an unsent entry waits for its own user, and is never sent as another", async () => {
  const [driver, other] = [meAs("driver"), meAs("admin")];
  const { platform, requests, setConnected } = testPlatform(driver, {
    "GET /me": ({ token }) => (token === "other's" ? { ...other, fleet: driver.fleet } : driver),
    "POST /entries": ({ body }) => body,
  });
  const posts = () => requests.filter(({ line }) => line === "POST /entries").map(({ token }) => token);
  await renderWithData(platform, () => null);
  await act(async () => {
    setConnected(false);
    await outbox().addEntry({ id: newId(), draft: fuelDraft(), orderNo: null, photoIds: [] });
    await signOut();
    setConnected(true);
    await startSession("other's");
    await outbox().send();
  });
  expect([useOutbox.getState().items, posts()]).toEqual([[], []]);

  await act(async () => {
    await signOut();
    await startSession("driver's");
    await outbox().send();
  });
  expect([useOutbox.getState().items, posts()]).toEqual([[], ["driver's"]]);
});

test("a stored user is not believed beside a token that they did not come with", async () => {
  const [earlier, owner] = [meAs("driver"), meAs("admin")];
  await storeMe("an earlier token", earlier);
  const users = new Set();
  const stop = useSession.subscribe(({ me }) => users.add(me?.user.id));
  await renderWithData(testPlatform(owner).platform, () => null);
  stop();
  expect([...users]).toEqual([owner.user.id]);
});

test("a Wi-Fi sign-in page is taken neither for a success nor for a refusal", async () => {
  const { platform } = testPlatform(meAs("driver"));
  await renderWithData(platform, useOnline);
  for (const status of [200, 401, 404]) {
    platform.http = async (config) => ({ config, status, statusText: "", headers: {}, data: "<html>" }) as never;
    await expect(callApi(routes.me.get, {})).rejects.toMatchObject({ code: "unavailable", retryable: true });
  }
  expect(useSession.getState().status).toBe("signedIn");
});

test("a server's address is tidied, and stored only once the server has answered", async () => {
  const { platform, setConnected } = testPlatform(meAs("driver"));
  await renderWithData(platform, useOnline);
  expect(await changeServerAddress(" books.test/ ")).toBe("https://books.test");
  await act(async () => setConnected(false));
  await expect(changeServerAddress("http://elsewhere.test")).rejects.toMatchObject({ code: "offline" });
  expect(platform.server.set.mock.calls).toEqual([["https://books.test"]]);
});
