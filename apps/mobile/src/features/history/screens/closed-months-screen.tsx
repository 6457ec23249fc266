import { monthOf, monthRange, routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { HeroCard, PillButton, QueryState, Screen, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useApiList, useApiQuery } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { MonthList } from "../components/month-list";
import { monthBooks } from "../month-books";

const FIRST_BOOKABLE_DAY = "1970-01-01";

export function ClosedMonthsScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const thisMonth = monthOf(format.today);
  const closed = useApiList(routes.closedMonths.list, {}, { essential: true });
  const flows = useApiQuery(routes.reports.periods, {
    by: "month",
    from: FIRST_BOOKABLE_DAY,
    to: monthRange(thisMonth).to,
  });

  return (
    <Screen
      title={t("history.months.title")}
      width="full"
      onRefresh={() => Promise.all([closed.refetch(), flows.refetch()])}
      actions={
        <PillButton
          icon="time-outline"
          label={t("history.title")}
          onPress={() => navigation.navigate("History", { kind: "month" })}
        />
      }
    >
      <QueryState query={closed}>
        {(closings) => (
          <>
            <HeroCard
              label={t("history.months.latest")}
              text={closings[0] ? format.month(closings[0].month) : t("history.months.none")}
            >
              <Text variant="small" color="onHeroMuted">
                {t("history.months.about")}
              </Text>
            </HeroCard>
            <QueryState query={flows}>
              {({ rows }) => <MonthList months={monthBooks(thisMonth, rows, closings)} />}
            </QueryState>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
