import { monthOf, monthRange, routes, type LedgerFilter } from "@waytally/shared";
import { useCategoryName, useFormat } from "@/hooks";
import { useApiQuery, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";

type FilterWords = Partial<Record<Exclude<keyof LedgerFilter, "from" | "to" | "q"> | "dates", string>>;

/** Each part of a filter that is set, in words. */
export function useFilterWords(filter: LedgerFilter): FilterWords {
  const { type, categoryId, costColumn, accountId, vehicleId, driverMemberId, orderId, from, to } = filter;
  const { hasVehicle, outsideTrading } = filter;
  const { t } = useTranslation();
  const format = useFormat();
  const categoryName = useCategoryName();
  const { categoryById, accountById, vehicleById, memberById } = useLookups();
  const order = useApiQuery(routes.orders.get, orderId ? { id: orderId } : null).data;

  const month = from && monthOf(from);
  const wholeMonth = month && monthRange(month).from === from && monthRange(month).to === to;
  return {
    dates: wholeMonth ? format.month(month) : (from ?? to) && format.range({ from, to }),
    type: type && t(`common.${type}`),
    categoryId: categoryId && categoryName(categoryById.get(categoryId)),
    costColumn: costColumn && t("ledger.filter.costColumn", { name: t(`common.costColumn.${costColumn}`) }),
    accountId: accountId && accountById.get(accountId)?.name,
    vehicleId: vehicleId && vehicleById.get(vehicleId)?.plate,
    driverMemberId: driverMemberId && (memberById.get(driverMemberId)?.displayName ?? t("common.driver")),
    orderId: orderId && (order?.orderNo ?? t("common.order")),
    hasVehicle: hasVehicle === undefined ? undefined : t(`ledger.filter.${hasVehicle ? "someVehicle" : "noVehicle"}`),
    outsideTrading:
      outsideTrading === undefined ? undefined : t(`ledger.filter.${outsideTrading ? "outside" : "trading"}`),
  };
}
