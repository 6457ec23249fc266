import { cashEffectCents, mlInVolumeUnit, type ImportRow } from "@waytally/shared";
import { useCategoryName, useFormat } from "@/hooks";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";

/** A row of any kind, in the parts that both the list and the table show. */
export type RowView = {
  row: ImportRow;
  day: string | null;
  title: string;
  /** An entry's account, an order's customer, a vehicle's odometer. */
  party: string | null;
  note: string;
  cents: number | null;
  isFlow: boolean;
};

export function useRowView(): (row: ImportRow) => RowView {
  const { t } = useTranslation();
  const format = useFormat();
  const categoryName = useCategoryName();
  const { categories, memberById } = useLookups();

  return (row) => {
    const common = { row, note: row.note ?? "", isFlow: false };
    if (row.type === "vehicle") {
      return { ...common, day: null, cents: null, title: row.model || "—", party: format.distance(row.odometerKm) };
    }
    const day = format.fullDay(row.day);
    if (row.type === "order") {
      return {
        ...common,
        day,
        title: row.route,
        party: row.customer,
        cents: row.amountCents,
        note: dotted(row.orderNo, row.note),
      };
    }
    const { type, resembles, volumeMl, odometerKm } = row;
    const volume = volumeMl && format.number(Math.round((volumeMl * 10) / mlInVolumeUnit[format.distanceUnit]) / 10);
    const note = dotted(
      resembles && t("files.review.resembles", { name: memberById.get(resembles.createdBy)?.displayName ?? "" }),
      row.note,
      volume ? `${volume} ${t(`common.volumeUnit.${format.distanceUnit}`)}` : null,
      odometerKm ? format.distance(odometerKm) : null,
    );
    if (type === "transfer") {
      const party = `${row.account ?? "—"} → ${row.toAccount ?? "—"}`;
      return { ...common, day, note, party, title: t("common.transfer"), cents: row.amountCents };
    }
    const known = categories.find(({ name }) => name === row.category);
    const name = known ? categoryName(known) : (row.category ?? t(`common.${type}`));
    const title = row.refund ? t("files.decide.refund", { name }) : name;
    return { row, day, note, title, party: row.account, cents: cashEffectCents({ ...row, type }), isFlow: true };
  };
}
