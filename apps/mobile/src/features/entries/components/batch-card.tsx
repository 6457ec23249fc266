import { cashEffectCents, sumOf } from "@waytally/shared";
import type { ReactNode } from "react";
import { Amount, Card, categoryGlyphs, ListRow, Text } from "@/components/ui";
import { UnsentBadge, useUnsentEntry } from "@/features/sync";
import { useCategoryName, useFormat } from "@/hooks";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useNavigation } from "@/navigation";
import type { NewEntry } from "@/services/outbox";

function BatchRow({ entry: { id, draft, orderNo } }: { entry: NewEntry }): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const categoryName = useCategoryName();
  const { categoryById, accountById } = useLookups();
  const unsent = useUnsentEntry(id);
  const category = categoryById.get(draft.categoryId);
  return (
    <ListRow
      icon={categoryGlyphs[category?.icon ?? "other"]}
      title={categoryName(category)}
      tags={<UnsentBadge state={unsent && (unsent.refusal ? "refused" : "waiting")} />}
      subtitle={dotted(format.dateTime(draft.occurredAt), accountById.get(draft.accountId)?.name, orderNo, draft.note)}
      trailing={<Amount kind="flow" cents={cashEffectCents(draft)} />}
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
