import { useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, type View } from "react-native";
import { useDisclosure } from "@/hooks";
import { useTranslation } from "@/i18n";
import { layout, space, useWide } from "@/theme";
import { IconButton } from "./button";
import { Icon, type IconName } from "./icon";
import { Overlay, type Place } from "./overlay";
import { Tap } from "./tap";
import { Text } from "./text";
import { useAfterDismiss } from "./use-after-dismiss";

export type MenuItem = { label: string; icon?: IconName; danger?: boolean; onPress: () => void };

type Props = {
  /** What is false or null is left out, and with nothing left there is no button. */
  items: (MenuItem | false | null | undefined)[];
  label?: string;
};

/** Opens beside its button at the desk, and within a thumb's reach on a phone. */
export function OverflowMenu({ items, label }: Props): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const window = useWindowDimensions();
  const button = useRef<View>(null);
  const menu = useDisclosure();
  const [beside, setBeside] = useState<Place>("dialog");
  const { run, onDismiss } = useAfterDismiss();
  const name = label ?? t("common.moreActions");
  const offered = items.filter((item) => !!item);
  if (offered.length === 0) return null;

  const open = () => {
    if (!wide) return menu.open();
    button.current?.measureInWindow((x, y, width, height) => {
      const right = window.width - x - width;
      setBeside(y < window.height / 2 ? { right, top: y + height } : { right, bottom: window.height - y });
      menu.open();
    });
  };
  const choose = (item: MenuItem) => {
    menu.close();
    run(item.onPress);
  };

  return (
    <>
      <IconButton
        ref={button}
        icon="ellipsis-vertical"
        size={20}
        label={name}
        aria-expanded={menu.visible}
        onPress={open}
        style={styles.button}
      />
      <Overlay
        visible={menu.visible}
        label={name}
        place={wide ? beside : "sheet"}
        onClose={menu.close}
        onDismiss={onDismiss}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.items}>
          {offered.map((item) => (
            <Tap key={item.label} style={styles.item} onPress={() => choose(item)}>
              {item.icon && <Icon name={item.icon} color={item.danger ? "negative" : "muted"} />}
              <Text color={item.danger ? "negative" : "text"}>{item.label}</Text>
            </Tap>
          ))}
        </ScrollView>
      </Overlay>
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: -space.xs, marginRight: -space.md },
  items: { paddingVertical: space.sm },
  item: {
    minHeight: layout.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.edge,
  },
});
