import { cashEffectCents } from "@waytally/shared";
import type { ReactNode } from "react";
import { Amount, categoryGlyph, ListRow, PlateChip } from "@/components/ui";
import { useCategoryName, useFormat } from "@/hooks";
import { useLookups } from "@/hooks/api";
import { dotted } from "@/lib/dotted";
import type { NewEntry } from "@/services/outbox";

type Props = { entry: NewEntry; badge?: ReactNode; action?: ReactNode; onPress?: () => void };

/** An entry as it was put in the outbox. */
export function DraftRow({ entry: { draft, orderNo }, badge, ...row }: Props): ReactNode {
  const format = useFormat();
  const categoryName = useCategoryName();
  const { categoryById, accountById, vehicleById } = useLookups();
  const category = categoryById.get(draft.categoryId);
  const plate = vehicleById.get(draft.vehicleId ?? "")?.plate;
  return (
    <ListRow
      icon={categoryGlyph(category)}
      title={categoryName(category)}
      tags={
        <>
          {plate ? <PlateChip plate={plate} /> : null}
          {badge}
        </>
      }
      subtitle={dotted(format.dateTime(draft.occurredAt), accountById.get(draft.accountId)?.name, orderNo, draft.note)}
      trailing={<Amount kind="flow" cents={cashEffectCents(draft)} />}
      {...row}
    />
  );
}
