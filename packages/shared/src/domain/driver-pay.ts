import type { AccountKind } from "../contract/accounts";
import type { PayTerms } from "../contract/settlements";
import { sumOf } from "./money";

/** 100%, in the hundredths of a percent that `payRate` holds. */
export const WHOLE_FREIGHT_RATE = 10_000;

/** A percentage is taken once, of the trips' freight together, and half a cent rounds up. */
export function driverPayCents(
  { payBasis, payRate }: PayTerms,
  trips: readonly { freightCents: number | null }[],
): number {
  if (payBasis === "fixed") return payRate;
  if (payBasis === "trip") return payRate * trips.length;
  const freight = BigInt(sumOf(trips, (trip) => trip.freightCents ?? 0));
  return Number((freight * BigInt(payRate) + BigInt(WHOLE_FREIGHT_RATE / 2)) / BigInt(WHOLE_FREIGHT_RATE));
}

/** The accounts that hold a driver's cash: their petty-cash accounts or, with none, their other authorized ones. */
export function cashAccountsOf<Held extends { kind: AccountKind; authorizedDriverId: string | null }>(
  driverMemberId: string,
  accounts: readonly Held[],
): Held[] {
  const authorized = accounts.filter((account) => account.authorizedDriverId === driverMemberId);
  const petty = authorized.filter((account) => account.kind === "petty_cash");
  return petty.length > 0 ? petty : authorized;
}
