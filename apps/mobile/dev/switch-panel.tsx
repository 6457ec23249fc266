import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, RadioRow, Sheet, Tap } from "@/components/ui";
import { useDisclosure } from "@/hooks";
import { radius, useTheme } from "@/theme";
import { faults, useFault } from "./faults";

/** A tab in the screen's right margin, red while a fault is switched on. */
export function SwitchPanel(): ReactNode {
  const { colors } = useTheme();
  const sheet = useDisclosure();
  const { fault } = useFault();
  const backgroundColor = fault === "none" ? colors.muted : colors.negative;
  return (
    <>
      <Tap aria-label="Network faults" hitSlop={8} onPress={sheet.open} style={[styles.tab, { backgroundColor }]}>
        <Icon name="bug-outline" size={12} color="page" />
      </Tap>
      <Sheet flush visible={sheet.visible} title="Network faults" onClose={sheet.close}>
        {faults.map(({ name, label, hint }) => (
          <RadioRow
            key={name}
            label={label}
            hint={hint}
            value={name === fault}
            onSelect={() => useFault.setState({ fault: name })}
          />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: "absolute",
    right: 0,
    top: "45%",
    width: 16,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: radius.xs,
    borderBottomLeftRadius: radius.xs,
  },
});
