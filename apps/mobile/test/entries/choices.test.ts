import type { Order } from "@waytally/shared";
import { currentOrder, letterKeys } from "@/features/entries/choices";
import { afterKey, ERASE } from "@/features/entries/keypad-text";
import { linesWithUnsent } from "@/features/sync/lines-with-unsent";
import { intoOpenMonth } from "@/features/sync/open-month";
import { fuelDraft } from "../data/with-data";

test.each([
  ["007", ".", "7"],
  [".5", ".", "0.5"],
  ["1..2.39", ".", "1.23"],
  ["12,5", ",", "12,5"],
  ["99999999.999", ".", "9999999.99"],
  ["12<<<3", ".", "3"],
] as const)("the keys %s, with %s for decimals, give %s", (keys, sign, text) => {
  expect([...keys].reduce((typed, key) => afterKey(typed, key === "<" ? ERASE : key, sign), "")).toBe(text);
});

test("each category gets a letter of its own, whatever its script", () => {
  expect(letterKeys(["Meals", "Maintenance", "Évora", "停车费"])).toEqual(["m", "a", "e", "b"]);
});

test("a driver is on the order that is furthest along, then on the oldest", () => {
  const order = (status: string, day: string) => ({ status, day, createdAt: "", cancelled: false }) as Order;
  const [done, next, later] = [
    order("completed", "2026-06-01"),
    order("accepted", "2026-06-08"),
    order("accepted", "2026-06-09"),
  ];
  const moving = order("in_transit", "2026-06-10");
  expect([currentOrder([later, moving, next]), currentOrder([done, later, next]), currentOrder([done])]).toEqual([
    moving,
    next,
    undefined,
  ]);
});

test("a late entry moves to the first open day, by the fleet's calendar", () => {
  const closed = new Set(["2026-06", "2026-07"]);
  expect(intoOpenMonth("2026-05-31T16:30:00Z", closed, "Asia/Shanghai")).toBe("2026-07-31T16:30:00.000Z");
});

test("a list shows an entry once after a lost reply, and not at all once it is deleted", () => {
  const listed = ["kept", "edited", "deleted"].map((id) => ({ ...fuelDraft(), id, day: "2026-06-09" }));
  const item = (id: string, more: object) => ({
    kind: "entry",
    id,
    queuedAt: 0,
    draft: fuelDraft({ amountCents: 1 }),
    ...more,
  });
  const items = [item("edited", {}), item("deleted", { deleted: true }), item("refused", { refusal: {} })];
  const author = { memberId: "sam", timeZone: "America/Chicago" };
  const shown = linesWithUnsent(listed as never, items as never, author, () => true);
  expect(shown.map(({ id, amountCents, unsent }) => [id, amountCents, unsent])).toEqual([
    ["refused", 1, "refused"],
    ["kept", 30_000, undefined],
    ["edited", 1, "waiting"],
  ]);
});
