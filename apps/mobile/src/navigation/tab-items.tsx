import type { ComponentType, ReactNode } from "react";
import { View } from "react-native";
import { QuietBoundary, Text, type IconName } from "@/components/ui";
import { onDemand } from "@/lib/on-demand";
import { makeStyles, radius } from "@/theme";
import { tabNames, type TabName } from "./define-screen";
import { screens } from "./screens";

const icons = {
  Orders: "document-text",
  Ledger: "receipt",
  Overview: "pie-chart",
  Vehicles: "truck",
  More: "grid",
} as const;

function Count({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.count}>
      <Text variant="tag" color="onAccent" align="center" maxFontSizeMultiplier={1.2}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

function badgeOf(name: TabName): ComponentType {
  const { badge } = screens[name];
  const Counted =
    badge &&
    onDemand(async () => {
      const useCount = await badge();
      return function TabCount() {
        return <Count count={useCount()} />;
      };
    });
  return function TabBadge() {
    return <QuietBoundary>{Counted && <Counted />}</QuietBoundary>;
  };
}

/** What the bottom bar and the side rail both show. */
export const tabItems = tabNames.map((name) => ({
  name,
  icon: (active: boolean): IconName => (active ? icons[name] : `${icons[name]}-outline`),
  Badge: badgeOf(name),
}));

const useStyles = makeStyles(({ colors }) => ({
  count: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
