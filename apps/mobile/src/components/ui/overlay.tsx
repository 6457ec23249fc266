import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { makeStyles, radius, space } from "@/theme";

type Props = {
  visible: boolean;
  label: string;
  /** In the middle of the window, and not along its foot. */
  centred: boolean;
  onClose: () => void;
  onDismiss?: () => void;
  children: ReactNode;
};

/** A panel over a dimmed screen. Escape, Android's Back and a tap outside all close it. */
export function Overlay({ visible, label, centred, onClose, onDismiss, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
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
        style={[styles.window, centred && styles.middle, { paddingTop: top + space.xl }]}
      >
        <View
          style={styles.backdrop}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => {
            event.preventDefault();
            onClose();
          }}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.panel, centred ? styles.dialog : { paddingBottom: bottom }]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

// A browser hands the keyboard to a dialog only once it has faded in, and a quick typist is faster than that.
const animation = process.env.EXPO_OS === "web" ? "none" : "fade";

const useStyles = makeStyles(({ colors }) => ({
  window: { flex: 1, justifyContent: "flex-end" },
  middle: { justifyContent: "center", alignItems: "center", paddingHorizontal: space.edge },
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    width: "100%",
    overflow: "hidden",
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
  },
  dialog: {
    maxWidth: 460,
    marginBottom: space.xl,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
