import { MAX_IMPORT_ROWS, MAX_IMPORT_UNPACKED_BYTES, routes } from "@waytally/shared";
import { beforeAll, describe, expect, test } from "vitest";
import { newFleet, type TestFleet } from "../support/test-fleet";
import { suiteServer } from "../support/test-server";
import { faultsOf, fileOf, HEADER, importer, rowsOf, styled, workbookOf, zipOf, type Content } from "./support";

const server = suiteServer("memory");
let fleet: TestFleet;
let preview: ReturnType<typeof importer>["preview"];
const defaults = { account: "Cash", expenseCategory: "Other", incomeCategory: "Freight" };

beforeAll(async () => {
  fleet = await newFleet(server);
  ({ preview } = importer(fleet));
});

describe("the same books, saved in other ways", () => {
  const table = [
    HEADER.split(","),
    ["2026-03-14", "Expense", "1234.56", "Fuel", "Cash", "TX 48-2201", "Café"],
    ["2026-03-02", "Income", "5000", "Freight", "Cash", "", ""],
  ];
  const saved = (separator = ",", lineEnd = "\n") => table.map((row) => row.join(separator)).join(lineEnd);
  const utf16 = Buffer.from(`\uFEFF${saved("\t", "\r\n")}`, "utf16le");

  test.each<[string, Content]>([
    ["commas", saved()],
    ["semicolons and Windows line ends", saved(";", "\r\n")],
    ["tabs and old Mac line ends", saved("\t", "\r")],
    ["padded cells", saved("   , ")],
    ["a UTF-8 mark", `\uFEFF${saved()}`],
    ["UTF-16", utf16],
    ["big-endian UTF-16", Buffer.from(utf16).swap16()],
    ["separate accents", saved().normalize("NFD")],
    ["columns in another order", table.map((row) => row.toReversed().join())],
    ["tabs after closing quotes", table.map((row) => row.map((cell) => `"${cell}"\t`).join())],
    [
      "titles, gaps and a total",
      ["sep=,", "Books of March", "Account:,Cash", "", saved(",", "\n,,,\n"), "Total,,6234.56"],
    ],
    ["a separator after each row", [HEADER, `${table[1]},`, `${table[2]},`]],
    ["a remark beside the table", [`${HEADER},,`, `${table[1]},,ask Sam`, `${table[2]},,`]],
    ["a header on each page", [HEADER, table[1].join(), HEADER, table[2].join()]],
    [
      "Spanish",
      [
        "Fecha;Tipo;Importe (€);Categoría;Cuenta;Matrícula;Nota",
        "14/03/2026;gasto;1.234,56 €;Combustible;Efectivo;tx482201;Café",
        "2/3/2026;INGRESO;5.000;Flete;cash;;",
      ],
    ],
    [
      "Chinese",
      [
        "日期,收/支,金额（元）,分类,账户,车牌号,备注",
        "2026年3月14日,支出,¥1234.56,油费,现金,ＴＸ 48·2201,Café",
        "2026/3/2,收入,5000元,运费,现金,/,/",
      ],
    ],
    [
      "signs for types",
      [
        "Date,Amount,Category,Account,Truck,Memo",
        '3/14/2026,"($1,234.56)",Fuel,Cash,TX 48-2201,Café',
        '3/2/2026,"$5,000.00",Freight,Cash,,',
      ],
    ],
    [
      "debit and credit",
      [
        "Date,Debit,Credit,Category,Account,Plate,Details",
        "14 Mar 2026,1234.56,0.00,Fuel,Cash,TX 48-2201,Café",
        "2 Mar 2026,,5000,Freight,Cash,,",
      ],
    ],
  ])("%s", async (_, content) => {
    expect(await preview(content)).toMatchObject({
      problems: [],
      questions: [],
      totals: { count: 2, expenseCents: 123456, incomeCents: 500000 },
      rows: [
        { day: "2026-03-14", type: "expense", category: "Fuel", account: "Cash", plate: "TX 48-2201", note: "Café" },
        { day: "2026-03-02", type: "income", category: "Freight", account: "Cash", plate: null, note: null },
      ],
    });
  });
});

