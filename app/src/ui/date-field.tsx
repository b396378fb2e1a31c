import { isRealDate } from "@local-job-map/core/rules/calendar";
import { useId, useState } from "react";
import { Platform, View } from "react-native";
import { useLanguage } from "../i18n/language";
import { formatDay } from "./days";
import { describedAs, Field, type FieldProps } from "./field";
import { Row } from "./layout";
import { useKitText } from "./strings";
import { Text } from "./text";
import { TextField } from "./text-field";

type Parts = Record<"year" | "month" | "day", string>;

const ORDER = { en: ["month", "day", "year"], es: ["day", "month", "year"] } as const;

/** React Native's name for the browser's "bday" is the only one in its types. */
const AUTOFILL = (Platform.OS === "web" ? "bday" : "birthdate") as "birthdate";

function partsOf(date: string): Parts {
  const [year = "", month = "", day = ""] = date.split("-");
  return { year, month, day };
}

const dateOf = ({ year, month, day }: Parts) =>
  year || month || day ? `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}` : "";

interface DateFieldProps extends FieldProps {
  /** YYYY-MM-DD. While it is incomplete it is no real date, and the form's schema refuses it. */
  value: string | undefined;
  onChange(date: string): void;
  onSubmit?(): void;
}

/** A birth date is quicker typed than found in a calendar. It is read back in words, as day and month are easily swapped. */
export function DateField({ value = "", onChange, onSubmit, ref, ...field }: DateFieldProps) {
  const id = useId();
  const t = useKitText();
  const language = useLanguage();
  const [typed, setTyped] = useState(partsOf(value));
  const parts = dateOf(typed) === value ? typed : partsOf(value);

  function type(part: keyof Parts, text: string) {
    const next = { ...parts, [part]: text.replace(/\D/g, "") };
    setTyped(next);
    onChange(dateOf(next));
  }

  return (
    <Field id={id} {...field}>
      <Row role="group" {...describedAs(id, field)} align="start">
        {ORDER[language].map((part, index) => (
          <View key={part} style={{ flex: part === "year" ? 3 : 2, gap: 4 }}>
            <Text variant="small" color="muted" aria-hidden>
              {t(part)}
            </Text>
            <TextField
              ref={index === 0 ? ref : undefined}
              label={t(part)}
              hideLabel
              kind="number"
              placeholder={t(`${part}Pattern`)}
              autoComplete={`${AUTOFILL}-${part}`}
              maxLength={part === "year" ? 4 : 2}
              value={parts[part]}
              onChange={(text) => type(part, text)}
              onSubmit={onSubmit}
            />
          </View>
        ))}
      </Row>
      {isRealDate(value) && !field.error && (
        <Text variant="small" color="muted">
          {formatDay(value, language, { dateStyle: "long" })}
        </Text>
      )}
    </Field>
  );
}
