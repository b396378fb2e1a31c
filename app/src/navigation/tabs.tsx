import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { Platform } from "react-native";
import { usePhrase } from "../i18n/language";
import { useWide } from "../ui/theme";
import { sceneLayout } from "./error-boundary";
import { Header } from "./header";
import type { TabScreen } from "./screen";
import { TabBar } from "./tab-bar";

const Tab = createBottomTabNavigator();

export function Tabs({ tabs }: { tabs: TabScreen[] }) {
  const phrase = usePhrase();
  const wide = useWide();
  return (
    <Tab.Navigator
      // A browser's Back steps through tabs. Android's goes to the first tab, and then leaves.
      backBehavior={Platform.OS === "web" ? "fullHistory" : "firstRoute"}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
      screenLayout={sceneLayout}
      screenOptions={({ navigation }) => ({
        tabBarPosition: wide ? "left" : "bottom",
        header: ({ options }) => <Header options={options} />,
        // A tab that is only covered could still be reached by the keyboard.
        sceneStyle: Platform.OS === "web" && !navigation.isFocused() && { display: "none" },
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
