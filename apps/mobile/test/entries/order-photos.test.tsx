import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { OrderPhotos } from "@/features/photos";
import { renderPart } from "../support/render";
import { meAs, newId } from "../support/test-platform";

async function openPicker() {
  const order = { id: newId(), orderNo: "2606-0042", photoPaths: ["/api/v1/orders/1/photos/a"] };
  const answers = { [`POST /orders/${order.id}/photos`]: order };
  const world = await renderPart(<OrderPhotos order={order} />, { me: meAs("driver"), answers });
  fireEvent.press(screen.getByRole("button", { name: "Add a photo, 1/6" }));
  return { ...world, order };
}

test.each([
  ["Take a photo", /needs the camera/],
  ["Choose from library", /needs access to your photos/],
])("%s, when denied, explains why and leads to Settings", async (name, explanation) => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockClear().mockResolvedValue();
  const { platform } = await openPicker();
  platform.photos.pick.mockResolvedValue("denied");
  fireEvent.press(screen.getByRole("button", { name }));

  await screen.findByText(explanation);
  fireEvent.press(screen.getByRole("button", { name: "Open Settings" }));
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("a picture that cannot be read is reported, and the others are still sent", async () => {
  const { platform, requests, order } = await openPicker();
  platform.photos.pick.mockResolvedValue(["file:///broken", "file:///good"]);
  platform.photos.keep.mockRejectedValueOnce(new Error("Could not decode"));
  fireEvent.press(screen.getByRole("button", { name: "Choose from library" }));

  await screen.findByText(/couldn't be added/);
  expect(platform.photos.pick).toHaveBeenCalledWith("library", 5);
  await waitFor(() =>
    expect(requests.filter(({ line }) => line === `POST /orders/${order.id}/photos`)).toHaveLength(1),
  );
});
