import { act, screen, waitFor } from "@testing-library/react-native";
import { queryClient } from "@/services/cache/query-client";
import { signOut } from "@/store/session-store";
import { openApp } from "../support/render";
import { meAs } from "../support/test-platform";

const REMINDER_ID = "0198c0de-0000-7000-8000-000000000001";
const list = (...items) => ({ items, nextCursor: null });
const truck = {
  ...{ id: "truck", plate: "TX 48-2201", model: "", capacityTons: null, archived: false, odometerKm: 100_000 },
  nextMaintenance: { dueDate: null, dueOdometerKm: null },
};
const reminder = {
  ...{ id: REMINDER_ID, version: 1, title: "Service", kind: "maintenance", vehicleId: "truck", done: false },
  ...{
    dueDate: "2026-05-30",
    dueOdometerKm: null,
    offsetsDays: [7, 1],
    repeatDays: null,
    repeatMonths: null,
    repeatKm: null,
  },
};

async function phoneWith(reminders, { vehicle = truck, role = "admin" } = {}) {
  const answers = {
    "GET /vehicles": list(vehicle),
    "GET /reminders": list(...reminders),
    [`GET /reminders/${REMINDER_ID}`]: reminder,
  };
  const phone = await openApp("/language", { me: meAs(role), answers });
  const { notifications } = phone.platform;
  return {
    notifications,
    times: () => notifications.replaceSchedule.mock.lastCall?.[0].map(({ at }) => at.toISOString()),
    async changeElsewhere(changes) {
      Object.assign(phone.answers, changes);
      notifications.replaceSchedule.mockClear();
      await act(() => queryClient.invalidateQueries());
      await waitFor(() => expect(notifications.replaceSchedule).toHaveBeenCalled());
    },
  };
}

// The tests run in New York, where 9:00 is 14:00 UTC until the clocks change on 8 March, and 13:00 UTC after.
beforeEach(() => void jest.useFakeTimers({ now: new Date("2026-03-01T12:00:00Z"), advanceTimers: true }));
afterAll(() => void jest.useRealTimers());

test("offsets of 7 and 1 before 30 May are scheduled for 9:00 on 23 and 29 May", async () => {
  const { times, notifications } = await phoneWith([reminder]);
  await waitFor(() => expect(times()).toEqual(["2026-05-23T13:00:00.000Z", "2026-05-29T13:00:00.000Z"]));
  expect(notifications.replaceSchedule.mock.lastCall[0][0]).toMatchObject({
    title: "Service · TX 48-2201",
    body: expect.stringContaining("In 7 days"),
  });
});

test("calculated maintenance stays at 9:00 across a change of the clocks", async () => {
  const { times } = await phoneWith([], {
    vehicle: { ...truck, nextMaintenance: { dueDate: "2026-03-12", dueOdometerKm: null } },
  });
  await waitFor(() => expect(times()).toEqual(["2026-03-05T14:00:00.000Z", "2026-03-11T13:00:00.000Z"]));
});

test("the schedule follows an edit on another device, and is cleared at sign-out", async () => {
  const { times, changeElsewhere, notifications } = await phoneWith([reminder]);
  await waitFor(() => expect(times()).toHaveLength(2));
  await changeElsewhere({ "GET /reminders": list({ ...reminder, offsetsDays: [0] }) });
  expect(times()).toEqual(["2026-05-30T13:00:00.000Z"]);
  await act(signOut);
  expect(notifications.clear).toHaveBeenCalled();
});

test("an odometer that jumps past its mark is told once", async () => {
  const { times, changeElsewhere, notifications } = await phoneWith([
    { ...reminder, dueDate: null, dueOdometerKm: 110_000 },
  ]);
  await waitFor(() => expect(times()).toEqual([]));
  for (const odometerKm of [109_499, 110_200, 110_900])
    await changeElsewhere({ "GET /vehicles": list({ ...truck, odometerKm }) });
  expect(notifications.showNow.mock.calls).toMatchObject([[{ body: expect.stringMatching(/^200\skm over$/) }]]);
});

test("a tap on a notification opens its reminder", async () => {
  const { times, notifications } = await phoneWith([reminder]);
  await waitFor(() => expect(times()).toHaveLength(2));
  await act(async () => notifications.onTap.mock.lastCall[0](notifications.replaceSchedule.mock.lastCall[0][0].link));
  expect(await screen.findByDisplayValue("Service")).toBeOnTheScreen();
});
