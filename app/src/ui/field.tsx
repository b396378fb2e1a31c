import type { ReactNode } from "react";
import { Icon } from "./icon";
import { Row, Stack } from "./layout";
import { useKitText } from "./strings";
import { Text } from "./text";
import { type Colors, sizes } from "./tokens";

export interface Focusable {
  focus(): void;
}

/** What every form control takes. `form.field(name)` supplies all but the words. */
export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  optional?: boolean;
  ref?(control: Focusable | null): void;
}

interface FrameProps extends Omit<FieldProps, "ref"> {
  /** From `useId`; ties the hint and error to the control. */
  id: string;
  /** Stands at the right of the label. */
  aside?: ReactNode;
  children: ReactNode;
}

/** The label, hint and error around a control. */
export function Field({ id, label, hideLabel, hint, error, optional, aside, children }: FrameProps) {
  const t = useKitText();
  return (
    <Stack gap={4}>
      {!hideLabel && (
        <Row align="baseline" justify="between">
          <Text variant="label">
            {label}
            {optional && <Text variant="small" color="muted">{` ${t("optional")}`}</Text>}
          </Text>
          {aside}
        </Row>
      )}
      {hint ? (
        <Text id={`${id}-hint`} variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Row gap={4} align="start" role="alert" aria-live="polite">
          <Icon name="circle-alert" color="bad" />
          <Text id={`${id}-error`} variant="label" color="bad" grow>
            {error}
          </Text>
        </Row>
      ) : null}
    </Stack>
  );
}

/** The props that give a control its name, and have its hint and error read out with it. */
export function describedAs(id: string, { label, hint, error }: Pick<FieldProps, "label" | "hint" | "error">) {
  return {
    "aria-label": label,
    "aria-describedby": [hint && `${id}-hint`, error && `${id}-error`].filter(Boolean).join(" ") || undefined,
    accessibilityHint: error ?? hint,
  };
}

/** The box of a text field, or of a button that looks like one. */
export function fieldBox(colors: Colors, { focused, invalid }: { focused?: boolean; invalid?: boolean }) {
  const borderColor = focused ? colors.accent : invalid ? colors.bad : colors.outline;
  return {
    minHeight: sizes.control,
    borderWidth: 1,
    borderRadius: sizes.corner,
    borderColor,
    backgroundColor: colors.ground,
    // Thickens the border without moving the text.
    boxShadow: focused || invalid ? `inset 0 0 0 1px ${borderColor}` : undefined,
  };
}
