import { monthOf, monthRange, routes, type Vehicle } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  HeroCard,
  PagedList,
  Pair,
  Screen,
  SearchField,
  SplitView,
} from "@/components/ui";
import { useAgenda } from "@/features/reminders";
import { SyncBanner } from "@/features/sync";
import { useFormat } from "@/hooks";
import { useApiQuery, useLookupsQuery } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { matchesTyped } from "@/lib/search";
import { useNavigation, useParams } from "@/navigation";
import { useCan } from "@/store/session-store";
import { useSplit } from "@/theme";
import { OdometerSheet } from "../components/odometer-sheet";
import { VehicleCard } from "../components/vehicle-card";
import { VehicleDetail } from "../components/vehicle-detail";
import { useOwnVehicles } from "../hooks/use-own-vehicles";

/** A fleet smaller than this is taken in at a glance. */
const SEARCH_FROM = 7;

export function VehiclesScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const split = useSplit();
  const office = useCan()("vehicles.manage");
  const [{ selected, q, archived: wantsArchived }, setParams] = useParams("Vehicles");
  const [reading, setReading] = useState<Vehicle | null>(null);
  const query = useLookupsQuery();
  const own = useOwnVehicles();
  const agenda = useAgenda();
  const month = monthOf(format.today);
  const costs = useApiQuery(routes.reports.vehicleCosts, monthRange(month)).data;

  const hasArchived = office && own.some((vehicle) => vehicle.archived);
  const archived = hasArchived && wantsArchived === true;
  const shown = own.filter(
    (vehicle) => vehicle.archived === archived && matchesTyped(vehicle.plate + vehicle.model, q),
  );
  const beside = split ? (own.find(({ id }) => id === selected) ?? shown[0])?.id : undefined;
  const add = () => navigation.navigate("VehicleEdit", {});
  const openCosts = () => navigation.navigate("VehicleCosts", monthRange(month));
  const openReminders = () => navigation.navigate("Reminders", {});

  const header = (
    <>
      <SyncBanner />
      {office && own.length > 0 && (
        <>
          <HeroCard
            label={dotted(t("common.profit"), format.month(month))}
            cents={costs?.totals.profitCents}
            onPress={openCosts}
            side={[
              {
                label: t("reminders.needAttention"),
                text: format.number(agenda.due.length),
                accent: agenda.due.length > 0,
                onPress: openReminders,
              },
            ]}
          />
          <Pair>
            <Button variant="secondary" icon="calculator-outline" label={t("vehicles.costs")} onPress={openCosts} />
            <Button
              variant="secondary"
              icon="notifications-outline"
              label={t("reminders.title")}
              onPress={openReminders}
            />
          </Pair>
        </>
      )}
    </>
  );
  const empty = q ? (
    <EmptyState icon="search-outline" title={t("common.noMatches")} />
  ) : (
    <EmptyState
      icon="truck-outline"
      title={t("vehicles.empty.title")}
      message={t(office ? "vehicles.empty.office" : "vehicles.empty.driver")}
      action={office ? { label: t("vehicles.add"), onPress: add } : undefined}
    />
  );
  const list = (
    <Screen
      scroll={false}
      title={t("common.tabs.Vehicles")}
      fab={office && { label: t("vehicles.new"), onPress: add }}
      actions={
        hasArchived && (
          <ChipRow wrap>
            <Chip
              label={t("vehicles.archived")}
              selected={archived}
              onPress={() => setParams({ archived: archived ? undefined : true, selected: undefined })}
            />
          </ChipRow>
        )
      }
      toolbar={
        (own.length >= SEARCH_FROM || q !== undefined) && (
          <SearchField value={q} onChange={(text) => setParams({ q: text })} placeholder={t("vehicles.search")} />
        )
      }
    >
      <PagedList
        query={query}
        items={shown}
        keyOf={({ id }) => id}
        header={header}
        empty={empty}
        renderItem={(vehicle) => (
          <VehicleCard
            vehicle={vehicle}
            selected={vehicle.id === beside}
            maintenance={agenda.items.find(({ id }) => id === vehicle.id)}
            profitCents={costs?.rows.find(({ vehicleId }) => vehicleId === vehicle.id)?.profitCents}
            onOpen={() =>
              split ? setParams({ selected: vehicle.id }) : navigation.navigate("VehicleDetail", { id: vehicle.id })
            }
            onOdometer={() => setReading(vehicle)}
          />
        )}
      />
      {reading && <OdometerSheet vehicle={reading} onClose={() => setReading(null)} />}
    </Screen>
  );
  return own.length === 0 ? (
    list
  ) : (
    <SplitView list={list} detail={beside ? <VehicleDetail key={beside} id={beside} /> : null} />
  );
}
