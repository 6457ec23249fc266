import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { openApp } from "../support/render";
import { record, Refused } from "../support/test-platform";

const account = (name: string, kind: string, authorizedDriverId: string | null = null) => ({
  ...record(),
  ...{ name, kind, authorizedDriverId, hidden: false, openingBalanceCents: 5000, balanceCents: 5000 },
});
const till = account("Till", "cash");
const press = async (name: string) => userEvent.press(await screen.findByRole("button", { name }));

test("a form opened from a link waits for the accounts, and starts on the office's and not on a driver's", async () => {
  let arrive = () => {};
  const slow = new Promise((resolve) => {
    arrive = () => resolve({ items: [account("Sam's cash", "petty_cash", record().id), till], nextCursor: null });
  });
  await openApp("/recurring-form", { answers: { "GET /accounts": () => slow } });
  await screen.findByRole("button", { name: "Close" });
  await act(async () => arrive());
  expect(await screen.findByRole("button", { name: "Paid from: Till" })).toBeOnTheScreen();
});

async function openTill() {
  const path = `/accounts/${till.id}`;
  const { requests } = await openApp(`/account-form?id=${till.id}`, {
    answers: { [`GET ${path}`]: till, [`PATCH ${path}`]: till, [`DELETE ${path}`]: new Refused(409, "in_use") },
  });
  return () => requests.filter(({ line }) => line === `PATCH ${path}`).map(({ body }) => body);
}

test("an edit sends only what changed, with the version that it started from", async () => {
  const sent = await openTill();
  fireEvent.changeText(await screen.findByLabelText("Name"), "Safe");
  await press("Save");
  await waitFor(() => expect(sent()).toEqual([{ name: "Safe", version: 1 }]));
});

test("a record that the books use is hidden in place of being deleted", async () => {
  const sent = await openTill();
  await press("Delete");
  await userEvent.press(await screen.findByText("Delete"));
  await press("Hide");
  await waitFor(() => expect(sent()).toEqual([{ hidden: true }]));
});
