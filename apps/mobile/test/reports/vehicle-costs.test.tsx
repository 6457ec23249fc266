import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { costFigures } from "@waytally/shared";
import type { Column } from "@/components/ui";
import { tableCsv } from "@/features/reports/table-csv";
import { openApp } from "../support/render";
import { meAs } from "../support/test-platform";

type Row = [plate: string, cents: number];
const columns: Column<Row>[] = [
  { key: "plate", title: "Placa", value: ([plate]) => plate, total: "Total" },
  { key: "profit", title: "Ganancia", kind: "balance", value: ([, cents]) => cents, total: -5 },
];

test("where the decimal sign is a comma, amounts use it and semicolons part the columns", () => {
  expect(tableCsv(columns, [["粤B·1234", -123_456_78]], ",")).toBe(
    "\uFEFFPlaca;Ganancia\r\n粤B·1234;-123456,78\r\nTotal;-0,05",
  );
});

test.each([
  ["=1+1", "'=1+1"],
  ["-2+3", "'-2+3"],
  ["@SUM(A1)", "'@SUM(A1)"],
  ["A;=1+1", '"A;=1+1"'],
  ['B "7", red', '"B ""7"", red"'],
])("the plate %s stays one cell of text", (plate, written) => {
  expect(tableCsv(columns, [[plate, -100]], ".").split("\r\n")[1]).toBe(`${written},-1.00`);
});

test("a phone shows 500 trucks a page at a time, and shares a file of them all", async () => {
  const rows = Array.from({ length: 500 }, (_, n) => ({
    vehicleId: `v${n}`,
    plate: `T ${n}`,
    ...costFigures([{ freightCents: n * 100 }]),
  }));
  const costs = { rows, totals: costFigures(rows), unassignedCostCents: 0, outsideCostCents: 0, adjustmentCents: 0 };
  const { platform } = await openApp("/vehicle-costs", {
    me: meAs("admin"),
    answers: {
      "GET /reports/vehicle-costs": costs,
      "GET /column-prefs/vehicle-costs": { visibleColumns: ["profitCents"] },
    },
  });

  await screen.findByText("1–50 of 500");
  expect(screen.queryByText("T 449")).toBeNull();
  fireEvent.press(screen.getByLabelText("Next page"));
  expect(screen.getByText("T 449")).toBeTruthy();

  fireEvent.press(screen.getByText("Export"));
  await waitFor(() => expect(platform.files.saveText).toHaveBeenCalled());
  const lines = jest.mocked(platform.files.saveText).mock.lastCall?.[0].text.split("\r\n");
  expect(lines).toHaveLength(502);
  expect([lines?.[1], lines?.at(-1)]).toEqual(["T 499,499.00", "Total,124750.00"]);
});
