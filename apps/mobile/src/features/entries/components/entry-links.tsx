import type { ReactNode } from "react";
import { View } from "react-native";
import { useField } from "@/components/form";
import { ErrorLine, Icon, PlateChip, Row, Tap, Text, type IconName } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { layout, makeStyles, radius, space } from "@/theme";
import type { EntryForm, EntryValues } from "../entry-values";
import type { Part } from "../hooks/use-entry-keys";

type CellProps = {
  form: EntryForm;
  name: keyof EntryValues;
  icon: IconName;
  label: string;
  text?: string | null;
  /** One of two on its line. Three share theirs by the length of what they say. */
  half: boolean;
  onPress: () => void;
};

function Cell({ form, name, icon, label, text, half, onPress }: CellProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, error } = useField(form, name);
  const shown = text ?? t(value ? "entries.linked" : "common.none");
  return (
    <Tap aria-label={`${label}: ${shown}`} onPress={onPress} style={[styles.cell, half && styles.half]}>
      <Row gap="xs">
        <Icon name={icon} size={14} color="muted" />
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Icon name="chevron-down" size={12} color="muted" />
      </Row>
      {name === "vehicleId" && text ? (
        <PlateChip plate={text} />
      ) : (
        <Text variant={value ? "strong" : "body"} color={value ? "text" : "muted"} style={styles.value}>
          {shown}
        </Text>
      )}
      <ErrorLine text={error} />
    </Tap>
  );
}

const links: Part[] = ["order", "vehicle", "driver"];

type Props = { form: EntryForm; values: EntryValues; parts: readonly Part[]; onOpen: (part: Part) => void };

/** The account, the time and the links, two lines in all, so that they stay in sight above the keypad. */
export function EntryLinks({ form, values, parts, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { accountById, vehicleById, memberById } = useLookups();
  const threeLinks = links.every((link) => parts.includes(link));
  const cell = (part: Part, name: keyof EntryValues, icon: IconName, text: CellProps["text"]): ReactNode =>
    parts.includes(part) && (
      <Cell
        {...{ form, name, icon, text }}
        half={!threeLinks || !links.includes(part)}
        label={t(`entries.part.${part}`)}
        onPress={() => onOpen(part)}
      />
    );
  return (
    <View style={styles.card}>
      <View style={[styles.line, styles.first]}>
        {cell(
          "account",
          "accountId",
          "wallet-outline",
          accountById.get(values.accountId ?? "")?.name ?? t("entries.accountGone"),
        )}
        {cell("when", "occurredAt", "time-outline", format.dateTime(values.occurredAt))}
      </View>
      <View style={styles.line}>
        {cell("order", "orderId", "document-text-outline", values.orderNo)}
        {cell("vehicle", "vehicleId", "truck-outline", vehicleById.get(values.vehicleId ?? "")?.plate)}
        {cell("driver", "driverMemberId", "person-outline", memberById.get(values.driverMemberId ?? "")?.displayName)}
      </View>
    </View>
  );
}

// Each cell draws its top and left edge, and the card hides those along its own, so the grid holds when cells wrap.
const useStyles = makeStyles(({ colors }) => ({
  card: {
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: radius.lg,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 3px 10px ${colors.shadow}`,
  },
  line: { flexDirection: "row", flexWrap: "wrap", marginLeft: -1 },
  first: { marginTop: -1 },
  cell: {
    flexGrow: 1,
    maxWidth: "100%",
    minHeight: layout.touch,
    alignItems: "flex-start",
    gap: 1,
    paddingLeft: 14,
    paddingRight: space.sm,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
  half: { flexBasis: "50%" },
  value: { maxWidth: "100%", lineHeight: 20 },
}));
