import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { LedgerRow } from "@/features/ledger";
import { openApp, renderPart } from "../support/render";
import { bank, cash, entry, lookups, pageOf } from "./books";

const transfer = { ...entry(500_00), type: "transfer" as const, fromAccountId: bank.id, toAccountId: cash.id };

it("shows an order its share of a joint payment", async () => {
  const allocations = [
    { orderId: "w1", orderNo: "W1", amountCents: 5000_00 },
    { orderId: "w2", orderNo: "W2", amountCents: 4000_00 },
  ];
  await renderPart(<LedgerRow line={entry(9000_00, { type: "income", allocations })} orderId="w2" />, {
    answers: lookups,
  });
  expect(await screen.findByText("+4,000.00")).toBeOnTheScreen();
  expect(screen.getByText("of 9,000.00")).toBeOnTheScreen();
});

it("signs a transfer on a statement, over the running balance", async () => {
  await renderPart(<LedgerRow line={transfer} changeCents={-500_00} balanceCents={-20_00} />, { answers: lookups });
  expect(await screen.findByText("14:10 · Bank → Cash")).toBeOnTheScreen();
  expect(screen.getByRole("button")).toHaveTextContent(/−500\.00−20\.00$/);
});

it("starts a selection on a long press, and leaves transfers and closed months out of it", async () => {
  const [first, second] = [entry(10_00), entry(20_00)];
  const lines = [first, second, entry(40_00), transfer, entry(80_00, { day: "2024-05-31" })];
  const answers = {
    ...lookups,
    "GET /ledger": { ...pageOf(...lines), days: [] },
    "POST /entries/bulk-edit": { count: 2 },
  };
  const { requests } = await openApp("/ledger", { answers });

  fireEvent(await screen.findByText("−10.00"), "longPress");
  await waitFor(() => expect(screen.getAllByRole("checkbox")).toHaveLength(3));
  fireEvent.press(screen.getByText("−20.00"));
  fireEvent.press(screen.getByText("Change"));
  fireEvent.press(await screen.findByLabelText(/^Account/));
  fireEvent.press(await screen.findByRole("radio", { name: /Bank/ }));
  fireEvent.press(screen.getByText("Apply"));

  expect(await screen.findByText("2 entries changed")).toBeOnTheScreen();
  expect(screen.queryByText("2 selected")).toBeNull();
  const sent = requests.find(({ line }) => line === "POST /entries/bulk-edit");
  expect(sent?.body).toEqual({ ids: [first.id, second.id], accountId: bank.id });
});
