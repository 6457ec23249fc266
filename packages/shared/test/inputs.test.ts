import { expect, it } from "vitest";
import { checkInput, field } from "../src";

it.each(["2026-05-31T16:30Z", "2026-06-01T00:30+08:00", "2026-05-31T16:30:00.000000+00:00"])(
  "reads the instant %s",
  (text) => {
    expect(checkInput(field.instant, text)).toEqual({ data: "2026-05-31T16:30:00.000Z" });
  },
);

it.each([
  ["2026-05-31T16:30", "invalid"],
  ["2026-02-30T16:30Z", "invalid"],
  ["2100-01-01T00:00Z", "date_out_of_range"],
  [undefined, "required"],
])("refuses the instant %s as %s", (text, code) => {
  expect(checkInput(field.instant, text)).toMatchObject({ problems: [{ code }] });
});

it("gives a refused input a code for the app and a sentence for a person", () => {
  expect(checkInput(field.amountCents, 0)).toMatchObject({
    problems: [{ code: "amount_required", message: "The amount must be more than zero." }],
  });
});
