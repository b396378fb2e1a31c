import { type Choice, ChoiceGroup } from "./choice-group";
import type { FieldProps } from "./field";
import { PickerField } from "./picker-field";

interface SelectProps<Value> extends FieldProps {
  options: readonly Choice<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange(value: NoInfer<Value>): void;
}

/** One of more options than fit on the form itself. */
export function Select<const Value>({ options, value, onChange, ...field }: SelectProps<Value>) {
  return (
    <PickerField {...field} icon="chevron-down" shown={options.find((option) => option.value === value)?.label}>
      {(close) => (
        <ChoiceGroup
          label={field.label}
          hideLabel
          layout="rows"
          options={options}
          value={value}
          onChange={(chosen) => {
            onChange(chosen);
            close();
          }}
        />
      )}
    </PickerField>
  );
}
