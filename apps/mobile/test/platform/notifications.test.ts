import * as Expo from "expo-notifications";
import { Platform } from "react-native";
import { notifications } from "@/platform/phone/notifications";

jest.mock("expo-notifications", () => {
  const scheduled = new Map();
  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: async (request: { identifier: string }) => scheduled.set(request.identifier, request),
    cancelAllScheduledNotificationsAsync: async () => scheduled.clear(),
    getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
    dismissAllNotificationsAsync: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
  };
});

const expo = jest.mocked(Expo);
const notice = (id: string, inMs = 86_400_000) => ({
  id,
  title: "Insurance",
  body: "Due in 7 days",
  link: "/reminders",
  at: new Date(Date.now() + inMs),
});
const scheduledIds = async () => (await Expo.getAllScheduledNotificationsAsync()).map((one) => one.identifier);
const tapOn = (link: unknown) => ({ notification: { request: { content: { data: { link } } } } }) as never;

beforeEach(() => notifications.clear());

test.each([
  ["allowed", { status: "granted", granted: true, canAskAgain: true }, "granted"],
  ["never asked on iOS", { status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
  ["never asked on Android 13", { status: "denied", granted: false, canAskAgain: true }, "undetermined"],
  ["refused for good", { status: "denied", granted: false, canAskAgain: false }, "denied"],
  ["switched off in Android's settings", { status: "denied", granted: true, canAskAgain: true }, "denied"],
])("permission when %s", async (_, answer, expected) => {
  expo.getPermissionsAsync.mockResolvedValue(answer as never);
  expect(await notifications.permission()).toBe(expected);
});

test("Android has its channel before it asks, and iOS needs none", async () => {
  expo.setNotificationChannelAsync.mockClear();
  expo.requestPermissionsAsync.mockImplementation(async () => {
    expect(expo.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
    return { status: "granted" } as never;
  });
  expect(await notifications.requestPermission()).toBe("granted");
});

test("a schedule replaces the one before, and leaves out what is past", async () => {
  const next = notice("next");
  await Promise.all([
    notifications.replaceSchedule([notice("old-1"), notice("old-2")]),
    notifications.replaceSchedule([notice("past", -1), next]),
  ]);
  expect(await Expo.getAllScheduledNotificationsAsync()).toEqual([
    {
      identifier: "next",
      content: { title: "Insurance", body: "Due in 7 days", data: { link: "/reminders" } },
      trigger: { type: "date", date: next.at, channelId: "reminders" },
    },
  ]);
});

test("clearing outlasts a schedule that was still being written", async () => {
  await Promise.all([notifications.replaceSchedule([notice("a"), notice("b")]), notifications.clear()]);
  expect(await scheduledIds()).toEqual([]);
});

test("one shown now has no time, and shows while the app is open", async () => {
  await notifications.showNow(notice("now"));
  expect((await Expo.getAllScheduledNotificationsAsync())[0]?.trigger).toEqual({ channelId: "reminders" });
  const handler = expo.setNotificationHandler.mock.lastCall?.[0];
  expect(await handler?.handleNotification({} as never)).toMatchObject({ shouldShowBanner: true });
});

test("the tap that launched the app is heard once, and later taps as they come", () => {
  const remove = jest.fn();
  expo.addNotificationResponseReceivedListener.mockReturnValue({ remove });
  expo.getLastNotificationResponse.mockReturnValue(tapOn("/vehicles/1"));
  expo.clearLastNotificationResponse.mockImplementation(() => expo.getLastNotificationResponse.mockReturnValue(null));
  const links: string[] = [];

  notifications.onTap((link) => links.push(link))();
  expect(remove).toHaveBeenCalled();
  notifications.onTap((link) => links.push(link));
  const tap = expo.addNotificationResponseReceivedListener.mock.lastCall![0];
  tap(tapOn("/reminders"));
  tap(tapOn(undefined));

  expect(links).toEqual(["/vehicles/1", "/reminders"]);
});
