import type { ReactNode, Ref } from "react";
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { makeStyles } from "@/theme";
import { useStrayTap } from "./use-stray-tap";

export type TapProps = Omit<PressableProps, "style" | "children" | "onPress"> & {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** The visible shape, where it is smaller than the area that takes the touch. */
  face?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
};

/** The base of every control: it shows hover, press and keyboard focus. With no `onPress` it is a plain view. */
export function Tap({ onPress, style, face, children, role = "button", disabled, ...rest }: TapProps): ReactNode {
  const styles = useStyles();
  const isStray = useStrayTap();
  const shaped = (content: ReactNode) => (face ? <View style={face}>{content}</View> : content);
  if (!onPress) return <View style={style}>{shaped(children)}</View>;

  const { borderRadius } = StyleSheet.flatten(face ?? style) ?? {};
  // In a browser, the space bar presses only what has the role of a button.
  const spaceBar = Platform.OS === "web" &&
    role !== "button" && {
      onKeyDown: (event: KeyboardEvent) => {
        if (event.key !== " " || event.target !== event.currentTarget || disabled) return;
        event.preventDefault();
        onPress();
      },
    };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={(event) => isStray(event) || onPress()}
      style={[styles.focusRing, style, disabled && styles.disabled]}
      {...(spaceBar as object)}
      {...rest}
    >
      {({ pressed, hovered }) =>
        shaped(
          <>
            {children}
            {(pressed || hovered) && <View style={[styles.veil, pressed && styles.pressed, { borderRadius }]} />}
          </>,
        )
      }
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  focusRing: { outlineColor: colors.focus, outlineOffset: -2 },
  veil: { position: "absolute", inset: 0, pointerEvents: "none", backgroundColor: colors.hover },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.45 },
}));
