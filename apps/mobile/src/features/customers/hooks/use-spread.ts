import { spreadPayment, type PayableOrder } from "@waytally/shared";
import { useCallback, useEffect, useMemo, useRef } from "react";
import { useWatch } from "react-hook-form";
import { toShares, type PaymentForm, type Shares } from "../payment-values";

const differing = (a: Shares, b: Shares): string[] =>
  Object.keys({ ...a, ...b }).filter((id) => (a[id] ?? 0) !== (b[id] ?? 0));

/** Keeps the shares spread oldest first as the amount is typed, unless the user has set them otherwise. */
export function useSpread(
  { control, getValues, setValue }: PaymentForm,
  orders: readonly PayableOrder[],
): { shares: Shares; byHand: boolean; respread: () => void } {
  const [amountCents, shares] = useWatch({ control, name: ["amountCents", "shares"] });
  const oldestFirst = useMemo(() => toShares(spreadPayment(amountCents ?? 0, orders)), [amountCents, orders]);
  const respread = useCallback(() => {
    for (const id of differing(getValues("shares"), oldestFirst))
      setValue(`shares.${id}`, oldestFirst[id] ?? null, { shouldDirty: true });
  }, [getValues, setValue, oldestFirst]);

  const before = useRef({ amountCents, oldestFirst });
  useEffect(() => {
    // A saved payment is not spread anew just because the customer has other open orders by now.
    const follows = amountCents !== before.current.amountCents || getValues("version") === undefined;
    if (follows && differing(getValues("shares"), before.current.oldestFirst).length === 0) respread();
    before.current = { amountCents, oldestFirst };
  }, [amountCents, getValues, oldestFirst, respread]);

  return { shares, byHand: differing(shares, oldestFirst).length > 0, respread };
}
