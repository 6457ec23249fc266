import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { onDemand } from "@/lib/on-demand";
import { Spinner } from "./loading";

const library = () => import("./paper-dates");

export const DayCalendar = onDemand(async () => (await library()).DayCalendar, <Spinner />);
export const RangeCalendar = onDemand(async () => (await library()).RangeCalendar, <Spinner />);
export const Clock = onDemand(async () => (await library()).Clock, <Spinner />);

/** A calendar takes the height it is given, and this is room for six weeks. */
export function CalendarFrame({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.frame}>{children}</View>;
}

const styles = StyleSheet.create({ frame: { height: 420, flexShrink: 1 } });
