import { useId } from "react";
import { Pressable } from "react-native";
import LibSwitch from "react-native-ui-lib/switch";
import { describedAs, Field, type FieldProps } from "./field";
import { onKeys } from "./keys";
import { Row, Stack } from "./layout";
import { Text } from "./text";
import { useTheme } from "./theme";
import { sizes } from "./tokens";

interface SwitchProps extends FieldProps {
  value: boolean | null | undefined;
  onChange(on: boolean): void;
  disabled?: boolean;
}

export function Switch({ label, hint, error, value, onChange, disabled, ref }: SwitchProps) {
  const id = useId();
  const { colors } = useTheme();
  const toggle = disabled ? undefined : () => onChange(!value);
  return (
    <Field id={id} label={label} hideLabel error={error}>
      {/* The whole row is the thumb's target; the switch alone is the keyboard's and the screen reader's. */}
      <Pressable ref={ref} accessible={false} tabIndex={-1} onPress={toggle}>
        <Row gap={16} padY={4} style={{ minHeight: sizes.target }}>
          <Stack gap={0} grow>
            <Text variant="strong">{label}</Text>
            {hint ? (
              <Text id={`${id}-hint`} variant="small" color="muted">
                {hint}
              </Text>
            ) : null}
          </Stack>
          <LibSwitch
            {...describedAs(id, { label, hint, error })}
            {...onKeys({ " ": toggle })}
            aria-checked={!!value}
            value={!!value}
            onValueChange={onChange}
            disabled={disabled}
            width={48}
            height={28}
            thumbSize={24}
            onColor={colors.accent}
            offColor={colors.outline}
            disabledColor={colors.rule}
            thumbStyle={{ backgroundColor: colors.ground }}
          />
        </Row>
      </Pressable>
    </Field>
  );
}
