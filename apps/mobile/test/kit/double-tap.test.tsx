import { fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Button } from "@/components/ui";
import { renderPart } from "../support/render";

function Steps({ onKey, onComplete }: Record<"onKey" | "onComplete", () => void>) {
  const [saved, setSaved] = useState(false);
  if (saved) return <Button key="order" label="Complete" onPress={onComplete} />;
  return (
    <>
      <Button label="1" onPress={onKey} />
      <Button label="4" onPress={onKey} />
      <Button label="Save" onPress={() => setSaved(true)} />
    </>
  );
}

afterEach(() => jest.restoreAllMocks());

test("on a phone, quick taps on keys all count, and one that falls through a closing form does not", async () => {
  const [onKey, onComplete] = [jest.fn(), jest.fn()];
  await renderPart(<Steps onKey={onKey} onComplete={onComplete} />);
  await screen.findByRole("button", { name: "Save" });
  const start = Date.now();
  const tapAt = (ms: number, name: string) => {
    jest.spyOn(Date, "now").mockReturnValue(start + ms);
    fireEvent.press(screen.getByRole("button", { name }), { nativeEvent: { pageX: 300, pageY: 800 } });
  };

  tapAt(0, "1");
  tapAt(100, "1");
  tapAt(200, "4");
  expect(onKey).toHaveBeenCalledTimes(3);
  tapAt(300, "Save");
  tapAt(500, "Complete");
  expect(onComplete).not.toHaveBeenCalled();
  tapAt(1000, "Complete");
  expect(onComplete).toHaveBeenCalledTimes(1);
});
