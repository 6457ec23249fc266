import { monthOf, routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { EmptyState, MonthPicker, PagedList, Screen, SplitView, Text } from "@/components/ui";
import { useToday } from "@/hooks";
import { useApiList, useApiPages } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation, useParams } from "@/navigation";
import { useCan, useMember } from "@/store/session-store";
import { useSplit } from "@/theme";
import { AttendanceMonth } from "../components/attendance-month";
import { LeaveCard } from "../components/leave-card";
import { MonthTotals } from "../components/month-totals";

export function LeaveScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const split = useSplit();
  const me = useMember();
  const office = useCan()("leave.oversee");
  const [{ month = monthOf(today), driverMemberId }, setParams] = useParams("Leave");
  const requests = useApiPages(routes.leave.list, { driverMemberId });
  // What waits for a decision comes first, however far back it is dated.
  const pending = useApiList(routes.leave.list, { driverMemberId, status: "pending" }).data ?? [];
  const items = [...pending, ...requests.items.filter((request) => !pending.some(({ id }) => id === request.id))];

  const monthPicker = <MonthPicker value={month} onChange={(picked) => setParams({ month: picked })} />;
  const figures = office ? <MonthTotals month={month} /> : <AttendanceMonth driverMemberId={me.id} month={month} />;
  const list = (
    <Screen
      scroll={false}
      title={t("leave.title")}
      actions={!split && monthPicker}
      fab={{ label: t("leave.request"), onPress: () => navigation.navigate("LeaveEdit", { driverMemberId }) }}
    >
      <PagedList
        query={requests}
        items={items}
        keyOf={({ id }) => id}
        header={
          !split && (
            <>
              {figures}
              {items.length > 0 && (
                <Text role="heading" aria-level={2} variant="subheading">
                  {t("leave.requests")}
                </Text>
              )}
            </>
          )
        }
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t("leave.empty.title")}
            message={t(office ? "leave.empty.office" : "leave.empty.driver")}
          />
        }
        renderItem={(leave) => <LeaveCard leave={leave} />}
      />
    </Screen>
  );
  const detail = (
    <Screen title={t("leave.attendance")} actions={monthPicker}>
      {figures}
    </Screen>
  );
  return <SplitView list={list} detail={detail} />;
}
