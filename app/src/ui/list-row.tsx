import { createContext, type ReactNode, use } from "react";
import { View } from "react-native";
import ListItem from "react-native-ui-lib/listItem";
import { Icon, type IconName } from "./icon";
import { Row, Stack } from "./layout";
import { Press } from "./press";
import { Text } from "./text";
import { useTheme } from "./theme";
import { type Color, sizes } from "./tokens";

/** True inside a List, which runs from edge to edge. Elsewhere the screen has the gutters. */
export const RowsBringGutters = createContext(false);

interface ListRowProps {
  title?: string;
  detail?: string;
  /** Under the title and detail, or in place of them. */
  children?: ReactNode;
  icon?: IconName;
  /** Minutes, a status or a value, at the right. */
  trailing?: ReactNode;
  /** A button of its own at the far right, outside the row's. */
  action?: ReactNode;
  onPress?(): void;
  /** Defaults to a chevron, for a row that opens something and has nothing else at its right. */
  chevron?: boolean;
  selected?: boolean;
  color?: Color;
  "aria-label"?: string;
}

export function ListRow({
  title,
  detail,
  children,
  icon,
  trailing,
  action,
  onPress,
  selected,
  color,
  ...rest
}: ListRowProps) {
  const { colors } = useTheme();
  const gutter = use(RowsBringGutters) ? sizes.gutter : 0;
  const { chevron = !!onPress && !trailing && !action } = rest;
  return (
    <Row
      gap={0}
      style={[
        { borderBottomWidth: 1, borderColor: colors.rule, paddingRight: action ? gutter / 4 : 0 },
        selected && { backgroundColor: colors.accentSoft },
      ]}
    >
      <ListItem
        containerElement={RowSurface}
        onPress={onPress}
        aria-label={rest["aria-label"]}
        style={{
          height: "auto",
          minHeight: 56,
          alignItems: "center",
          gap: 12,
          paddingVertical: 12,
          paddingLeft: gutter,
          paddingRight: action ? 4 : gutter,
        }}
      >
        {icon && <Icon name={icon} size={24} color={color} />}
        <Stack gap={0} grow>
          {title ? (
            <Text variant="strong" color={color}>
              {title}
            </Text>
          ) : null}
          {detail ? (
            <Text variant="small" color="muted">
              {detail}
            </Text>
          ) : null}
          {children}
        </Stack>
        {trailing ? (
          <Stack gap={4} align="end" style={{ maxWidth: "50%" }}>
            {trailing}
          </Stack>
        ) : null}
        {chevron && <Icon name="chevron-right" color="muted" />}
      </ListItem>
      {action}
    </Row>
  );
}

/** ListItem hands its container every prop that it has, its inner style included. */
function RowSurface({
  onPress,
  children,
  "aria-label": label,
}: {
  onPress?(...event: never[]): void;
  children?: ReactNode;
  "aria-label"?: string;
}) {
  if (!onPress) return <View style={{ flex: 1 }}>{children}</View>;
  return (
    <Press aria-label={label} onPress={onPress} style={{ flex: 1, outlineOffset: -3 }}>
      {children}
    </Press>
  );
}
