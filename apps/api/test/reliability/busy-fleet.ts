import { setTimeout as pause } from "node:timers/promises";
import { sumOf } from "@waytally/shared";
import sharp from "sharp";
import { expect, onTestFinished } from "vitest";
import { apiClient, ApiFailure } from "../../dev/api-client";
import { eventually } from "../support/listener";
import { allPages } from "../support/pages";
import { photoIdOf, picture } from "../support/pictures";
import { newFleet, noonOf } from "../support/test-fleet";
import { discrepanciesIn } from "./discrepancies";

const WRITERS = 6;
const DAY = "2020-03-10";
const occurredAt = noonOf(DAY);

/**
 * A fleet in which six devices keep booking. Each round is an advance, an expense with a photo, and a payment spread
 * over two orders. Like the app's outbox, a device repeats a request until it is acknowledged.
 */
export async function busyFleet(...servers: { url: string; databaseUrl: string }[]) {
  const fleet = await newFleet(servers[0]);
  const { admin, cash } = fleet;
  const [float, receipt, ...orders] = await Promise.all([
    fleet.float(),
    picture(),
    fleet.order(900_000_000),
    fleet.order(900_000_000),
  ]);
  const rounds: { cents: number; expenseId: string }[] = [];
  const acknowledged: string[] = [];
  /** What the devices were told in place of an acknowledgement. */
  const setbacks: string[] = [];
  let state: "booking" | "finishing" | "abandoned" = "booking";
  onTestFinished(() => void (state = "abandoned"));

  async function deliver(request: (id: string) => Promise<unknown>, id: string = crypto.randomUUID()) {
    while (state !== "abandoned") {
      try {
        await request(id);
        acknowledged.push(id);
        break;
      } catch (error) {
        setbacks.push(error instanceof ApiFailure ? error.code : "no reply");
        if (error instanceof ApiFailure && error.status < 500) break;
        await pause(25);
      }
    }
    return id;
  }

  async function keepBooking(_: unknown, writer: number) {
    const { transfers, entries, photos } = apiClient(servers[writer % servers.length].url, admin.token);
    for (let cents = 100 + writer; state === "booking"; cents += WRITERS) {
      const allocations = orders.map(({ id }) => ({ orderId: id, amountCents: cents }));
      const payment = { type: "income", categoryId: fleet.category.freight, allocations, occurredAt } as const;
      await deliver((id) =>
        transfers.create({ id, fromAccountId: cash.id, toAccountId: float.id, amountCents: 3 * cents, occurredAt }),
      );
      const expenseId = await deliver((id) =>
        entries.create(fleet.entry(cents, { id, accountId: float.id, orderId: orders[0].id, occurredAt })),
      );
      await deliver((id) => photos.addToEntry({ id }, [receipt]), expenseId);
      await deliver((id) => entries.create(fleet.entry(2 * cents, { id, ...payment })));
      rounds.push({ cents, expenseId });
    }
  }

  const writers = Promise.all(Array.from({ length: WRITERS }, keepBooking));
  const grows = (list: unknown[]) => {
    const goal = list.length + WRITERS;
    return eventually(() => expect(list.length).toBeGreaterThanOrEqual(goal));
  };

  return {
    fleet,
    untilMoreIsBooked: () => grows(rounds),
    untilMoreHasFailed: () => grows(setbacks),

    /** Lets the devices finish, compares the books with what they were told, and gives the kinds of setback they met. */
    async finishAndCheck() {
      state = "finishing";
      await writers;
      const total = sumOf(rounds, ({ cents }) => cents);
      const lines = (await allPages((cursor) => admin.ledger.list({ cursor }))).flatMap(({ items }) => items);
      expect(lines.map(({ id }) => id).sort()).toEqual([...new Set(acknowledged)].sort());
      expect(await Promise.all([cash, float].map(fleet.balanceOf))).toEqual([-total, 2 * total]);
      expect(await Promise.all(orders.map(({ id }) => admin.orders.get({ id })))).toMatchObject([
        { figures: { receivedCents: total, expenseCents: total } },
        { figures: { receivedCents: total, expenseCents: 0 } },
      ]);
      const range = { from: DAY, to: DAY };
      expect((await admin.reports.periods({ by: "day", ...range })).totals).toMatchObject({
        incomeCents: 2 * total,
        expenseCents: total,
      });
      expect((await admin.reports.vehicleCosts({ from: "2020-01-01", to: "2020-12-31" })).totals.fuelCents).toBe(total);
      const history = await allPages((cursor) => admin.history.list({ cursor, kind: "entry" }));
      expect(history.flatMap(({ items }) => items)).toHaveLength(3 * rounds.length);
      for (const { expenseId: id } of rounds) {
        const entry = await admin.entries.get({ id });
        expect(entry.photoPaths).toHaveLength(1);
        expect(
          await sharp(await admin.photos.ofEntry({ id, photoId: photoIdOf(entry) }))
            .raw()
            .toBuffer(),
        ).toHaveLength(40 * 30 * 3);
      }
      expect(await discrepanciesIn(servers[0].databaseUrl)).toEqual([]);
      return [...new Set(setbacks)];
    },
  };
}
