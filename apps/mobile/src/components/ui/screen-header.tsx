import { useNavigation } from "@react-navigation/native";
import { use, useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "@/i18n";
import { useGoBack } from "@/navigation";
import { layout, space, useCramped, useWide } from "@/theme";
import { IconButton } from "./button";
import { DetailPaneContext } from "./screen-context";
import { Text, TextSlot } from "./text";

export type HeaderProps = {
  title: string;
  subtitle?: string;
  /** By default Back, except on a tab and in the detail pane of a split view. */
  leading?: "back" | "close" | "none";
  actions?: ReactNode;
};

export function ScreenHeader({ title, subtitle, leading, actions }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const wide = useWide();
  const inDetail = use(DetailPaneContext);
  const way = leading ?? (inDetail || navigation.getState()?.type === "tab" ? "none" : "back");
  const large = !inDetail && (wide || way === "none");

  // A long title wraps beside a menu or one short button. Wider actions drop under it.
  const [actionsWidth, setActionsWidth] = useState(Infinity);
  const oneLine = actionsWidth <= (useCramped() ? 2 : 3) * layout.touch;

  useEffect(() => {
    if (!inDetail) navigation.setOptions({ title });
  }, [navigation, title, inDetail]);

  return (
    <View style={[styles.header, !oneLine && styles.wrap]}>
      <View style={[styles.lead, Boolean(actions) && styles.besideMenu]}>
        {way !== "none" && (
          <IconButton
            icon={way === "back" ? "chevron-back" : "close"}
            size={24}
            label={t(`common.${way}`)}
            onPress={goBack}
            style={styles.way}
          />
        )}
        <View style={styles.titles}>
          <Text
            role="heading"
            aria-level={inDetail ? 2 : 1}
            variant={large ? "title" : "heading"}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
          <TextSlot variant="caption" color="muted" maxFontSizeMultiplier={1.5}>
            {subtitle}
          </TextSlot>
        </View>
      </View>
      {actions ? (
        <View style={styles.actions} onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}>
          {actions}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", columnGap: space.sm },
  wrap: { flexWrap: "wrap" },
  lead: { flexShrink: 1, minHeight: layout.touch, maxWidth: "100%", flexDirection: "row", alignItems: "center" },
  // A long title wraps early enough to keep a menu button on its line.
  besideMenu: { maxWidth: "86%" },
  way: { marginLeft: -14, marginRight: -2 },
  titles: { flexShrink: 1, paddingVertical: space.xs },
  actions: {
    minHeight: layout.touch,
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: 6,
  },
});
