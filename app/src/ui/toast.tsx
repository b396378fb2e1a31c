import { useEffect } from "react";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "./icon";
import { Press } from "./press";
import { Rise } from "./rise";
import { createSlot } from "./slot";
import { Text } from "./text";
import { useTheme } from "./theme";
import { shadow, sizes } from "./tokens";

const SHOWN_MS = 4000;
/** For a failure, or for time to reach the action. */
const SHOWN_LONG_MS = 8000;
/** Above the tabs or a screen's footer. */
const LIFT = 84;

interface ToastOptions {
  tone?: "good" | "bad";
  action?: { label: string; onPress(): void };
}

const shown = createSlot<ToastOptions & { text: string }>();

/** Says briefly what just happened. A new toast replaces the last. */
export function toast(text: string, options?: ToastOptions): void {
  shown.set({ text, ...options });
}

export function ToastHost() {
  const current = shown.useContent();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!current) return;
    // VoiceOver has no live regions.
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(current.text);
    const timer = setTimeout(shown.set, current.action || current.tone === "bad" ? SHOWN_LONG_MS : SHOWN_MS, undefined);
    return () => clearTimeout(timer);
  }, [current]);

  function act() {
    shown.set(undefined);
    current?.action?.onPress();
  }

  return (
    <View aria-live="polite" style={[styles.place, { bottom: bottom + LIFT }]}>
      {current && (
        <Rise key={current.text} role="status" style={[styles.toast, { backgroundColor: colors.ink }]}>
          <View style={styles.message}>
            {current.tone && <Icon name={current.tone === "bad" ? "circle-alert" : "circle-check"} color="ground" />}
            <Text variant="label" color="ground" grow>
              {current.text}
            </Text>
          </View>
          {current.action && (
            <Press filled onPress={act} style={styles.action}>
              <Text variant="label" color="ground" style={{ textDecorationLine: "underline" }}>
                {current.action.label}
              </Text>
            </Press>
          )}
        </Rise>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: "absolute",
    left: sizes.gutter,
    right: sizes.gutter,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  // Taps pass through to what the toast covers, except on its action.
  toast: {
    flexDirection: "row",
    width: "100%",
    maxWidth: sizes.panel,
    borderRadius: sizes.corner,
    pointerEvents: "box-none",
    ...shadow,
  },
  message: { flex: 1, flexDirection: "row", alignItems: "center", gap: 8, padding: 14, pointerEvents: "none" },
  action: { justifyContent: "center", paddingHorizontal: 16 },
});
