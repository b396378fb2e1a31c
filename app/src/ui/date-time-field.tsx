import { useId } from "react";
import { useLanguage } from "../i18n/language";
import { CalendarField } from "./calendar-field";
import { ChoiceGroup } from "./choice-group";
import { formatDay } from "./days";
import { describedAs, Field, type FieldProps } from "./field";
import { Row, Stack } from "./layout";
import { PickerField } from "./picker-field";
import { useKitText } from "./strings";

/** Every half hour from 6:00 to 21:30. */
const TIMES = Array.from(
  { length: 32 },
  (_, index) => `${String(6 + (index >> 1)).padStart(2, "0")}:${index % 2 ? "30" : "00"}`,
);
const USUAL_TIME = "10:00";

interface DateTimeFieldProps extends FieldProps {
  /** YYYY-MM-DDTHH:mm, as a clock on the wall there shows it. */
  value: string | null | undefined;
  onChange(dateTime: string): void;
  /** YYYY-MM-DD. */
  min: string;
  max: string;
}

export function DateTimeField({ value, onChange, min, max, ref, ...field }: DateTimeFieldProps) {
  const id = useId();
  const t = useKitText();
  const language = useLanguage();
  const [date, time] = value ? value.split("T") : [];
  const clock = (at: string) => formatDay(`${min}T${at}`, language, { timeStyle: "short" });
  return (
    <Field id={id} {...field}>
      <Row role="group" {...describedAs(id, field)} align="start">
        <Stack style={{ flex: 4 }}>
          <CalendarField
            {...{ ref, min, max }}
            label={t("date")}
            hideLabel
            value={date}
            onChange={(day) => onChange(`${day}T${time ?? USUAL_TIME}`)}
          />
        </Stack>
        <Stack style={{ flex: 3 }}>
          <PickerField label={t("time")} hideLabel icon="clock" shown={time && clock(time)}>
            {(close) => (
              <ChoiceGroup
                label={t("time")}
                hideLabel
                options={TIMES.map((at) => ({ value: at, label: clock(at) }))}
                value={time}
                onChange={(at) => {
                  onChange(`${date ?? min}T${at}`);
                  close();
                }}
              />
            )}
          </PickerField>
        </Stack>
      </Row>
    </Field>
  );
}
