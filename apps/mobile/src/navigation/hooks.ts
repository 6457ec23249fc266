import { CommonActions, useNavigation as useNearestNavigation, useRoute } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { createContext, use, useCallback, type ReactNode } from "react";
import type { TabName } from "./define-screen";
import type { ParamsIn, ParamsOf, ScreenName, StackParams } from "./params";

export const ParamsContext = createContext<object>({});
export const SignInExtraContext = createContext<ReactNode>(null);

export const useNavigation = (): NativeStackNavigationProp<StackParams> => useNearestNavigation();

/** What the entry point adds to the Sign in screen. */
export const useSignInExtra = (): ReactNode => use(SignInExtraContext);

/** The screen's checked params, and a way to change some of them, and the URL with them. Undefined removes one. */
export function useParams<Name extends ScreenName>(
  _name: Name,
): [ParamsOf<Name>, (changes: Partial<ParamsIn<Name>>) => void] {
  const { setParams } = useNearestNavigation();
  return [use(ParamsContext) as ParamsOf<Name>, setParams as (changes: object) => void];
}

/** Closes this screen, also when a link opened it with nothing beneath. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  return useCallback(() => {
    const { routes, routeNames } = navigation.getState();
    // A slow save can finish after its screen was left, and must not close another.
    if (!routes.some((route) => route.key === key)) return;
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: routeNames.slice(0, 1).map((name) => ({ name })) });
  }, [navigation, key]);
}

/** Closes every screen above the tabs and shows one of them. Params that are given replace the tab's own. */
export function useOpenTab(): <Name extends TabName>(name: Name, params?: ParamsIn<Name>) => void {
  const navigation = useNearestNavigation();
  return useCallback(
    (screen, params) =>
      navigation.dispatch(CommonActions.navigate("Tabs", { screen, params, merge: !params }, { pop: true })),
    [navigation],
  );
}
