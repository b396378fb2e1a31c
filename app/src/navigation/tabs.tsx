import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { NavigationState } from "@react-navigation/native";
import { Platform } from "react-native";
import { usePhrase } from "../i18n/language";
import { useWide } from "../ui/theme";
import { sceneLayout } from "./error-boundary";
import { Header } from "./header";
import type { TabScreen } from "./screen";
import { TabBar } from "./tab-bar";

const Tab = createBottomTabNavigator();

/** Unlike `isFocused`, this stays true while a pushed screen covers the tabs. */
const isChosen = ({ routes, index }: NavigationState, { key }: { key: string }) => routes[index]?.key === key;

export function Tabs({ tabs }: { tabs: TabScreen[] }) {
  const phrase = usePhrase();
  const wide = useWide();
  return (
    <Tab.Navigator
      // A browser's Back steps through tabs. Android's goes to the first tab, and then leaves.
      backBehavior={Platform.OS === "web" ? "fullHistory" : "firstRoute"}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
      screenLayout={sceneLayout}
      screenOptions={({ navigation, route }) => ({
        tabBarPosition: wide ? "left" : "bottom",
        header: ({ options }) => <Header options={options} />,
        // A tab that is only covered could still be reached by the keyboard.
        sceneStyle: Platform.OS === "web" && !isChosen(navigation.getState(), route) && { display: "none" },
      })}
    >
      {tabs.map(({ name, component, title, header = true }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: phrase(title), headerShown: header }}
        />
      ))}
    </Tab.Navigator>
  );
}
