import { getActionFromState, getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { useSession } from "@/store/session-store";
import { tabNames } from "./define-screen";
import type { StackParams } from "./params";
import { screens, stackScreens } from "./screens";

const config = {
  screens: {
    Tabs: { screens: Object.fromEntries(tabNames.map((name) => [name, screens[name].path])) },
    ...Object.fromEntries(stackScreens.map(({ name, path }) => [name, path])),
    NotFound: "*",
  },
};

export const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL("/")],
  config,
  /** Puts a member's screen on top of its tab, so that Back has somewhere to go after a link or a Reload. */
  getStateFromPath(path, options) {
    if (/^\/?(\?|$)/.test(path)) return undefined;
    const state = getStateFromPath(path, options);
    const screen = stackScreens.find(({ name }) => name === state?.routes[0]?.name);
    const { me } = useSession.getState();
    // An invite link leads to Sign up, which someone who lacks only a fleet is already past.
    if (screen?.name === "SignUp" && me && !me.fleet)
      return { routes: [{ name: "Onboarding", params: state?.routes[0]?.params }] };
    if (!state || !screen || screen.access === "signedOut" || screen.access === "noFleet") return state;
    return {
      index: 1,
      routes: [{ name: "Tabs", state: screen.tab && { routes: [{ name: screen.tab }] } }, ...state.routes],
    };
  },
  /** A link that arrives while the app is open goes on top of what is there, which may be a half-filled form. */
  getActionFromState: (state, options) => getActionFromState({ routes: state.routes.slice(-1) }, options),
};
