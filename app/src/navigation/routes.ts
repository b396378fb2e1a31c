import {
  type NavigationProp,
  type NavigatorScreenParams,
  type RouteProp,
  StackActions,
  useNavigation,
  useRoute,
} from "@react-navigation/native";
import { useMemo } from "react";

/** Screens pushed above the tabs, with their params. Each feature adds its own, in its `screens.ts`. */
export interface Routes {
  Tabs: NavigatorScreenParams<Pick<TabRoutes, keyof TabRoutes>> | undefined;
}

/** Tabs, which features add to in the same way. */
export interface TabRoutes {
  Account: undefined;
}

type AllRoutes = Routes & TabRoutes;
export type RouteName = keyof AllRoutes;
export type ParamsOf<Name extends RouteName> = AllRoutes[Name];

type Arguments<Name extends RouteName> =
  undefined extends ParamsOf<Name> ? [name: Name, params?: ParamsOf<Name>] : [name: Name, params: ParamsOf<Name>];

type ParamList = Record<string, object | undefined>;

/** Params are part of the URL, so they are short strings and never private. */
export function useParams<Name extends RouteName>(_name: Name): NonNullable<ParamsOf<Name>> {
  return (useRoute<RouteProp<ParamList>>().params ?? {}) as NonNullable<ParamsOf<Name>>;
}

export function useGo() {
  const navigation = useNavigation<NavigationProp<ParamList>>();
  return useMemo(
    () => ({
      to: <Name extends keyof Routes>(...[name, params]: Arguments<Name>) =>
        navigation.navigate<string>(name, params as object),

      replace: <Name extends keyof Routes>(...[name, params]: Arguments<Name>) =>
        navigation.dispatch(StackActions.replace(name, params as object)),

      /** Closes every pushed screen. */
      toTab: <Name extends keyof TabRoutes>(...[screen, params]: Arguments<Name>) =>
        navigation.navigate("Tabs", { screen, params }, { pop: true }),

      back: () => navigation.canGoBack() && navigation.goBack(),
    }),
    [navigation],
  );
}
