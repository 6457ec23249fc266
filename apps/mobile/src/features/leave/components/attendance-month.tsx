import { daysBetween, leaveTypes, routes, shiftDay, type Month, type OutputOf, type Routes } from "@waytally/shared";
import { getCalendars } from "expo-localization";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, Card, HeroCard, Icon, QueryState, Row, Skeleton, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useApiQuery } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { makeStyles, radius, useTheme } from "@/theme";
import { leaveLooks } from "../leave-looks";

const A_SUNDAY = "1969-12-21";
const onOrder = { icon: "truck-outline", tone: "positive" } as const;

type AttendanceDay = OutputOf<Routes["leave"]["attendance"]>["days"][number];

function DayCell({ day, leave, orderCount }: AttendanceDay): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { colors } = useTheme();
  const marks = [...(leave ? [leaveLooks[leave]] : []), ...(orderCount > 0 ? [onOrder] : [])];
  const tone = marks[0]?.tone;
  const spoken = dotted(
    format.day(day),
    leave && t(`leave.type.${leave}`),
    orderCount > 0 && t("common.orderCount", { count: orderCount }),
  );
  return (
    <View accessible role="img" aria-label={spoken} style={styles.slot}>
      <View
        style={[styles.day, tone && { backgroundColor: colors[`${tone}Soft`] }, day === format.today && styles.today]}
      >
        <Text tabular variant={tone ? "label" : "small"} color={tone ?? "muted"}>
          {Number(day.slice(8))}
        </Text>
        <Row gap="none">
          {marks.map((mark) => (
            <Icon key={mark.icon} name={mark.icon} color={mark.tone} size={14} />
          ))}
        </Row>
      </View>
    </View>
  );
}

type Props = { driverMemberId: string; month: Month };

export function AttendanceMonth({ driverMemberId, month }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const query = useApiQuery(routes.leave.attendance, { id: driverMemberId, month });
  // The device counts weekdays from 1 for Sunday.
  const weekStart = shiftDay(A_SUNDAY, (getCalendars()[0].firstWeekday ?? 2) - 1);
  const weekdays = Array.from({ length: 7 }, (_, at) => format.weekday(shiftDay(weekStart, at)));
  return (
    <QueryState query={query} skeleton={<Skeleton hero rows={2} />}>
      {({ days }) => {
        const count = (test: (day: AttendanceDay) => boolean) => t("common.days", { count: days.filter(test).length });
        const blanks = daysBetween(weekStart, days[0]?.day ?? weekStart) % 7;
        return (
          <>
            <HeroCard
              label={t("leave.withOrder")}
              text={count((day) => day.orderCount > 0)}
              foot={leaveTypes.map((type) => ({
                label: t(`leave.type.${type}`),
                text: count((day) => day.leave === type),
              }))}
            />
            <Card>
              <View style={styles.grid}>
                {weekdays.map((name) => (
                  <Text
                    key={name}
                    maxFontSizeMultiplier={1.3}
                    variant="caption"
                    color="muted"
                    align="center"
                    style={styles.slot}
                  >
                    {name}
                  </Text>
                ))}
                {weekdays.slice(0, blanks).map((name) => (
                  <View key={name} style={styles.slot} />
                ))}
                {days.map((day) => (
                  <DayCell key={day.day} {...day} />
                ))}
              </View>
              <Row wrap>
                <Badge {...onOrder} label={t("common.order")} />
                {leaveTypes.map((type) => (
                  <Badge key={type} {...leaveLooks[type]} label={t(`leave.short.${type}`)} />
                ))}
              </Row>
            </Card>
          </>
        );
      }}
    </QueryState>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  slot: { width: "14.28%", padding: 2 },
  day: {
    minHeight: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.sm,
    borderWidth: 1.5,
    borderColor: "transparent",
  },
  today: { borderColor: colors.primary },
}));
