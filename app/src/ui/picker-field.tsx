import { type ReactNode, useId, useState } from "react";
import { describedAs, Field, type FieldProps, fieldBox } from "./field";
import { Icon, type IconName } from "./icon";
import { Row } from "./layout";
import { Press } from "./press";
import { Sheet } from "./sheet";
import { useKitText } from "./strings";
import { Text } from "./text";
import { useTheme } from "./theme";

interface PickerFieldProps extends FieldProps {
  /** The value in words, once there is one. */
  shown: string | undefined;
  icon: IconName;
  children(close: () => void): ReactNode;
}

/** A field whose value is chosen in a sheet. */
export function PickerField({ shown, icon, children, ref, ...field }: PickerFieldProps) {
  const id = useId();
  const t = useKitText();
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const text = shown ?? t("choose");
  return (
    <Field id={id} {...field}>
      <Press
        ref={ref}
        {...describedAs(id, { ...field, label: `${field.label}: ${text}` })}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={[fieldBox(colors, { invalid: !!field.error }), { justifyContent: "center" }]}
      >
        <Row padX={12} padY={8}>
          <Text color={shown ? "ink" : "muted"} grow>
            {text}
          </Text>
          <Icon name={icon} color="muted" />
        </Row>
      </Press>
      <Sheet visible={open} title={field.label} onClose={close}>
        {open && children(close)}
      </Sheet>
    </Field>
  );
}
