import { once } from "node:events";
import type { AddressInfo } from "node:net";
import {
  dayIn,
  daysBetween,
  monthOf,
  monthRange,
  shiftDay,
  shiftDayByMonths,
  shiftMonth,
  type OrderStatus,
} from "@waytally/shared";
import { createApp } from "../../src/app";
import type { Dependencies } from "../../src/services/ports";
import { foundCompany, SAMPLE_ZONE } from "./company";
import { bookInstalments, collectPayments, endMonth, planAhead, visitWorkshop } from "./office-work";
import { at, haul } from "./trips";

const DAYS_BETWEEN_TRIPS = [4, 4, 5, 12];
const TODAYS_STATUSES: OrderStatus[] = ["in_transit", "loading", "in_transit", "accepted"];

/** Lives through six months of a small fleet, day by day, through the real routes under a clock of its own. */
export async function loadSampleFleet(deps: Dependencies): Promise<void> {
  const realNow = deps.clock().toISOString();
  const today = dayIn(realNow, SAMPLE_ZONE);
  const firstDay = shiftDayByMonths(today, -6);
  let now = at(shiftDay(firstDay, -1), "12:00");
  const server = createApp({ ...deps, inviteOnly: false, clock: () => new Date(now) }).listen(0, "127.0.0.1");
  await once(server, "listening");
  const company = await foundCompany(`http://127.0.0.1:${(server.address() as AddressInfo).port}`, firstDay);

  for (let day = firstDay; day < today; day = shiftDay(day, 1)) {
    now = at(day, "19:00");
    const daysAgo = daysBetween(day, today);
    for (const [place, truck] of company.trucks.entries()) {
      const departs = (daysAgo + place) % (DAYS_BETWEEN_TRIPS[place] ?? 1) === 2;
      if (departs) await haul(company, { truck, day, seed: `${daysAgo} ${place}`, reaches: "completed", now });
      if (daysAgo % 100 === 30 + place * 21) await visitWorkshop(company, truck, day, "maintenance");
      if (place === 3 && daysAgo % 70 === 3) await visitWorkshop(company, truck, day, "repair");
    }
    if (daysAgo % 7 === 1) await collectPayments(company, day);
    if (daysAgo % 7 === 1) await bookInstalments(company, day);
    if (day === monthRange(monthOf(day)).to) await endMonth(company, day);
    const booksAreDue = day.endsWith("-15") && monthOf(day) > monthOf(firstDay) && monthOf(day) < monthOf(today);
    if (booksAreDue) await company.owner.closedMonths.close({ month: shiftMonth(monthOf(day), -1) });
  }

  now = realNow;
  for (const [place, truck] of [...company.trucks.entries()].reverse()) {
    await haul(company, {
      truck,
      day: today,
      seed: `today ${place}`,
      reaches: TODAYS_STATUSES[place] ?? "accepted",
      now,
    });
  }
  await planAhead(company, today);
  server.close();
}
