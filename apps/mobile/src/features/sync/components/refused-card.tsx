import { dayIn } from "@waytally/shared";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button, Card, ChipRow, confirm, ErrorLine, PillButton, Stack, toast } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useLookups } from "@/hooks/api";
import { codeText, useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import type { OutboxItem, Refusal } from "@/services/outbox";
import { outbox } from "@/store/outbox-store";
import { space } from "@/theme";
import { intoOpenMonth } from "../open-month";
import { ItemSummary } from "./item-summary";

type Props = { item: OutboxItem; refusal: Refusal };

/** An item that the server would not take, with the reason and the ways on. */
export function RefusedCard({ item, refusal }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { closedMonths } = useLookups();
  const entry = item.kind === "entry" && !item.deleted ? item : null;
  const late = entry && refusal.code === "month_closed";
  const occurredAt = late && intoOpenMonth(entry.draft.occurredAt, closedMonths, format.timeZone);

  const run = (change: Promise<void>): Promise<void> => change.catch(toast.failure);
  const discard = async (): Promise<void> => {
    const question = { title: t("sync.discardQuestion"), message: t("sync.discardWarning") };
    if (await confirm({ ...question, confirmLabel: t("sync.discard"), danger: true }))
      await run(outbox().discard(item.id));
  };

  return (
    <Card flush>
      <ItemSummary item={item} />
      <Stack style={styles.ways}>
        <ErrorLine text={codeText(t, refusal.code)} />
        {entry && occurredAt ? (
          <Button
            icon="calendar-outline"
            label={t("sync.bookOn", { day: format.day(dayIn(occurredAt, format.timeZone)) })}
            onPress={() => run(outbox().editEntry({ ...entry, draft: { ...entry.draft, occurredAt } }, entry.draft))}
          />
        ) : null}
        <ChipRow wrap>
          {entry && (
            <PillButton
              icon="create-outline"
              label={t("common.edit")}
              onPress={() => navigation.navigate("EntryEdit", { id: item.id })}
            />
          )}
          <PillButton icon="refresh" label={t("common.retry")} onPress={() => run(outbox().retry(item.id))} />
          <PillButton variant="danger" label={t("sync.discard")} onPress={discard} />
        </ChipRow>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  ways: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
