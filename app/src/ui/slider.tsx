import { useId, useRef, useState } from "react";
import { type GestureResponderEvent, Platform, StyleSheet, View } from "react-native";
import { describedAs, Field, type FieldProps } from "./field";
import { IconButton } from "./icon-button";
import { onKeys } from "./keys";
import { Row } from "./layout";
import { useKitText } from "./strings";
import { Text } from "./text";
import { useTheme } from "./theme";
import { sizes } from "./tokens";

const THUMB = 28;

interface SliderProps extends FieldProps {
  value: number | null | undefined;
  onChange(value: number): void;
  min: number;
  max: number;
  step?: number;
  /** The value in words, such as "10 miles". */
  format(value: number): string;
}

/** Drag for a rough value; the buttons and arrow keys give an exact one. */
export function Slider({ value: given, onChange, min, max, step = 1, format, ref, ...field }: SliderProps) {
  const id = useId();
  const t = useKitText();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const trackLeft = useRef(0);
  const value = given ?? min;
  const travel = Math.max(width - THUMB, 1);
  const offset = max > min ? (travel * (value - min)) / (max - min) : travel;

  function set(wanted: number) {
    const next = Math.min(max, Math.max(min, min + Math.round((wanted - min) / step) * step));
    if (next !== value) onChange(next);
  }
  const by = (steps: number) => () => set(value + steps * step);
  const follow = ({ nativeEvent }: GestureResponderEvent) =>
    set(min + ((max - min) * (nativeEvent.pageX - trackLeft.current - THUMB / 2)) / travel);

  return (
    <Field id={id} {...field} aside={<Text variant="heading">{format(value)}</Text>}>
      <Row gap={12}>
        <IconButton icon="minus" label={t("less")} variant="outlined" onPress={by(-1)} />
        <View
          ref={ref}
          accessible
          role="slider"
          tabIndex={0}
          {...describedAs(id, field)}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={format(value)}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) => by(nativeEvent.actionName === "increment" ? 1 : -1)()}
          {...onKeys({
            ArrowLeft: by(-1),
            ArrowDown: by(-1),
            ArrowRight: by(1),
            ArrowUp: by(1),
            PageDown: by(-5),
            PageUp: by(5),
            Home: () => set(min),
            End: () => set(max),
          })}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={(event) => {
            trackLeft.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
            follow(event);
            // Keeps Android's scroll view from taking the drag over.
            return true;
          }}
          onResponderMove={follow}
          style={styles.control}
        >
          <View style={[styles.line, { left: 0, right: 0, backgroundColor: colors.rule }]} />
          <View style={[styles.line, { width: offset + THUMB / 2, backgroundColor: colors.accent }]} />
          <View style={[styles.thumb, { left: offset, borderColor: colors.accent, backgroundColor: colors.ground }]} />
        </View>
        <IconButton icon="plus" label={t("more")} variant="outlined" onPress={by(1)} />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    height: sizes.control,
    justifyContent: "center",
    ...Platform.select({ web: { touchAction: "none", userSelect: "none", cursor: "pointer" } as const }),
  },
  line: { position: "absolute", height: sizes.line, pointerEvents: "none" },
  thumb: { width: THUMB, height: THUMB, borderRadius: THUMB / 2, borderWidth: 6, pointerEvents: "none" },
});