describe("what cannot be told is asked", () => {
  test("the order of day and month", async () => {
    const file = [HEADER, "4/3/2026,Expense,80,Fuel,Cash,,"];
    expect((await preview(file)).asked).toEqual(["dateOrder"]);
    expect(rowsOf(await preview(file, { dateOrder: "mdy" }))).toEqual(["2026-04-03 expense 8000"]);
  });

  test("the decimal sign", async () => {
    const file = [HEADER, "2026-03-04,Expense,1.230,Fuel,Cash,,"];
    expect((await preview(file)).asked).toEqual(["decimalSign"]);
    expect((await preview(file, { decimalSign: "," })).totals.expenseCents).toBe(123000);
    expect((await preview(file, { decimalSign: "." })).totals.expenseCents).toBe(123);
  });

  test("what a minus means among expenses of both signs", async () => {
    const file = [HEADER, "2026-03-04,Expense,80,Fuel,Cash,,", "2026-03-05,Expense,-30,Fuel,Cash,,"];
    expect((await preview(file)).asked).toEqual(["signs"]);
    for (const [signs, expenseCents] of [
      ["refund", 5000],
      ["cash", -5000],
      ["ignore", 11000],
    ] as const) {
      expect(await preview(file, { signs })).toMatchObject({ asked: [], totals: { expenseCents } });
    }
  });

  test("which way a card's amounts go", async () => {
    const file = ["Date,Amount", "2026-03-04,80", "2026-03-05,-30"];
    expect((await preview(file, { defaults })).asked).toEqual(["positive"]);
    expect(rowsOf(await preview(file, { defaults, positive: "expense" }))).toEqual([
      "2026-03-04 expense 8000",
      "2026-03-05 income 3000",
    ]);
  });

  test("the encoding, and garbled text stays a problem under a wrong one", async () => {
    const gbk = Buffer.concat([
      Buffer.from(`${HEADER}\n2026-03-04,Expense,80,Fuel,Cash,,`),
      Buffer.from("bcd3d3cd", "hex"),
    ]);
    expect(await importer(fleet).book(gbk)).toMatchObject({ asked: ["encoding"], importId: null });
    expect(faultsOf(await preview(gbk, { encoding: "utf-8", lines: [{ line: 2, decision: { as: "read" } }] }))).toEqual(
      ["2 garbled"],
    );
    expect(await preview(gbk, { encoding: "GBK" })).toMatchObject({ asked: [], rows: [{ note: "加油" }] });
    expect((await preview(Buffer.from(`${HEADER}\n`, "utf16le"))).asked).toEqual(["encoding"]);
  });

  test("the columns of a file with no header", async () => {
    const file = ['"03/14/2026","-80.00","*","Diesel"'];
    expect(await preview(file)).toMatchObject({ asked: ["columns"], options: { headerLine: 0 } });
    const options = { columns: { date: 0, amount: 1, note: 3 }, positive: "income", defaults } as const;
    expect(rowsOf(await preview(file, options))).toEqual(["2026-03-14 expense 8000"]);
  });
});

