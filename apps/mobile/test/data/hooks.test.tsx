import { NavigationContext } from "@react-navigation/native";
import { act, waitFor } from "@testing-library/react-native";
import { routes } from "@waytally/shared";
import { useAccounts, useApiList, useApiMutation, useApiPages, useApiQuery, useLookups } from "@/hooks/api";
import { refreshSoon, refreshTopics } from "@/services/cache";
import { outbox, useOutbox } from "@/store/outbox-store";
import { meAs, newId, testPlatform } from "../support/test-platform";
import { fuelDraft, renderWithData, signOutAfterEach } from "./with-data";

signOutAfterEach();

const never = () => new Promise(() => undefined);
const endlessPages = ({ query }) => {
  const page = Number(query.cursor ?? 0);
  return { items: [{ id: `row ${page}` }, { id: `row ${page + 1}` }], nextCursor: String(page + 1) };
};

test("a long list shows each row once, and a write fetches only its first pages again", async () => {
  const { platform, requests } = testPlatform(meAs("admin"), { "GET /ledger": endlessPages });
  const { result } = await renderWithData(platform, () => useApiPages(routes.ledger.list, {}));
  for (let pages = 1; pages < 12; pages++) {
    await waitFor(() => expect(result.current.items).toHaveLength(pages + 1));
    await act(async () => result.current.loadMore());
  }

  requests.length = 0;
  await act(() => refreshTopics(["books"]));
  expect(requests.filter(({ line }) => line === "GET /ledger")).toHaveLength(5);
});

test("a covered screen fetches nothing until it is shown again", async () => {
  let title = "Insurance";
  const { platform, requests } = testPlatform(meAs("admin"), {
    "GET /reminders": () => ({ items: [{ title }], nextCursor: null }),
  });
  const listeners = new Set<() => void>();
  const navigation = {
    isFocused: jest.fn(() => true),
    addListener: (_: string, listener: () => void) => listeners.add(listener) && (() => listeners.delete(listener)),
  };
  const show = (focused: boolean) =>
    act(async () => {
      navigation.isFocused.mockReturnValue(focused);
      for (const listener of listeners) listener();
    });
  const { result } = await renderWithData(platform, () => useApiList(routes.reminders.list, {}).data, {
    wrap: (children) => <NavigationContext value={navigation as never}>{children}</NavigationContext>,
  });

  await show(false);
  title = "Inspection";
  await act(() => refreshTopics(routes.reminders.update.topics));
  expect(requests.filter(({ line }) => line === "GET /reminders")).toHaveLength(1);

  await show(true);
  await waitFor(() => expect(result.current).toEqual([{ title: "Inspection" }]));
});

test("an announcement is fetched once, and not at all if this device has refreshed its topic since", async () => {
  const { platform, requests } = testPlatform(meAs("admin"));
  await renderWithData(platform, useLookups);

  requests.length = 0;
  refreshSoon(["books", "categories"]);
  refreshSoon(["categories"]);
  await act(() => refreshTopics(["books"]));
  await waitFor(() => expect(requests.map(({ line }) => line)).toContain("GET /categories"));
  expect(requests.map(({ line }) => line).sort()).toEqual(["GET /accounts", "GET /categories", "GET /orders"]);
});

test("a vehicle that its deletion only archives is fetched again on the server's word", async () => {
  const truck = { id: newId(), archived: false };
  const { platform } = testPlatform(meAs("admin"), { [`GET /vehicles/${truck.id}`]: () => ({ ...truck }) });
  const { result } = await renderWithData(platform, () => useApiQuery(routes.vehicles.get, { id: truck.id }).data);
  await waitFor(() => expect(result.current?.archived).toBe(false));

  truck.archived = true;
  refreshSoon(routes.vehicles.remove.topics);
  await act(() => refreshTopics(routes.vehicles.remove.topics, truck.id));
  await waitFor(() => expect(result.current.archived).toBe(true));
});

