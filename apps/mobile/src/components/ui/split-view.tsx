import type { ReactNode } from "react";
import { View } from "react-native";
import { makeStyles, useSplit } from "@/theme";
import { ErrorBoundary } from "./error-boundary";
import { DetailPaneContext } from "./screen-context";

type Props = {
  /** A `Screen`. Where two panes don't fit, it is all that shows. */
  list: ReactNode;
  /** The chosen record's `Screen`, or an `EmptyState` that asks for one. */
  detail: ReactNode;
};

export function SplitView({ list, detail }: Props): ReactNode {
  const styles = useStyles();
  const split = useSplit();
  return (
    <View style={styles.panes}>
      <View style={split ? styles.list : styles.pane}>{list}</View>
      {split && (
        <View style={styles.pane}>
          <DetailPaneContext value>
            <ErrorBoundary>{detail}</ErrorBoundary>
          </DetailPaneContext>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: "row", backgroundColor: colors.page },
  list: { width: "46%", maxWidth: 520, borderRightWidth: 1, borderColor: colors.border },
  pane: { flex: 1, justifyContent: "center" },
}));
