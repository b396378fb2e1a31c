import { characterCount } from "@local-job-map/core/contract/fields";
import { type ReactNode, useId, useState } from "react";
import { Platform, type TextInputProps, View } from "react-native";
import LibTextField from "react-native-ui-lib/textField";
import { describedAs, Field, type FieldProps, fieldBox } from "./field";
import { Icon, type IconName } from "./icon";
import { IconButton } from "./icon-button";
import { Row } from "./layout";
import { useKitText } from "./strings";
import { fontFamily, MAX_TEXT_SCALE, Text } from "./text";
import { useTheme } from "./theme";
import { shadow, typeScale } from "./tokens";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const;

/** The keypad and autofill for each kind of text. */
const KINDS = {
  text: {},
  name: { autoComplete: "name", autoCapitalize: "words", autoCorrect: false },
  email: { inputMode: "email", autoComplete: "email", ...VERBATIM },
  password: { autoComplete: "current-password", ...VERBATIM },
  "new-password": { autoComplete: "new-password", ...VERBATIM },
  code: { inputMode: "numeric", autoComplete: "one-time-code" },
  phone: { inputMode: "tel", autoComplete: "tel" },
  address: { autoComplete: "street-address", autoCapitalize: "words", autoCorrect: false },
  money: { inputMode: "decimal", autoComplete: "off" },
  number: { inputMode: "numeric" },
  search: { inputMode: "search", enterKeyHint: "search", autoComplete: "off", ...VERBATIM },
} satisfies Record<string, TextInputProps>;

const MAX_LINES_SHOWN = 10;

type PassedOn = "placeholder" | "autoFocus" | "autoComplete" | "editable" | "maxLength" | "enterKeyHint" | "onKeyPress";

interface TextFieldProps extends FieldProps, Pick<TextInputProps, PassedOn> {
  value: string | number | null | undefined;
  onChange(text: string): void;
  /** Called on Enter, in a field of one line. */
  onSubmit?(): void;
  onFocus?(): void;
  onBlur?(): void;
  kind?: keyof typeof KINDS;
  /** Makes a field of several lines, which starts this many high and grows. */
  lines?: number;
  /** Shows a counter. Longer text is kept, for the form to refuse: cutting a paste would lose it. */
  limit?: number;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  /** A button inside the box, at its right. */
  trailing?: ReactNode;
  /** Over the map. */
  floating?: boolean;
}

export function TextField(props: TextFieldProps) {
  const { label, hideLabel, hint, error, optional, value, onChange, onSubmit, onFocus, onBlur, ...rest } = props;
  const { kind = "text", lines, limit, icon, prefix, suffix, trailing, floating, ...input } = rest;
  const id = useId();
  const t = useKitText();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const text = String(value ?? "");
  const secret = kind === "password" || kind === "new-password";
  const { fontSize, lineHeight } = typeScale.body;
  const heightOf = (lineCount: number) => lineCount * lineHeight + 22;

  return (
    <Field {...{ id, label, hideLabel, hint, error, optional }} aside={limit && <Counter text={text} limit={limit} />}>
      <Row
        gap={0}
        style={[
          fieldBox(colors, { focused, invalid: !!error }),
          floating && !focused && { borderColor: colors.rule, backgroundColor: colors.raised, ...shadow },
          input.editable === false && { backgroundColor: colors.sunken },
        ]}
      >
        {(icon || prefix) && (
          <View style={{ paddingLeft: 12, marginRight: icon ? -4 : -8 }}>
            {icon ? <Icon name={icon} color="muted" /> : <Text color="muted">{prefix}</Text>}
          </View>
        )}
        <LibTextField
          {...KINDS[kind]}
          {...describedAs(id, props)}
          {...input}
          aria-invalid={!!error}
          value={text}
          onChangeText={onChange}
          multiline={!!lines}
          {...(Platform.OS === "web" && lines && { rows: lines })}
          secureTextEntry={secret && !revealed}
          // Enter keeps the focus, so that a refused value can be corrected at once.
          blurOnSubmit={kind === "search"}
          onSubmitEditing={lines ? undefined : () => onSubmit?.()}
          onFocus={() => {
            setFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          hitSlop={0}
          innerFlexBehavior
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colors.muted}
          containerStyle={{ flex: 1 }}
          style={[
            { fontFamily, fontSize, color: colors.ink, minHeight: heightOf(lines ?? 1), paddingHorizontal: 12 },
            { paddingTop: 11, paddingBottom: 11 },
            !!lines && { lineHeight, maxHeight: heightOf(MAX_LINES_SHOWN), textAlignVertical: "top" },
          ]}
        />
        {suffix ? (
          <Text color="muted" style={{ paddingRight: 12 }}>
            {suffix}
          </Text>
        ) : null}
        {secret && (
          <IconButton
            icon={revealed ? "eye-off" : "eye"}
            label={t(revealed ? "hideTyping" : "showTyping")}
            color="muted"
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </Row>
    </Field>
  );
}

function Counter({ text, limit }: { text: string; limit: number }) {
  const count = characterCount(text.trim());
  return (
    <Text variant="caption" color={count > limit ? "bad" : "muted"} style={{ flexShrink: 0 }}>
      {count.toLocaleString("en-US")} / {limit.toLocaleString("en-US")}
    </Text>
  );
}
