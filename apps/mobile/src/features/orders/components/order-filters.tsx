import { orderStatuses, routes, type OrderFilter } from "@waytally/shared";
import type { ReactNode } from "react";
import { ChipRow, ChoiceChips, FilterChip, RemovableChip } from "@/components/ui";
import { useApiQuery, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";

type Props = { filter: OrderFilter; onChange: (changes: OrderFilter) => void };

const choices = [...orderStatuses, "cancelled"] as const;

/** A cancelled order keeps its status, but nobody looks for it among those that are loading. */
function filterOf(choice: (typeof choices)[number] | "all" = "all"): OrderFilter {
  if (choice === "all") return { status: undefined, cancelled: undefined };
  return choice === "cancelled" ? { status: undefined, cancelled: true } : { status: choice, cancelled: false };
}

/** A chip for each status, or when `folded` one chip that opens them. */
export function StatusFilter({ filter, onChange, folded }: Props & { folded: boolean }): ReactNode {
  const { t } = useTranslation();
  const label = t("common.status");
  const options = choices.map((value) => ({ value, label: t(`common.orderStatus.${value}`) }));
  const chosen = filter.cancelled ? "cancelled" : filter.status;
  if (folded)
    return (
      <FilterChip label={label} options={options} value={chosen} onChange={(choice) => onChange(filterOf(choice))} />
    );
  return (
    <ChoiceChips
      label={label}
      options={[{ value: "all", label: t("common.all") }, ...options]}
      value={chosen ?? "all"}
      onChange={(choice) => onChange(filterOf(choice))}
    />
  );
}

export function RemovableFilters({ filter, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { vehicleById, memberById } = useLookups();
  const { customerId, vehicleId, driverMemberId } = filter;
  const customer = useApiQuery(routes.customers.get, customerId ? { id: customerId } : null).data;
  const labels = {
    customerId: customerId && (customer?.name ?? t("common.customer")),
    vehicleId: vehicleId && (vehicleById.get(vehicleId)?.plate ?? t("common.vehicle")),
    driverMemberId: driverMemberId && (memberById.get(driverMemberId)?.displayName ?? t("common.driver")),
    unpaid: filter.unpaid && t("orders.filter.unpaid"),
    overpaid: filter.overpaid && t("orders.overpaid"),
    running: filter.running && t("orders.filter.running"),
    cancelled: filter.cancelled === false && !filter.status && t("orders.filter.standing"),
  } satisfies Partial<Record<keyof OrderFilter, unknown>>;
  const chips = Object.entries(labels).flatMap(([name, label]) => (label ? [{ name, label }] : []));
  if (chips.length === 0) return null;
  return (
    <ChipRow wrap>
      {chips.map(({ name, label }) => (
        <RemovableChip key={name} label={label} onRemove={() => onChange({ [name]: undefined })} />
      ))}
    </ChipRow>
  );
}
