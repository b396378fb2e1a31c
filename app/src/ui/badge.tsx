import { View } from "react-native";
import { useKitText } from "./strings";
import { Text } from "./text";
import { useTheme } from "./theme";

/** An unread count. Draws nothing at zero. */
export function Badge({ count, label }: { count: number; label?: string }) {
  const t = useKitText();
  const { colors } = useTheme();
  if (count <= 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={label ?? t("unread", { number: count })}
      style={{
        minWidth: 20,
        paddingHorizontal: 6,
        paddingVertical: 2,
        borderRadius: 20,
        backgroundColor: colors.accent,
      }}
    >
      <Text variant="caption" color="onAccent" align="center" style={{ fontWeight: "800" }}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}
