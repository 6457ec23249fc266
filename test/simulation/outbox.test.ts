import { cashEffectCents, sumOf, type Entry } from "@waytally/shared";
import { expect, test } from "vitest";
import { newFleet } from "../../apps/api/test/support/test-fleet";
import { suiteServer } from "../../apps/api/test/support/test-server";
import { draftOf } from "../../apps/mobile/src/services/outbox";
import { dice } from "./dice";
import { CLOSED_MONTH, Driver } from "./driver";
import { Phone } from "./phone";

const entryCount = Number(process.env.SIMULATION_ENTRIES ?? 400);
const seed = Number(process.env.SIMULATION_SEED ?? 1);
const server = suiteServer();

test(
  `of ${entryCount} entries on a bad road, none is lost or doubled (seed ${seed})`,
  { timeout: 120_000 + entryCount * 200 },
  async ({ annotate }) => {
    const fleet = await newFleet(server);
    const float = await fleet.float();
    const { token, member } = await fleet.join("driver", fleet.driver.id);
    await fleet.admin.closedMonths.close({ month: CLOSED_MONTH });
    const chance = dice(seed);
    const phone = new Phone(
      { server: server.url, token: token!, owner: { userId: member.userId!, fleetId: fleet.id } },
      chance,
    );
    const driver = new Driver(phone, fleet, float.id, chance);
    phone.meanwhile = () => driver.reconsider();

    while (driver.did.booked < entryCount) {
      await phone.tick();
      await driver.act();
    }
    await phone.tick();
    phone.calm = true;
    for (let left = phone.disk.size + 1; left >= 0; left--) {
      await phone.tick();
      await driver.attend();
    }

    const booked: Entry[] = [];
    for (let cursor: string | null | undefined; cursor !== null;) {
      const page = await fleet.admin.entries.list({ limit: 200, cursor });
      booked.push(...page.items);
      cursor = page.nextCursor;
    }
    const noted = [...driver.notebook.values()];
    expect([...phone.disk.values()]).toEqual([]);
    expect(Object.fromEntries(booked.map((entry) => [entry.id, [draftOf(entry), entry.photoPaths.length]]))).toEqual(
      Object.fromEntries(noted.map((entry) => [entry.id, [entry.draft, entry.photoIds.length]])),
    );
    expect(await fleet.balanceOf(float)).toBe(sumOf(noted, ({ draft }) => cashEffectCents(draft)));
    for (const { id, status } of driver.orders) expect((await fleet.admin.orders.get({ id })).status).toBe(status);

    // A run that met no trouble would prove nothing.
    expect(Object.keys(phone.met)).toHaveLength(10);
    expect(Object.values(driver.did)).not.toContain(0);
    await annotate(JSON.stringify({ ...driver.did, ...phone.met }));
  },
);
