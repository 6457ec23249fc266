import { monthOf } from "@waytally/shared";
import type { ReactNode } from "react";
import { ChipRow, FilterChip, MonthPicker, Screen } from "@/components/ui";
import { useToday } from "@/hooks";
import { useTranslation } from "@/i18n";
import { useNavigation, useParams } from "@/navigation";
import { useCan, useMember } from "@/store/session-store";
import { AttendanceMonth } from "../components/attendance-month";
import { useDriverOptions } from "../hooks/use-drivers";

export function AttendanceScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const me = useMember();
  const office = useCan()("leave.oversee");
  const drivers = useDriverOptions();
  const [{ month = monthOf(today), driverMemberId: chosen }, setParams] = useParams("Attendance");
  const driverMemberId = (office ? (chosen ?? drivers[0]?.value) : undefined) ?? me.id;
  return (
    <Screen
      width="form"
      title={t("leave.attendance")}

      fab={{ label: t("leave.request"), onPress: () => navigation.navigate("LeaveEdit", { driverMemberId }) }}
      toolbar={
        <ChipRow>
          <MonthPicker value={month} onChange={(picked) => setParams({ month: picked })} />
          {office && (
            <FilterChip
              label={t("common.driver")}
              options={drivers}
              value={driverMemberId}
              onChange={(picked) => setParams({ driverMemberId: picked })}
            />
          )}
        </ChipRow>
      }
    >
      <AttendanceMonth driverMemberId={driverMemberId} month={month} />
    </Screen>
  );
}
