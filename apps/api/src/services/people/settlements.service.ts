import {
  cashAccountsOf,
  defaultNames,
  driverPayCents,
  MAX_AMOUNT_CENTS,
  MAX_SETTLED_ORDERS,
  routeLabel,
  sumOf,
  WHOLE_FREIGHT_RATE,
  type DayRange,
  type DriverCash,
  type ParsedOf,
  type Routes,
  type Trip,
} from "@waytally/shared";
import { pdfOf } from "../../adapters/pdf";
import type { OrderRow } from "../../repositories/rows";
import type { FleetRepos } from "../../repositories/store";
import { Refusal } from "../../utils/refusal";
import type { Services, WriteContext } from "../core/context";
import { recordChange } from "../core/history";
import { asStored, pageOfTable } from "../core/paging";
import { demandLinked, existing, newRecord, save } from "../core/records";
import { newCategory, saveCategory } from "../ledger/categories.service";
import { entryService } from "../ledger/entries.service";
import { transferService } from "../ledger/transfers.service";
import { oldestOrdersFirst } from "../orders/order-filters";
import { accountFlows } from "../statements/account-flows";
import { settlementPaper } from "../statements/papers";

type Asked = ParsedOf<Routes["settlements"]["create"]>;

const latestFirst = { by: ["to", "createdAt", "id"], descending: true } as const;

export function tripOf({ id, orderNo, day, stops, vehicleId, status, freightCents }: OrderRow): Trip {
  return { id, orderNo, day, route: routeLabel(stops), vehicleId, status, freightCents };
}

async function driverCash(
  repos: FleetRepos,
  memberId: string,
  { from, to }: DayRange,
): Promise<{ cash: DriverCash; accountIds: string[] }> {
  const accounts = cashAccountsOf(memberId, await repos.accounts.find({ authorizedDriverId: memberId }));
  const accountIds = accounts.map((account) => account.id);
  const [since, period] = await Promise.all([
    accountFlows(repos, accountIds, { day: { from } }),
    accountFlows(repos, accountIds, { day: { from, to } }),
  ]);
  const openingCents = sumOf(accounts, (account) => account.balanceCents) - since.netCents;
  const moved = { advancedCents: period.inCents, returnedCents: period.outCents };
  const booked = { collectedCents: period.incomeCents, spentCents: period.expenseCents };
  return { accountIds, cash: { openingCents, ...moved, ...booked, heldCents: openingCents + period.netCents } };
}

async function unpaidTrips(
  { repos }: WriteContext,
  { orderIds, driverMemberId, payBasis, payRate, from, to }: Asked,
): Promise<Trip[]> {
  const orders = await repos.orders.find({ id: { in: orderIds }, driverMemberId }, { sort: oldestOrdersFirst });
  if (orders.length < new Set(orderIds).size) throw new Refusal("not_found", "orderIds");
  if (orders.some((order) => order.settlementId)) throw new Refusal("order_already_settled", "orderIds");
  if (orders.some((order) => order.cancelled)) throw new Refusal("order_cancelled", "orderIds");
  const overlapping = { driverMemberId, payBasis, payCents: { not: 0 }, from: { to }, to: { from } };
  if (payBasis === "fixed" && payRate > 0 && (await repos.settlements.has(overlapping))) {
    throw new Refusal("period_already_settled", "from");
  }
  return orders.map(tripOf);
}

async function wagesCategoryId(ctx: WriteContext, { language = "en" }: Asked): Promise<string> {
  const any = [{ icon: "wages" }, { name: { in: Object.values(defaultNames.wages) } }] as const;
  const [known] = await ctx.repos.categories.ids({ type: "expense", hidden: false, any });
  const wages = newCategory(ctx, { name: defaultNames.wages[language], type: "expense", icon: "wages" });
  return known ?? (await saveCategory(ctx, null, wages)).id;
}

async function bookPay(ctx: WriteContext, asked: Asked, amountCents: number): Promise<string | null> {
  const { payAccountId: accountId, driverMemberId, vehicleId, occurredAt } = asked;
  if (amountCents === 0) return null;
  if (!accountId) throw new Refusal("account_missing", "payAccountId");
  const categoryId = asked.categoryId ?? (await wagesCategoryId(ctx, asked));
  const pay = { amountCents, accountId, categoryId, driverMemberId, vehicleId, occurredAt };
  return (await entryService.create(ctx, { type: "expense", ...pay })).id;
}

