import { isRealDate } from "@local-job-map/core/rules/calendar";
import { useState } from "react";
import { View } from "react-native";
import { useLanguage } from "../i18n/language";
import { formatDay, shiftMonth, weeksOf } from "./days";
import type { FieldProps } from "./field";
import { IconButton } from "./icon-button";
import { arrowsAmongRadios } from "./keys";
import { Row, Stack } from "./layout";
import { PickerField } from "./picker-field";
import { Press } from "./press";
import { useKitText } from "./strings";
import { Text } from "./text";
import { useTheme } from "./theme";
import { sizes } from "./tokens";

/** Dates are YYYY-MM-DD. */
interface CalendarProps {
  value: string | null | undefined;
  onChange(date: string): void;
  min: string;
  max: string;
}

/** A date in the coming weeks, such as an apply-by date. */
export function CalendarField({ value, onChange, min, max, ...field }: FieldProps & CalendarProps) {
  const language = useLanguage();
  const date = value && isRealDate(value) ? value : undefined;
  const shown = date && formatDay(date, language, { weekday: "short", month: "short", day: "numeric" });
  return (
    <PickerField {...field} icon="calendar" shown={shown}>
      {(close) => (
        <Calendar
          {...{ min, max }}
          value={date}
          onChange={(chosen) => {
            onChange(chosen);
            close();
          }}
        />
      )}
    </PickerField>
  );
}

function Calendar({ value, onChange, min, max }: CalendarProps) {
  const t = useKitText();
  const language = useLanguage();
  const { colors } = useTheme();
  const allowed = (day: string) => day >= min && day <= max;
  const [month, setMonth] = useState((value && allowed(value) ? value : min).slice(0, 7));
  const weeks = weeksOf(month);
  const turn = (by: number) => () => setMonth(shiftMonth(month, by));

  function cell(day: string) {
    if (!day.startsWith(month)) return <View key={day} style={{ flex: 1 }} />;
    const chosen = day === value;
    return (
      <Press
        key={day}
        role="radio"
        aria-checked={chosen}
        aria-label={formatDay(day, language, { dateStyle: "full" })}
        disabled={!allowed(day)}
        filled={chosen}
        onPress={() => onChange(day)}
        style={[
          { flex: 1, minHeight: sizes.target, justifyContent: "center", borderRadius: sizes.corner },
          chosen && { backgroundColor: colors.accent },
        ]}
      >
        <Text
          variant={allowed(day) ? "strong" : "body"}
          color={chosen ? "onAccent" : allowed(day) ? "ink" : "outline"}
          align="center"
        >
          {Number(day.slice(8))}
        </Text>
      </Press>
    );
  }

  const title = formatDay(`${month}-01`, language, { month: "long", year: "numeric" });
  return (
    <Stack gap={4}>
      <Row>
        <IconButton icon="chevron-left" label={t("earlierMonth")} disabled={min.startsWith(month)} onPress={turn(-1)} />
        <Text variant="strong" align="center" aria-live="polite" grow>
          {title}
        </Text>
        <IconButton icon="chevron-right" label={t("laterMonth")} disabled={max.startsWith(month)} onPress={turn(1)} />
      </Row>
      <Row gap={0} aria-hidden>
        {weeks[0]?.map((day) => (
          <Text key={day} variant="caption" color="muted" align="center" grow>
            {formatDay(day, language, { weekday: "short" })}
          </Text>
        ))}
      </Row>
      <View role="radiogroup" aria-label={title} {...arrowsAmongRadios(7)} style={{ minHeight: 6 * sizes.target }}>
        {weeks.map((week) => (
          <Row key={week[0]} gap={0}>
            {week.map(cell)}
          </Row>
        ))}
      </View>
    </Stack>
  );
}
