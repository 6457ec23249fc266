import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { layout, space } from "@/theme";

const columns = ["tick", "date", "category", "vehicle", "driver", "order", "account", "note", "amount"] as const;
export type ColumnName = (typeof columns)[number];

/** The window width from which the driver and the order have columns. */
const ROOM_FOR_LINKS = 1200;

export function useColumns(withTicks: boolean): ColumnName[] {
  const roomy = useWindowDimensions().width >= ROOM_FOR_LINKS;
  return columns.filter((name) => (name === "tick" ? withTicks : roomy || (name !== "driver" && name !== "order")));
}

type Props = {
  columns: readonly ColumnName[];
  role: "cell" | "columnheader";
  children: (column: ColumnName) => ReactNode;
};

/** One row's cells, each as wide as its column. */
export function Cells({ columns: shown, role, children }: Props): ReactNode {
  return shown.map((name, at) => (
    <View key={name} role={role} style={[styles.cell, styles[name], at === 0 && name !== "tick" && styles.first]}>
      {children(name)}
    </View>
  ));
}

const styles = StyleSheet.create({
  cell: { minWidth: 0, flexDirection: "row", alignItems: "center", columnGap: space.sm, paddingRight: space.md },
  first: { marginLeft: space.lg },
  tick: { width: layout.touch, justifyContent: "center", paddingRight: 0 },
  date: {
    width: 100,
    flexDirection: "column",
    alignItems: "flex-start",
    justifyContent: "center",
    paddingRight: space.xs,
  },
  category: { flex: 1.7, minWidth: 150 },
  vehicle: { width: 108 },
  driver: { flex: 1 },
  order: { width: 92 },
  account: { flex: 1.4 },
  note: { flex: 1.8, justifyContent: "space-between", paddingRight: 0 },
  amount: { width: 136, justifyContent: "flex-end", paddingRight: space.lg },
});
