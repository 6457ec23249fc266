import { afterEach, describe, expect, it, vi } from "vitest";
import {
  agenda,
  consumption,
  distanceIn,
  dueState,
  fromKm,
  fullTankFills,
  notificationTimes,
  odometerDoubt,
  shiftDay,
  toKm,
} from "../src";

const truck = {
  id: "t",
  archived: false,
  odometerKm: 100_000,
  nextMaintenance: { dueDate: null, dueOdometerKm: null },
};
const reminder = {
  id: "r",
  done: false,
  vehicleId: null,
  dueDate: "2026-05-30",
  dueOdometerKm: null,
  offsetsDays: [7, 1],
};
const timesOf = (reminders, now) =>
  notificationTimes(agenda(reminders, [], "2026-01-01"), new Date(now)).map(({ at }) => at.toISOString());

afterEach(() => void vi.unstubAllEnvs());

describe("what is due", () => {
  it("goes by date or odometer, whichever comes first", () => {
    const urgency = (today, odometerKm) =>
      dueState({ dueDate: "2026-05-30", dueOdometerKm: 110_000 }, { today, odometerKm }, 7).urgency;
    expect(urgency("2026-05-22", 109_499)).toBe("later");
    expect(urgency("2026-05-22", 109_500)).toBe("soon");
    expect(urgency("2026-05-23", 100_000)).toBe("soon");
    expect(urgency("2026-05-01", 112_000)).toBe("overdue");
    expect(urgency("2026-05-31", 100_000)).toBe("overdue");
  });

  it("lists calculated maintenance among the reminders, and nothing of an archived truck", () => {
    const serviced = { ...truck, nextMaintenance: { dueDate: "2026-04-01", dueOdometerKm: null } };
    const sold = { ...serviced, id: "sold", archived: true };
    const reminders = [
      reminder,
      { ...reminder, id: "done", done: true },
      { ...reminder, id: "gone", vehicleId: "sold" },
    ];
    expect(agenda(reminders, [serviced, sold], "2026-01-01").map((item) => item.id)).toEqual(["t", "r"]);
  });
});

describe("notification times", () => {
  it("are 9:00 on exactly the offsets' days, and skip those that are past", () => {
    vi.stubEnv("TZ", "UTC");
    expect(timesOf([reminder], "2026-05-01")).toEqual(["2026-05-23T09:00:00.000Z", "2026-05-29T09:00:00.000Z"]);
    expect(timesOf([reminder], "2026-05-23T09:00:01Z")).toEqual(["2026-05-29T09:00:00.000Z"]);
  });

  it("keep the nearest sixty", () => {
    vi.stubEnv("TZ", "UTC");
    const many = Array.from({ length: 100 }, (_, at) => ({
      ...reminder,
      offsetsDays: [0],
      dueDate: shiftDay("2026-12-31", -at),
    }));
    const times = timesOf(many, "2026-01-01");
    expect([times.length, times[0]]).toEqual([60, "2026-09-23T09:00:00.000Z"]);
  });
});

describe("consumption", () => {
  const fill = (odometerKm, litres, fullTank = true) => ({
    id: String(odometerKm),
    day: "2026-01-01",
    odometerKm,
    fullTank,
    volumeMl: litres && litres * 1000,
  });

  it("runs from full tank to full tank, with the part fills between", () => {
    const [only, ...rest] = fullTankFills([
      fill(900, 50, false),
      fill(1000, 400),
      fill(null, 100, false),
      fill(2000, 200),
      fill(2300, 90, false),
    ]);
    expect(rest).toEqual([]);
    expect(consumption(only, "km")).toBe(30);
    expect(consumption(only, "mi")).toBeCloseTo(7.84, 2);
  });

  it("gives no figure for a stretch with a fill of unknown volume", () => {
    const fills = fullTankFills([fill(1000, 400), fill(null, null, false), fill(2000, 100), fill(3000, 310)]);
    expect(fills.map((each) => each.odometerKm)).toEqual([3000]);
  });

  it("marks a fill far from the truck's usual, once there is a usual", () => {
    const fills = [300, 310, 450, 295, 305].map((litres, at) => fill((at + 1) * 1000, litres));
    expect(fullTankFills(fills).map((each) => each.unusual)).toEqual([false, true, false, false]);
    expect(fullTankFills(fills.slice(0, 4)).some((each) => each.unusual)).toBe(false);
  });
});

describe("distance", () => {
  const june = { from: "2026-06-01", to: "2026-06-30" };
  const read = (day, odometerKm) => ({ day, odometerKm });

  it("is spread evenly between readings, and unknown without enough of them", () => {
    expect(distanceIn(june, [read("2026-05-21", 0), read("2026-07-10", 5000)])).toBe(3000);
    expect(distanceIn(june, [read("2026-05-31", 0), read("2026-06-27", 2700)])).toBe(3000);
    expect(distanceIn(june, [read("2026-06-20", 0), read("2026-06-30", 1000)])).toBeNull();
    expect(distanceIn(june, [read("2026-05-31", 9000), read("2026-06-30", 1000)])).toBeNull();
    expect(distanceIn(june, [])).toBeNull();
  });

  it("keeps whole miles through storage as km", () => {
    const miles = Array.from({ length: 5000 }, (_, at) => at * 199);
    expect(miles.map((each) => fromKm(toKm(each, "mi"), "mi"))).toEqual(miles);
  });

  it("questions a reading that runs backwards or leaps", () => {
    const known = read("2026-06-10", 100_000);
    expect(odometerDoubt(read("2026-06-12", 101_500), known)).toBeNull();
    expect(odometerDoubt(read("2026-03-01", 80_000), known)).toBeNull();
    expect(odometerDoubt(read("2026-06-12", 1_015_000), known)).toBe("jump");
    expect(odometerDoubt(read("2026-06-12", 99_000), known)).toBe("backwards");
    expect(odometerDoubt(read("2026-03-01", 100_001), known)).toBe("backwards");
  });
});
