import type { OrderFilter } from "@waytally/shared";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ChipRow, IconButton, PillButton, RangePicker, Screen, SearchField } from "@/components/ui";
import { ExportButton } from "@/features/files";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { useCan } from "@/store/session-store";
import { space, useCramped, useWide } from "@/theme";
import { StatusFilter } from "./order-filters";

type Props = {
  filter: OrderFilter;
  onChange: (changes: OrderFilter) => void;
  behindTotal?: boolean;
  /** There is no order at all, and so nothing to search. */
  blank: boolean;
  children: ReactNode;
};

/** The screen around a list of orders: its search, filters and buttons. */
export function ListFrame({ filter, onChange, behindTotal, blank, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const can = useCan();
  const wide = useWide();
  const cramped = useCramped();

  const add = !behindTotal &&
    can("orders.write") && { label: t("orders.new"), onPress: () => navigation.navigate("OrderEdit") };
  const customers = !behindTotal &&
    can("books.read") && { label: t("customers.title"), onPress: () => navigation.navigate("Receivables") };
  const dates = <RangePicker value={filter} onChange={onChange} onClear={onChange} />;
  const status = <StatusFilter filter={filter} onChange={onChange} folded={wide} />;
  const exportButton = can("books.read") && <ExportButton kind="orders" filter={filter} iconOnly={!wide} />;

  const deskActions = customers && <PillButton icon="business-outline" {...customers} />;
  const phoneActions = (
    <>
      {!blank && dates}
      {!blank && !(cramped && customers) && exportButton}
      {customers && <IconButton icon="business-outline" style={styles.last} {...customers} />}
    </>
  );

  return (
    <Screen
      title={t("common.tabs.Orders")}
      scroll={false}
      fab={add}
      actions={wide ? deskActions : phoneActions}
      toolbar={
        !blank && (
          <>
            <SearchField value={filter.q} onChange={(q) => onChange({ q })} placeholder={t("orders.search")} />
            {wide ? (
              <ChipRow>
                {status}
                {dates}
                {exportButton}
              </ChipRow>
            ) : (
              status
            )}
          </>
        )
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ last: { marginLeft: -6, marginRight: -space.md } });
