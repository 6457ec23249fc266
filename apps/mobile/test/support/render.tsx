import AsyncStorage from "@react-native-async-storage/async-storage";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, cleanup, configure, render, waitFor } from "@testing-library/react-native";
import type { Me } from "@waytally/shared";
import type { ReactElement } from "react";
import { Linking } from "react-native";
import { App } from "@/app";
import { useNotice } from "@/components/ui/toast";
import { chooseLanguage } from "@/i18n";
import type { Platform } from "@/platform";
import { Providers } from "@/providers";
import { wipeCache } from "@/services/cache";
import { useSession } from "@/store/session-store";
import { meAs, testPlatform } from "./test-platform";

// A screen's code is compiled when it is first shown, which takes a while on a cold cache.
configure({ asyncUtilTimeout: 20_000 });

type Options = { me?: Me | null; answers?: Record<string, unknown> };

async function start(draw: (platform: Platform) => ReactElement, { me = meAs("admin"), answers }: Options) {
  const device = testPlatform(me, answers);
  render(draw(device.platform));
  await waitFor(() => expect(useSession.getState().status).not.toBe("loading"));
  await act(async () => undefined);
  return device;
}

/** Opens the whole app at a URL such as "/orders?status=loading", as an admin unless `me` says otherwise. */
export function openApp(path: string, options: Options = {}) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`waytally:/${path}`);
  return start((platform) => <App platform={platform} />, options);
}

const Stack = createNativeStackNavigator();

function OnAScreen({ children }: { children: ReactElement }) {
  if (useSession(({ status }) => status === "loading")) return null;
  return (
    <NavigationContainer initialState={{ routes: [{ name: "Beneath" }, { name: "Part" }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Beneath">{() => null}</Stack.Screen>
        <Stack.Screen name="Part">{() => children}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Shows one component on a screen of its own, under the app's providers. */
export function renderPart(part: ReactElement, options: Options = {}) {
  return start(
    (platform) => (
      <Providers platform={platform}>
        <OnAScreen>{part}</OnAScreen>
      </Providers>
    ),
    options,
  );
}

afterEach(async () => {
  cleanup();
  await wipeCache();
  await chooseLanguage(null);
  await AsyncStorage.clear();
  useSession.setState(useSession.getInitialState());
  useNotice.setState({ notice: null });
});
