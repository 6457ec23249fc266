import { useEffect, useState, type ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Platform, View, type GestureResponderEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { makeStyles, radius, space } from "@/theme";
import { useStrayTap } from "./use-stray-tap";

/** Along the foot of the window, in its middle, or at these distances from its edges. */
export type Place = "sheet" | "dialog" | { right: number; top?: number; bottom?: number };

type Props = {
  visible: boolean;
  label: string;
  place: Place;
  onClose: () => void;
  onDismiss?: () => void;
  children: ReactNode;
};

// A browser hands the keyboard to a dialog only once it has faded in, and a quick typist is faster than that.
const animation = Platform.OS === "web" ? "none" : "fade";

/** The browser's modal forgets what opened it when a field inside takes the focus at once. */
function FocusReturn(): ReactNode {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement && document.activeElement === document.body) opener.focus();
    },
    [opener],
  );
  return null;
}

function Outside({ dimmed, onTap }: { dimmed: boolean; onTap: () => void }): ReactNode {
  const styles = useStyles();
  const isStray = useStrayTap();
  const tap = (event: GestureResponderEvent) => isStray(event) || onTap();
  // Not a Pressable, which would take the focus. A browser follows a touch with a click, which must still land here.
  const handlers =
    Platform.OS === "web" ? { onClick: tap } : { onStartShouldSetResponder: () => true, onResponderRelease: tap };
  return <View style={[styles.outside, dimmed && styles.dimmed]} {...handlers} />;
}

/** A panel over the screen. Escape, Android's Back and a tap outside all close it. */
export function Overlay({ visible, label, place, onClose, onDismiss, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const shapes = {
    sheet: [styles.sheet, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }],
    dialog: styles.dialog,
  };
  const dimmed = typeof place === "string";

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={visible}
      animationType={animation}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.window, place === "dialog" && styles.middle, { paddingTop: top + space.xl }]}
      >
        <Outside dimmed={dimmed} onTap={onClose} />
        <View onAccessibilityEscape={onClose} style={[styles.panel, dimmed ? shapes[place] : [styles.menu, place]]}>
          {children}
        </View>
      </KeyboardAvoidingView>
      {Platform.OS === "web" && <FocusReturn />}
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  window: { flex: 1, justifyContent: "flex-end" },
  middle: { justifyContent: "center", alignItems: "center", paddingHorizontal: space.edge },
  outside: { position: "absolute", inset: 0 },
  dimmed: { backgroundColor: colors.backdrop },
  panel: { flexShrink: 1, overflow: "hidden", borderColor: colors.border, backgroundColor: colors.card },
  sheet: { borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  dialog: { width: "100%", maxWidth: 460, marginBottom: space.xl, borderRadius: radius.xl, borderWidth: 1 },
  menu: {
    position: "absolute",
    minWidth: 220,
    borderRadius: radius.md,
    borderWidth: 1,
    boxShadow: `0 10px 28px -10px ${colors.backdrop}`,
  },
}));
