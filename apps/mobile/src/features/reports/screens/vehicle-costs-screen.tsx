import { COST_TABLE, costFigures, routes, visibleCostColumns } from "@waytally/shared";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { DataTable, EmptyState, RangePicker, Row, Screen, SearchField, sortRows, type Sort } from "@/components/ui";
import { SyncBanner } from "@/features/sync";
import { useToday } from "@/hooks";
import { useApiQuery } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { rangePresets } from "@/lib/range-presets";
import { matchesTyped } from "@/lib/search";
import { useNavigation, useParams } from "@/navigation";
import { space, useWide } from "@/theme";
import { ColumnsButton } from "../components/columns-button";
import { CostNotes } from "../components/cost-notes";
import { CsvButton } from "../components/csv-button";
import { ProfitCards } from "../components/profit-cards";
import { ReportState } from "../components/report-state";
import { useColumnChoice } from "../hooks/use-column-choice";
import { useCostColumns } from "../hooks/use-cost-columns";

const MOST_WITHOUT_SEARCH = 15;

export function VehicleCostsScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const today = useToday();
  const wide = useWide();
  const [{ from, to, q = "", sort: key = "profitCents", descending = true }, setParams] = useParams("VehicleCosts");
  const range = from && to ? { from, to } : rangePresets(today).thisMonth;
  const report = useApiQuery(routes.reports.vehicleCosts, range);
  const [chosen, choose] = useColumnChoice(COST_TABLE);

  const found = report.data?.rows.filter(({ plate }) => matchesTyped(plate, q)) ?? [];
  const totals = costFigures(found);
  const all = useCostColumns(range, totals, !q);
  const visible = visibleCostColumns(chosen);
  const columns = all.filter((column) => visible.includes(column.key));
  const sort = { key, descending };
  const rows = sortRows(found, columns, sort);
  const setSort = (next: Sort) =>
    setParams({ sort: visible.find((column) => column === next.key), descending: next.descending });

  const title = t("reports.costs.title");
  const choices = (
    <>
      <RangePicker value={range} onChange={setParams} />
      <ColumnsButton columns={all} visible={visible} onChange={choose} />
    </>
  );
  return (
    <Screen
      width="full"
      title={title}
      onRefresh={report.refetch}
      actions={
        <>
          {wide && choices}
          <CsvButton
            name={`${title} ${range.from} ${range.to}`}
            columns={columns}
            rows={rows}
            disabled={!report.data || report.isPlaceholderData}
          />
        </>
      }
    >
      {!wide && (
        <Row wrap style={styles.choices}>
          {choices}
        </Row>
      )}
      <SyncBanner />
      <ReportState query={report}>
        {(costs) =>
          costs.rows.length === 0 ? (
            <EmptyState
              icon="truck-outline"
              title={t("vehicles.empty.title")}
              message={t("reports.costs.empty.message")}
              action={{ label: t("start.truck.title"), onPress: () => navigate("VehicleEdit") }}
            />
          ) : (
            <>
              {(costs.rows.length > MOST_WITHOUT_SEARCH || q !== "") && (
                <SearchField
                  value={q}
                  placeholder={t("reports.costs.search")}
                  onChange={(typed) => setParams({ q: typed })}
                />
              )}
              {rows.length === 0 ? (
                <EmptyState icon="search-outline" title={t("common.noMatches")} />
              ) : (
                <>
                  <ProfitCards rows={rows} totals={totals} columns={all} />
                  <DataTable
                    label={title}
                    columns={columns}
                    rows={rows}
                    keyOf={({ vehicleId }) => vehicleId}
                    sorting={[sort, setSort]}
                  />
                </>
              )}
              {!q && <CostNotes costs={costs} range={range} />}
            </>
          )
        }
      </ReportState>
    </Screen>
  );
}

// The pills bring their own room for the thumb.
const styles = StyleSheet.create({ choices: { rowGap: 0, marginVertical: -space.xs } });
