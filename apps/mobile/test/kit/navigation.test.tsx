import { screen, userEvent } from "@testing-library/react-native";
import { field, orderFilters } from "@waytally/shared";
import { readParams } from "@/navigation/params";
import { openApp } from "../support/render";
import { meAs } from "../support/test-platform";

const selectedTab = () => screen.findByRole("tab", { selected: true });

test("a link opens its screen on top of the tab that it belongs to", async () => {
  await openApp("/language");
  await userEvent.press(await screen.findByRole("button", { name: "Back" }));
  expect(await selectedTab()).toHaveTextContent(/More/);
});

test("a driver who follows an office link gets the tab beneath it", async () => {
  await openApp("/members", { me: meAs("driver") });
  expect(await selectedTab()).toHaveTextContent(/More/);
});

test.each(["/no/such/page", "/orders/not-an-id"])("%s leads back into the app", async (path) => {
  await openApp(path);
  await userEvent.press(await screen.findByRole("button", { name: "Return to Waytally" }));
  expect(await selectedTab()).toHaveTextContent(/Orders/);
});

test("a mistyped filter in a URL is dropped, and the others are kept", () => {
  expect(readParams(orderFilters, { from: "soon", running: "true", extra: "1" })).toEqual({ running: true });
  expect(readParams({ id: field.id }, {})).toBeNull();
});