describe("statements", () => {
  test("a wallet's rows that are neither are counted, and failed ones can be left out", async () => {
    const file = [
      "账单明细,,,,,",
      "交易时间,交易类型,商品,收/支,金额(元),当前状态",
      '2026-03-04 08:15:00,商户消费,点击"加油",支出,¥300.0,支付成功',
      "2026-03-05 09:00:00,零钱提现,/,/,¥100.10,提现已到账",
      "2026-03-05 10:00:00,退款,/,不计收支,0.00,退款成功",
      "2026-03-06 09:00:00,商户消费,停车,支出,¥20.00,交易关闭",
    ];
    const asRead = await preview(file);
    expect(asRead).toMatchObject({ rowCount: 4, leftOut: 2, totals: { count: 2, expenseCents: 32000 } });
    expect(asRead.rows[0]).toMatchObject({ time: "08:15:00", note: '点击"加油"' });
    expect(asRead.columns[5].values.filter(({ failed }) => failed)).toEqual([
      { value: "交易关闭", count: 1, failed: true },
    ]);
    const rules = [{ column: 5, value: "交易关闭", decision: { as: "left_out" as const } }];
    expect(await preview(file, { rules })).toMatchObject({ leftOut: 3, totals: { expenseCents: 30000 } });
  });

  test("of two pairs of columns, the one that is filled counts", async () => {
    const result = await preview([
      "交易日期,记账金额(收入),记账金额(支出),交易金额(收入),交易金额(支出)",
      '2026-03-04 \t,"- \t","- \t"," \t","1,200.50 \t"',
      '2026-03-05 \t,"- \t","- \t","30.00 \t"," \t"',
      '人民币合计,,,"30.00","1,200.50"',
    ]);
    expect(result).toMatchObject({ problems: [], leftOut: 1, totals: { expenseCents: 120050, incomeCents: 3000 } });
  });

  test("balances are no entries, and a station named Total is no total", async () => {
    const result = await preview([
      "Date,Description,Amount",
      "2026-03-01,Opening balance,900",
      "2026-03-02,Total,80.00 DR",
      "2026-03-03,Rebate,5 CR",
    ]);
    expect(rowsOf(result)).toEqual(["2026-03-02 expense 8000", "2026-03-03 income 500"]);
    expect(result.leftOutRows).toEqual([{ line: 2, reason: "summary", text: "2026-03-01 · Opening balance · 900" }]);
  });

  test("a fuel card with a time column, short years, negative purchases and several summary rows", async () => {
    const file = await workbookOf({
      March: [
        ["Date", "Time", "Registration", "Gallons", "Odometer (mi)", "Amount"],
        ["4.03.26", styled("time", 0.25), "  TX 48 2201 ", -10, "1,000", -41.1],
        ["18.03.26", "17:40", "TX482201", -20.5, 0, styled("cents", -84.2549)],
        ["Diesel", null, null, -30.5, null, -125.35],
        [null, null, "Total", null, null, -125.35],
        [null, null, "VAT 19%", null, null, -20.01],
      ],
    });
    expect(await preview(file, { defaults, positive: "income" })).toMatchObject({
      ...{ problems: [], questions: [], leftOut: 3, totals: { expenseCents: 12535 } },
      rows: [
        { day: "2026-03-04", time: "06:00:00", plate: "TX 48-2201", volumeMl: 37854, odometerKm: 1609 },
        { day: "2026-03-18", time: "17:40:00", amountCents: 8425, odometerKm: null },
      ],
    });
  });
});

describe("workbooks", () => {
  const header = HEADER.split(",");
  const row = (serial: number, amount: number) => [styled("date", serial), "Expense", amount, "Fuel", "Cash"];

  test("date cells, formulas and rich text", async () => {
    const sum = { attributes: "", xml: "<f>0.1+0.2</f><v>0.30000000000000004</v>" };
    const rich = {
      attributes: 't="inlineStr"',
      xml: "<is><r><t>A &amp; </t></r><r><t>&#128666;</t></r><rPh><t>x</t></rPh></is>",
    };
    const file = await workbookOf({
      Notes: [["Read me"]],
      Books: [[], header, [styled("date", 46085.999), "Expense", sum, "Fuel", "Cash", null, rich]],
    });
    expect(await preview(file)).toMatchObject({
      asked: [],
      rows: [{ line: 3, day: "2026-03-04", time: "23:58:34", amountCents: 30, note: "A & 🚚" }],
    });
  });

  test("dates that count from 1904", async () => {
    const file = await workbookOf({ Books: [header, row(44623, 80)] }, { from1904: true });
    expect(rowsOf(await preview(file))).toEqual(["2026-03-04 expense 8000"]);
  });

  test("of several sheets with books, the user chooses", async () => {
    const file = await workbookOf({ March: [header, row(46085, 80)], April: [header, row(46116, 90)], _old: [header] });
    expect(await preview(file)).toMatchObject({ asked: ["sheet"], sheets: ["March", "April"] });
    expect(rowsOf(await preview(file, { sheet: "April" }))).toEqual(["2026-04-04 expense 9000"]);
  });
});

