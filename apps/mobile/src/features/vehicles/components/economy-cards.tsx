import {
  centsPerDistance,
  consumption,
  monthRange,
  routes,
  sumOf,
  type Fill,
  type OutputOf,
  type Routes,
} from "@waytally/shared";
import type { ReactNode } from "react";
import { BarChart } from "@/components/charts";
import { Amount, Badge, Card, ListRow, QueryState, Row, Stack, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useApiQuery } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useNavigation } from "@/navigation";
import { ShortList } from "./short-list";

type Props = { vehicleId: string };
type Economy = OutputOf<Routes["reports"]["vehicleEconomy"]>;

function PerDistanceCard({ vehicleId, months, total }: Props & Economy): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const unit = format.distanceUnit;
  const rates = ({ freightCents, costCents, distanceKm }: Economy["total"]) =>
    [freightCents, costCents].map((cents) => centsPerDistance(cents, distanceKm, unit));
  const [freight = null, cost = null] = rates(total);
  const figures = [
    { label: t("common.freight"), cents: freight, kind: "plain" },
    { label: t("vehicles.economy.cost"), cents: cost, kind: "plain" },
    { label: t("common.profit"), cents: freight === null || cost === null ? null : freight - cost, kind: "balance" },
  ] as const;
  return (
    <Card
      title={t(`vehicles.economy.per.${unit}`)}
      aside={total.distanceKm !== null && t("vehicles.economy.over", { distance: format.distance(total.distanceKm) })}
    >
      <Row wrap justify="space-between">
        {figures.map(({ label, cents, kind }) => (
          <Stack key={label} gap="none">
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Amount variant="heading" cents={cents} kind={kind} />
          </Stack>
        ))}
      </Row>
      {freight === null && (
        <Text variant="small" color="muted">
          {t("vehicles.economy.noDistance")}
        </Text>
      )}
      <BarChart
        height={110}
        series={[
          { label: t("common.freight"), color: "primary" },
          { label: t("vehicles.economy.cost"), color: "accent" },
        ]}
        groups={months
          .filter(({ distanceKm }) => distanceKm)
          .map((each) => ({
            key: each.month,
            label: format.shortMonth(each.month),
            values: rates(each).map((rate) => rate ?? 0),
            onPress: () =>
              navigation.navigate("LedgerDrill", {
                vehicleId,
                type: "expense",
                outsideTrading: false,
                ...monthRange(each.month),
              }),
          }))}
      />
    </Card>
  );
}

function ConsumptionCard({ fills }: Economy): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const written = (stretch: Pick<Fill, "volumeMl" | "distanceKm">) => {
    const rate = consumption(stretch, format.distanceUnit);
    return rate === null
      ? format.number(null)
      : t(`vehicles.economy.rate.${format.distanceUnit}`, { rate: format.number(Math.round(rate * 10) / 10) });
  };
  const average = written({
    volumeMl: sumOf(fills, (fill) => fill.volumeMl),
    distanceKm: sumOf(fills, (fill) => fill.distanceKm),
  });
  // An unusual fill is what the owner looks for, so it comes first however old it is.
  const listed = [...fills].reverse().sort((a, b) => Number(b.unusual) - Number(a.unusual));
  return (
    <Card flush title={t("vehicles.economy.consumption")} aside={<Text variant="strong">{average}</Text>}>
      <ShortList items={listed} empty={t("vehicles.economy.noFills")}>
        {(fill) => (
          <ListRow
            key={fill.entryId}
            chevron
            icon={fill.unusual ? "alert-circle-outline" : "water-outline"}
            tone={fill.unusual ? "warning" : undefined}
            title={written(fill)}
            tags={fill.unusual && <Badge tone="warning" label={t("vehicles.economy.unusual")} />}
            subtitle={dotted(
              format.day(fill.day),
              t("vehicles.economy.over", { distance: format.distance(fill.distanceKm) }),
            )}
            onPress={() => navigation.navigate("EntryEdit", { id: fill.entryId })}
          />
        )}
      </ShortList>
    </Card>
  );
}

export function EconomyCards({ vehicleId }: Props): ReactNode {
  const query = useApiQuery(routes.reports.vehicleEconomy, { id: vehicleId });
  return (
    <QueryState query={query}>
      {(economy) => (
        <Stack>
          <PerDistanceCard vehicleId={vehicleId} {...economy} />
          <ConsumptionCard {...economy} />
        </Stack>
      )}
    </QueryState>
  );
}
