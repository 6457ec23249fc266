import type {
  AccountKind,
  AdjustmentReason,
  Allocation,
  CategoryIcon,
  CostColumn,
  EntryType,
  OrderStatus,
  Stop,
} from "@waytally/shared";
import { useCategoryName, useFormat } from "@/hooks";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import type { FieldName, WriteField } from "../change-fields";

type Named = { id: string; name: string };

export function useWriteField(customers: readonly Named[] | undefined): WriteField {
  const { t } = useTranslation();
  const { amount, dateTime, fullDay, distance, number, volume } = useFormat();
  const categoryName = useCategoryName();
  const { categoryById, accountById, vehicleById, memberById } = useLookups();

  const gone = t("history.gone");
  const account = (id: string) => accountById.get(id)?.name ?? gone;
  const member = (id: string) => memberById.get(id)?.displayName ?? gone;
  const yesOrNo = (value: boolean) => t(value ? "history.yes" : "history.no");
  const howMany = (items: unknown[]) => (items.length > 0 ? number(items.length) : "");
  const stop = ({ place, kind, time }: Stop) =>
    `${place} (${dotted(t(`history.stop.${kind}`), time && dateTime(time))})`;

  const writers: Record<FieldName, (value: never) => string> = {
    amountCents: amount,
    freightCents: amount,
    openingBalanceCents: amount,
    payCents: amount,
    returnCents: amount,
    occurredAt: dateTime,
    day: fullDay,
    from: fullDay,
    to: fullDay,
    name: String,
    note: String,
    orderNo: String,
    customer: String,
    count: number,
    refund: yesOrNo,
    fullTank: yesOrNo,
    cancelled: yesOrNo,
    hidden: yesOrNo,
    outsideTrading: yesOrNo,
    accountId: account,
    fromAccountId: account,
    toAccountId: account,
    driverMemberId: member,
    authorizedDriverId: member,
    photoIds: howMany,
    trips: howMany,
    odometerKm: distance,
    volumeMl: volume,
    categoryId: (id: string) => (categoryById.has(id) ? categoryName(categoryById.get(id)) : gone),
    vehicleId: (id: string) => vehicleById.get(id)?.plate ?? gone,
    customerId: (id: string) => (customers ? (customers.find((customer) => customer.id === id)?.name ?? gone) : "…"),
    type: (type: EntryType) => t(`common.${type}`),
    status: (status: OrderStatus) => t(`common.orderStatus.${status}`),
    reason: (reason: AdjustmentReason) => t(`common.adjustmentReason.${reason}`),
    kind: (kind: AccountKind) => t(`common.accountKind.${kind}`),
    costColumn: (column: CostColumn) => t(`common.costColumn.${column}`),
    icon: (icon: CategoryIcon) => t(`categories.icons.${icon}`),
    stops: (stops: Stop[]) => stops.map(stop).join(", "),
    allocations: (shares: Allocation[]) =>
      shares.map((share) => `${share.orderNo} (${amount(share.amountCents)})`).join(", "),
  };

  return (field, record) => {
    const value = record[field] ?? null;
    return value === null ? null : writers[field](value as never) || null;
  };
}
