import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import * as SecureStore from "expo-secure-store";
import { connectivity } from "@/platform/phone/connectivity";
import { outboxStorage } from "@/platform/phone/outbox-storage";
import { server } from "@/platform/phone/server";
import { token } from "@/platform/phone/token";

jest.mock("expo-secure-store", () => {
  const secrets = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device",
    getItemAsync: async (key: string) => secrets.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => secrets.set(key, value)),
    deleteItemAsync: async (key: string) => secrets.delete(key),
  };
});

beforeEach(() => AsyncStorage.clear());

test("the token is kept in the keychain of this device only, under a key that it accepts", async () => {
  await token.write("secret");
  const options = { keychainAccessible: "this device" };
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.stringMatching(/^[\w.-]+$/), "secret", options);
  expect([await token.read(), await AsyncStorage.getAllKeys()]).toEqual(["secret", []]);
  await token.clear();
  expect(await token.read()).toBeNull();
});

test("the chosen server is stored, and stays as it was if storing fails", async () => {
  await AsyncStorage.setItem("waytally.server", "https://old.test");
  await server.load();
  expect(server.get()).toBe("https://old.test");

  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("database or disk is full"));
  await expect(server.set("https://new.test")).rejects.toThrow();
  expect(server.get()).toBe("https://old.test");

  await server.set("https://new.test");
  await server.load();
  expect(server.get()).toBe("https://new.test");
});

test("outbox items are read by owner, apart from everything else that is stored", async () => {
  await AsyncStorage.setItem("waytally.cache", "cache");
  await outboxStorage.write("ana/1", "first");
  await outboxStorage.write("ana/2", "second");
  await outboxStorage.write("ben/1", "third");
  await outboxStorage.remove("ana/1");
  expect(await outboxStorage.readAll("ana/")).toEqual(["second"]);
  expect(await outboxStorage.readAll("")).toEqual(["second", "third"]);
  expect([await outboxStorage.read("ana/1"), await outboxStorage.read("ben/1")]).toEqual([null, "third"]);
});

test("changes take turns, and do not wait for a send", async () => {
  const addOne = () =>
    outboxStorage.lock("change", async () => outboxStorage.write("n", `${(await outboxStorage.read("n")) ?? ""}|`));
  await outboxStorage.lock("send", () => Promise.all([addOne(), addOne(), addOne()]));
  expect(await outboxStorage.read("n")).toBe("|||");
});

test("connectivity probes no outside address, and passes on only what the phone is sure of", () => {
  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  const heard: boolean[] = [];
  connectivity.watch((connected) => heard.push(connected));
  const report = jest.mocked(NetInfo.addEventListener).mock.lastCall![0];
  for (const isConnected of [null, false, true]) report({ isConnected, isInternetReachable: false } as never);
  expect(heard).toEqual([false, true]);
});
