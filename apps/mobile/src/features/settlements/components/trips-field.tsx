import type { Trip } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { useField, type ApiForm } from "@/components/form";
import { Amount, Card, CheckRow, Divider, Icon, ListRow, PillButton } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import type { SettlementValues, Standing } from "../draft";

type Props = { form: ApiForm<SettlementValues>; standing: Standing; ticked: readonly Trip[] };

export function TripsField({ form, standing: { trips, earlier }, ticked }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { value: ticks, onChange } = useField<SettlementValues["ticks"], SettlementValues>(form, "ticks");
  const [unfolded, setUnfolded] = useState(false);
  const tickedIds = new Set(ticked.map(({ id }) => id));
  const allTicked = trips.every(({ id }) => tickedIds.has(id));

  const tick = (some: readonly Trip[], on: boolean) =>
    onChange({ ...ticks, ...Object.fromEntries(some.map(({ id }) => [id, on])) });
  const row = (trip: Trip) => (
    <CheckRow
      key={trip.id}
      label={trip.route}
      hint={dotted(
        trip.orderNo,
        format.day(trip.day),
        trip.status !== "completed" && t(`common.orderStatus.${trip.status}`),
      )}
      trailing={<Amount variant="body" cents={trip.freightCents} />}
      value={tickedIds.has(trip.id)}
      onChange={(on) => tick([trip], on)}
    />
  );
  const shortcut = trips.length > 0 && (
    <PillButton
      variant="text"
      label={t(allTicked ? "common.selectNone" : "common.selectAll")}
      onPress={() => tick(allTicked ? ticked : trips, !allTicked)}
    />
  );

  return (
    <Card flush title={t("settlements.trips.title")} aside={shortcut}>
      {trips.length === 0 && (
        <ListRow
          icon="truck-outline"
          title={t("settlements.trips.empty")}
          subtitle={t("settlements.trips.emptyHint")}
        />
      )}
      {trips.map(row)}
      {earlier.length > 0 && (
        <>
          <Divider />
          <ListRow
            icon="time-outline"
            tone="warning"
            title={t("settlements.trips.earlier", { count: earlier.length })}
            trailing={<Icon name={unfolded ? "chevron-up" : "chevron-down"} size={16} color="muted" />}
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
          />
          {earlier.filter(({ id }) => unfolded || tickedIds.has(id)).map(row)}
        </>
      )}
    </Card>
  );
}
