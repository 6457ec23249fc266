import { refusals } from "@waytally/shared";
import { readdirSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { strings as en } from "@/locales/en";
import { strings as es } from "@/locales/es";
import { strings as zh } from "@/locales/zh";

const flatten = (value: object, prefix = ""): [string, string][] =>
  Object.entries(value).flatMap(([key, inner]) =>
    typeof inner === "string" ? [[prefix + key, inner]] : flatten(inner, `${prefix}${key}.`),
  );

/** Each key with its placeholders. A singular may spell its count out. */
const outline = (strings: object) =>
  flatten(strings)
    .map(([key, text]) => {
      const names = [...text.matchAll(/{{\s*(\w+)/g)].map((match) => match[1]);
      return [key, ...new Set(names.filter((name) => name !== "count" || !key.endsWith("_one")).sort())].join(" ");
    })
    .sort();

test("Spanish has every key and placeholder of English", () => {
  expect(outline(es)).toEqual(outline(en));
});

test("Chinese, which has no singular, has every other key and placeholder of English", () => {
  const notSingular = (line: string) => !/_one( |$)/.test(line);
  expect(outline(zh).filter(notSingular)).toEqual(outline(en).filter(notSingular));
});

test("no string is empty", () => {
  expect(flatten({ en, es, zh }).filter(([, text]) => !text.trim())).toEqual([]);
});

const keys = new Map(flatten(en));
const unworded = (code: string) => !keys.has(`common.errors.${code}`) && !keys.has(`files.errors.${code}`);

test("every refusal of the server is worded", () => {
  expect(Object.keys(refusals).filter(unworded)).toEqual([]);
});

test("every problem that the contract finds in a field is worded", () => {
  const folder = join(dirname(require.resolve("@waytally/shared")), "contract");
  const source = readdirSync(folder)
    .map((name) => readFileSync(join(folder, name), "utf8"))
    .join("\n");
  const codes = [...source.matchAll(/(?:error: |\.(?:min|max|refine)\([^"\n]*, )"([a-z_]+)"/g)].map(
    (match) => match[1],
  );
  expect(codes).toContain("stops_incomplete");
  expect(codes.filter(unworded)).toEqual([]);
});
