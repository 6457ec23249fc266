import { expect, it } from "vitest";
import { outcome, outcomes } from "./support/refusals";
import { newFleet } from "./support/test-fleet";
import { onBothStores } from "./support/test-server";

onBothStores("leave", (server) => {
  async function staffed() {
    const fleet = await newFleet(server);
    const login = await fleet.join("driver", fleet.driver.id);
    const file = (start, end, type = "sick") =>
      login.leave.create({ type, start: `2026-${start}`, end: `2026-${end}` });
    return { ...fleet, login, file };
  }

  it("counts approved days, clipped to the month", async () => {
    const { admin, driver, file, login, order } = await staffed();
    for (const { id } of [await file("06-03", "06-05"), await file("06-29", "07-02", "personal")])
      await admin.leave.decide({ id, status: "approved" });
    await file("06-10", "06-12");
    await order(null, { day: "2026-06-02" });
    expect((await admin.reports.leave({ month: "2026-06" })).rows).toEqual([
      { driverMemberId: driver.id, sickDays: 3, personalDays: 2 },
    ]);
    expect((await admin.reports.leave({ month: "2026-07" })).rows).toMatchObject([{ sickDays: 0, personalDays: 2 }]);
    const { days } = await login.leave.attendance({ id: driver.id, month: "2026-06" });
    expect(days.map((day) => day.leave?.[0] ?? day.orderCount).join("")).toBe(`01sss${"0".repeat(23)}pp`);
  });

  it("refuses an overlap with pending or approved leave, but not with rejected leave", async () => {
    const { admin, file } = await staffed();
    const first = await file("06-03", "06-05");
    expect(first.days).toBe(3);
    expect(await outcome(file("06-05", "06-06"))).toBe("409 leave_overlaps");
    expect(await outcome(file("06-09", "06-08"))).toBe("400 end_before_start");
    await admin.leave.decide({ id: first.id, status: "rejected" });
    expect(await outcome(file("06-05", "06-06"))).toBe("ok");
  });

  it("gives one winner to overlapping requests, and to opposite decisions, sent together", async () => {
    const { admin, file } = await staffed();
    expect(await outcomes(file("06-03", "06-05"), file("06-04", "06-08"))).toEqual(["409 leave_overlaps", "ok"]);
    const [{ id }] = (await admin.leave.list()).items;
    expect(await outcomes(...["approved", "rejected"].map((status) => admin.leave.decide({ id, status })))).toEqual([
      "409 leave_decided",
      "ok",
    ]);
  });

  it("lets a bookkeeper file for a driver, and a driver withdraw only what is pending", async () => {
    const fleet = await staffed();
    const bookkeeper = await fleet.join("bookkeeper");
    const request = { type: "personal", start: "2026-06-01", end: "2026-06-01" } as const;
    const { id } = await bookkeeper.leave.create({ ...request, driverMemberId: fleet.driver.id });
    expect(await outcome(fleet.login.leave.create({ ...request, driverMemberId: bookkeeper.member.id }))).toBe(
      "403 forbidden",
    );
    await fleet.admin.leave.decide({ id, status: "approved" });
    expect(await outcome(fleet.login.leave.remove({ id }))).toBe("409 leave_decided");
    await fleet.login.leave.remove({ id: (await fleet.file("07-01", "07-01")).id });
    expect((await bookkeeper.leave.list()).items).toMatchObject([{ id }]);
  });
});
