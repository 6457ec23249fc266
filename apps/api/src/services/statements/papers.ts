// What the printed statements say. `adapters/pdf.ts` lays them out.
import {
  amountWriter,
  sumOf,
  type CustomerStatement,
  type DayRange,
  type Fleet,
  type Language,
  type Settlement,
} from "@waytally/shared";
import type { Paper } from "../../adapters/pdf";
import { printWords, type PrintWords } from "./print-words";

type Printing = { fleet: Fleet; language: Language; period: DayRange };

function writingTools({ fleet, language, period }: Printing): {
  words: PrintWords;
  amount(cents: number): string;
  date(day: string): string;
  head: Pick<Paper, "issuer" | "notes">;
} {
  const words = printWords[language];
  const dates = new Intl.DateTimeFormat(language, { dateStyle: "medium", timeZone: "UTC" });
  const date = (day: string): string => dates.format(new Date(day));
  const notes = [`${date(period.from)} – ${date(period.to)}`, `${words.amountsIn} ${fleet.currency}`];
  return { words, date, amount: amountWriter(language), head: { issuer: fleet.name, notes } };
}

export function customerPaper(printing: Printing, statement: CustomerStatement): Paper {
  const { words, amount, date, head } = writingTools(printing);
  const { customer, openingCents, closingCents, lines } = statement;
  return {
    ...head,
    title: words.statement,
    addressee: customer,
    keyFigure: { label: closingCents < 0 ? words.inCredit : words.closing, value: amount(Math.abs(closingCents)) },
    tables: [
      {
        columns: [
          { width: 86 },
          { width: "*" },
          { width: 120 },
          { width: 80, figures: true },
          { width: 84, figures: true },
        ],
        head: [words.date, words.item, words.orders, words.amount, words.balance],
        rows: [
          [date(printing.period.from), words.opening, "", "", amount(openingCents)],
          ...lines.map(({ day, kind, detail, reference, amountCents, balanceCents }) => {
            return [date(day), detail || words[kind], reference, amount(amountCents), amount(balanceCents)];
          }),
        ],
        foot: [date(printing.period.to), words.balance, "", "", amount(closingCents)],
      },
    ],
    signatures: [],
  };
}

export function settlementPaper(printing: Printing, driverName: string, settlement: Settlement): Paper {
  const { words, amount, date, head } = writingTools(printing);
  const { cash, trips, payBasis, payRate, payCents, keptCents, returnCents } = settlement;
  const figure = { width: 100, figures: true };
  const labelled: Paper["tables"][number]["columns"] = [{ width: "*" }, figure];
  return {
    ...head,
    title: words.settlement,
    addressee: driverName,
    keyFigure: { label: words.pay, value: amount(payCents) },
    tables: [
      {
        columns: [{ width: 86 }, { width: 96 }, ...labelled],
        head: [words.date, words.orders, words.route, words.freight],
        rows: trips.map((trip) => [
          date(trip.day),
          trip.orderNo,
          trip.route,
          trip.freightCents === null ? "—" : amount(trip.freightCents),
        ]),
        foot: [words.total, String(trips.length), "", amount(sumOf(trips, (trip) => trip.freightCents ?? 0))],
      },
      {
        columns: labelled,
        head: [words.pay, ""],
        rows: [[words[payBasis], amount(payRate) + (payBasis === "percent" ? "%" : "")]],
        foot: [words.total, amount(payCents)],
      },
      {
        columns: labelled,
        head: [words.cash, ""],
        rows: [
          [words.opening, amount(cash.openingCents)],
          [words.advanced, amount(cash.advancedCents)],
          ...(cash.collectedCents ? [[words.collected, amount(cash.collectedCents)]] : []),
          [words.spent, amount(-cash.spentCents)],
          [words.returned, amount(-cash.returnedCents)],
          [words.held, amount(cash.heldCents)],
          ...(keptCents ? [[words.pay, amount(-keptCents)]] : []),
          [returnCents < 0 ? words.repaidNow : words.returnedNow, amount(-returnCents)],
        ],
        foot: [words.left, amount(cash.heldCents - keptCents - returnCents)],
      },
    ],
    signatures: [words.driverSigns, words.fleetSigns],
  };
}
