import { getStateFromPath, type LinkingOptions, type ParamListBase } from "@react-navigation/native";
import { isTab, type ScreenDeclaration } from "./screen";

const pathsOf = (screens: ScreenDeclaration[]) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

/** The URLs of a set of screens. Its tabs, or else its first screen, lie under any that a link opens. */
export function pathsFor(screens: ScreenDeclaration[]) {
  const tabs = screens.filter(isTab);
  const pushed = pathsOf(screens.filter((screen) => !isTab(screen)));
  const root = tabs.length > 0 ? "Tabs" : (screens[0]?.name ?? "");
  const config = {
    initialRouteName: root,
    screens: tabs.length > 0 ? { Tabs: { screens: pathsOf(tabs) }, ...pushed } : pushed,
  } as LinkingOptions<ParamListBase>["config"];

  function stateOf(path: string | undefined) {
    try {
      return path ? getStateFromPath(path.replace(/#.*/, ""), config) : undefined;
    } catch {
      // A link cut short in the middle of an escape, such as "%2".
      return undefined;
    }
  }

  const start = { routes: [{ name: root }] };
  const linking: LinkingOptions<ParamListBase> = {
    prefixes: [],
    config,
    // links.ts receives these, so that one can wait for sign-in.
    getInitialURL: () => null,
    subscribe: () => () => {},
    // The browser's Back can reach a URL from before sign-in.
    getStateFromPath: (path) => stateOf(path) ?? start,
  };
  return { linking, stateOf, start, hasTabs: tabs.length > 0 };
}
