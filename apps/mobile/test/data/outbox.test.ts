import { ApiError } from "@/services/api";
import { startOutbox, sweepPhotos, type OutboxItem } from "@/services/outbox";
import { testPlatform } from "../support/test-platform";
import format1 from "./outbox-format-1.json";
import { fuelDraft } from "./with-data";

const DAY_MS = 86_400_000;
const entry = (id: string, photoIds: string[] = []) => ({ id, draft: fuelDraft(), orderNo: null, photoIds });

async function open(stored: object = {}, failure: ApiError | null = null) {
  const { outboxStorage: storage, photos } = testPlatform().platform;
  for (const [key, value] of Object.entries(stored)) await storage.write(key, JSON.stringify(value));
  const world = { failure, now: 1000, sent: [] as object[], waits: [] as number[], items: [] as readonly OutboxItem[] };
  const outbox = startOutbox({
    owner: { userId: "ana", fleetId: "fleet" },
    storage,
    photos,
    clock: { now: () => world.now, random: () => 0, after: (ms) => world.waits.push(ms) && (() => undefined) },
    async call({ method, path }, input) {
      if (world.failure) throw world.failure;
      world.sent.push({ line: `${method} ${path}`, ...input });
      return input;
    },
    onItems: (items) => (world.items = items),
    onDelivered: () => undefined,
    onHeldUp: () => undefined,
  });
  await outbox.send();
  return { outbox, world, storage, photos };
}

test("what the first release stored is sent, figures before photos, past the item that needs attention", async () => {
  const { world } = await open(format1);
  expect(world.sent).toEqual([
    { line: "POST /entries", id: "e1", ...format1["ana/fleet/e1"].item.draft },
    { line: "POST /orders/:id/status", id: "o1", from: "in_transit", to: "completed", at: "2026-06-09T19:11:00.000Z" },
    { line: "POST /orders/:id/photos", id: "o1" },
    { line: "POST /entries/:id/photos", id: "e1" },
  ]);
  expect(world.items).toEqual([format1["ana/fleet/s2"].item]);
});

test("what a later release stored is left as it is", async () => {
  const later = { format: 99, item: { id: "x" } };
  const { world, storage } = await open({ "ana/fleet/x": later });
  expect([world.sent, await storage.readAll("")]).toEqual([[], [JSON.stringify(later)]]);
});

test.each([0, 401, 408, 429, 500, 503])(
  "status %d keeps the item waiting, for twice as long each time up to a minute",
  async (status) => {
    const { outbox, world } = await open({}, new ApiError(status, status ? "internal" : "timeout"));
    await outbox.addEntry(entry("a"));
    while (world.waits.length < 8) await outbox.send();
    expect(world.waits.slice(0, 8)).toEqual([1, 2, 4, 8, 16, 32, 60, 60].map((seconds) => seconds * 1000));
    expect(world.items).toMatchObject([{ id: "a", refusal: null }]);
  },
);

test("items keep their order when the clock is set back", async () => {
  const { outbox, world } = await open({}, new ApiError(0, "offline"));
  await outbox.addEntry(entry("z"));
  world.now = 1;
  await outbox.addEntry(entry("a"));
  world.failure = null;
  await outbox.send();
  expect(world.sent).toMatchObject([{ id: "z" }, { id: "a" }]);
});

test("a device that cannot store an entry says so, and sends nothing", async () => {
  const { outbox, world, storage } = await open();
  storage.write = () => Promise.reject(new Error("QuotaExceededError"));
  await expect(outbox.addEntry(entry("a"))).rejects.toMatchObject({ code: "storage_failed" });
  await outbox.send();
  expect([world.items, world.sent]).toEqual([[], []]);
});

test("a refused entry keeps its photos until the user discards it", async () => {
  const { outbox, world, photos } = await open({}, new ApiError(409, "month_closed"));
  await outbox.addEntry(entry("a", ["receipt"]));
  await outbox.send();
  expect(world.items).toMatchObject([{ refusal: { code: "month_closed" }, photoIds: ["receipt"] }]);
  expect(photos.remove).not.toHaveBeenCalled();

  await outbox.discard("a");
  expect([world.items, photos.remove.mock.calls]).toEqual([[], [["receipt"]]]);
});

test("the sweep removes only old photos that nobody's outbox holds", async () => {
  const { storage } = await open({ "ben/fleet/x": { format: 99, pictures: ["1-bens"] } });
  const files = { list: async () => ["1-bens", "2-abandoned", `${29 * DAY_MS}-in-a-form`], remove: jest.fn() };
  await sweepPhotos(storage, files, 30 * DAY_MS);
  expect(files.remove.mock.calls).toEqual([["2-abandoned"]]);
});
