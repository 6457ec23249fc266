import { fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { App } from "@/app";
import { openApp } from "../support/render";
import { meAs, Refused, testPlatform } from "../support/test-platform";

const offering = (ways: object) => ({
  "GET /auth/options": { emailCodes: false, smsCodes: false, inviteOnly: false, ...ways },
});
const press = async (name: string) => userEvent.press(await screen.findByRole("button", { name }));
const type = async (label: string, text: string) => fireEvent.changeText(await screen.findByLabelText(label), text);

test("a phone that knows no server asks for one, and stores only an address that answers", async () => {
  const { platform, answers } = testPlatform(null, { "GET /auth/options": new Refused(404, "not_found") });
  let stored = "";
  const server = { ...platform.server, get: () => stored, set: async (address: string) => void (stored = address) };
  render(<App platform={{ ...platform, server }} />);

  await type("Server address", "books.test/");
  await press("Connect");
  await screen.findByText(/No Waytally server answered there/);
  expect(stored).toBe("");

  Object.assign(answers, offering({ emailCodes: true }));
  await press("Connect");
  await screen.findByRole("button", { name: "Use a one-time code" });
  expect(stored).toBe("https://books.test");
});

test("a server that sends only SMS asks for a phone number, and lets the phone fill in the code", async () => {
  const { requests } = await openApp("/sign-in", {
    me: null,
    answers: { ...offering({ smsCodes: true }), "POST /auth/otp": {} },
  });
  await press("Use a one-time code");
  expect(screen.getByLabelText("Phone")).toHaveProp("inputMode", "tel");
  await type("Phone", "+1 214 555 0142");
  await press("Send code");
  expect(await screen.findByLabelText("Code")).toHaveProp("autoComplete", "one-time-code");
  expect(requests.at(-1)?.body).toEqual({ identifier: "+1 214 555 0142", language: "en" });
});

test("where sign-up is closed, the form needs an invite code", async () => {
  const { requests } = await openApp("/sign-up", { me: null, answers: offering({ inviteOnly: true }) });
  await screen.findByText(/Sign-up here is by invitation/);
  await type("Your name", "Sam");
  await type("E-mail or phone", "sam@example.com");
  await type("Password", "a long enough secret");
  await press("Create account");
  await screen.findByText("This is required.");
  expect(screen.getByLabelText("Invite code")).toHaveProp("aria-invalid", true);
  expect(requests.map(({ line }) => line)).not.toContain("POST /auth/signup");
});

test("a deactivated member of a closed server is told so, and can only join", async () => {
  const me = { ...meAs("driver"), member: null, fleet: null, deactivated: true, inviteNeeded: true } as const;
  await openApp("/", { me, answers: offering({ inviteOnly: true }) });
  await screen.findByText(/has deactivated you/);
  expect(screen.getByRole("button", { name: "Join fleet" })).toBeVisible();
  expect(screen.queryByText("Create a fleet")).toBeNull();
});
