import type { OrderStatus } from "@waytally/shared";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTranslation } from "@/i18n";
import { makeStyles, radius, space, useTheme, type ColorName } from "@/theme";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

export const tones = {
  neutral: { fill: "band", ink: "primary" },
  info: { fill: "infoSoft", ink: "info" },
  positive: { fill: "positiveSoft", ink: "positive" },
  warning: { fill: "warningSoft", ink: "warning" },
  negative: { fill: "negativeSoft", ink: "negative" },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;

export type Tone = keyof typeof tones;

export function Badge({ label, tone = "neutral", icon }: { label: string; tone?: Tone; icon?: IconName }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, ink } = tones[tone];
  // The neutral fill is a card's header band, where a badge often stands.
  const backgroundColor = tone === "neutral" ? colors.border : colors[fill];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} color={ink} />}
      <Text variant="tag" color={ink}>
        {label}
      </Text>
    </View>
  );
}

const statusTones: Record<OrderStatus | "cancelled", Tone> = {
  accepted: "neutral",
  loading: "warning",
  in_transit: "info",
  completed: "positive",
  cancelled: "negative",
};

export function StatusBadge({ status }: { status: OrderStatus | "cancelled" }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`common.orderStatus.${status}`)} tone={statusTones[status]} />;
}

export function PlateChip({ plate }: { plate: string }): ReactNode {
  return (
    <View style={useStyles().plate}>
      <Text variant="tag" tabular>
        {plate}
      </Text>
    </View>
  );
}

export function IconTile({
  icon,
  tone = "neutral",
  size = 36,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const { fill, ink } = tones[tone];
  const box = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: useTheme().colors[fill] };
  return (
    <View style={[useStyles().tile, box]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={ink} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.md,
  },
  plate: {
    flexShrink: 1,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.xs,
    borderWidth: 1,
    borderColor: colors.plateBorder,
    backgroundColor: colors.plate,
  },
  tile: { alignItems: "center", justifyContent: "center" },
}));
