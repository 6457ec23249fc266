import { useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Menu } from "react-native-paper";
import { useTranslation } from "@/i18n";
import { layout, makeStyles, radius, space } from "@/theme";
import { IconButton } from "./button";
import { Icon, type IconName } from "./icon";
import { Tap } from "./tap";
import { Text } from "./text";

export type MenuItem = { label: string; icon?: IconName; danger?: boolean; onPress: () => void };

type Props = {
  /** What is false or null is left out, and with nothing left there is no button. */
  items: (MenuItem | false | null | undefined)[];
  label?: string;
};

export function OverflowMenu({ items, label }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const button = useRef<View>(null);
  const [visible, setVisible] = useState(false);
  const offered = items.filter((item) => !!item);
  if (offered.length === 0) return null;

  const close = () => {
    setVisible(false);
    button.current?.focus();
  };

  return (
    <View style={styles.button}>
      <IconButton
        ref={button}
        icon="ellipsis-vertical"
        size={20}
        label={label ?? t("common.moreActions")}
        aria-expanded={visible}
        onPress={() => setVisible(true)}
      />
      {/* Paper's menu takes the focus when it mounts, even closed. */}
      {visible && (
        <Menu
          visible
          onDismiss={close}
          anchor={<View style={styles.anchor} />}
          overlayAccessibilityLabel={t("common.close")}
          contentStyle={styles.menu}
        >
          {offered.map(({ label: name, icon, danger, onPress }) => (
            <Tap
              key={name}
              style={styles.item}
              onPress={() => {
                close();
                onPress();
              }}
            >
              {icon && <Icon name={icon} color={danger ? "negative" : "muted"} />}
              <Text color={danger ? "negative" : "text"}>{name}</Text>
            </Tap>
          ))}
        </Menu>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: { height: layout.touch, marginLeft: -6, marginRight: -14 },
  anchor: { width: layout.touch, height: 1 },
  menu: { borderWidth: 1, borderRadius: radius.md, borderColor: colors.border },
  item: {
    minHeight: layout.touch,
    minWidth: 200,
    maxWidth: 300,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
  },
}));
