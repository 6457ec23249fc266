import {
  field,
  importedTypes,
  orderStatuses,
  vehicleRoutes,
  type Day,
  type ImportField,
  type ImportOptions,
  type ImportRow,
  type Instant,
  type NameList,
} from "@waytally/shared";
import type { FleetRow } from "../../repositories/rows";
import type { FleetContext, WriteContext } from "../core/context";
import { ZoneClock } from "../exports/zone-clock";
import type { CellReader } from "./cell-reader";
import type { Mark } from "./duplicates";
import { RowFault, type Findings } from "./findings";
import type { Name, NameBook } from "./name-book";
import { paced } from "./paced";
import type { TableRow } from "./reading/read-table";

export const MAX_NAME = field.name.maxLength ?? Infinity;
export const MAX_PLATE = vehicleRoutes.create.input.shape.plate.maxLength ?? Infinity;
export const MAX_NOTE = 1000;
/** A date with no time is booked in the middle of its day, which no change of the clocks can move to another. */
const MIDDAY = "12:00:00";

/** `instant` is set only where the file gives an offset from UTC. */
export type Moment = { day: Day; time: string | null; instant: Instant | null };

/** A row that can be booked. It gets its id when it is. */
export type Draft = { id: string; row: TableRow; status: ImportRow["status"]; mark: Mark };

/** One kind of import. `read` needs no database, so it runs before the fleet's lock is taken. */
export type Importer<Read extends { row: TableRow }, Item extends Draft> = {
  /** The lists from which a row may have nothing. */
  optionalLists: readonly NameList[];
  /** Null for a row that the file itself marks as nothing to book. */
  read(row: TableRow, job: Job): Read | null;
  plan(ctx: FleetContext, job: Job, rows: Read[]): Promise<Item[]>;
  namesOf(item: Item): (Name | null)[];
  show(item: Item): ImportRow;
  book(ctx: WriteContext, items: Item[], job: Job): Promise<void>;
  /** Removes the records that come in these batches of ids. */
  undo(ctx: WriteContext, batches: AsyncIterable<string[]>): Promise<void>;
};

/** One file on its way in. */
export class Job {
  private readonly zone: ZoneClock;

  constructor(
    readonly fleet: FleetRow,
    readonly options: ImportOptions,
    readonly cells: CellReader,
    readonly names: NameBook,
    readonly findings: Findings,
  ) {
    this.zone = new ZoneClock(fleet.timeZone);
    const asRecords = (words: readonly string[]) => words.map((word) => ({ id: word, name: word }));
    names.define("type", asRecords(importedTypes));
    names.define("status", asRecords([...orderStatuses, "cancelled"]));
  }

  /** Takes each item one step on. A row at fault is noted and drops out, as does one that gives null. */
  async each<Item extends { row: TableRow }, Next>(items: Item[], step: (item: Item) => Next | null): Promise<Next[]> {
    const next: Next[] = [];
    await paced(items, (item) => {
      try {
        const result = step(item);
        if (result) next.push(result);
      } catch (fault) {
        if (!(fault instanceof RowFault)) throw fault;
        this.findings.fault(item.row, fault);
      }
    });
    return next;
  }

  nameOf(row: TableRow, column: ImportField, list: NameList): Name {
    return this.names.find(list, this.cells.text(row, column, list === "vehicle" ? MAX_PLATE : MAX_NAME));
  }

  /** What the user says that a word means, where the importer does not know it. */
  meaningOf(row: TableRow, list: "type" | "status"): string | null {
    const word = this.cells.text(row, list, MAX_NAME);
    const name = this.names.find(list, word);
    this.names.use(name, row);
    if (!name.id && word) throw new RowFault("unknown_word", list);
    return name.id;
  }

  /** A row's day and time in the fleet's zone. Midnight is how files write a date that has no time. */
  momentOf(row: TableRow): Moment {
    const { day, clock } = this.cells.date(row);
    if (!clock || clock.time === "00:00:00") return { day, time: null, instant: null };
    if (clock.offsetMinutes === null) return { day, time: clock.time, instant: null };
    const instant = new Date(Date.parse(`${day}T${clock.time}Z`) - clock.offsetMinutes * 60_000).toISOString();
    const local = this.zone.read(instant);
    return { day: local.day, time: local.time, instant };
  }

  instantOf({ day, time, instant }: Moment): Instant {
    return instant ?? this.zone.instantAt(day, time ?? MIDDAY);
  }
}
