import type { ReactNode } from "react";
import {
  ChipRow,
  everyRecord,
  FilterChip,
  PillButton,
  RangePicker,
  RemovableChip,
  useAccountOptions,
  useCategoryOption,
  useVehicleOptions,
} from "@/components/ui";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { isFiltered, noFilter, type FilterProps } from "../filter";
import { useFilterWords } from "../hooks/use-filter-words";

const lineTypes = ["expense", "income", "transfer"] as const;
/** Filters that only a link from another screen sets. */
const linkedFilters = ["orderId", "driverMemberId", "costColumn", "hasVehicle", "outsideTrading"] as const;

export function FilterChips({ filter, setFilter, children }: FilterProps & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const categoryOption = useCategoryOption();
  const words = useFilterWords(filter);
  const { categories, categoryById } = useLookups();
  const accounts = useAccountOptions(everyRecord);
  const vehicles = useVehicleOptions(everyRecord);
  const category = categoryById.get(filter.categoryId ?? "");
  const ofTransfers = filter.type === "transfer";

  const setType = (type: typeof filter.type) =>
    setFilter({
      type,
      categoryId: !type || category?.type === type ? filter.categoryId : undefined,
      vehicleId: type === "transfer" ? undefined : filter.vehicleId,
    });

  return (
    <ChipRow>
      {linkedFilters.map((name) => {
        const label = words[name];
        return label ? (
          <RemovableChip key={name} label={label} onRemove={() => setFilter({ [name]: undefined })} />
        ) : null;
      })}
      <FilterChip
        label={t("common.type")}
        options={lineTypes.map((type) => ({ value: type, label: t(`common.${type}`) }))}
        value={filter.type}
        onChange={setType}
      />
      {!ofTransfers && (
        <FilterChip
          label={t("common.category")}
          options={categories
            .filter(({ type }) => type === (filter.type ?? type))
            .map((each) => ({
              ...categoryOption(each),
              detail: dotted(!filter.type && t(`common.${each.type}`), each.hidden && t("common.hidden")),
            }))}
          value={filter.categoryId}
          onChange={(categoryId) => setFilter({ categoryId })}
        />
      )}
      <FilterChip
        label={t("common.account")}
        options={accounts}
        value={filter.accountId}
        onChange={(accountId) => setFilter({ accountId })}
      />
      {!ofTransfers && (
        <FilterChip
          label={t("common.vehicle")}
          options={vehicles}
          value={filter.vehicleId}
          onChange={(vehicleId) => setFilter({ vehicleId, hasVehicle: undefined })}
        />
      )}
      <RangePicker value={filter} onChange={setFilter} onClear={setFilter} />
      {isFiltered(filter) && (
        <PillButton variant="text" label={t("common.clearFilters")} onPress={() => setFilter(noFilter)} />
      )}
      {children}
    </ChipRow>
  );
}
