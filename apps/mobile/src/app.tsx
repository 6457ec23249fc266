import "@/platform/intl";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { loadAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactNode } from "react";
import { restoreLanguage } from "@/i18n";
import { SignInExtraContext } from "@/navigation/hooks";
import { RootNavigator } from "@/navigation/root-navigator";
import type { Platform } from "@/platform";
import { useSession } from "@/store/session-store";
import { fonts } from "@/theme";
import { Providers } from "./providers";

type Props = {
  platform: Platform;
  /** Shown on the Sign in screen. */
  signInExtra?: ReactNode;
  /** Shown over every screen. */
  overlay?: ReactNode;
};

void SplashScreen.preventAutoHideAsync();

export function App({ platform, signInExtra, overlay }: Props): ReactNode {
  const [prepared, setPrepared] = useState(false);
  const ready = useSession(({ status }) => status !== "loading") && prepared;

  useEffect(() => {
    const loadingFonts = loadAsync({ [fonts.regular]: Inter_400Regular, [fonts.bold]: Inter_700Bold });
    // If either fails, the app still opens: in the system's font, or in English.
    void Promise.allSettled([loadingFonts, restoreLanguage()]).then(() => setPrepared(true));
  }, []);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <Providers platform={platform}>
      <StatusBar />
      <SignInExtraContext value={signInExtra}>{ready && <RootNavigator />}</SignInExtraContext>
      {ready && overlay}
    </Providers>
  );
}
