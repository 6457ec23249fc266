import { monthOf, routes } from "@waytally/shared";
import type { ReactNode } from "react";
import {
  Amount,
  Avatar,
  CardBand,
  CardSlice,
  EmptyState,
  everyRecord,
  FilterChip,
  ListRow,
  PagedList,
  Screen,
  SplitView,
  useMemberOptions,
} from "@/components/ui";
import { useFormat } from "@/hooks";
import { useApiPages, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useNavigation, useParams } from "@/navigation";
import { useSplit } from "@/theme";
import { SettlementDetail } from "../components/settlement-detail";

export function SettlementsScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useNavigation();
  const { memberById } = useLookups();
  const drivers = useMemberOptions(everyRecord);
  const split = useSplit();
  const [{ selected, ...filter }, setParams] = useParams("Settlements");
  const settlements = useApiPages(routes.settlements.list, filter);
  const { items } = settlements;
  const shown = split ? (selected ?? items[0]?.id) : undefined;
  const add = { label: t("settlements.new"), onPress: () => navigate("SettlementEdit", filter) };
  const open = (id: string) => (split ? setParams({ selected: id }) : navigate("SettlementDetail", { id }));
  const monthAt = (index: number) => monthOf(items[index]?.to ?? "");

  const list = (
    <Screen
      title={t("settlements.title")}
      scroll={false}
      fab={items.length > 0 && add}
      actions={
        <FilterChip
          label={t("common.driver")}
          options={drivers}
          value={filter.driverMemberId}
          onChange={(driverMemberId) => setParams({ driverMemberId, selected: undefined })}
        />
      }
    >
      <PagedList
        joined
        query={settlements}
        items={items}
        keyOf={({ id }) => id}
        empty={
          <EmptyState
            icon="cash-outline"
            title={t("settlements.empty.title")}
            message={t("settlements.empty.message")}
            action={add}
          />
        }
        renderItem={(settlement, index) => {
          const name = memberById.get(settlement.driverMemberId)?.displayName ?? t("common.driver");
          const first = monthAt(index - 1) !== monthAt(index);
          return (
            <CardSlice first={first} last={monthAt(index + 1) !== monthAt(index)}>
              {first && <CardBand title={format.month(monthAt(index))} aside={t("settlements.pay")} />}
              <ListRow
                leading={<Avatar name={name} />}
                title={name}
                subtitle={dotted(
                  format.range(settlement),
                  t("settlements.trips.count", { count: settlement.trips.length }),
                )}
                trailing={<Amount cents={settlement.payCents} />}
                selected={settlement.id === shown}
                onPress={() => open(settlement.id)}
              />
            </CardSlice>
          );
        }}
      />
    </Screen>
  );
  if (split && settlements.data && !shown) return list;
  const detail = shown ? (
    <SettlementDetail key={shown} id={shown} onUndone={() => setParams({ selected: undefined })} />
  ) : null;
  return <SplitView list={list} detail={detail} />;
}
