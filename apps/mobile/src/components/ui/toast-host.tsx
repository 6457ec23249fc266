import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ToastManager, { Toast } from "toastify-react-native";
import { layout, makeStyles, radius, space, useWide } from "@/theme";
import { Banner } from "./banner";
import { useNotice, type Notice } from "./toast";

/** Keeps a toast above the tab bar or Save, and to the left of the "+". */
const CLEARANCE = 84;

function ToastCard({ type, text, action }: Notice): ReactNode {
  const styles = useStyles();
  const act = () => {
    Toast.hide();
    action?.onPress();
  };
  return (
    <View style={styles.card}>
      <Banner
        text={text}
        tone={type === "error" ? "negative" : "positive"}
        action={action && { label: action.label, onPress: act }}
      />
    </View>
  );
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const notice = useNotice((state) => state.notice);
  const place = {
    bottom: useSafeAreaInsets().bottom + CLEARANCE,
    left: space.edge + (useWide() ? layout.rail + space.sm : 0),
  };

  useEffect(() => {
    if (!notice) return;
    const lingers = notice.action ?? notice.type === "error";
    Toast.show({ type: "default", position: "bottom", useModal: false, visibilityTime: lingers ? 7000 : 3000 });
    AccessibilityInfo.announceForAccessibility(notice.text);
  }, [notice]);

  return (
    <View style={[styles.host, place]}>
      <ToastManager
        useModal={false}
        showProgressBar={false}
        bottomOffset={1}
        config={{ default: () => notice && <ToastCard {...notice} /> }}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  host: { position: "absolute", top: 0, right: CLEARANCE, maxWidth: 340, pointerEvents: "box-none" },
  card: { alignSelf: "stretch", borderRadius: radius.md, boxShadow: `0 6px 20px -6px ${colors.backdrop}` },
}));
