import {
  creatableLists,
  field,
  nameKey,
  nameLists,
  plateKey,
  type FileName,
  type ImportOptions,
  type NameList,
} from "@waytally/shared";
import { newId } from "../core/records";
import type { TableRow } from "./reading/read-table";

/** A word of the file, and what it stands for. All rows that have the word share one. */
export type Name = FileName & {
  /** Null while the word is open, or where the user chose none. */
  id: string | null;
  /** The fleet's own spelling, or else the file's. */
  label: string | null;
  known: boolean;
  /** For an empty cell: the default that fills it. */
  filledBy?: Name;
  firstRow?: TableRow;
};

export type KnownName = {
  id: string;
  name: string;
  /** Further spellings, which give way to any record that has one of them as its name. */
  aliases?: readonly string[];
  /** An archived or hidden record gives way to a current one of the same name. */
  retired?: boolean;
};

const keyIn = (list: NameList, text: string): string =>
  `${list} ${list === "vehicle" ? plateKey(text) : nameKey(text).replace(/ |\.$/g, "")}`;

/** Looks the file's words up in the fleet's lists and in the user's choices. */
export class NameBook {
  private readonly byId = new Map<string, KnownName>();
  /** Null where two records have the same name, so that the user has to say which is meant. */
  private readonly byKey = new Map<string, KnownName | null>();
  private readonly names = new Map<string, Name>();
  private readonly spellings = new Map<string, Name>();
  private readonly choices: Map<string, string>;

  constructor(
    private readonly options: ImportOptions,
    /** The lists from which a row may have nothing. */
    private readonly optional: readonly NameList[],
  ) {
    this.choices = new Map(options.names?.map(({ list, value, choice }) => [keyIn(list, value), choice]));
  }

  define(list: NameList, records: readonly KnownName[]): void {
    for (const record of records) {
      this.byId.set(`${list} ${record.id}`, record);
      for (const alias of record.aliases ?? []) this.byKey.set(keyIn(list, alias), record);
    }
    for (const retired of [true, false]) {
      const seen = new Set<string>();
      for (const record of records.filter((each) => Boolean(each.retired) === retired)) {
        // The exact spelling tells apart two records that differ only in their spacing.
        for (const key of [keyIn(list, record.name), `${list}=${record.name}`]) {
          this.byKey.set(key, seen.has(key) ? null : record);
          seen.add(key);
        }
      }
    }
  }

  find(list: NameList, text: string): Name {
    const spelling = `${list}=${text}`;
    let name = this.spellings.get(spelling);
    if (!name) {
      name = text === "" ? this.fill(list) : this.lookUp(list === "toAccount" ? "account" : list, text);
      this.spellings.set(spelling, name);
    }
    return name;
  }

  /** Counts a row that needs the name. Only such names are asked about or created. */
  use(name: Name, row: TableRow): void {
    name.count += 1;
    name.firstRow ??= row;
    if (name.filledBy) this.use(name.filledBy, row);
  }

  /** The names in use that the fleet does not know, and the gaps. */
  get unknown(): Name[] {
    return [...this.names.values()]
      .filter((name) => name.count > 0)
      .sort((a, b) => nameLists.indexOf(a.list) - nameLists.indexOf(b.list) || b.count - a.count);
  }

  private fill(list: NameList): Name {
    const fallback = this.options.defaults?.[list];
    const found = fallback ? this.find(list, fallback) : undefined;
    // A remembered id whose record has gone is no new name.
    const filledBy = found?.known || !field.id.safeParse(fallback).success ? found : undefined;
    const choice = filledBy?.choice ?? (this.optional.includes(list) ? "none" : null);
    const { id = null, label = null } = filledBy ?? {};
    const name = { list, value: "", count: 0, known: false, choice, id, label, filledBy };
    // No one order is that of all the rows without one, so this gap is not offered.
    if (list !== "order") this.names.set(list, name);
    return name;
  }

  private lookUp(list: NameList, value: string): Name {
    const key = keyIn(list, value);
    const record = this.byKey.get(`${list}=${value}`) ?? this.byKey.get(key) ?? this.byId.get(`${list} ${value}`);
    if (record) return { list, value, count: 0, known: true, choice: record.id, id: record.id, label: record.name };
    const name = this.names.get(key) ?? { list, value, count: 0, known: false, ...this.chosen(list, key, value) };
    this.names.set(key, name);
    return name;
  }

  private chosen(list: NameList, key: string, value: string): Pick<Name, "choice" | "id" | "label"> {
    const choice = this.choices.get(key) ?? this.options.otherNames?.[list];
    if (choice === "create" && creatableLists.includes(list)) return { choice, id: newId(), label: value };
    if (choice === "none" && this.optional.includes(list)) return { choice, id: null, label: null };
    const record = this.byId.get(`${list} ${choice}`);
    return { choice: record?.id ?? null, id: record?.id ?? null, label: record?.name ?? value };
  }
}

/** The id of a name that a row cannot do without. Nothing is booked while one is open. */
export function idOf({ id, list }: Name): string {
  if (!id) throw new Error(`A row without its ${list} was about to be booked.`);
  return id;
}
