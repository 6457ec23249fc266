import { cashEffectCents, monthOf, routes, type OutputOf, type Routes } from "@waytally/shared";
import type { ReactNode } from "react";
import {
  Amount,
  Badge,
  Card,
  categoryGlyph,
  confirm,
  IconButton,
  ListRow,
  PillButton,
  PlateChip,
  Row,
  Text,
  toast,
} from "@/components/ui";
import { useCategoryName, useFormat } from "@/hooks";
import { useApiMutation, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useNavigation } from "@/navigation";
import { useCan } from "@/store/session-store";
import { makeStyles, space } from "@/theme";
import { useWhoAndWhen } from "../hooks/use-who-and-when";

type Props = { entry: OutputOf<Routes["entries"]["listDeleted"]>["items"][number] };

export function DeletedEntryCard({ entry }: Props): ReactNode {
  const { id } = entry;
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const navigation = useNavigation();
  const admin = useCan()("books.close");
  const { categoryById, accountById, vehicleById, closedMonths } = useLookups();
  const restoring = useApiMutation(routes.entries.restore);
  const purging = useApiMutation(routes.entries.purge);
  const category = categoryById.get(entry.categoryId);
  const title = useCategoryName()(category);
  const deleted = useWhoAndWhen()(entry.deletedBy, entry.deletedAt);
  const plate = vehicleById.get(entry.vehicleId ?? "")?.plate;
  const name = `${title} ${format.amount(entry.amountCents)}`;
  const photos = entry.photoPaths.length;

  const purge = async () => {
    const question = {
      title: t("history.deleted.purgeQuestion", { name }),
      message: t("history.deleted.purgeMessage"),
    };
    if (!(await confirm({ ...question, confirmLabel: t("history.deleted.purge"), danger: true }))) return;
    await toast.outcome(purging.mutateAsync({ id }), t("history.deleted.purged"));
  };

  return (
    <Card flush>
      <ListRow
        icon={categoryGlyph(category)}
        title={dotted(title, entry.refund && t("common.refund"))}
        tags={plate ? <PlateChip plate={plate} /> : null}
        subtitle={dotted(
          format.dateTime(entry.occurredAt),
          accountById.get(entry.accountId)?.name,
          photos > 0 && t("history.deleted.photos", { count: photos }),
          entry.note,
        )}
        trailing={<Amount kind="flow" cents={cashEffectCents(entry)} />}
        onPress={() => navigation.push("History", { recordId: id })}
      />
      <Row gap="xs" style={styles.foot}>
        <Text variant="caption" color="muted" style={styles.who}>
          {`${t("history.deleted.by", { who: deleted.who })}\n${deleted.when}`}
        </Text>
        {admin && (
          <IconButton
            icon="trash-outline"
            size={20}
            color="negative"
            label={`${t("history.deleted.purge")}: ${name}`}
            onPress={purge}
          />
        )}
        {closedMonths.has(monthOf(entry.day)) ? (
          <Badge icon="lock-closed" label={t("history.did.month.closed")} />
        ) : (
          <PillButton
            variant="secondary"
            icon="arrow-undo-outline"
            label={t("history.deleted.restore")}
            aria-label={`${t("history.deleted.restore")}: ${name}`}
            // The card is recycled, and may show another entry by the time the reply comes.
            loading={restoring.isPending && restoring.variables.id === id}
            onPress={() => toast.outcome(restoring.mutateAsync({ id }), t("history.deleted.restored", { name }))}
          />
        )}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  foot: {
    minHeight: 52,
    marginHorizontal: space.lg,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderColor: colors.band,
  },
  who: { flex: 1 },
}));
