import { dayIn, historyKinds, routes, type Change } from "@waytally/shared";
import { useMemo, type ReactNode } from "react";
import { CardBand, CardSlice, EmptyState, FilterChip, PagedList, Screen } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useApiPages } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { sliceByDay, sliceList } from "@/lib/day-slices";
import { useNavigation, useParams } from "@/navigation";
import { useSplit } from "@/theme";
import { ChangeRow } from "./change-row";

/** The whole fleet's changes, day by day. */
export function ChangeFeed(): ReactNode {
  const { t } = useTranslation();
  const { timeZone, dayHeading } = useFormat();
  const navigation = useNavigation();
  const split = useSplit();
  const [{ kind, selected }, setParams] = useParams("History");
  const changes = useApiPages(routes.history.list, { kind });
  const slices = useMemo(() => sliceByDay(changes.items, ({ at }) => dayIn(at, timeZone)), [changes.items, timeZone]);

  const open = ({ kind: changed, recordId }: Change) => {
    if (changed === "month") navigation.navigate("ClosedMonths");
    else if (split) setParams({ selected: recordId });
    else navigation.push("History", { recordId });
  };

  return (
    <Screen
      title={t("history.title")}
      scroll={false}
      actions={
        <FilterChip
          label={t("history.show")}
          options={historyKinds.map((value) => ({ value, label: t(`history.kinds.${value}`) }))}
          value={kind}
          onChange={(value) => setParams({ kind: value })}
        />
      }
    >
      <PagedList
        {...sliceList}
        key={kind}
        query={changes}
        items={slices}
        empty={<EmptyState icon="time-outline" title={t("history.empty.title")} message={t("history.empty.message")} />}
        renderItem={(slice) =>
          slice.kind === "day" ? (
            <CardSlice first>
              <CardBand title={dayHeading(slice.id)} />
            </CardSlice>
          ) : (
            <CardSlice last={slice.last}>
              <ChangeRow
                inFeed
                change={slice.item}
                selected={split && slice.item.recordId === selected}
                onPress={() => open(slice.item)}
              />
            </CardSlice>
          )
        }
      />
    </Screen>
  );
}
