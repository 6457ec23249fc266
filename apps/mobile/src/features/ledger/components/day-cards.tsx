import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CardBand, CardSlice, PagedList } from "@/components/ui";
import type { ShownLine } from "@/features/sync";
import { useFormat } from "@/hooks";
import { sliceList } from "@/lib/day-slices";
import { space } from "@/theme";
import type { Ledger } from "../hooks/use-ledger";
import type { Selection } from "../hooks/use-selection";
import { DayFigures } from "./day-figures";
import { LedgerRow } from "./ledger-row";

export type LinesProps = { ledger: Ledger; selection: Selection; header: ReactNode; empty: ReactNode };

/** The ledger on a phone: a card for each day. A long press starts picking entries. */
export function DayCards({ ledger, selection, header, empty }: LinesProps): ReactNode {
  const { query, slices, dayTotals, viewpoint } = ledger;
  const format = useFormat();

  const picking = (line: ShownLine) => {
    const toggle = selection.mayHold(line) ? () => selection.toggle(line) : undefined;
    if (!selection.active) return { onLongPress: toggle };
    if (!toggle) return { disabled: true };
    const selected = selection.has(line);
    const icon = selected ? "checkbox" : "square-outline";
    return {
      role: "checkbox",
      "aria-checked": selected,
      selected,
      icon,
      onPress: toggle,
      onLongPress: toggle,
    } as const;
  };

  return (
    <PagedList
      {...sliceList}
      query={query}
      items={slices}
      header={header}
      empty={empty}
      renderItem={(slice) =>
        slice.kind === "day" ? (
          <CardSlice first>
            <View testID={`day-${slice.id}`} style={styles.band}>
              <CardBand title={format.dayHeading(slice.id)} aside={<DayFigures total={dayTotals.get(slice.id)} />} />
            </View>
          </CardSlice>
        ) : (
          <CardSlice last={slice.last}>
            <LedgerRow line={slice.item} {...viewpoint} {...picking(slice.item)} />
          </CardSlice>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ band: { marginBottom: space.xs } });
