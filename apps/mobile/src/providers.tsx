import type { ReactNode } from "react";
import { Platform as Device } from "react-native";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ConfirmHost, ErrorBoundary, QuietBoundary } from "@/components/ui";
import { paperIcon } from "@/components/ui/icon";
import { useNotice } from "@/components/ui/toast";
import { FormatProvider } from "@/hooks";
import { DataProvider } from "@/hooks/api";
import { onDemand } from "@/lib/on-demand";
import type { Platform } from "@/platform";
import { GestureRoot } from "@/platform/gesture-root";
import { useSession } from "@/store/session-store";
import { makeStyles } from "@/theme";
import { usePaperTheme } from "@/theme/library-themes";

// Otherwise a browser draws white scroll bars on the dark theme.
if (Device.OS === "web") document.documentElement.style.colorScheme = "light dark";

const paperSettings = { icon: paperIcon };
const ToastHost = onDemand(async () => (await import("@/components/ui/toast-host")).ToastHost);

/** The toast library is large, so Sign in does without it until there is something to say. */
function Toasts(): ReactNode {
  const signedIn = useSession(({ status }) => status === "signedIn");
  const called = useNotice(({ notice }) => notice !== null);
  return (
    (signedIn || called) && (
      <QuietBoundary>
        <ToastHost />
      </QuietBoundary>
    )
  );
}

/** Everything that a screen can count on, short of navigation. */
export function Providers({ platform, children }: { platform: Platform; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const paper = usePaperTheme();
  return (
    <GestureRoot style={styles.root}>
      <SafeAreaProvider>
        <ErrorBoundary>
          <DataProvider platform={platform}>
            <FormatProvider>
              <PaperProvider theme={paper} settings={paperSettings}>
                <ConfirmHost />
                {children}
                <Toasts />
              </PaperProvider>
            </FormatProvider>
          </DataProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const useStyles = makeStyles(({ colors }) => ({ root: { flex: 1, backgroundColor: colors.page } }));
