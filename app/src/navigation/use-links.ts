import {
  CommonActions,
  findFocusedRoute,
  getPathFromState,
  type NavigationContainerRefWithCurrent,
  type NavigationState,
  type ParamListBase,
  StackActions,
} from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";
import { sessionStore } from "../api/session";
import { keepLink, links } from "./links";
import type { pathsFor } from "./paths";

type Navigation = NavigationContainerRefWithCurrent<ParamListBase>;

/** Opens links in a navigator. One with no tabs is sign-in or setup, which keeps for later what it can't open. */
export function useLinks(navigation: Navigation, { stateOf, start, hasTabs, linking }: ReturnType<typeof pathsFor>) {
  const [{ opened, kept }] = useState(links.getState);
  const [initialState] = useState(() => (hasTabs ? stateOf(kept) : undefined) ?? stateOf(opened) ?? start);
  const shown = useRef<Parameters<typeof getPathFromState>[0]>(initialState);

  const takeLink = useCallback(() => {
    const path = links.getState().opened;
    if (!path || !navigation.isReady()) return;
    links.setState({ opened: undefined });
    const state = stateOf(path);
    const route = state && findFocusedRoute(state);
    if (!route) return hasTabs || path === "/" ? undefined : keepLink(path);
    const current = navigation.getCurrentRoute();
    if (current?.name === route.name && JSON.stringify(current.params) === JSON.stringify(route.params)) return;
    navigation.dispatch(
      state.routes.length > 1
        ? StackActions.push(route.name, route.params)
        : CommonActions.navigate(
            state.routes[0]?.name ?? "",
            hasTabs ? { screen: route.name, params: route.params } : undefined,
            { pop: true },
          ),
    );
  }, [navigation, stateOf, hasTabs]);

  useEffect(() => {
    const unsubscribe = links.subscribe(takeLink);
    return () => {
      unsubscribe();
      // After a refused session, signing in again leads back to the same place.
      if (hasTabs && sessionStore.getState().expired) keepLink(getPathFromState(shown.current, linking.config));
    };
  }, [takeLink, hasTabs, linking]);

  return {
    initialState,
    onReady() {
      if (hasTabs) keepLink(undefined);
      takeLink();
    },
    onStateChange(state: NavigationState | undefined) {
      if (state) shown.current = state;
    },
  };
}
