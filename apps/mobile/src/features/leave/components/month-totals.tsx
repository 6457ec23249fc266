import { routes, sumOf, type Month } from "@waytally/shared";
import type { ReactNode } from "react";
import { DataTable, HeroCard, QueryState, Skeleton } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useApiQuery, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";

type Props = { month: Month };

/** Each driver's approved days in a month. A row opens that driver's calendar. */
export function MonthTotals({ month }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { memberById } = useLookups();
  const query = useApiQuery(routes.reports.leave, { month });
  return (
    <QueryState query={query} skeleton={<Skeleton hero rows={1} />}>
      {({ rows }) => {
        const personal = sumOf(rows, (row) => row.personalDays);
        const sick = sumOf(rows, (row) => row.sickDays);
        return (
          <>
            <HeroCard
              label={t("leave.approvedIn", { month: format.month(month) })}
              text={t("common.days", { count: personal + sick })}
            />
            {rows.length > 0 && (
              <DataTable
                label={t("leave.byDriver")}
                rows={rows}
                keyOf={(row) => row.driverMemberId}
                onPressRow={({ driverMemberId }) => navigation.navigate("Attendance", { driverMemberId, month })}
                columns={[
                  {
                    key: "driver",
                    title: t("common.driver"),
                    total: t("common.total"),
                    value: (row) => memberById.get(row.driverMemberId)?.displayName ?? "",
                  },
                  {
                    key: "personal",
                    title: t("leave.short.personal"),
                    kind: "number",
                    value: (row) => row.personalDays,
                    total: personal,
                  },
                  {
                    key: "sick",
                    title: t("leave.short.sick"),
                    kind: "number",
                    value: (row) => row.sickDays,
                    total: sick,
                  },
                ]}
              />
            )}
          </>
        );
      }}
    </QueryState>
  );
}
