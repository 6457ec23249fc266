import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { BarChart, DonutChart, TrendLine } from "@/components/charts";
import { DataTable, FilterChip, OverflowMenu, PagedList, QueryState, Text, toast } from "@/components/ui";
import { ApiError } from "@/services/api";
import { renderPart } from "../support/render";

const press = async (name: string | RegExp) => userEvent.press(await screen.findByRole("button", { name }));
const offline = {
  data: undefined,
  error: new ApiError(0, "offline"),
  fetchStatus: "idle" as const,
  refetch: jest.fn(),
};

test("a picker finds one plate among 500, whatever its spacing", async () => {
  const options = Array.from({ length: 500 }, (_, index) => ({ value: `v${index}`, label: `TX 48-${2000 + index}` }));
  const onChange = jest.fn();
  await renderPart(<FilterChip label="Vehicle" options={options} value={undefined} onChange={onChange} />);
  await press("Vehicle");
  fireEvent.changeText(screen.getByLabelText("Search"), "tx482499");
  await userEvent.press(screen.getByRole("radio", { name: "TX 48-2499" }));
  expect(onChange).toHaveBeenCalledWith("v499");
});

test("a menu runs the chosen action, and a toast offers its own", async () => {
  const undo = jest.fn();
  await renderPart(
    <OverflowMenu
      items={[false, { label: "Archive", onPress: () => toast.success("Archived", { label: "Undo", onPress: undo }) }]}
    />,
  );
  await press("More actions");
  await press("Archive");
  await press("Undo");
  expect(undo).toHaveBeenCalledTimes(1);
});

test("a table sorts by value, with empty cells last either way", async () => {
  await renderPart(
    <DataTable
      label="Costs"
      rows={[900, null, -50, 10000]}
      keyOf={String}
      columns={[{ key: "profit", title: "Profit", kind: "amount", value: (cents) => cents }]}
    />,
  );
  const cells = () => screen.getAllByText(/\d|—/).map((cell) => cell.props.children);
  await press(/Profit/);
  expect(cells()).toEqual(["100.00", "9.00", "−0.50", "—"]);
  await press(/Profit/);
  expect(cells()).toEqual(["−0.50", "9.00", "100.00", "—"]);
});

test("offline, a list shows what is cached, and a query with nothing cached says why", async () => {
  await renderPart(
    <>
      <PagedList
        query={{ ...offline, data: {} }}
        items={["Dallas"]}
        keyOf={String}
        renderItem={(item) => <Text>{item}</Text>}
        empty={null}
      />
      <QueryState query={offline}>{() => null}</QueryState>
    </>,
  );
  expect(await screen.findByText("Dallas")).toBeOnTheScreen();
  expect(screen.getAllByText("You're offline")).toHaveLength(1);
});

test("charts give their figures as text, losses included", async () => {
  await renderPart(
    <>
      <DonutChart
        slices={[
          { key: "fuel", label: "Fuel", cents: 600 },
          { key: "tolls", label: "Tolls", cents: -100 },
        ]}
      />
      <TrendLine points={[{ key: "may", label: "May", value: -500 }]} />
      <BarChart series={[{ label: "Income", color: "primary" }]} groups={[{ key: "jun", label: "Jun", values: [0] }]} />
    </>,
  );
  expect(screen.getByText("Fuel 100%")).toBeOnTheScreen();
  expect(screen.getByText("−1.00")).toBeOnTheScreen();
  expect(screen.getByLabelText("May: −5.00")).toBeOnTheScreen();
  expect(screen.getByLabelText("Jun: Income 0.00")).toBeOnTheScreen();
});
