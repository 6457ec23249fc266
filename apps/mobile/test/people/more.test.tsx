import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { AddDriverDialog } from "@/features/members";
import type { OutboxItem } from "@/services/outbox";
import { useOutbox } from "@/store/outbox-store";
import { useSession } from "@/store/session-store";
import { openApp, renderPart } from "../support/render";
import { meAs, record, Refused, SERVER, type SeenRequest } from "../support/test-platform";

const press = async (name: string | RegExp) => userEvent.press(await screen.findByRole("button", { name }));
const pageOf = (...items: unknown[]) => ({ items, nextCursor: null });
const driver = { ...record(), userId: null, role: "driver", displayName: "Marcus Bell", phone: null, active: true };

test.each([
  ["driver", ["Accounts", "Leave"]],
  ["bookkeeper", ["Accounts", "Leave", "Members", "Import"]],
  ["admin", ["Accounts", "Leave", "Members", "Import", "Fleet settings"]],
] as const)("More shows a %s only what they may open", async (role, shown) => {
  await openApp("/more", { me: meAs(role) });
  await screen.findByRole("button", { name: "Sign out" });
  const rows = ["Accounts", "Leave", "Members", "Import", "Fleet settings"];
  expect(rows.filter((name) => screen.queryByText(name))).toEqual(shown);
});

test("signing out with something unsent says so first", async () => {
  await openApp("/more", { me: meAs("driver") });
  await waitFor(() => expect(useOutbox.getState().loaded).toBe(true));
  act(() => useOutbox.setState({ items: [{ id: record().id, kind: "status" } as OutboxItem] }));
  await press("Sign out");
  await screen.findByText("1 item hasn't been sent");
  await press("Stay signed in");
  expect(useSession.getState().status).toBe("signedIn");
});

test("a bookkeeper reaches a driver's money, and not their access", async () => {
  await openApp(`/members/${driver.id}`, { me: meAs("bookkeeper"), answers: { "GET /members": pageOf(driver) } });
  await screen.findByRole("button", { name: "Settle up" });
  expect(screen.queryByRole("button", { name: /Edit|Invite|Deactivate|Remove/ })).toBeNull();
});

test("the list marks a driver who has the app and no account to book on", async () => {
  const joined = { ...driver, ...record(), userId: record().id, displayName: "Elena Ruiz" };
  await openApp("/members", { answers: { "GET /members": pageOf(driver, joined) } });
  await screen.findByText("Needs petty cash");
  expect(screen.getByRole("button", { name: /Elena Ruiz/ })).toHaveTextContent(/Needs petty cash/);
});

test("an invite goes to the share sheet with its link, the server and the code", async () => {
  const invite = {
    ...record(),
    code: "ABCDE23456",
    role: "driver",
    memberId: driver.id,
    expiresAt: "2026-06-08T00:00:00.000Z",
  };
  const { platform } = await openApp(`/members/${driver.id}`, {
    answers: { "GET /members": pageOf(driver), "GET /invites": pageOf(invite) },
  });
  await press(/Show their invite/);
  await press("Share");
  await waitFor(() =>
    expect(platform.text.share).toHaveBeenCalledWith(
      `Join Ridge Haulage on Waytally: ${SERVER}/sign-up?invite=ABCDE-23456\n\n` +
        `In the phone app, use the server ${SERVER} and the invite code ABCDE-23456`,
    ),
  );
});

test("when only a new driver's account fails, trying again adds no second driver", async () => {
  const replies = [new Refused(503, "unavailable"), {}];
  const onAdded = jest.fn();
  const answers: Record<string, unknown> = {
    "POST /accounts": () => replies.shift(),
    "POST /members": ({ body }: SeenRequest) => {
      const added = { ...driver, ...(body as object) };
      return (answers[`PATCH /members/${added.id}`] = added);
    },
  };
  const { requests } = await renderPart(
    <AddDriverDialog visible initialName="Marcus Bell" onAdded={onAdded} onClose={jest.fn()} />,
    { answers },
  );
  await press("Save");
  await press("Try again");
  await waitFor(() => expect(onAdded).toHaveBeenCalledTimes(1));

  const sent = (line: string) => requests.filter((request) => request.line === line).map(({ body }) => body);
  expect(sent("POST /members")).toHaveLength(1);
  const [first, second] = sent("POST /accounts");
  expect(first).toMatchObject({ name: "Marcus Bell petty cash", authorizedDriverId: onAdded.mock.calls[0][0].id });
  expect(second).toEqual(first);
});
