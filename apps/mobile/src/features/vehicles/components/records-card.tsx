import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { Amount, Badge, Card, ListRow, QueryState, Spinner } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useApiPages } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useNavigation } from "@/navigation";
import { ShortList } from "./short-list";

type Props = { vehicleId: string };

export function RecordsCard({ vehicleId }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const records = useApiPages(routes.maintenance.list, { vehicleId });
  return (
    <Card flush title={t("vehicles.records.title")}>
      <QueryState query={records} skeleton={<Spinner />}>
        {() => (
          <ShortList items={records.items} paging={records} empty={t("vehicles.records.empty")}>
            {({ id, kind, items, date, odometerKm, costCents, entryId }) => (
              <ListRow
                key={id}
                icon={kind === "repair" ? "hammer-outline" : "construct-outline"}
                title={items}
                tags={costCents > 0 && !entryId && <Badge tone="warning" label={t("vehicles.records.unbooked")} />}
                subtitle={dotted(t(`vehicles.records.kind.${kind}`), format.day(date), format.distance(odometerKm))}
                trailing={<Amount variant="strong" cents={costCents} />}
                onPress={() => navigation.navigate("MaintenanceEdit", { vehicleId, id })}
              />
            )}
          </ShortList>
        )}
      </QueryState>
    </Card>
  );
}