test("a new balance leaves the lookups, which every row reads, as they were", async () => {
  const cash = { id: newId(), name: "Cash", balanceCents: 100_00 };
  const { platform } = testPlatform(meAs("admin"), {
    "GET /accounts": () => ({ items: [{ ...cash }], nextCursor: null }),
  });
  const { result } = await renderWithData(platform, () => ({ lookups: useLookups(), accounts: useAccounts() }));
  const { lookups } = result.current;

  cash.balanceCents = 70_00;
  await act(() => refreshTopics(["books"]));
  await waitFor(() => expect(result.current.accounts[0].balanceCents).toBe(70_00));
  expect(result.current.lookups).toBe(lookups);

  cash.name = "Till";
  await act(() => refreshTopics(["books"]));
  await waitFor(() => expect(result.current.lookups.accountById.get(cash.id).name).toBe("Till"));
});

test("a change that is announced while a read is on its way is fetched after it", async () => {
  const replies: ((page: object) => void)[] = [];
  const { platform } = testPlatform(meAs("admin"), {
    "GET /reminders": () => new Promise((resolve) => replies.push(resolve)),
  });
  const { result } = await renderWithData(platform, () => useApiList(routes.reminders.list, {}).data);

  void refreshTopics(["vehicles"]);
  void refreshTopics(["vehicles"]);
  replies[0]({ items: ["before"], nextCursor: null });
  await waitFor(() => expect(replies).toHaveLength(2));
  replies[1]({ items: ["after"], nextCursor: null });

  await waitFor(() => expect(result.current).toEqual(["after"]));
  expect(replies).toHaveLength(2);
});

test("the last result stays while a filter changes, but one record never stands in for another", async () => {
  const { platform } = testPlatform(meAs("admin"), {
    "GET /orders/a": { orderNo: "A" },
    "GET /orders/b": never,
    "GET /entries": ({ query }) => (query.q === "a" ? { items: ["A"], nextCursor: null } : never()),
  });
  const { result, rerender } = await renderWithData(
    platform,
    (key: string) => [
      useApiQuery(routes.orders.get, { id: key }).data,
      useApiList(routes.entries.list, { q: key }).data,
    ],
    { initialProps: "a" },
  );
  await waitFor(() => expect(result.current).toEqual([{ orderNo: "A" }, ["A"]]));
  rerender("b");
  expect(result.current).toEqual([undefined, ["A"]]);
});

test("a driver's app does not ask for what a driver may not read", async () => {
  const { platform, requests } = testPlatform(meAs("driver"));
  await renderWithData(platform, () => useApiPages(routes.history.list, {}));
  expect(requests.map(({ line }) => line)).not.toContain("GET /history");
});

test("offline, a write fails at once", async () => {
  const { platform, setConnected } = testPlatform(meAs("admin"));
  const { result } = await renderWithData(platform, () => useApiMutation(routes.accounts.create));
  await act(async () => {
    setConnected(false);
    await expect(result.current.mutateAsync({ name: "Bank", kind: "bank" })).rejects.toMatchObject({ code: "offline" });
  });
});

test("a sent entry stays in the lists that it belongs to, though the signal fails right after", async () => {
  const { platform, setConnected } = testPlatform(meAs("driver"), {
    "POST /entries": ({ body }) => {
      setConnected(false);
      return { ...body, day: "2026-06-09" };
    },
  });
  const { result } = await renderWithData(platform, () => ({
    expenses: useApiPages(routes.ledger.list, { type: "expense" }).items,
    income: useApiPages(routes.ledger.list, { type: "income" }).items,
    may: useApiPages(routes.ledger.list, { to: "2026-05-31" }).items,
  }));
  const id = newId();
  await act(() => outbox().addEntry({ id, draft: fuelDraft(), orderNo: null, photoIds: [] }));

  await waitFor(() => expect(result.current).toMatchObject({ expenses: [{ id }], income: [], may: [] }));
  expect(useOutbox.getState().items).toEqual([]);
});
