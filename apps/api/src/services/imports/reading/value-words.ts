import type { ImportedType, OrderStatus } from "@waytally/shared";
import { wordKey } from "./cells";

/** A word that is all punctuation, such as "/" or "+", stands for itself. */
const keyOf = (word: string): string => wordKey(word) || word;

function dictionary<Meaning extends string>(words: Record<Meaning, string>): (word: string) => Meaning | undefined {
  const meanings = new Map<string, Meaning>();
  for (const meaning in words) for (const word of words[meaning].split("|")) meanings.set(keyOf(word), meaning);
  return (word) => meanings.get(word) ?? meanings.get(keyOf(word));
}

export const typeOfWord = dictionary<ImportedType>({
  expense:
    "expense|expenses|out|money out|outflow|debit|dr|d|withdrawal|purchase|charge|fee|cost|支出|支|借|付款|消费|gasto|" +
    "gastos|egreso|cargo|débito|debe|salida|retiro|compra|af|-",
  income:
    "income|in|money in|inflow|credit|cr|c|deposit|revenue|收入|收|贷|收款|ingreso|ingresos|abono|crédito|haber|entrada|" +
    "depósito|cobro|bij|+",
  refund: "refund|退款|reembolso|devolución",
  transfer: "transfer|转账|transferencia|traspaso",
  neither: "neither|不计收支|中性交易|/",
});

export const statusOfWord = dictionary<OrderStatus | "cancelled">({
  accepted: "accepted|booked|new|planned|open|已接单|接单|待装货|aceptado|aceptada|pendiente",
  loading: "loading|装货中|装货|cargando|en carga",
  in_transit: "in transit|en route|dispatched|运输中|在途|en tránsito|en ruta",
  completed:
    "completed|complete|delivered|done|finished|已完成|完成|已送达|已签收|completado|completada|entregado|entregada|finalizado",
  cancelled: "cancelled|canceled|void|已取消|取消|作废|cancelado|cancelada|anulado|anulada",
});

export const answerOfWord = dictionary({
  yes: "yes|y|true|1|x|✓|是|sí|s|verdadero",
  no: "no|n|false|0|否|falso",
});

/** A status under which no money moved. */
export const isFailedWord = (word: string): boolean =>
  /^(failed|failure|declined|rejected|cancell?ed|void(ed)?|reversed|closed|(rechaz|cancel|anul|deneg)ad[oa]|fallid[oa])$|^.{0,4}(关闭|失败|撤销|取消)$/i.test(
    word,
  );

/** The start of a label under which a sheet sums itself up. */
export const startsLikeTotal = (text: string): boolean =>
  /^\W*((grand |sub-? ?)?total(s|es)?|sum(a|me|mary)?|totaal|gesamt|balance|saldo|resumen)\b|\btotals?:?$|合\s*计|总\s*计|小\s*计|累计|汇总/i.test(
    text,
  );

/** A label that marks a balance or a sum even on a row with a date. "Total" alone could be the filling station. */
export const isBalanceLabel = (text: string): boolean =>
  /^((opening|closing|beginning|ending|previous) balance( as of .*)?|balance (brought|carried) forward|(grand |sub-? ?)total|saldo (inicial|final|anterior)|(本[日月年页期])?(合计|小计|累计|总计)|期[初末]余额|上[期月年]结[转余]):?$/i.test(
    text,
  );
