import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type ParamListBase,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { usePhrase } from "../i18n/language";
import { focusNewScreen } from "../platform/page";
import { useReducedMotion, useTheme } from "../ui/theme";
import { DemoNote } from "./demo-note";
import { sceneLayout } from "./error-boundary";
import { Header } from "./header";
import { pathsFor } from "./paths";
import { isTab, type ScreenDeclaration } from "./screen";
import { Tabs } from "./tabs";
import { useLinks } from "./use-links";

const PRODUCT = "Local Job Map";
const DOCUMENT_TITLE = {
  formatter: (options?: { title?: string }) => (options?.title ? `${options.title} · ${PRODUCT}` : PRODUCT),
};

const Stack = createNativeStackNavigator();

function useNavigationTheme() {
  const { dark, colors } = useTheme();
  return useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.ground, card: colors.ground } };
  }, [dark, colors]);
}

interface NavigatorProps {
  /** Fixed for the navigator's life. */
  screens: ScreenDeclaration[];
  /** At the right of the first screen's header. */
  firstAction?: ReactNode;
}

/** One stack, over tabs if any screen is one. */
export function Navigator({ screens, firstAction }: NavigatorProps) {
  const phrase = usePhrase();
  const reducedMotion = useReducedMotion();
  const navigation = useNavigationContainerRef<ParamListBase>();
  const [paths] = useState(() => pathsFor(screens));
  const { initialState, onReady, onStateChange } = useLinks(navigation, paths);
  const tabs = screens.filter(isTab);

  return (
    <NavigationContainer
      ref={navigation}
      theme={useNavigationTheme()}
      linking={paths.linking}
      documentTitle={DOCUMENT_TITLE}
      initialState={initialState}
      onReady={onReady}
      onStateChange={(state) => {
        onStateChange(state);
        focusNewScreen();
      }}
    >
      <Stack.Navigator
        screenLayout={sceneLayout}
        screenOptions={{
          animation: reducedMotion ? "none" : "default",
          header: ({ options, back, navigation: { goBack } }) => (
            <View>
              <Header
                options={back ? options : { ...options, headerRight: () => firstAction }}
                onBack={back && (() => goBack())}
              />
              <DemoNote />
            </View>
          ),
        }}
      >
        {tabs.length > 0 && (
          <Stack.Screen name="Tabs" options={{ headerShown: false }}>
            {() => <Tabs tabs={tabs} />}
          </Stack.Screen>
        )}
        {screens
          .filter((screen) => !isTab(screen))
          .map(({ name, component, title, header = true }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={{ title: phrase(title), headerShown: header }}
            />
          ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
