import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ConfirmHost } from "../ui/confirm";
import { useTheme } from "../ui/theme";
import { ToastHost } from "../ui/toast";

/** What stands around every screen. */
export function Frame({ children }: { children: ReactNode }) {
  return (
    <SafeAreaProvider>
      <StatusBar style="auto" />
      <View style={{ flex: 1, backgroundColor: useTheme().colors.ground }}>{children}</View>
      <ToastHost />
      <ConfirmHost />
    </SafeAreaProvider>
  );
}
