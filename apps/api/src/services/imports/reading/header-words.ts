import type { ImportField } from "@waytally/shared";

const reference =
  "reference|transaction id|toll transaction id|transaction no|transaction number|ref|ref no|reference no|reference number|receipt no|" +
  "invoice|invoice no|invoice number|check no|id|交易单号|交易订单号|交易流水号|流水号|交易号|凭证号|参考号|referencia|" +
  "no de operación|número de operación|folio|factura";
const order =
  "order|order no|order number|waybill|waybill no|load|load no|load number|trip|trip no|运单|运单号|运单编号|" +
  "orden|no de orden|número de orden|viaje|no de viaje|carta de porte|carta porte|albarán|pedido";
const description =
  "description|details|transaction details|narrative|narration|particulars|item|product|toelichting|omschrijving|" +
  "verwendungszweck|摘要|商品|商品说明|商品名称|说明|用途|事由|油品|descripción|concepto|detalle|producto";

/**
 * The headers under which each field is found, the likeliest first: the app's three languages, and the words of
 * banks, wallets, toll tags and fuel cards. Case, accents, spaces and a unit in brackets do not count.
 */
export const headerWords: Record<ImportField, string> = {
  date:
    "date|transaction date|transaction date time|date time|trans date|tran date|txn date|purchase date|order date|" +
    "load date|pickup date|ship date|posting date|post date|posted date|booking date|value date|timestamp|day|" +
    "日期|交易日期|交易时间|记账日期|发生日期|消费时间|加油时间|通行时间|发货日期|装货日期|fecha|fecha de operación|" +
    "fecha operación|f operación|fecha y hora|fecha contable|fecha de carga|fecha valor|día|datum verrichting|datum|" +
    "buchungstag|data",
  time: "time|transaction time|trans time|tran time|时间|交易时间|hora|uhrzeit",
  type:
    "type|income/expense|in/out|debit/credit|credit/debit|dr/cr|cr/dr|d/c|direction|entry type|transaction type|" +
    "收/支|收支类型|类型|借贷标志|借/贷|交易类型|tipo|ingreso/gasto|tipo de movimiento|af bij",
  amount:
    "amount|transaction amount|total amount|gross amount|total|total cost|total price|amt|net amount|cost|value|sum|" +
    "金额|交易金额|记账金额|发生额|消费金额|实付金额|实付|费用|importe|importe total|monto|valor|bedrag|betrag",
  moneyOut:
    "money out|debit|debits|debit amount|withdrawal|withdrawals|withdrawal amount|paid out|out|outflow|expense|" +
    "expenses|spent|charges|支出|支出金额|记账金额(支出)|交易金额(支出)|借方|借方金额|借方发生额|转出金额|cargo|cargos|" +
    "debe|débito|gasto|gastos|egreso|egresos|retiro|retiros|salida|salidas|debet|soll",
  moneyIn:
    "money in|credit|credits|credit amount|deposit|deposits|deposit amount|paid in|in|inflow|income|received|" +
    "收入|收入金额|记账金额(收入)|交易金额(收入)|贷方|贷方金额|贷方发生额|存入金额|转入金额|abono|abonos|haber|crédito|" +
    "ingreso|ingresos|depósito|depósitos|entrada|entradas|haben",
  refund: "refund|退款|是否退款|reembolso|devolución",
  currency: "currency|记账币种|币种|moneda|divisa",
  category:
    "category|expense category|expense type|cost type|分类|类别|交易分类|费用类型|费用类别|科目|项目|categoría|rubro|" +
    "tipo de gasto",
  costGroup: "cost group|成本归类|grupo de costos",
  account: "account|account name|from account|paid from|账户|账户名称|付款账户|资金账户|cuenta|cuenta de origen",
  toAccount: "to account|转入账户|cuenta de destino",
  vehicle:
    "plate|license plate|licence plate|number plate|plate no|plate number|registration|registration no|reg|reg no|" +
    "vehicle registration no|vehicle registration|vehicle no|vehicle number|vehicle|truck|truck no|unit no|" +
    "unit number|车牌|车牌号|车牌号码|车号|车辆|matrícula|placa|placas|patente|vehículo|camión|kennzeichen",
  driver: "driver|driver name|司机|驾驶员|司机姓名|conductor|chofer|operador",
  order,
  payee:
    "payee|merchant|merchant name|vendor|supplier|counterparty|station|location name|plaza name|plaza|name|location|" +
    "handelaar|交易对方|对方户名|商户名称|加油站|收费站|beneficiario|comercio|proveedor|estación",
  description,
  note: "note|notes|memo|comment|comments|remark|remarks|备注|附言|nota|notas|observaciones|comentario|comentarios",
  reference,
  volume:
    "volume|litres|liters|gallons|fuel volume|quantity|qty|加油量|升数|油量|数量|volumen|litros|galones|menge|cantidad",
  odometer:
    "odometer|odometer reading|odo|mileage|current odometer|里程表|里程|当前里程|总里程|公里数|odómetro|kilometraje|" +
    "cuentakilómetros",
  fullTank: "full tank|加满|是否加满|tanque lleno|depósito lleno",
  orderNo: `${order}|number|no|单号|订单号|编号|número`,
  customer: "customer|customer name|client|shipper|broker|bill to|客户|客户名称|货主|托运人|cliente",
  from: "from|origin|pickup|pick up|loading place|load at|装货地|装货地点|起点|始发地|出发地|发货地|origen|desde|lugar de carga",
  to: "to|destination|delivery|drop off|unloading place|卸货地|卸货地点|终点|目的地|收货地|destino|hasta|lugar de descarga",
  route: "route|stops|lane|路线|线路|ruta|trayecto",
  freight:
    "freight|freight amount|rate|linehaul|amount|revenue|price|total|运费|运费金额|金额|flete|importe|monto|precio",
  status: "status|order status|状态|运单状态|estado",
  model: "model|make and model|make/model|vehicle model|make|车型|型号|品牌型号|modelo|marca y modelo|marca",
  capacity: "capacity|load capacity|payload|tons|载重|核定载重|吨位|capacidad|capacidad de carga|toneladas",
  intervalDistance:
    "service every (km)|service every (mi)|service interval (km)|service interval (mi)|maintenance interval (km)|" +
    "保养间隔(公里)|保养间隔(英里)|保养间隔里程|servicio cada (km)|servicio cada (mi)",
  intervalDays:
    "service every (days)|service interval (days)|maintenance interval (days)|保养间隔(天)|保养间隔天数|" +
    "servicio cada (días)",
};
