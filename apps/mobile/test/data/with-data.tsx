import { notifyManager } from "@tanstack/react-query";
import { act, configure, renderHook, waitFor } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { DataProvider, useLookups } from "@/hooks/api";
import type { Platform } from "@/platform";
import type { EntryDraft } from "@/services/outbox";
import { signOut } from "@/store/session-store";
import { newId } from "../support/test-platform";

configure({ asyncUtilTimeout: 20_000 });
// Queries tell their hooks from a timer, after the `act` that caused the change has ended.
notifyManager.setNotifyFunction((notify) => act(notify));

/** Renders a hook under the data layer, and waits until the platform's user is signed in and has their lookups. */
export async function renderWithData<Result, Props>(
  platform: Platform,
  useHook: (props: Props) => Result,
  {
    initialProps,
    wrap = (children) => children,
  }: { initialProps?: Props; wrap?: (children: ReactNode) => ReactNode } = {},
) {
  const onLookups = jest.fn();
  const Probe = () => onLookups(useLookups().ready);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <DataProvider platform={platform}>
      <Probe />
      {wrap(children)}
    </DataProvider>
  );
  const view = renderHook(useHook, { wrapper, initialProps });
  await waitFor(() => expect(onLookups).toHaveBeenLastCalledWith(true));
  return view;
}

export const signOutAfterEach = () => afterEach(() => act(signOut));

export const fuelDraft = (changes: Partial<EntryDraft> = {}): EntryDraft => ({
  type: "expense",
  amountCents: 30_000,
  refund: false,
  categoryId: newId(),
  accountId: newId(),
  occurredAt: "2026-06-09T19:10:00.000Z",
  orderId: null,
  vehicleId: null,
  driverMemberId: null,
  note: null,
  volumeMl: null,
  odometerKm: null,
  fullTank: false,
  ...changes,
});
