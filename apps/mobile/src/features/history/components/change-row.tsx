import type { Change, HistoryAction } from "@waytally/shared";
import type { ReactNode } from "react";
import { Icon, IconTile, Row, Stack, Tap, Text, type IconName, type Tone } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { makeStyles, space } from "@/theme";
import type { FieldChange } from "../change-fields";
import { useChangeWords } from "../hooks/use-change-words";
import { useWhoAndWhen } from "../hooks/use-who-and-when";

const looks: Record<HistoryAction, { icon: IconName; tone: Tone }> = {
  created: { icon: "add", tone: "positive" },
  changed: { icon: "create-outline", tone: "neutral" },
  deleted: { icon: "trash-outline", tone: "negative" },
  restored: { icon: "arrow-undo-outline", tone: "info" },
  closed: { icon: "lock-closed-outline", tone: "neutral" },
  reopened: { icon: "lock-open-outline", tone: "warning" },
};

function FieldLine({ field, before, after }: FieldChange): ReactNode {
  const { t } = useTranslation();
  const edited = before !== undefined;
  return (
    <Text variant="small" color="muted">
      {t("history.label", { name: t(`history.field.${field}`) })}
      {edited && `${before ?? t("history.nothing")} → `}
      <Text variant={edited ? "label" : "small"}>{after ?? t("history.nothing")}</Text>
    </Text>
  );
}

type Props = {
  change: Change;
  /** Among the changes to other records, under a day's heading: it names its record and leaves out the day. */
  inFeed?: boolean;
  /** Lists the fields of an edit only, and not all those of a record that came or went. */
  brief?: boolean;
  selected?: boolean;
  onPress?: () => void;
};

export function ChangeRow({ change, inFeed, brief = inFeed, selected, onPress }: Props): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const { headline, subject, fields } = useChangeWords(change);
  const { who, when } = useWhoAndWhen()(change.memberId, change.at);
  return (
    <Tap onPress={onPress} aria-current={selected} style={[styles.row, selected && styles.selected]}>
      <IconTile {...looks[change.action]} />
      <Stack grow gap="none" style={styles.words}>
        <Row wrap justify="space-between" style={styles.head}>
          <Text variant="strong">{headline}</Text>
          <Text variant="caption" color="muted">
            {dotted(who, inFeed ? format.time(change.at) : when)}
          </Text>
        </Row>
        {inFeed && <Text variant="small">{subject}</Text>}
        {(!brief || change.action === "changed") && fields.map((line) => <FieldLine key={line.field} {...line} />)}
      </Stack>
      {inFeed && <Stack style={styles.end}>{onPress && <Icon name="chevron-forward" size={16} color="muted" />}</Stack>}
    </Tap>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  selected: { backgroundColor: colors.hover },
  row: { flexDirection: "row", gap: 10, paddingHorizontal: space.lg, paddingVertical: space.sm },
  words: { rowGap: 2, justifyContent: "center" },
  head: { rowGap: 0 },
  end: { width: 16, paddingTop: 2 },
}));
