import { type ReactNode, useRef, useState } from "react";
import { Animated, PanResponder, Platform, StyleSheet, View } from "react-native";
import { Icon, type IconName } from "./icon";
import { IconButton } from "./icon-button";
import { useTheme } from "./theme";
import { sizes } from "./tokens";

/** Points to the left: a drag becomes a swipe at the first, and acts if it is released past the second. */
const STARTS_AT = 12;
const ACTS_AT = 96;

interface SwipeRowProps {
  /** Names the action and the row, such as "Remove Barista". */
  label: string;
  icon?: IconName;
  onAction(): void;
  /** Gets the same action as a button, for a ListRow's `action`: not everyone can swipe, or knows to. */
  children(button: ReactNode): ReactNode;
}

export function SwipeRow({ label, icon = "trash-2", onAction, children }: SwipeRowProps) {
  const { colors } = useTheme();
  const [swiping, setSwiping] = useState(false);
  const [shift] = useState(() => new Animated.Value(0));
  const latestAction = useRef(onAction);
  latestAction.current = onAction;

  const [{ panHandlers }] = useState(() => {
    function settle() {
      shift.setValue(0);
      setSwiping(false);
    }
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => dx < -STARTS_AT && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderGrant: () => setSwiping(true),
      onPanResponderMove: (_, { dx }) => shift.setValue(Math.min(dx, 0)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: settle,
      onPanResponderRelease(_, { dx }) {
        if (dx < -ACTS_AT) latestAction.current();
        settle();
      },
    });
  });

  return (
    <View {...panHandlers} style={styles.row}>
      {swiping && (
        <View style={[StyleSheet.absoluteFill, styles.behind, { backgroundColor: colors.bad }]}>
          <Icon name={icon} size={24} color="ground" />
        </View>
      )}
      <Animated.View
        style={{
          transform: [{ translateX: shift }],
          backgroundColor: colors.ground,
          // A mouse button released over the row would otherwise click it.
          pointerEvents: swiping ? "none" : "auto",
        }}
      >
        {children(<IconButton icon={icon} label={label} color="muted" onPress={onAction} />)}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { overflow: "hidden", ...Platform.select({ web: { touchAction: "pan-y", userSelect: "none" } as const }) },
  behind: { alignItems: "flex-end", justifyContent: "center", paddingRight: sizes.gutter },
});
