import { MAX_STOPS, stopKinds, type OrderStatus } from "@waytally/shared";
import { readStop, type PlainStop } from "../../exports/route-text";
import { RowFault } from "../findings";
import { MAX_NOTE, type Job, type Moment } from "../job";
import { valueOf } from "../reading/cells";
import type { TableRow } from "../reading/read-table";
import { statusOfWord } from "../reading/value-words";

const MAX_ORDER_NO = 40;
const MAX_PLACE = 200;

export type OrderCells = Moment & {
  row: TableRow;
  orderNo: string | null;
  stops: PlainStop[];
  freightCents: number | null;
  /** Null until the user has chosen one for the rows that have none. */
  stage: OrderStatus | "cancelled" | null;
  note: string | null;
};

/** The first of these that a route holds is what parts its stops, so "Winston-Salem → Reno" has two. */
const BETWEEN_STOPS = [/→|[-=]*>/, /\s[-–—/]\s|\sto\s|—+/, /(?<=\p{sc=Han})[-–至到](?=\p{sc=Han})/u, /-/];

function stopsOf(row: TableRow, { cells }: Job): PlainStop[] {
  const route = valueOf(row.cells.route);
  const between = BETWEEN_STOPS.find((pattern) => pattern.test(route));
  const listed = between
    ? route
        .split(between)
        .map((place) => place.trim())
        .filter(Boolean)
        .map(readStop)
    : [];
  if (listed.length > MAX_STOPS || listed.some(({ place }) => place.length > MAX_PLACE))
    throw new RowFault("too_long", "route");
  const [first, last] = [listed[0], listed.slice(1).at(-1)];
  const from = cells.text(row, "from", MAX_PLACE) || first?.place;
  const to = cells.text(row, "to", MAX_PLACE) || last?.place;
  if (!from || !to) throw new RowFault("missing", from ? "to" : "from");
  const stops: PlainStop[] = [
    { place: from, kind: first?.kind ?? "load" },
    ...listed.slice(1, -1),
    { place: to, kind: last?.kind ?? "unload" },
  ];
  const lacking = stopKinds.find((kind) => !stops.some((stop) => stop.kind === kind));
  if (lacking) throw new RowFault("missing", lacking === "load" ? "from" : "to");
  return stops;
}

export function readOrder(row: TableRow, job: Job): OrderCells {
  const { cells } = job;
  const { day, time, instant } = job.momentOf(row);
  const freight = cells.amount(row, "freight");
  if (freight?.negative && freight.cents) throw new RowFault("out_of_range", "freight");
  return {
    row,
    day,
    time,
    instant,
    orderNo: cells.text(row, "orderNo", MAX_ORDER_NO) || null,
    stops: stopsOf(row, job),
    freightCents: freight?.cents || null,
    note: cells.text(row, "note", MAX_NOTE) || null,
    stage: statusOfWord(valueOf(row.cells.status)) ?? (job.meaningOf(row, "status") as OrderCells["stage"]),
  };
}
