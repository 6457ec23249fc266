import { createContext, use, useEffect, useState } from "react";
import { space, useWide } from "@/theme";

/** True inside the detail pane of a split view. */
export const DetailPaneContext = createContext(false);

/** The room that a screen's scrolling content leaves at its end, for the "+" or the home bar. */
export const EndRoomContext = createContext<number>(space.xl);

export const TypedInContext = createContext<(typedIn: boolean) => void>(() => undefined);

/** Tells the screen around a form whether the form holds anything unsaved. */
export function useReportTypedIn(typedIn: boolean): void {
  const report = use(TypedInContext);
  useEffect(() => {
    report(typedIn);
    return () => report(false);
  }, [typedIn, report]);
}

export const useScreenEdge = (): number => (useWide() ? space.edge + space.sm : space.edge);

/** Spins only for a pull, and not whenever a query refetches by itself. */
export function usePullToRefresh(refresh: (() => unknown) | undefined): { refreshing: boolean; onRefresh: () => void } {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    void Promise.allSettled([refresh?.()]).then(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
