import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CardBand, CardSlice, PagedList } from "@/components/ui";
import type { ShownLine } from "@/features/sync";
import { useFormat } from "@/hooks";
import { sliceList } from "@/lib/day-slices";
import { memoByValue } from "@/lib/memo-by-value";
import { space } from "@/theme";
import type { Ledger } from "../hooks/use-ledger";
import type { Selection } from "../hooks/use-selection";
import type { Viewpoint } from "../line-amount";
import { DayFigures } from "./day-figures";
import { LedgerRow } from "./ledger-row";

export type LinesProps = { ledger: Ledger; selection: Selection; header: ReactNode; empty: ReactNode };

type LineProps = {
  line: ShownLine;
  viewpoint: Viewpoint;
  /** Undefined until entries are being picked. */
  selected: boolean | undefined;
  onToggle: Selection["toggle"] | undefined;
};

const DayLine = memoByValue(function DayLine({ line, viewpoint, selected, onToggle }: LineProps): ReactNode {
  const toggle = onToggle && (() => onToggle(line));
  const row = { line, onLongPress: toggle, ...viewpoint };
  if (selected === undefined) return <LedgerRow {...row} />;
  if (!toggle) return <LedgerRow {...row} disabled />;
  const icon = selected ? "checkbox" : "square-outline";
  return (
    <LedgerRow {...row} role="checkbox" aria-checked={selected} selected={selected} icon={icon} onPress={toggle} />
  );
});

/** The ledger on a phone: a card for each day. A long press starts picking entries. */
export function DayCards({ ledger, selection, header, empty }: LinesProps): ReactNode {
  const { query, slices, dayTotals, viewpoint } = ledger;
  const format = useFormat();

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
            <DayLine
              line={slice.item}
              viewpoint={viewpoint}
              selected={selection.active ? selection.has(slice.item) : undefined}
              onToggle={selection.mayHold(slice.item) ? selection.toggle : undefined}
            />
          </CardSlice>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ band: { marginBottom: space.xs } });
