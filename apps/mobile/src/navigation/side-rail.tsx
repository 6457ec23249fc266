import { StackActions, type NavigationState } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button, Icon, Stack, Tap, Text, Wordmark } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useFleet, useMember } from "@/store/session-store";
import { layout, makeStyles, radius, space } from "@/theme";
import { tabNames } from "./define-screen";
import { useNavigation, useOpenTab } from "./hooks";
import { stackScreens } from "./screens";
import { tabItems } from "./tab-items";

function markedTab({ routes }: NavigationState): string {
  const owners = routes.map((route) => stackScreens.find(({ name }) => name === route.name)?.tab);
  const tabs = routes[0]?.state;
  return owners.findLast(Boolean) ?? tabs?.routes[tabs.index ?? 0]?.name ?? tabNames[0];
}

export function SideRail({ state }: { state: NavigationState }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const fleet = useFleet();
  const member = useMember();
  const marked = markedTab(state);

  const openQuickEntry = () => {
    const shown = state.routes[state.index];
    if (shown?.name !== "EntryEdit" || shown.params) navigation.dispatch(StackActions.push("EntryEdit"));
  };

  return (
    <View
      role="navigation"
      style={[styles.rail, { width: layout.rail + left, paddingTop: top, paddingBottom: bottom, paddingLeft: left }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.inset}>
          <Wordmark />
        </View>
        <Stack role="tablist" aria-orientation="vertical" gap="xs">
          {tabItems.map(({ name, icon, Badge }) => {
            const active = name === marked;
            const color = active ? "onHero" : "onHeroMuted";
            return (
              <Tap
                key={name}
                role="tab"
                aria-selected={active}
                onPress={() => openTab(name)}
                style={[styles.item, active && styles.active]}
              >
                <Icon name={icon(active)} size={22} color={color} />
                <Text variant="strong" color={color} maxFontSizeMultiplier={1.4} style={styles.name}>
                  {t(`common.tabs.${name}`)}
                </Text>
                <Badge />
              </Tap>
            );
          })}
        </Stack>
        <Button variant="accent" icon="add" label={t("common.quickEntry")} onPress={openQuickEntry} />
        <View style={[styles.inset, styles.foot]}>
          <Text variant="label" color="onHero">
            {fleet.name}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {dotted(member.displayName, t(`common.role.${member.role}`))}
          </Text>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  rail: { backgroundColor: colors.hero },
  content: { flexGrow: 1, gap: space.edge, paddingHorizontal: space.md, paddingVertical: space.xl },
  inset: { paddingHorizontal: space.md },
  item: {
    minHeight: layout.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  active: { backgroundColor: colors.heroRaised },
  name: { flexGrow: 1 },
  foot: { marginTop: "auto" },
}));
