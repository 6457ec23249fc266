import {
  flowOf,
  flowsByPeriod,
  groupBy,
  leaveDaysIn,
  monthRange,
  sumOf,
  type LeaveType,
  type Routes,
} from "@waytally/shared";
import type { Services } from "../core/context";
import { oldestFirst } from "../core/paging";
import { leaveTouching } from "../people/leave.service";
import { flowParts } from "./flow-parts";
import { overview } from "./overview.service";
import { receivables } from "./receivables.service";
import { vehicleCosts } from "./vehicle-costs.service";
import { vehicleEconomy } from "./vehicle-economy.service";

export const reportService: Services<Routes["reports"]> = {
  overview,
  receivables,
  vehicleCosts,
  vehicleEconomy,

  async periods({ repos }, { by, from, to }) {
    const parts = await flowParts(repos, { from, to }, by);
    return { rows: flowsByPeriod(parts.map((part) => ({ ...part, period: part[by] }))), totals: flowOf(parts) };
  },

  async leave({ repos }, { month }) {
    const range = monthRange(month);
    const approved = await repos.leave.find({ status: "approved", ...leaveTouching(range) });
    const leaveOf = groupBy(approved, (request) => request.driverMemberId);
    const listed = { any: [{ role: "driver", active: true }, { id: { in: [...leaveOf.keys()] } }] } as const;
    const days = (memberId: string, type: LeaveType): number =>
      sumOf(leaveOf.get(memberId) ?? [], (request) => (request.type === type ? leaveDaysIn(request, range) : 0));
    const drivers = await repos.members.find(listed, { sort: oldestFirst });
    return {
      rows: drivers.map(({ id }) => ({
        driverMemberId: id,
        personalDays: days(id, "personal"),
        sickDays: days(id, "sick"),
      })),
    };
  },
};
