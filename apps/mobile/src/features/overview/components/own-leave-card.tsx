import { monthOf, monthRange, routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { Badge, Card, ListRow, PillButton } from "@/components/ui";
import { leaveLooks, statusTones } from "@/features/leave";
import { useFormat } from "@/hooks";
import { useApiList } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useNavigation } from "@/navigation";

/** The driver's leave in this month and after it. */
export function OwnLeaveCard(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useNavigation();
  const { data } = useApiList(routes.leave.list, { from: monthRange(monthOf(format.today)).from });
  const open = () => navigate("Leave");
  if (!data) return null;
  return (
    <Card
      flush
      title={t("overview.driver.leave")}
      aside={<PillButton variant="text" label={t("leave.request")} onPress={() => navigate("LeaveEdit")} />}
    >
      {data.length === 0 && (
        <ListRow chevron icon="calendar-outline" title={t("overview.driver.noLeave")} onPress={open} />
      )}
      {data.map(({ id, type, start, end, days, status }) => (
        <ListRow
          key={id}
          {...leaveLooks[type]}
          title={format.range({ from: start, to: end })}
          subtitle={dotted(t(`leave.type.${type}`), t("common.days", { count: days }))}
          trailing={<Badge tone={statusTones[status]} label={t(`leave.status.${status}`)} />}
          onPress={open}
        />
      ))}
    </Card>
  );
}