describe("problems", () => {
  test("each has its line and cause, past a note of several lines", async () => {
    const result = await preview([
      HEADER,
      '2026-03-01,Expense,$10.00,Fuel,Cash,,"two\r\nlines"',
      "2026-02-30,Expense,10,Fuel,Cash,,",
      "2026-03-01,Expense,ten,Fuel,Cash,,",
      "2026-03-01,Expense,10.005,Fuel,Cash,,",
      "2026-03-01,Expense,0,Fuel,Cash,,",
      "2026-03-01,Expense,10000000,Fuel,Cash,,",
      "2026-03-01,Gift,10,Fuel,Cash,,",
      "2026-03-01,Expense,1,234.50,Fuel,Cash,,",
      "2026-03-01,Expense,€10,Fuel,Cash,,",
      `2026-03-01,Expense,10,Fuel,Cash,,${"x".repeat(1001)}`,
      ",Expense,10,Fuel,Cash,,Total station",
    ]);
    expect(faultsOf(result)).toEqual([
      ...["4 not_a_date", "5 not_a_number", "6 third_decimal", "7 zero_amount", "8 out_of_range"],
      ...["9 unknown_word", "10 extra_cells", "11 other_currency", "12 too_long", "13 missing"],
    ]);
    expect(result.problems[1].message).toBe('The amount "ten" is no number.');
  });

  test.each([
    ["to the end", "plain"],
    ["to the next quote", '"quoted"'],
    ["until an inch mark ends another row", 'Hose of 2"'],
  ])("a quote that stays open %s never swallows rows unseen", async (_, lastNote) => {
    const file = [
      HEADER,
      '2026-03-01,Expense,10,Fuel,Cash,,"5 inch hose',
      `2026-03-02,Expense,20,Fuel,Cash,,${lastNote}`,
    ];
    expect(faultsOf(await preview(file, { leaveOutProblems: true }))).toEqual(["2 open_quote"]);
  });

  test.each<[string, () => Content | Promise<Content>, number]>([
    ["file_empty", () => "", 400],
    ["file_empty", () => " \n,,\n", 400],
    ["file_unreadable", () => "%PDF-1.7", 415],
    ["file_unreadable", () => zipOf({ "word/document.xml": "<w/>" }), 415],
    ["file_unreadable", async () => (await workbookOf({ Books: [["Date"]] })).subarray(0, 300), 415],
    ["file_too_wide", () => "Date,Amount," + "x,".repeat(200), 413],
    ["file_too_many_rows", () => "Date,Amount\n" + "2026-03-04,1\n".repeat(MAX_IMPORT_ROWS + 1), 413],
    [
      "file_unpacks_too_large",
      () => zipOf({ "xl/a.xml": Array(MAX_IMPORT_UNPACKED_BYTES / 2 ** 20 + 1).fill(" ".repeat(2 ** 20)) }),
      413,
    ],
  ])("%s is refused", async (code, content, status) => {
    await expect(preview(await content())).rejects.toMatchObject({ code, status });
  });

  test.each(["{", '{"dateorder":"dmy"}', '{"encoding":"klingon"}'])("the options %s are refused", async (options) => {
    const reply = await fleet.admin.send(routes.imports.run, { kind: "entries", options }, [fileOf([HEADER])]);
    expect(reply.status).toBe(400);
  });
});
