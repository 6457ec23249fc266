import type { ReactNode } from "react";
import { View } from "react-native";
import { layout, makeStyles, radius, space } from "@/theme";
import type { ChoiceProps } from "./chips";
import { Tap } from "./tap";
import { Text } from "./text";

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.segment}
            face={[styles.face, chosen && styles.chosen]}
          >
            <Text variant="label" align="center" color={chosen ? "onPrimary" : "text"}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: radius.md, backgroundColor: colors.band },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: layout.touch, padding: space.xs, borderRadius: radius.md },
  face: { flexGrow: 1, justifyContent: "center", paddingHorizontal: space.sm, borderRadius: radius.sm },
  chosen: { backgroundColor: colors.primary },
}));