async function bookReturn(
  ctx: WriteContext,
  { returnCents, driverAccountId, returnAccountId, occurredAt }: Asked,
): Promise<string | null> {
  if (returnCents === 0) return null;
  if (!driverAccountId) throw new Refusal("account_missing", "driverAccountId");
  if (!returnAccountId) throw new Refusal("account_missing", "returnAccountId");
  const [fromAccountId, toAccountId] =
    returnCents > 0 ? [driverAccountId, returnAccountId] : [returnAccountId, driverAccountId];
  return (
    await transferService.create(ctx, { fromAccountId, toAccountId, amountCents: Math.abs(returnCents), occurredAt })
  ).id;
}

export const settlementService: Services<Routes["settlements"]> = {
  list: ({ repos }, { driverMemberId, ...page }) =>
    pageOfTable(repos.settlements, { where: { driverMemberId }, sort: latestFirst, page }, asStored),

  get: ({ repos }, { id }) => existing(repos.settlements, id),

  preview: async ({ repos }, { id: driverMemberId, ...day }) => {
    const unpaid = { driverMemberId, day, cancelled: false, settlementId: null };
    const [, cash, orders, [lastTerms = null]] = await Promise.all([
      existing(repos.members, driverMemberId),
      driverCash(repos, driverMemberId, day),
      repos.orders.find(unpaid, { sort: oldestOrdersFirst, limit: MAX_SETTLED_ORDERS }),
      repos.settlements.find({ driverMemberId }, { sort: latestFirst, limit: 1 }),
    ]);
    return { ...cash, trips: orders.map(tripOf), lastTerms };
  },

  async create(ctx, asked) {
    const { driverMemberId, from, to, payBasis, payRate, returnCents } = asked;
    await existing(ctx.repos.members, driverMemberId, "driverMemberId");
    for (const account of ["payAccountId", "driverAccountId", "returnAccountId"] as const)
      await demandLinked(ctx.repos.accounts, account, asked);
    const trips = await unpaidTrips(ctx, asked);
    const payCents = driverPayCents(asked, trips);
    if (payCents > MAX_AMOUNT_CENTS || (payBasis === "percent" && payRate > WHOLE_FREIGHT_RATE)) {
      throw new Refusal("pay_too_big", "payRate");
    }
    if (trips.length === 0 && payCents === 0 && returnCents === 0) throw new Refusal("nothing_to_settle");
    const { cash, accountIds } = await driverCash(ctx.repos, driverMemberId, asked);
    const keptCents = accountIds.includes(asked.payAccountId ?? "") ? payCents : 0;
    const after = await save(ctx.repos.settlements, {
      ...newRecord(ctx, asked.id),
      ...{ driverMemberId, from, to, payBasis, payRate, trips, cash, payCents, keptCents, returnCents },
      payEntryId: await bookPay(ctx, asked, payCents),
      returnTransferId: await bookReturn(ctx, asked),
    });
    await ctx.repos.orders.update({ id: { in: asked.orderIds } }, { settlementId: after.id });
    await recordChange(ctx, "settlement", { before: null, after });
    return after;
  },

  async remove(ctx, { id }) {
    const before = await existing(ctx.repos.settlements, id);
    await ctx.repos.settlements.remove({ id });
    await ctx.repos.orders.update({ id: { in: before.trips.map((trip) => trip.id) } }, { settlementId: null });
    if (before.payEntryId) await entryService.remove(ctx, { id: before.payEntryId });
    if (before.returnTransferId) await transferService.remove(ctx, { id: before.returnTransferId });
    await recordChange(ctx, "settlement", { before, after: null });
  },

  async pdf({ repos, fleet }, { id, language }) {
    const settlement = await existing(repos.settlements, id);
    const { displayName } = await existing(repos.members, settlement.driverMemberId);
    const paper = settlementPaper({ fleet, language, period: settlement }, displayName, settlement);
    return pdfOf(paper, `settlement-${settlement.from}-${settlement.to}.pdf`);
  },
};
