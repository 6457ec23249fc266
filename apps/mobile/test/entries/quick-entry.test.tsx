import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { openApp } from "../support/render";
import { meAs, record } from "../support/test-platform";

// The toast that follows a save would go on animating after the last test.
jest.useFakeTimers();

const fuel = { ...record(), key: "fuel", name: "Fuel", type: "expense", icon: "fuel", costColumn: "fuel" };
const float = { ...record(), name: "Float", kind: "petty_cash", balanceCents: 0 };
const press = (name: string | RegExp) => fireEvent.press(screen.getByRole("button", { name }));

async function openQuickEntry() {
  const answers = {
    "GET /categories": { items: [fuel], nextCursor: null },
    "GET /accounts": { items: [float], nextCursor: null },
  };
  const device = await openApp("/entry", { me: meAs("driver"), answers });
  await screen.findByRole("button", { name: "Save expense" });
  return device;
}

test("with no signal, the keypad's amount and the camera's photo are on disk as one item when the form closes", async () => {
  const { platform, setConnected } = await openQuickEntry();
  await act(async () => setConnected(false));
  for (const key of "42.5") press(key);
  platform.photos.pick.mockResolvedValue(["file:///cache/IMG_1.heic"]);
  press(/^Add a photo/);
  press("Take a photo");
  await screen.findByRole("button", { name: "Photo 1 of 1" });
  press("Save expense");

  await waitFor(() => expect(screen.queryByText("Save expense")).toBeNull());
  expect((await platform.outboxStorage.readAll("")).map((text) => JSON.parse(text).item)).toMatchObject([
    {
      draft: { amountCents: 4250, categoryId: fuel.id, accountId: float.id },
      photoIds: [platform.photos.keep.mock.lastCall[0]],
    },
  ]);
});

test("the keypad makes way for the phone's keyboard, and Save stays", async () => {
  await openQuickEntry();
  await act(async () => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { screenY: 500, height: 344 } }));
  expect(screen.queryByRole("button", { name: "7" })).toBeNull();
  expect(screen.getByRole("button", { name: "Save expense" })).toBeOnTheScreen();
  await act(async () => DeviceEventEmitter.emit("keyboardDidHide", {}));
  expect(screen.getByRole("button", { name: "7" })).toBeOnTheScreen();
});
