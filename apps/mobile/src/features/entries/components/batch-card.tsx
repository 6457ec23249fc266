import { cashEffectCents, sumOf } from "@waytally/shared";
import type { ReactNode } from "react";
import { Card, Text } from "@/components/ui";
import { DraftRow, UnsentBadge, useUnsentEntry } from "@/features/sync";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import type { NewEntry } from "@/services/outbox";

function BatchRow({ entry }: { entry: NewEntry }): ReactNode {
  const navigation = useNavigation();
  const unsent = useUnsentEntry(entry.id);
  return (
    <DraftRow
      entry={entry}
      badge={<UnsentBadge state={unsent && (unsent.refusal ? "refused" : "waiting")} />}
      onPress={unsent?.refusal ? () => navigation.navigate("Outbox") : undefined}
    />
  );
}

type Props = { batch: readonly NewEntry[] };

/** Like an adding machine's tape: what was keyed in at this sitting, with a sum to hold against the pile. */
export function BatchCard({ batch }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (batch.length === 0) return null;
  const total = (
    <Text tabular variant="strong" aria-live="polite">
      {format.signed(sumOf(batch, ({ draft }) => cashEffectCents(draft)))}
    </Text>
  );
  return (
    <Card flush title={t("entries.justEntered", { count: batch.length })} aside={total}>
      {batch.map((entry) => (
        <BatchRow key={entry.id} entry={entry} />
      ))}
    </Card>
  );
}
