import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { EmptyState, IconButton, OverflowMenu, Screen, SearchField } from "@/components/ui";
import { ExportButton } from "@/features/files";
import { SyncBanner } from "@/features/sync";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { useCan } from "@/store/session-store";
import { layout, space, useSplit, useWide } from "@/theme";
import { isFiltered, noFilter, type FilterProps } from "../filter";
import { useLedger } from "../hooks/use-ledger";
import { useSelection } from "../hooks/use-selection";
import { DayCards } from "./day-cards";
import { FilterChips } from "./filter-chips";
import { FilterTotal } from "./filter-total";
import { LedgerTable } from "./ledger-table";
import { SelectionBar } from "./selection-bar";

function NoLines({ filter, setFilter }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const office = useCan()("books.write");
  if (isFiltered(filter))
    return (
      <EmptyState
        icon="search-outline"
        title={t("common.noMatches")}
        message={t("ledger.empty.filtered")}
        secondAction={{ label: t("ledger.empty.showAll"), onPress: () => setFilter(noFilter) }}
      />
    );
  return (
    <EmptyState
      icon="receipt-outline"
      title={t("ledger.empty.title")}
      message={t(office ? "ledger.empty.office" : "ledger.empty.driver")}
      action={{ label: t("ledger.empty.add"), onPress: () => navigation.navigate("EntryEdit", {}) }}
      secondAction={
        office && { label: t("ledger.import"), onPress: () => navigation.navigate("Import", { kind: "entries" }) }
      }
    />
  );
}

type Props = FilterProps & { title: string; subtitle?: string; isTab?: boolean };

/** The lines that match a filter, with the means to change the filter and to edit many entries at once. */
export function LedgerView({ title, subtitle, isTab, ...filtering }: Props): ReactNode {
  const { filter, setFilter } = filtering;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const office = useCan()("books.write");
  const wide = useWide();
  const table = useSplit();
  const ledger = useLedger(filter);
  const selection = useSelection(ledger, filter);
  const [searchOpened, setSearchOpened] = useState(false);
  const searching = searchOpened || filter.q !== undefined;
  const filled = ledger.lines.length > 0;
  const Lines = table ? LedgerTable : DayCards;

  const search = (
    <SearchField
      value={filter.q}
      placeholder={t("ledger.search")}
      autoFocus={searchOpened && !filter.q}
      onChange={(q) => {
        setSearchOpened(!table);
        setFilter({ q });
      }}
    />
  );
  const toggleSearch = () => {
    setSearchOpened(!searching);
    setFilter({ q: undefined });
  };
  const exporting = office && filled && <ExportButton kind="ledger" filter={filter} iconOnly={isTab && !wide} />;
  // On a phone, Back and a longer title leave no room for it in the header.
  const roomyHeader = isTab || wide;
  const actions = (
    <>
      {table ? (
        <View style={styles.search}>{search}</View>
      ) : (
        <IconButton
          icon={searching ? "close" : "search-outline"}
          label={t(searching ? "ledger.closeSearch" : "common.search")}
          onPress={toggleSearch}
        />
      )}
      {roomyHeader && exporting}
      {office && (
        <OverflowMenu
          items={[
            filled && {
              icon: "checkbox-outline",
              label: t("ledger.select.start"),
              onPress: selection.start,
            },
            isTab && {
              icon: "swap-horizontal",
              label: t("accounts.transfer.new"),
              onPress: () => navigation.navigate("TransferEdit", {}),
            },
            isTab && {
              icon: "download-outline",
              label: t("ledger.import"),
              onPress: () => navigation.navigate("Import", { kind: "entries" }),
            },
            isTab && {
              icon: "trash-outline",
              label: t("history.deleted.title"),
              onPress: () => navigation.navigate("DeletedEntries"),
            },
          ]}
        />
      )}
    </>
  );
  const toolbar = (
    <>
      <SyncBanner />
      {!table && searching && search}
      <View style={[styles.bar, table && styles.underSearch]}>
        {selection.active ? (
          <SelectionBar selection={selection} />
        ) : (
          <FilterChips {...filtering}>{!roomyHeader && exporting}</FilterChips>
        )}
      </View>
    </>
  );

  return (
    <Screen
      {...{ title, subtitle, actions, toolbar }}
      scroll={false}
      width={table ? "full" : "page"}
      fab={
        isTab &&
        !wide &&
        !selection.active && { label: t("common.quickEntry"), onPress: () => navigation.navigate("EntryEdit", {}) }
      }
    >
      <Lines
        // Another filter starts at the top.
        key={JSON.stringify(filter)}
        ledger={ledger}
        selection={selection}
        header={(filled || ledger.query.isPending) && (!isTab || isFiltered(filter)) && <FilterTotal {...filtering} />}
        empty={<NoLines {...filtering} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { width: 320, marginRight: space.xs },
  underSearch: { marginTop: 2 },
  // One height for the chips and the selection, so that the rows do not jump under the pointer.
  bar: { minHeight: layout.touch, marginVertical: -space.xs, justifyContent: "center" },
});
