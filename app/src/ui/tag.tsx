import { Icon, type IconName } from "./icon";
import { Row } from "./layout";
import { Text } from "./text";
import { useTheme } from "./theme";
import { sizes, type Tone, tones } from "./tokens";

/** A status or a short fact. It is as wide as its words, in a row or a stack. */
export function Tag({ label, tone = "neutral", icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { text, fill } = tones[tone];
  const backgroundColor = useTheme().colors[fill];
  return (
    <Row style={{ maxWidth: "100%" }}>
      <Row gap={4} padX={8} style={{ backgroundColor, borderRadius: sizes.corner, paddingVertical: 2, flexShrink: 1 }}>
        {icon && <Icon name={icon} size={16} color={text} />}
        <Text variant="label" color={text}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}
