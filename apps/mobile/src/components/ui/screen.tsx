import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { layout, makeStyles, space, useWide } from "@/theme";
import { Fab, PillButton, type FabProps } from "./button";
import { EndRoomContext, usePullToRefresh, useScreenEdge } from "./screen-context";
import { ScreenHeader, type HeaderProps } from "./screen-header";

export type ScreenProps = HeaderProps & {
  /** Stays under the header while the body scrolls. */
  toolbar?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** The main action: a floating "+" on a phone, and a labelled button in the header at the desk. */
  fab?: FabProps | false;
  /** How wide the content may grow at the desk. */
  width?: "form" | "page" | "full";
  /** False for a body that scrolls by itself, such as a `PagedList`. It gets no padding. */
  scroll?: boolean;
  onRefresh?: () => unknown;
  children?: ReactNode;
};

const FAB_ROOM = 96;

export function Screen({
  actions,
  toolbar,
  footer,
  fab,
  width = "page",
  scroll = true,
  onRefresh,
  children,
  ...header
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const wide = useWide();
  const edge = useScreenEdge();
  const insets = useSafeAreaInsets();
  const pull = usePullToRefresh(onRefresh);
  const aboveTabBar = useNavigation().getState()?.type === "tab" && !wide;

  const homeBar = aboveTabBar ? 0 : insets.bottom;
  const bodyFoot = footer ? 0 : homeBar;
  // At the desk, Save stands under a short form and not at the foot of the window.
  const footerFollows = wide && scroll && width === "form" && Boolean(footer);
  const floating = !wide && fab;
  const endRoom = bodyFoot + (floating ? FAB_ROOM : space.lg);
  const column = [styles.column, { maxWidth: layout[`${width}Width`] }];
  const padded = [column, { paddingHorizontal: edge }];
  const safe = {
    paddingTop: insets.top + (wide ? space.lg : space.md),
    paddingLeft: wide ? 0 : insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-homeBar} style={[styles.screen, safe]}>
      <View style={[padded, styles.top]}>
        <ScreenHeader
          {...header}
          actions={
            wide && fab ? (
              <>
                {actions}
                <PillButton variant="primary" icon="add" {...fab} />
              </>
            ) : (
              actions
            )
          }
        />
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      </View>
      <View style={footerFollows ? styles.snug : styles.body}>
        {scroll ? (
          <ScrollView
            // Lets the keyboard scroll a page that holds no control.
            tabIndex={width === "form" ? undefined : 0}
            style={styles.scroller}
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <RefreshControl {...pull} />}
            contentContainerStyle={[padded, styles.content, { paddingBottom: endRoom }]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.body]}>
            <EndRoomContext value={endRoom}>{children}</EndRoomContext>
          </View>
        )}
        {floating && (
          <View style={[styles.fab, { right: edge, bottom: bodyFoot + space.lg }]}>
            <Fab {...floating} />
          </View>
        )}
      </View>
      {footer ? <View style={[padded, styles.footer, { paddingBottom: homeBar + space.lg }]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  column: { width: "100%", alignSelf: "center" },
  top: { paddingBottom: 2 },
  toolbar: { gap: space.md, paddingTop: 6, paddingBottom: 6 },
  body: { flex: 1 },
  snug: { flexShrink: 1 },
  scroller: { outlineColor: colors.focus, outlineOffset: -2 },
  content: { flexGrow: 1, gap: space.md, paddingTop: space.xs },
  fab: { position: "absolute" },
  footer: { gap: space.sm, paddingTop: space.sm },
}));
