import { act, screen, userEvent } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";
import { confirm } from "@/components/ui";
import { renderPart } from "../support/render";

// This one is still leaving until the test says that it has gone.
jest.mock("react-native/Libraries/Modal/Modal", () => ({
  __esModule: true,
  default: ({ visible, children }: { visible: boolean; children: unknown }) => (visible ? children : null),
}));

test("on iOS a question is answered only once its dialog has gone, and on Android at once", async () => {
  const answered = jest.fn();
  await renderPart(<></>);
  act(() => void confirm({ title: "Discard it?", confirmLabel: "Discard" }).then(answered));
  await userEvent.press(await screen.findByRole("button", { name: "Discard" }));
  expect(screen.queryByText("Discard it?")).toBeNull();
  expect(answered).toHaveBeenCalledTimes(Platform.OS === "ios" ? 0 : 1);

  await act(async () => screen.UNSAFE_queryByType(Modal)?.props.onDismiss());
  expect(answered.mock.calls).toEqual([[true]]);
});
