import fc from "fast-check";
import type { JsonSchema } from "../access/samples";

const cursorOf = (...values: unknown[]) => Buffer.from(JSON.stringify(values)).toString("base64url");
const NIL = "00000000-0000-0000-0000-000000000000";

const days = [
  "0000-01-01",
  "0001-01-01",
  "0099-12-31",
  "1969-12-31",
  "1970-01-01",
  "2020-02-29",
  "2021-02-29",
  "2099-12-31",
  "9999-12-31",
];
const instants = days.flatMap((day) => [
  `${day}T00:00:00+23:59`,
  `${day}T23:59:59.999999999-23:59`,
  `${day}T12:00:00.000Z`,
]);

const texts = [
  ...[
    "",
    " ",
    "\0",
    "a\0b",
    "\ud800",
    "x\udfff",
    "%",
    "_",
    "\\",
    "'",
    '"',
    "{}",
    "\r\n",
    "\u202e",
    "\uffff",
    "=1+1",
    "🚚",
    "İ",
    "---",
  ],
  ...["null", "__proto__", "constructor", "1e9", "-0", "NaN", "9".repeat(30)],
  // Each of these grows eighteenfold when it is normalized.
  ...[40, 120].map((length) => "\ufdfa".repeat(length)),
];

/** What an input of this name may be, beyond what its schema says. */
const byName: Record<string, fc.Arbitrary<unknown>> = {
  month: fc.constantFrom("0000-01", "0001-01", "1969-12", "1970-01", "2099-12", "2100-01", "9999-12", "2020-13"),
  timeZone: fc.constantFrom("Pacific/Kiritimati", "Africa/Monrovia", "Etc/GMT+12", "+23:59", "utc", "Mars/Olympus"),
  cursor: fc
    .array(fc.constantFrom<unknown>(...days, ...instants, ...texts, 0, 2 ** 31, null), { minLength: 1, maxLength: 2 })
    .map((values) => cursorOf(...values, NIL)),
};

const malformed = fc.constantFrom<unknown>(
  null,
  true,
  -1,
  0.5,
  2 ** 53,
  1e308,
  [],
  [[]],
  [null],
  {},
  { in: [] },
  "x".repeat(3000),
  ...texts,
);

/** Values at and beyond the edges of a schema. An id is one of `ids`, and so often that of the wrong kind of record. */
export function oddValues(schema: JsonSchema, ids: string[], name = ""): fc.Arbitrary<unknown> {
  return fc.oneof({ arbitrary: byName[name] ?? atTheEdges(schema, ids), weight: 5 }, malformed);
}

function atTheEdges(schema: JsonSchema, ids: string[]): fc.Arbitrary<unknown> {
  const { type, format, minimum = 0, maximum = 2 ** 31, maxLength = 100 } = schema;
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => atTheEdges(choice, ids)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (format === "uuid" || format === "guid") return fc.constantFrom(NIL, ids[0].toUpperCase(), ...ids);
  if (format === "date") return fc.constantFrom(...days);
  if (format === "date-time") return fc.constantFrom(...instants);
  if (type === "null") return fc.constant(null);
  if (type === "boolean") return fc.boolean();
  if (type === "integer" || type === "number") return fc.constantFrom(minimum, maximum, minimum - 1, maximum + 1, 0, 1);
  if (type === "array") return fc.array(atTheEdges(schema.items as JsonSchema, ids), { maxLength: 3 });
  if (type === "object") {
    const inner = Object.entries(schema.properties ?? {}).map(([name, part]) => [
      name,
      oddValues(part as JsonSchema, ids, name),
    ]);
    return fc.record(Object.fromEntries(inner), { requiredKeys: schema.required ?? [] });
  }
  const longest = fc
    .string({ unit: "grapheme", minLength: maxLength, maxLength })
    .map((text) => text.slice(0, maxLength));
  return fc.oneof({ arbitrary: fc.constantFrom(...texts), weight: 3 }, longest);
}
