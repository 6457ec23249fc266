import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { FormatButton } from "@/features/files/components/format-button";
import { renderPart } from "../support/render";

test("the format is handed over once, and on iOS only after the sheet has gone", async () => {
  const picks: object[] = [];
  const onPick = (format: string) => picks.push({ format, sheetGone: screen.queryByText("CSV") === null });
  await renderPart(
    <FormatButton label="Export" title="Export: Ledger" icon="share-outline" busy={false} onPick={onPick} />,
  );
  fireEvent.press(await screen.findByRole("button", { name: "Export: Ledger" }));
  fireEvent.press(await screen.findByText("CSV"));
  expect(picks).toEqual([{ format: "csv", sheetGone: Platform.OS === "ios" }]);
});
