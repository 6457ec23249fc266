import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, Tap, Text } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { useCan } from "@/store/session-store";
import { makeStyles, radius, space, useWide } from "@/theme";
import { coverable } from "./covering";
import { tabNames, type TabName } from "./define-screen";
import { screenComponent } from "./screen-component";
import { screens } from "./screens";
import { tabItems } from "./tab-items";

const Tab = createBottomTabNavigator();
const tabScreens = tabNames.map((name) => (
  <Tab.Screen key={name} name={name} component={screenComponent(screens[name])} />
));

function BottomBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useWide()) return null;
  const safe = {
    paddingBottom: Math.max(insets.bottom, space.xs),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="tablist" style={[styles.bar, safe]}>
      {tabItems.map(({ name, icon, Badge }) => {
        const active = state.routes[state.index]?.name === name;
        const color = active ? "primary" : "muted";
        return (
          <Tap
            key={name}
            role="tab"
            aria-selected={active}
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
            style={styles.tab}
          >
            <Icon name={icon(active)} size={24} color={color} />
            <Text variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.label}>
              {t(`common.tabs.${name}`)}
            </Text>
            <View style={styles.badge}>
              <Badge />
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

export function Tabs(): ReactNode {
  // A driver's overview has their running order, with its next status and its expenses one tap away.
  const home: TabName = useCan()("orders.write") ? "Orders" : "Overview";
  return (
    <Tab.Navigator
      initialRouteName={home}
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={coverable}
      tabBar={(props) => <BottomBar {...props} />}
    >
      {tabScreens}
    </Tab.Navigator>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, minHeight: 56, alignItems: "center", justifyContent: "center", gap: 2, borderRadius: radius.lg },
  label: { fontSize: 11 },
  badge: { position: "absolute", top: 0, left: "50%", marginLeft: 10 },
}));
