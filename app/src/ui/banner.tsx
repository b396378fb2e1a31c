import type { ReactNode } from "react";
import { Icon, type IconName } from "./icon";
import { Plate, Row, Stack } from "./layout";
import { Text } from "./text";
import { type Tone, tones } from "./tokens";

const ICON_OF: Record<Tone, IconName> = {
  neutral: "info",
  accent: "info",
  good: "circle-check",
  warn: "triangle-alert",
  bad: "circle-alert",
};

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  text?: string;
  /** Under the text: a compact button, or a list. */
  children?: ReactNode;
}

/** A note in the flow of a screen. A bad one interrupts a screen reader. Draws nothing if it has nothing to say. */
export function Banner({ tone = "accent", icon = ICON_OF[tone], title, text, children }: BannerProps) {
  if (!title && !text && !children) return null;
  return (
    <Plate
      fill={tones[tone].fill}
      role={tone === "bad" ? "alert" : "status"}
      aria-live={tone === "bad" ? "assertive" : "polite"}
    >
      <Row align="start">
        <Icon name={icon} color={tones[tone].text} />
        <Stack gap={4} align="start" grow>
          {title ? (
            <Text variant="label" color={tones[tone].text}>
              {title}
            </Text>
          ) : null}
          {text ? <Text variant="small">{text}</Text> : null}
          {children}
        </Stack>
      </Row>
    </Plate>
  );
}
