import { NavigationContainer, type NavigationState } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { QuietBoundary } from "@/components/ui";
import { dotted } from "@/lib/dotted";
import { onDemand } from "@/lib/on-demand";
import { useSession } from "@/store/session-store";
import { useTheme, useWide } from "@/theme";
import { navigationTheme } from "@/theme/library-themes";
import { coverable, coveringOptions } from "./covering";
import { linking } from "./linking";
import { NotFoundScreen } from "./not-found-screen";
import { screenComponent } from "./screen-component";
import { allScreens, stackScreens } from "./screens";
import { SideRail } from "./side-rail";
import { Tabs } from "./tabs";
import { isMember, openTo, type Visitor } from "./visitor";

const Stack = createNativeStackNavigator();
const routed = stackScreens.map((screen) => ({ ...screen, component: screenComponent(screen) }));
const companions = allScreens.flatMap(({ name, access, companion }) =>
  companion ? [{ name, access, Companion: onDemand(companion) }] : [],
);

type FrameProps = { visitor: Visitor; state: NavigationState; children: ReactNode };

function Frame({ visitor, state, children }: FrameProps): ReactNode {
  const wide = useWide();
  return (
    <View style={styles.frame}>
      {wide && isMember(visitor) && <SideRail state={state} />}
      <View role="main" style={styles.main}>
        {children}
      </View>
      {companions.filter(openTo(visitor)).map(({ name, Companion }) => (
        <QuietBoundary key={name}>
          <Companion />
        </QuietBoundary>
      ))}
    </View>
  );
}

/** Holds only the screens that the visitor may open, so a change of session or role closes the others by itself. */
export function RootNavigator(): ReactNode {
  const theme = useTheme();
  const navigationColors = useMemo(() => navigationTheme(theme), [theme]);
  const visitor = useSession(({ me }): Visitor => (me ? (me.member?.role ?? "noFleet") : "signedOut"));

  useEffect(() => {
    const wanted = allScreens.filter(openTo(visitor)).filter(({ preload }) => preload);
    void Promise.allSettled(wanted.map(({ load }) => load()));
  }, [visitor]);

  return (
    <NavigationContainer
      theme={navigationColors}
      linking={linking}
      documentTitle={{ formatter: (options) => dotted(options?.title, "Waytally") }}
    >
      <Stack.Navigator
        // A link that was opened while signed out is followed after sign-in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenOptions={{ headerShown: false, ...coveringOptions }}
        screenLayout={coverable}
        layout={({ state, children }) => (
          <Frame visitor={visitor} state={state}>
            {children}
          </Frame>
        )}
      >
        {isMember(visitor) && <Stack.Screen name="Tabs" component={Tabs} />}
        {routed.filter(openTo(visitor)).map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
        <Stack.Screen name="NotFound" navigationKey={visitor} component={NotFoundScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, flexDirection: "row" }, main: { flex: 1 } });
